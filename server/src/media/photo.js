import { MAX_PHOTO_PIXELS } from '@waxmark/core';
import sharp from 'sharp';

const PREVIEW_MAX_SIDE_PIXELS = 1600;

// The default `failOn`, `warning`, also rejects the harmless header defects that some phone cameras write.
const DECODER_OPTIONS = { failOn: 'error', limitInputPixels: false, autoOrient: true };

// The cache would keep decoded pixels in memory, and files open after their purge.
sharp.cache(false);

/** Reads only the header. */
export async function identifyPhoto(filePath, mimeType) {
    const { width, height } = (await sharp(filePath, DECODER_OPTIONS).metadata()).autoOrient;
    if (width * height > MAX_PHOTO_PIXELS) {
        return { failureReason: 'too-many-pixels' };
    }
    return { mimeType, durationSec: null, width, height };
}

/** Returns `{ content, width, height }` of an upright JPEG. By default sharp converts to sRGB and writes no metadata. */
export async function createPreview(filePath, mimeType) {
    // A PNG is usually a screenshot, whose coloured text chroma subsampling would blur.
    const jpegOptions = mimeType === 'image/png' ? { quality: 90, chromaSubsampling: '4:4:4' } : { quality: 82 };
    const { data, info } = await sharp(filePath, DECODER_OPTIONS)
        .resize(PREVIEW_MAX_SIDE_PIXELS, PREVIEW_MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg(jpegOptions)
        .toBuffer({ resolveWithObject: true });
    return { content: data, width: info.width, height: info.height };
}
