import { MAX_PHOTO_PIXELS } from '@waxmark/core';
import sharp from 'sharp';

const PREVIEW_MAX_SIDE_PIXELS = 1600;

export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// The cache would keep decoded pixels in memory, and files open after their purge.
sharp.cache(false);

/** Decodes the whole photo into its preview, and rejects if that fails. */
export async function inspectPhoto(filePath, mimeType) {
    // The default, `warning`, also rejects the harmless header defects that some phone cameras write.
    const image = sharp(filePath, { failOn: 'error', limitInputPixels: false });
    const { width, height } = (await image.metadata()).autoOrient;
    if (width * height > MAX_PHOTO_PIXELS) {
        return { failureReason: 'too-many-pixels' };
    }
    const { data, info } = await image
        .autoOrient()
        .resize(PREVIEW_MAX_SIDE_PIXELS, PREVIEW_MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 85, chromaSubsampling: mimeType === 'image/png' ? '4:4:4' : '4:2:0' })
        .toBuffer({ resolveWithObject: true });
    const preview = { content: data, width: info.width, height: info.height };
    return { mimeType, durationSec: null, width, height, preview };
}
