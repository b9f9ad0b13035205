// Statements about a link that gave no verdict, shared by the viewer and the terminal verifier.
import { formatCount } from '@waxmark/core';

export const UNAVAILABLE_TITLE = 'This record is no longer available';
export const LOCKED_TITLE = 'Too many wrong passwords';
export const DOWNLOAD_FAILURE_TEXT =
    'A download failed, so this check didn’t finish. Check your connection and try again.';

export function describeWrongPassword(attemptsLeft) {
    return `Wrong password. ${formatCount(attemptsLeft, 'attempt')} left.`;
}

/** `errorCode` is null if the server did not answer. */
export function describeRequestError(errorCode) {
    return errorCode
        ? 'The service is busy or unavailable. Try again in a moment.'
        : 'The service couldn’t be reached. Check your connection and try again.';
}
