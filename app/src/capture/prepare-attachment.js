import { findItemViolation, MAX_PHOTO_PIXELS } from '@waxmark/core';

import { detectFormat } from './detect-format.js';
import { FileRefusedError } from './file-refused-error.js';
import { inspectMp4 } from './location/mp4.js';
import { inspectWebm } from './location/webm.js';
import { reencodePhoto } from './reencode-photo.js';
import { adoptAndProcessFile } from './stored-file.js';

/** Options for expo-image-picker that hand over each original unchanged, so that a photo is encoded only once. */
export const PICKER_OPTIONS = {
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
    shouldDownloadFromNetwork: true,
};

/**
 * Turns an asset from expo-image-picker into a file of the app's own that holds no location and fits `tier`.
 * Returns `{ kind, fileName, mimeType, bytes, durationSec }`. If it throws, no file is left behind.
 * The type, size and duration are read from the bytes, because the picker's can be wrong on Android.
 */
export function prepareAttachment(device, { asset, tier, baseName }) {
    return adoptAndProcessFile(device.files, { uri: asset.uri, baseName }, async (file) => {
        const format = await detectFormat(file);
        if (!format) {
            throw new FileRefusedError('unsupported-type');
        }
        if (format.kind === 'video') {
            return prepareVideo(file, { format, tier });
        }
        // Decoding such a photo would exhaust the phone's memory.
        if (asset.width * asset.height > MAX_PHOTO_PIXELS) {
            throw new FileRefusedError('too-many-pixels');
        }
        const photo = await reencodePhoto(device, { source: file, format, tier, baseName: `${baseName}-upright` });
        await device.files.deleteFile(file.fileName);
        return { kind: 'photo', ...photo, durationSec: null };
    });
}

async function prepareVideo(file, { format, tier }) {
    const video = { kind: 'video', fileName: file.fileName, mimeType: `video/${format.name}`, bytes: file.size };
    assertWithinLimits(video, tier);
    const { durationSec, removeLocation } = await (format.name === 'webm' ? inspectWebm(file) : inspectMp4(file));
    assertWithinLimits({ ...video, durationSec }, tier);
    await removeLocation();
    return { ...video, durationSec };
}

function assertWithinLimits(item, tier) {
    const violation = findItemViolation(item, tier);
    if (violation) {
        throw new FileRefusedError(violation.code, violation.message);
    }
}
