// Builders of files with a valid structure and random content. They parse, but do not decode.
import { randomBytes } from 'node:crypto';

const TIMESCALE = 1000;
const MIN_CONTENT_BYTES = 32;

function encodeUint32s(...values) {
    const buffer = Buffer.alloc(values.length * 4);
    values.forEach((value, index) => buffer.writeUInt32BE(value, index * 4));
    return buffer;
}

/** Returns an MP4 box. Each of `parts` is a Buffer or a string. */
export function buildBox(type, ...parts) {
    const body = Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
    return Buffer.concat([encodeUint32s(body.length + 8), Buffer.from(type, 'latin1'), body]);
}

/** Returns a JPEG of `size` bytes. */
export function buildJpeg({ size = 2048 } = {}) {
    const header = Buffer.from([0xff, 0xd8, 0xff, 0xda, 0, 2]);
    const endOfImage = Buffer.from([0xff, 0xd9]);
    return Buffer.concat([header, buildContent(size - header.length - endOfImage.length), endOfImage]);
}

export function buildMp4(options) {
    return buildMovie({ ...options, brand: 'isom', handlerType: 'vide' });
}

export function buildM4a(options) {
    return buildMovie({ ...options, brand: 'M4A ', handlerType: 'soun' });
}

/** The movie has one track with one sample. `unreferencedData` follows that sample inside the `mdat` box. */
function buildMovie({ brand, handlerType, durationSec = 5, size = 4096, samplePrefix = '', unreferencedData = '' }) {
    const fileType = buildBox('ftyp', brand, encodeUint32s(0));
    const timing = encodeUint32s(0, 0, 0, TIMESCALE, Math.round(durationSec * TIMESCALE));
    const buildMovieBox = (sampleSize) => {
        const sampleTable = buildBox(
            'stbl',
            buildBox('stsc', encodeUint32s(0, 1, 1, 1, 1)),
            buildBox('stsz', encodeUint32s(0, 0, 1, sampleSize)),
            buildBox('stco', encodeUint32s(0, 1, fileType.length + 8)),
        );
        const handler = buildBox('hdlr', encodeUint32s(0, 0), handlerType);
        const media = buildBox('mdia', buildBox('mdhd', timing), handler, buildBox('minf', sampleTable));
        const track = buildBox('trak', buildBox('tkhd', encodeUint32s(0, 0, 0, 1)), media);
        return buildBox('moov', buildBox('mvhd', timing), track);
    };
    const content = buildContent(size - fileType.length - 8 - buildMovieBox(0).length);
    const mediaData = buildBox('mdat', samplePrefix, content, unreferencedData);
    return Buffer.concat([fileType, mediaData, buildMovieBox(samplePrefix.length + content.length)]);
}

/** Hex digits, so that the content holds no JPEG marker. */
function buildContent(size) {
    return Buffer.alloc(Math.max(size, MIN_CONTENT_BYTES), randomBytes(61).toString('hex'));
}
