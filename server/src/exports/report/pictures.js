import { MEGABYTE } from '@waxmark/core';
import sharp from 'sharp';

// Leaves room for the text and fonts below 20 MB, which is a common limit for mail attachments.
const MAX_TOTAL_PICTURE_BYTES = 17 * MEGABYTE;

const REDUCED_SIZES = [1200, 900, 700, 500, 350];

/** Returns `preview`, reduced if necessary to its share of a report that holds `photoCount` photos. */
export async function fitPicture(preview, photoCount) {
    let picture = preview;
    for (const size of REDUCED_SIZES) {
        if (picture.length <= MAX_TOTAL_PICTURE_BYTES / photoCount) {
            break;
        }
        picture = await sharp(preview)
            .resize(size, size, { fit: 'inside', withoutEnlargement: true })
            .jpeg({ quality: 72 })
            .toBuffer();
    }
    return picture;
}
