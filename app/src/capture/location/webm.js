// WebM is a subset of Matroska (RFC 9559), which is written in EBML (RFC 8794).
import { FileRefusedError } from '../file-refused-error.js';
import { encodeUint32 } from './encode-bytes.js';

const IDS = {
    header: 0x1a45dfa3,
    docType: 0x4282,
    segment: 0x18538067,
    seekHead: 0x114d9b74,
    info: 0x1549a966,
    timestampScale: 0x2ad7b1,
    duration: 0x4489,
    title: 0x7ba9,
    tracks: 0x1654ae6b,
    trackEntry: 0xae,
    trackName: 0x536e,
    codecId: 0x86,
    cluster: 0x1f43b675,
    timestamp: 0xe7,
    simpleBlock: 0xa3,
    blockGroup: 0xa0,
    cues: 0x1c53bb6b,
    void: 0xec,
};

/** What playback needs of a segment. The last three are the children of a cluster of unknown size. */
const PLAYBACK_IDS = [IDS.seekHead, IDS.cues, IDS.cluster, IDS.timestamp, IDS.simpleBlock, IDS.blockGroup];
const DESCRIPTION_IDS = [IDS.header, IDS.info, IDS.tracks, IDS.trackEntry];
const FREE_TEXT_IDS = [IDS.title, IDS.trackName, IDS.void];
const MEDIA_CODEC_PATTERN = /^(V_VP8|V_VP9|V_AV1|A_OPUS|A_VORBIS)\0*$/;

const DEFAULT_TIMESTAMP_SCALE_NS = 1_000_000;
const MAX_TEXT_BYTES = 32;
const MAX_COLLECTED_ELEMENTS = 10_000;

/** Parses a WebM file, and returns `{ durationSec, removeLocation }`. `durationSec` is null if it declares none. */
export async function inspectWebm(file) {
    const { fields, removedElements } = await collectElements(file);
    const findField = (id) => fields.find((field) => field.id === id);

    const [docType] = await readTexts(file, fields, IDS.docType);
    if (!docType?.startsWith('webm')) {
        throw new FileRefusedError('unsupported-type');
    }
    // Subtitle and metadata tracks can hold positions, and their blocks are interleaved with the video's.
    const codecIds = await readTexts(file, fields, IDS.codecId);
    if (!codecIds.every((codecId) => MEDIA_CODEC_PATTERN.test(codecId))) {
        throw new FileRefusedError('location-not-removable');
    }
    if (!codecIds.some((codecId) => codecId.startsWith('V_'))) {
        throw new FileRefusedError('no-picture');
    }

    return {
        durationSec: await readDurationSec(file, findField(IDS.duration), findField(IDS.timestampScale)),
        async removeLocation() {
            for (const element of [...removedElements, ...fields.filter(({ id }) => FREE_TEXT_IDS.includes(id))]) {
                await replaceWithVoid(file, element);
            }
        },
    };
}

/** Returns the `fields` of the header, segment information and tracks, and the elements that playback can spare. */
async function collectElements(file) {
    const fields = [];
    const removedElements = [];
    let segmentEnd = file.size;
    let descriptionEnd = 0;
    let offset = 0;
    while (offset < segmentEnd) {
        const element = await readElementHeader(file, offset);
        offset = element.end;
        if (element.id === IDS.segment) {
            segmentEnd = element.hasUnknownSize ? file.size : element.end;
            offset = element.bodyStart;
        } else if (DESCRIPTION_IDS.includes(element.id)) {
            descriptionEnd = Math.max(descriptionEnd, element.end);
            offset = element.bodyStart;
        } else if (element.start < descriptionEnd) {
            fields.push(element);
        } else if (!PLAYBACK_IDS.includes(element.id)) {
            removedElements.push(element);
        }
        if (fields.length + removedElements.length > MAX_COLLECTED_ELEMENTS) {
            throw new FileRefusedError('location-not-removable');
        }
    }
    const trailer = { start: segmentEnd, end: file.size };
    return { fields, removedElements: [...removedElements, trailer] };
}

/** An element of unknown size gets an empty body, so that its children are read as its siblings. */
async function readElementHeader(file, start) {
    const view = await file.readView(start, 12);
    const idLength = getVariableIntegerLength(view.getUint8(0));
    const sizeLength = getVariableIntegerLength(view.getUint8(idLength));
    const firstSizeBits = view.getUint8(idLength) & (0xff >> sizeLength);
    const size = firstSizeBits * 256 ** (sizeLength - 1) + getUnsigned(view, idLength + 1, sizeLength - 1);
    const id = getUnsigned(view, 0, idLength);
    const hasUnknownSize = size === 2 ** (7 * sizeLength) - 1 && (id === IDS.segment || id === IDS.cluster);
    const bodyStart = start + idLength + sizeLength;
    const end = hasUnknownSize ? bodyStart : bodyStart + size;
    if (idLength > 4 || sizeLength > 8 || end > file.size) {
        throw new FileRefusedError('damaged-file');
    }
    return { id, start, bodyStart, end, hasUnknownSize };
}

/** The length in bytes is one more than the number of leading zero bits in the first byte. */
function getVariableIntegerLength(firstByte) {
    return Math.clz32(firstByte) - 23;
}

function getUnsigned(view, offset, length) {
    let value = 0;
    for (let index = 0; index < length; index += 1) {
        value = value * 256 + view.getUint8(offset + index);
    }
    return value;
}

function readTexts(file, fields, id) {
    const readText = ({ bodyStart, end }) => file.readLatin1(bodyStart, Math.min(end - bodyStart, MAX_TEXT_BYTES));
    return Promise.all(fields.filter((field) => field.id === id).map(readText));
}

async function readDurationSec(file, durationField, scaleField) {
    if (!durationField) {
        return null;
    }
    const readNumberView = ({ bodyStart, end }) => file.readView(bodyStart, Math.min(end - bodyStart, 8));
    const durationView = await readNumberView(durationField);
    const duration = durationView.byteLength === 4 ? durationView.getFloat32(0) : durationView.getFloat64(0);
    const scaleView = scaleField && (await readNumberView(scaleField));
    const scaleNs = scaleView ? getUnsigned(scaleView, 0, scaleView.byteLength) : DEFAULT_TIMESTAMP_SCALE_NS;
    return (duration * scaleNs) / 1e9;
}

async function replaceWithVoid(file, { start, end }) {
    const length = end - start;
    await file.writeZeros(start, end);
    // The size is a variable-length integer: 0x08 starts one of five bytes, and 0x80 one of a single byte.
    if (length >= 6) {
        await file.writeBytes(start, [IDS.void, 0x08, ...encodeUint32(length - 6)]);
    } else if (length >= 2) {
        await file.writeBytes(start, [IDS.void, 0x80 | (length - 2)]);
    }
}
