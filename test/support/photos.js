import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

/** Returns the bytes of a photo with random colours, so that no two have the same hash or preview. */
export function createPhoto({ width = 320, height = 240, format = 'jpeg' } = {}) {
    return sharp(randomBytes(4 * 3 * 3), { raw: { width: 4, height: 3, channels: 3 } })
        .resize(width, height, { fit: 'fill' })
        .toFormat(format)
        .toBuffer();
}
