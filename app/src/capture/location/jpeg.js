// JPEG's segments are defined in ITU-T T.81, annex B, and the Exif segment in CIPA DC-008.
import { FileRefusedError } from '../file-refused-error.js';
import { BLOCK_BYTES } from '../stored-file.js';
import { encodeLatin1 } from './encode-bytes.js';

const MARKER_PREFIX = 0xff;
const MARKERS = { firstRestart: 0xd0, lastRestart: 0xd7, endOfImage: 0xd9, firstApplication: 0xe0, unused: 0xef };

/** The application segments that affect the picture: pixel density, colour profile and colour transform. */
const DISPLAY_SEGMENT_IDENTIFIERS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];
const EXIF_IDENTIFIER = 'Exif\0\0';
const MAX_IDENTIFIER_BYTES = 12;

const ORIENTATION_TAG = 0x0112;
const IFD_ENTRY_BYTES = 12;

/** Zeroes every metadata segment and any data after the image. Of the Exif data, only the orientation remains. */
export async function removeJpegMetadata(file) {
    let marker = await findMarker(file, 2);
    while (marker.code !== MARKERS.endOfImage) {
        const length = (await file.readView(marker.offset + 2, 2)).getUint16(0);
        const segment = { start: marker.offset, bodyStart: marker.offset + 4, end: marker.offset + 2 + length };
        // This throws for a truncated segment, before anything is written past the end of the file.
        const nextMarker = await findMarker(file, segment.end);
        if (marker.code >= MARKERS.firstApplication) {
            await removeMetadataSegment(file, segment);
        }
        marker = nextMarker;
    }
    await file.writeZeros(marker.offset + 2, file.size);
}

/** Returns `{ offset, code }` of the first marker at or after `start`, skipping entropy-coded data. */
async function findMarker(file, start) {
    // Blocks overlap by one byte, because a marker has two.
    for (let blockStart = start; blockStart < file.size; blockStart += BLOCK_BYTES - 1) {
        const block = await file.readBytes(blockStart, BLOCK_BYTES);
        let index = block.indexOf(MARKER_PREFIX);
        while (index !== -1 && index < block.length - 1) {
            if (isSegmentMarker(block[index + 1])) {
                return { offset: blockStart + index, code: block[index + 1] };
            }
            index = block.indexOf(MARKER_PREFIX, index + 1);
        }
    }
    throw new FileRefusedError('damaged-file');
}

/** After 0xFF, 0x00 is a stuffed byte and 0xFF is padding. Restart markers belong to the entropy-coded data. */
function isSegmentMarker(code) {
    return code !== 0x00 && code !== MARKER_PREFIX && (code < MARKERS.firstRestart || code > MARKERS.lastRestart);
}

async function removeMetadataSegment(file, { start, bodyStart, end }) {
    const identifier = await file.readLatin1(bodyStart, MAX_IDENTIFIER_BYTES);
    if (DISPLAY_SEGMENT_IDENTIFIERS.some((prefix) => identifier.startsWith(prefix))) {
        return;
    }
    const tiffStart = bodyStart + EXIF_IDENTIFIER.length;
    const orientation = identifier.startsWith(EXIF_IDENTIFIER)
        ? readOrientation(await file.readView(tiffStart, end - tiffStart))
        : null;
    // One write, so that an interrupted run cannot lose the orientation.
    const body = new Uint8Array(end - bodyStart);
    body.set(orientation ? buildOrientationExif(orientation) : []);
    await file.writeBytes(bodyStart, body);
    if (!orientation) {
        await file.writeBytes(start, [MARKER_PREFIX, MARKERS.unused]);
    }
}

/** Returns the orientation in the first directory of the TIFF structure `view`, or null. */
function readOrientation(view) {
    try {
        const isLittleEndian = view.getUint8(0) === 'I'.charCodeAt(0);
        const directoryOffset = view.getUint32(4, isLittleEndian);
        for (let index = 0; index < view.getUint16(directoryOffset, isLittleEndian); index += 1) {
            const entryOffset = directoryOffset + 2 + index * IFD_ENTRY_BYTES;
            if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
                return view.getUint16(entryOffset + 8, isLittleEndian);
            }
        }
    } catch {
        // Decoders ignore malformed Exif data too, and the picture is still intact.
    }
    return null;
}

/** The zeros that follow these bytes complete the entry and end the chain of directories. */
function buildOrientationExif(orientation) {
    const tiffHeader = [...encodeLatin1('MM'), 0, 42, 0, 0, 0, 8];
    const entryCount = [0, 1];
    const tag = [ORIENTATION_TAG >> 8, ORIENTATION_TAG & 0xff];
    const oneShortValue = [0, 3, 0, 0, 0, 1, 0, orientation];
    return [...encodeLatin1(EXIF_IDENTIFIER), ...tiffHeader, ...entryCount, ...tag, ...oneShortValue];
}
