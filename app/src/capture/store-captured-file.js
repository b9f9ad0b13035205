import { detectFormat } from './detect-format.js';
import { removePhotoLocation } from './location/remove-photo-location.js';
import { adoptAndProcessFile } from './stored-file.js';

/**
 * Moves a file from the app's camera or recorder out of the cache, and returns `{ kind, fileName, mimeType, bytes }`.
 * A recording is stored as it is: the app has no location permission, so its recorder has no location to write.
 */
export function storeCapturedFile(device, { uri, kind, baseName }) {
    return adoptAndProcessFile(device.files, { uri, baseName }, async (file) => {
        const format = await detectFormat(file);
        if (kind === 'photo') {
            await removePhotoLocation(file);
        }
        return { kind, fileName: file.fileName, mimeType: getMimeType(kind, format?.name), bytes: file.size };
    });
}

function getMimeType(kind, formatName = 'mp4') {
    if (kind === 'voice') {
        return formatName === 'webm' ? 'audio/webm' : 'audio/mp4';
    }
    return `${kind === 'photo' ? 'image' : 'video'}/${formatName}`;
}
