import { useLayoutEffect, useRef } from 'preact/hooks';

const FOCUSABLE_SELECTOR = 'a[href], button:not(:disabled), input, [tabindex="0"]';

/**
 * Returns the props that make an element a modal dialog while `isOpen`. Escape and the browser's Back button close it.
 * Safari has <dialog> only from 15.4.
 */
export function useModal({ isOpen, label, onClose, onKeyDown }) {
    const dialogRef = useRef(null);
    const handlersRef = useRef(null);
    useLayoutEffect(() => {
        handlersRef.current = { onClose, onKeyDown };
    });

    useLayoutEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        const dialog = dialogRef.current;
        const opener = document.activeElement;
        const closeModal = () => handlersRef.current.onClose();
        function handleKeyDown(event) {
            if (event.key === 'Escape') {
                closeModal();
            } else if (event.key === 'Tab') {
                cycleFocus(dialog, event);
            } else {
                handlersRef.current.onKeyDown?.(event);
            }
        }

        dialog.focus();
        document.documentElement.classList.add('has-modal');
        document.addEventListener('keydown', handleKeyDown);
        history.pushState({ isModalOpen: true }, '');
        window.addEventListener('popstate', closeModal);
        return () => {
            window.removeEventListener('popstate', closeModal);
            if (history.state?.isModalOpen) {
                history.back();
            }
            document.removeEventListener('keydown', handleKeyDown);
            document.documentElement.classList.remove('has-modal');
            opener.focus({ preventScroll: true });
        };
    }, [isOpen]);

    const dialogProps = { role: 'dialog', 'aria-modal': true, 'aria-label': label, tabIndex: -1 };
    return { ref: dialogRef, ...(isOpen && dialogProps) };
}

function cycleFocus(dialog, event) {
    event.preventDefault();
    const elements = [...dialog.querySelectorAll(FOCUSABLE_SELECTOR)];
    if (event.shiftKey) {
        elements.reverse();
    }
    elements[(elements.indexOf(document.activeElement) + 1) % elements.length].focus();
}
