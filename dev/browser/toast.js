import { SECOND_MS } from '@waxmark/core';

const TOAST_DURATION_MS = 6 * SECOND_MS;

/** Says what a phone would do where a browser has no equivalent. With `url`, the toast also links to it. */
export function showToast(message, url) {
    const toast = Object.assign(document.createElement('output'), { className: 'dev-toast', textContent: message });
    if (url) {
        toast.append(Object.assign(document.createElement('a'), { href: url, target: '_blank', textContent: 'Visit' }));
    }
    document.body.append(toast);
    setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
