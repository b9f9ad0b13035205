import { describeFailure } from '@waxmark/core';

const MESSAGES = {
    'undecodable-photo': 'This phone can’t open the photo. It may be damaged, very large, or in an unusual format.',
    'no-picture': 'This file has no picture. Attach a photo or a video.',
    'location-not-removable':
        'This video may hold a location that Waxmark can’t remove, so it was left out. ' +
        'Save a new copy from a video editor, and attach that.',
};

/** A file that must not become an item. `message` is shown to the user, and defaults to the text for `code`. */
export class FileRefusedError extends Error {
    constructor(code, message = MESSAGES[code] ?? describeFailure({ failureReason: code })) {
        super(message);
        this.name = 'FileRefusedError';
        this.code = code;
    }
}
