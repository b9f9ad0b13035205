// The box structure of MP4 and QuickTime files (ISO/IEC 14496-12, section 4.2).
import { MEGABYTE } from '@waxmark/core';

import { FileRefusedError } from '../file-refused-error.js';

export const BOX_HEADER_BYTES = 8;

// Both bound memory. A 10-minute video at 240 frames a second has tables of 0.6 MB, and one with a fragment for each
// of 30 frames a second has 126,000 boxes.
const MAX_TABLE_BYTES = 2 * MEGABYTE;
const MAX_BOX_COUNT = 150_000;

/** The children that playback needs, for each container that is parsed. Any other box may hold a location. */
const PLAYBACK_BOX_TYPES = new Map([
    ['root', 'ftyp moov mdat moof styp sidx mfra'.split(' ')],
    ['moov', 'mvhd trak mvex'.split(' ')],
    ['trak', 'tkhd edts tapt mdia'.split(' ')],
    ['mdia', 'mdhd hdlr minf'.split(' ')],
    ['minf', 'vmhd smhd nmhd sthd gmhd hdlr dinf stbl'.split(' ')],
    ['stbl', 'stsd stts ctts cslg stss stps sdtp stsc stsz stco co64 sgpd sbgp'.split(' ')],
    ['mvex', 'mehd trex'.split(' ')],
    ['moof', 'mfhd traf'.split(' ')],
    ['traf', 'tfhd tfdt trun sdtp sgpd sbgp'.split(' ')],
    ['mfra', 'tfra mfro'.split(' ')],
]);

/**
 * Returns the tree of `{ type, start, bodyStart, end, isForPlayback, children }` under a root that spans the file.
 * Bytes at the end of a container that do not form a box, such as a vendor's trailer, become a child of type null.
 */
export async function readBoxTree(file) {
    let boxCount = 0;

    async function readChildren(parent) {
        const children = [];
        let offset = parent.bodyStart;
        while (offset < parent.end) {
            boxCount += 1;
            if (boxCount > MAX_BOX_COUNT) {
                throw new FileRefusedError('location-not-removable');
            }
            const box = await readBoxHeader(file, offset, parent.end);
            box.isForPlayback = PLAYBACK_BOX_TYPES.get(parent.type).includes(box.type);
            box.children = box.isForPlayback && PLAYBACK_BOX_TYPES.has(box.type) ? await readChildren(box) : [];
            children.push(box);
            offset = box.end;
        }
        return children;
    }

    const root = { type: 'root', start: 0, bodyStart: 0, end: file.size, isForPlayback: true };
    return { ...root, children: await readChildren(root) };
}

async function readBoxHeader(file, start, parentEnd) {
    const trailer = { type: null, start, bodyStart: start, end: parentEnd };
    if (parentEnd - start < BOX_HEADER_BYTES) {
        return trailer;
    }
    const view = await file.readView(start, 16);
    const sizeField = view.getUint32(0);
    // A size of 1 means that a 64-bit size follows the type, and 0 that the box runs to the end.
    const hasLargeSize = sizeField === 1 && view.byteLength === 16;
    const size = hasLargeSize ? getUint64(view, 8) : sizeField || parentEnd - start;
    const bodyStart = start + (hasLargeSize ? 16 : BOX_HEADER_BYTES);
    const end = start + size;
    if (end < bodyStart || end > parentEnd) {
        return trailer;
    }
    return { type: await file.readLatin1(start + 4, 4), start, bodyStart, end };
}

export function listBoxes(parent, type) {
    return parent.children.filter((box) => box.type === type);
}

/** Returns the descendant of `parent` at the path `types`. A file with none, or with several, is damaged. */
export function getBox(parent, ...types) {
    return types.reduce((container, type) => {
        const matches = listBoxes(container, type);
        if (matches.length !== 1) {
            throw new FileRefusedError('damaged-file');
        }
        return matches[0];
    }, parent);
}

export function readBoxBody(file, { bodyStart, end }) {
    if (end - bodyStart > MAX_TABLE_BYTES) {
        throw new FileRefusedError('location-not-removable');
    }
    return file.readView(bodyStart, end - bodyStart);
}

export function getUint64(view, offset) {
    return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}
