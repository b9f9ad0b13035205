// Failures that the phone detects itself. The server's are worded in core.

export const RECORDING_INTERRUPTED = {
    code: 'recording-interrupted',
    message: 'The app was closed during this recording, so it can’t be played. Remove it and record again.',
    canRetry: false,
};

export const ATTACHING_INTERRUPTED = {
    code: 'attaching-interrupted',
    message: 'The app was closed while adding this file. Remove it and attach it again.',
    canRetry: false,
};

export const FILE_MISSING = {
    code: 'file-missing',
    message: 'This file is no longer on the phone. Remove it and add it again.',
    canRetry: false,
};

export const REMOVED_ON_SERVER = {
    code: 'removed-on-server',
    message: 'This was removed from the server, perhaps on another phone. Retry adds it again.',
    canRetry: true,
};

export const CONTENT_MISMATCH = {
    code: 'content-mismatch',
    message: 'This changed on its way to the server.',
    canRetry: true,
};

export const DRAFT_NOT_FOUND = { code: 'not-found', message: 'This draft no longer exists.' };

export const DRAFT_PUBLISHED = {
    code: 'record-published',
    message: 'This record has been published and can’t be changed.',
};
