import { detectFormat } from './detect-format.js';
import { removePhotoLocation } from './location/remove-photo-location.js';
import { processStoredFile } from './stored-file.js';

/**
 * Prepares a stored file from the app's camera or recorder for hashing, and returns `{ mimeType, bytes }`. It can be
 * repeated, and never deletes the file. A recording is left as it is: the app has no location permission, so its
 * recorder has no location to write.
 */
export function processCapturedFile(device, { fileName, kind }) {
    return processStoredFile(device.files, fileName, async (file) => {
        const format = await detectFormat(file);
        if (kind === 'photo') {
            await removePhotoLocation(file);
        }
        return { mimeType: getMimeType(kind, format?.name), bytes: file.size };
    });
}

function getMimeType(kind, formatName = 'mp4') {
    if (kind === 'voice') {
        return formatName === 'webm' ? 'audio/webm' : 'audio/mp4';
    }
    return `${kind === 'photo' ? 'image' : 'video'}/${formatName}`;
}
