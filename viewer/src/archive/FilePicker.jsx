import { formatBytes } from '@waxmark/core';

import { Icon } from '../ui/Icon.jsx';

/** A transparent file input covers the box, so the browser itself handles clicks, keys and dropped files. */
export function FilePicker({ icon, prompt, file, onSelect, ...inputProps }) {
    function handleChange({ target: input }) {
        if (input.files.length > 0) {
            onSelect(input.files[0]);
        }
    }

    return (
        <div className="file-picker">
            <input type="file" onChange={handleChange} {...inputProps} />
            <Icon icon={icon} />
            <div>
                <strong className="user-text">{file ? file.name : prompt}</strong>
                <p className="caption">{file ? formatBytes(file.size) : 'or drop it here'}</p>
            </div>
        </div>
    );
}
