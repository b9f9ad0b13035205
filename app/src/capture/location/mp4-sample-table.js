// The sample tables of a track (ISO/IEC 14496-12, section 8.7).
import { FileRefusedError } from '../file-refused-error.js';
import { getBox, getUint64, listBoxes, readBoxBody } from './mp4-boxes.js';

const PCM_FORMATS = ['twos', 'sowt', 'raw ', 'NONE'];

/** Returns the `{ start, end }` byte range of each chunk of samples that the `stbl` box describes. */
export async function readChunkRanges(file, sampleTable) {
    const chunkOffsets = await readChunkOffsets(file, sampleTable);
    const measureSamples = await createSampleMeasurer(file, sampleTable);
    const runs = await readBoxBody(file, getBox(sampleTable, 'stsc'));
    const runCount = runs.getUint32(4);
    const getFirstChunkIndex = (runIndex) => runs.getUint32(8 + runIndex * 12) - 1;
    const getSamplesPerChunk = (runIndex) => runs.getUint32(12 + runIndex * 12);

    const ranges = [];
    let runIndex = 0;
    let sampleIndex = 0;
    for (const [chunkIndex, start] of chunkOffsets.entries()) {
        while (runIndex + 1 < runCount && getFirstChunkIndex(runIndex + 1) <= chunkIndex) {
            runIndex += 1;
        }
        const sampleCount = getSamplesPerChunk(runIndex);
        ranges.push({ start, end: start + measureSamples(sampleIndex, sampleCount) });
        sampleIndex += sampleCount;
    }
    return ranges;
}

async function readChunkOffsets(file, sampleTable) {
    const [largeOffsets] = listBoxes(sampleTable, 'co64');
    const view = await readBoxBody(file, largeOffsets ?? getBox(sampleTable, 'stco'));
    const offsets = [];
    for (let index = 0; index < view.getUint32(4); index += 1) {
        offsets.push(largeOffsets ? getUint64(view, 8 + index * 8) : view.getUint32(8 + index * 4));
    }
    return offsets;
}

/** Returns a function that gives the total size in bytes of `sampleCount` samples from `firstIndex` on. */
async function createSampleMeasurer(file, sampleTable) {
    const sizes = await readBoxBody(file, getBox(sampleTable, 'stsz'));
    const constantSize = sizes.getUint32(4);
    if (constantSize > 0) {
        const sampleBytes = constantSize === 1 ? await readAudioFrameBytes(file, sampleTable) : constantSize;
        return (firstIndex, sampleCount) => Math.ceil(sampleCount * sampleBytes);
    }
    return (firstIndex, sampleCount) => {
        const endIndex = Math.min(firstIndex + sampleCount, sizes.getUint32(8));
        let totalBytes = 0;
        for (let index = firstIndex; index < endIndex; index += 1) {
            totalBytes += sizes.getUint32(12 + index * 4);
        }
        return totalBytes;
    };
}

/** QuickTime declares a sample size of 1 for uncompressed audio. The real size is in the sound description. */
async function readAudioFrameBytes(file, sampleTable) {
    const descriptionStart = getBox(sampleTable, 'stsd').bodyStart + 8;
    const format = await file.readLatin1(descriptionStart + 4, 4);
    const description = await file.readView(descriptionStart, 72);
    const version = description.getUint16(16);
    if (version === 0 && PCM_FORMATS.includes(format)) {
        const [channelCount, bitsPerSample] = [description.getUint16(24), description.getUint16(26)];
        return (channelCount * bitsPerSample) / 8;
    }
    if (version === 1) {
        const [framesPerPacket, bytesPerPacket] = [description.getUint32(36), description.getUint32(44)];
        return bytesPerPacket / framesPerPacket;
    }
    if (version === 2) {
        const [bytesPerPacket, framesPerPacket] = [description.getUint32(64), description.getUint32(68)];
        return bytesPerPacket / framesPerPacket;
    }
    throw new FileRefusedError('location-not-removable');
}
