import { describeSizeLimit, LIMITS } from '@waxmark/core';

import { FileRefusedError } from './file-refused-error.js';
import { removePhotoLocation } from './location/remove-photo-location.js';
import { adoptAndProcessFile } from './stored-file.js';

const MAX_OUTPUT_PIXELS = 50_000_000;

const PNG_ENCODING = { format: 'png', quality: 1 };
const JPEG_ENCODINGS = [1, 0.95, 0.9, 0.8, 0.7, 0.6, 0.5].map((quality) => ({ format: 'jpeg', quality }));

/**
 * Stores the stored file `source` again under `baseName`: upright, without metadata, and in the best encoding that
 * fits `tier`. Returns `{ fileName, mimeType, bytes }`.
 */
export async function reencodePhoto({ files, photoEncoder }, { source, format, tier, baseName }) {
    const maxBytes = LIMITS[tier].maxBytesPerItem;
    const photo = await photoEncoder.openPhoto(files.getUri(source.fileName)).catch(() => {
        throw new FileRefusedError('undecodable-photo');
    });
    try {
        for (const encoding of listEncodings(format, { isSourceWithinLimit: source.size <= maxBytes })) {
            const uri = await photo.encode({ ...encoding, ...computeOutputSize(photo) });
            const output = await adoptAndProcessFile(files, { uri, baseName }, async (file) => {
                if (file.size > maxBytes) {
                    await files.deleteFile(file.fileName);
                    return null;
                }
                // iOS hands an upright picture straight to UIKit's encoder, which does not promise to drop metadata.
                await removePhotoLocation(file);
                return { fileName: file.fileName, mimeType: `image/${encoding.format}`, bytes: file.size };
            });
            if (output) {
                return output;
            }
        }
        throw new FileRefusedError('too-large', describeSizeLimit(tier));
    } finally {
        photo.close();
    }
}

function listEncodings(format, { isSourceWithinLimit }) {
    if (!format.prefersPng) {
        return JPEG_ENCODINGS;
    }
    // Re-encoding can make a PNG larger, and a file that was within the limit must not be refused for that.
    return isSourceWithinLimit ? [PNG_ENCODING, ...JPEG_ENCODINGS] : [PNG_ENCODING];
}

function computeOutputSize({ width, height }) {
    const scale = Math.min(1, Math.sqrt(MAX_OUTPUT_PIXELS / (width * height)));
    return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}
