import { Icon } from './Icon.jsx';

export function IconButton({ icon, label, ...buttonProps }) {
    return (
        <button type="button" className="icon-button" aria-label={label} title={label} {...buttonProps}>
            <Icon icon={icon} />
        </button>
    );
}
