// PNG's chunks and their CRC are defined in https://www.w3.org/TR/png-3/, section 5.
import { FileRefusedError } from '../file-refused-error.js';
import { encodeLatin1, encodeUint32 } from './encode-bytes.js';

const SIGNATURE_BYTES = 8;
const DISPLAY_CHUNK_TYPES = 'IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT pHYs'.split(' ');

/** Two lower-case first letters make a chunk ancillary and private, so decoders skip it. */
const PADDING_CHUNK_TYPE = encodeLatin1('frEe');

const CRC_POLYNOMIAL = 0xedb88320;

/** Turns every metadata chunk into zeroed padding, and zeroes any data after the image. */
export async function removePngMetadata(file) {
    let offset = SIGNATURE_BYTES;
    let type = null;
    while (type !== 'IEND') {
        const length = (await file.readView(offset, 4)).getUint32(0);
        type = await file.readLatin1(offset + 4, 4);
        const crcOffset = offset + 8 + length;
        if (crcOffset + 4 > file.size) {
            throw new FileRefusedError('damaged-file');
        }
        if (!DISPLAY_CHUNK_TYPES.includes(type)) {
            await file.writeBytes(offset + 4, PADDING_CHUNK_TYPE);
            await file.writeZeros(offset + 8, crcOffset);
            await file.writeBytes(crcOffset, encodeUint32(computePaddingCrc(length)));
        }
        offset = crcOffset + 4;
    }
    await file.writeZeros(offset, file.size);
}

/** Returns the CRC-32 of the padding chunk's type followed by `zeroCount` zeros. */
function computePaddingCrc(zeroCount) {
    let crc = 0xffffffff;
    for (let index = 0; index < PADDING_CHUNK_TYPE.length + zeroCount; index += 1) {
        crc ^= PADDING_CHUNK_TYPE[index] ?? 0;
        for (let bit = 0; bit < 8; bit += 1) {
            crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
        }
    }
    return ~crc >>> 0;
}
