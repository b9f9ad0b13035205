import { detectFormat } from '../detect-format.js';
import { FileRefusedError } from '../file-refused-error.js';
import { getBox, getUint64, listBoxes, readBoxBody } from './mp4-boxes.js';
import { readFragmentRuns } from './mp4-fragments.js';
import { readChunkRanges } from './mp4-sample-table.js';

const TRACK_KINDS = new Map([
    ['vide', 'video'],
    ['soun', 'audio'],
]);

/** Bounds memory. A 10-minute video with one chunk for each of 240 frames a second has 144,000. */
const MAX_RANGE_COUNT = 300_000;

/** AVCHD camcorders write GPS into the H.264 stream, in an SEI message with this tag ahead of the first frame. */
const CAMCORDER_METADATA_TAG = 'MDPM';
const FRAME_PREFIX_BYTES = 1024;

/**
 * Returns `{ box, kind, ranges, fragmentedDurationSec }` for each track. `kind` is `video`, `audio`, `data`, or
 * `tagged-video` for frames that carry metadata of their own. `ranges` are the byte ranges of the samples.
 */
export async function readTracks(file, root) {
    const fragmentRuns = await readFragmentRuns(file, root);
    const tracks = [];
    let rangeCount = 0;
    for (const box of listBoxes(getBox(root, 'moov'), 'trak')) {
        const track = await readTrack(file, box, fragmentRuns);
        rangeCount += track.ranges.length;
        if (rangeCount > MAX_RANGE_COUNT) {
            throw new FileRefusedError('location-not-removable');
        }
        tracks.push(track);
    }
    return tracks;
}

/** Returns `{ timescale, duration }` from a `mvhd` or `mdhd` box. */
export async function readTiming(file, box) {
    const view = await readBoxBody(file, box);
    return view.getUint8(0) === 1
        ? { timescale: view.getUint32(20), duration: getUint64(view, 24) }
        : { timescale: view.getUint32(12), duration: view.getUint32(16) };
}

async function readTrack(file, box, fragmentRuns) {
    const kind = TRACK_KINDS.get(await file.readLatin1(getBox(box, 'mdia', 'hdlr').bodyStart + 8, 4));
    if (!kind) {
        return { box, kind: 'data', ranges: [], fragmentedDurationSec: 0 };
    }
    const header = await readBoxBody(file, getBox(box, 'tkhd'));
    const trackId = header.getUint32(header.getUint8(0) === 1 ? 20 : 12);
    const runs = fragmentRuns.filter((run) => run.trackId === trackId);
    const chunks = await readChunkRanges(file, getBox(box, 'mdia', 'minf', 'stbl'));
    const ranges = chunks.concat(runs).filter(({ start, end }) => end !== start);
    const { timescale } = await readTiming(file, getBox(box, 'mdia', 'mdhd'));
    const isTagged = kind === 'video' && ranges.length > 0 && (await hasMetadataInFrame(file, ranges[0]));
    return {
        box,
        kind: isTagged ? 'tagged-video' : kind,
        ranges,
        fragmentedDurationSec: runs.reduce((total, run) => total + run.duration, 0) / timescale,
    };
}

/** A frame that is a whole photo, as in Motion JPEG or a cover picture, can have Exif data. */
async function hasMetadataInFrame(file, { start, end }) {
    const prefix = await file.readLatin1(start, Math.min(FRAME_PREFIX_BYTES, end - start));
    return prefix.includes(CAMCORDER_METADATA_TAG) || (await detectFormat(file, start))?.kind === 'photo';
}
