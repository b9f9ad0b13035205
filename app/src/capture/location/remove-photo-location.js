import { detectFormat } from '../detect-format.js';
import { FileRefusedError } from '../file-refused-error.js';
import { removeJpegMetadata } from './jpeg.js';
import { removePngMetadata } from './png.js';

const METADATA_REMOVERS = { jpeg: removeJpegMetadata, png: removePngMetadata };

/** Zeroes, in place, everything in the output of the camera or the encoder that is not needed to display it. */
export async function removePhotoLocation(file) {
    const removeMetadata = METADATA_REMOVERS[(await detectFormat(file))?.name];
    if (!removeMetadata) {
        throw new FileRefusedError('unsupported-type');
    }
    await removeMetadata(file);
}
