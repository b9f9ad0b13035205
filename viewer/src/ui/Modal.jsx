import { useModal } from './use-modal.js';

export function Modal({ label, className, onClose, onKeyDown, children }) {
    const dialogProps = useModal({ isOpen: true, label, onClose, onKeyDown });
    return (
        <div className="modal-backdrop" onClick={(event) => event.target === event.currentTarget && onClose()}>
            <div {...dialogProps} className={className}>
                {children}
            </div>
        </div>
    );
}
