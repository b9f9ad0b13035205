import { fileTypeFromFile } from 'file-type';

import { identifyPhoto } from './photo.js';
import { identifyRecording } from './recording.js';

// From the detected type to the sealed one. An animated PNG is also a valid PNG.
const PHOTO_MIME_TYPES = new Map([
    ['image/jpeg', 'image/jpeg'],
    ['image/png', 'image/png'],
    ['image/apng', 'image/png'],
    ['image/webp', 'image/webp'],
]);

/** Returns `{ mimeType, durationSec, width, height }` or `{ failureReason }`. Rejects if a parser fails. */
export async function identifyMedia(filePath, expectedKind) {
    const detectedType = (await fileTypeFromFile(filePath))?.mime;
    if (!detectedType?.startsWith('image/')) {
        return identifyRecording(filePath, expectedKind);
    }
    const mimeType = PHOTO_MIME_TYPES.get(detectedType);
    if (!mimeType) {
        return { failureReason: 'unsupported-type' };
    }
    return expectedKind === 'photo' ? identifyPhoto(filePath, mimeType) : { failureReason: 'wrong-kind' };
}
