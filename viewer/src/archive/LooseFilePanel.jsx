import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { findItemsByHash } from '@waxmark/core/check-archive';
import { useState } from 'preact/hooks';

import { ItemHeading } from '../record/ItemHeading.jsx';
import { ErrorText } from '../ui/ErrorText.jsx';
import { useTask } from '../ui/use-task.js';
import { describeMatch, NO_MATCH_TEXT } from './archive-wording.js';
import { wrapBrowserFile } from './browser-file.js';
import { FilePicker } from './FilePicker.jsx';
import { hashFile } from './hash-file.js';

/** Says which item of the `sealed` record a single file is. */
export function LooseFilePanel({ sealed }) {
    const [file, setFile] = useState(null);
    const { status, value: matches, runTask } = useTask();

    function handleSelect(selectedFile) {
        setFile(selectedFile);
        runTask(async () => findItemsByHash(sealed, await hashFile(wrapBrowserFile(selectedFile))));
    }

    return (
        <div className="card panel loose-file screen-only">
            <label className="eyebrow" htmlFor="loose-file">
                Is a file part of this record?
            </label>
            <FilePicker
                id="loose-file"
                icon={faMagnifyingGlass}
                prompt="Choose a file"
                file={file}
                onSelect={handleSelect}
            />
            <div aria-live="polite">
                {status === 'idle' && <p className="caption">For a photo or recording that you were sent by itself.</p>}
                {status === 'running' && <p className="caption">Comparing…</p>}
                {status === 'failed' && <ErrorText>The file couldn’t be read. Choose it again.</ErrorText>}
                {matches?.length === 0 && <p className="notice">{NO_MATCH_TEXT}</p>}
                {matches?.map((match) => (
                    <div key={match.item.position}>
                        <p className="outcome">{describeMatch(match)}</p>
                        <ItemHeading item={match.item} />
                    </div>
                ))}
            </div>
        </div>
    );
}
