// Movie fragments (ISO/IEC 14496-12, section 8.8).
import { FileRefusedError } from '../file-refused-error.js';
import { getBox, getUint64, listBoxes, readBoxBody } from './mp4-boxes.js';

const DEFAULT_BASE_IS_MOOF_FLAG = 0x20000;

// The optional fields of each structure, in order. A field is present if its flag is set.
const FRAGMENT_HEADER_FIELDS = [
    { name: 'baseOffset', flag: 0x1, is64Bit: true },
    { name: 'descriptionIndex', flag: 0x2 },
    { name: 'duration', flag: 0x8 },
    { name: 'size', flag: 0x10 },
];
const RUN_FIELDS = [
    { name: 'dataOffset', flag: 0x1 },
    { name: 'firstSampleFlags', flag: 0x4 },
];
const SAMPLE_FIELDS = [
    { name: 'duration', flag: 0x100 },
    { name: 'size', flag: 0x200 },
    { name: 'sampleFlags', flag: 0x400 },
    { name: 'compositionOffset', flag: 0x800 },
];

/** Returns `{ trackId, start, end, duration }` for each run of samples in the file's fragments. */
export async function readFragmentRuns(file, root) {
    const trackDefaults = await readTrackDefaults(file, getBox(root, 'moov'));
    const runs = [];
    for (const fragment of listBoxes(root, 'moof')) {
        // Without an explicit base, the data of a track fragment follows that of the previous one.
        let dataEnd = fragment.start;
        for (const trackFragment of listBoxes(fragment, 'traf')) {
            const view = await readBoxBody(file, getBox(trackFragment, 'tfhd'));
            const [flags, trackId] = [view.getUint32(0), view.getUint32(4)];
            if (!trackDefaults.has(trackId)) {
                throw new FileRefusedError('damaged-file');
            }
            const header = { ...trackDefaults.get(trackId), ...readFields(view, 8, FRAGMENT_HEADER_FIELDS).values };
            const baseOffset = header.baseOffset ?? (flags & DEFAULT_BASE_IS_MOOF_FLAG ? fragment.start : dataEnd);
            dataEnd = baseOffset;
            for (const runBox of listBoxes(trackFragment, 'trun')) {
                const { dataOffset, size, duration } = measureRun(await readBoxBody(file, runBox), header);
                const start = dataOffset === undefined ? dataEnd : baseOffset + dataOffset;
                dataEnd = start + size;
                runs.push({ trackId, start, end: dataEnd, duration });
            }
        }
    }
    return runs;
}

/** Returns a Map from track id to the default `{ duration, size }` of a sample. */
async function readTrackDefaults(file, movie) {
    const defaults = new Map();
    for (const box of listBoxes(movie, 'mvex').flatMap((extension) => listBoxes(extension, 'trex'))) {
        const view = await readBoxBody(file, box);
        defaults.set(view.getUint32(4), { duration: view.getUint32(12), size: view.getUint32(16) });
    }
    return defaults;
}

/** Returns the `dataOffset` of the `trun` box in `view`, and the total `size` and `duration` of its samples. */
function measureRun(view, sampleDefaults) {
    const [flags, sampleCount] = [view.getUint32(0), view.getUint32(4)];
    const header = readFields(view, 8, RUN_FIELDS);
    const { dataOffset } = header.values;
    if (!SAMPLE_FIELDS.some(({ flag }) => flags & flag)) {
        return { dataOffset, size: sampleCount * sampleDefaults.size, duration: sampleCount * sampleDefaults.duration };
    }
    const run = { dataOffset, size: 0, duration: 0 };
    let offset = header.endOffset;
    for (let index = 0; index < sampleCount; index += 1) {
        const { values, endOffset } = readFields(view, offset, SAMPLE_FIELDS);
        run.size += values.size ?? sampleDefaults.size;
        run.duration += values.duration ?? sampleDefaults.duration;
        offset = endOffset;
    }
    return run;
}

/** Reads those of `fields` that the flags at the start of `view` select. Only `dataOffset` can be negative. */
function readFields(view, startOffset, fields) {
    const flags = view.getUint32(0);
    const values = {};
    let offset = startOffset;
    for (const { name, flag, is64Bit } of fields) {
        if (flags & flag) {
            values[name] = is64Bit ? getUint64(view, offset) : view.getInt32(offset);
            offset += is64Bit ? 8 : 4;
        }
    }
    return { values, endOffset: offset };
}
