import { fileTypeFromFile } from 'file-type';

import { inspectPhoto, PHOTO_MIME_TYPES } from './inspect-photo.js';
import { inspectRecording } from './inspect-recording.js';

/** Identifies a file from its bytes. Rejects if a decoder cannot read it. */
export async function identifyMedia(filePath, expectedKind) {
    const mimeType = (await fileTypeFromFile(filePath))?.mime;
    if (!mimeType?.startsWith('image/')) {
        return inspectRecording(filePath, expectedKind);
    }
    if (!PHOTO_MIME_TYPES.includes(mimeType)) {
        return { failureReason: 'unsupported-type' };
    }
    return expectedKind === 'photo' ? inspectPhoto(filePath, mimeType) : { failureReason: 'wrong-kind' };
}
