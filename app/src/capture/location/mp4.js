// Cameras put a location in metadata boxes, in timed tracks, between samples and in trailers, each in a vendor's own
// format. So nothing here looks for a location: whatever playback of picture and sound does not need is zeroed.
import { FileRefusedError } from '../file-refused-error.js';
import { encodeLatin1, encodeUint32 } from './encode-bytes.js';
import { BOX_HEADER_BYTES, getBox, listBoxes, readBoxTree } from './mp4-boxes.js';
import { readTiming, readTracks } from './mp4-tracks.js';

/**
 * Parses an MP4 or QuickTime file, and returns `{ durationSec, removeLocation }`. `removeLocation()` changes the
 * file in place: its size, and the bytes and offsets of its video and audio samples, stay the same.
 */
export async function inspectMp4(file) {
    const root = await readBoxTree(file);
    const tracks = await readTracks(file, root);
    assertHasVideo(tracks);

    const mediaTracks = tracks.filter(({ kind }) => kind === 'video' || kind === 'audio');
    const isFragmented = listBoxes(root, 'moof').length > 0;
    // Fragments refer to their track's description, so there it stays, and only the track's samples are zeroed.
    const removedTracks = isFragmented ? [] : tracks.filter((track) => !mediaTracks.includes(track));
    const removedBoxes = listRemovedBoxes(root, new Set(removedTracks.map(({ box }) => box)));
    const sampleRanges = mediaTracks.flatMap(({ ranges }) => ranges);
    const gaps = findGaps(listBoxes(root, 'mdat'), sampleRanges);

    const { duration, timescale } = await readTiming(file, getBox(root, 'moov', 'mvhd'));
    const trackDurationsSec = mediaTracks.map((track) => track.fragmentedDurationSec);
    return {
        durationSec: isFragmented ? Math.max(...trackDurationsSec) : duration / timescale,
        async removeLocation() {
            for (const box of removedBoxes) {
                await replaceWithFreeBox(file, box);
            }
            for (const { start, end } of gaps) {
                await file.writeZeros(start, end);
            }
        },
    };
}

function assertHasVideo(tracks) {
    const kinds = tracks.map(({ kind }) => kind);
    if (!kinds.includes('video')) {
        throw new FileRefusedError(kinds.includes('tagged-video') ? 'location-not-removable' : 'no-picture');
    }
}

function listRemovedBoxes(parent, removedTrackBoxes) {
    return parent.children.flatMap((box) =>
        box.isForPlayback && !removedTrackBoxes.has(box) ? listRemovedBoxes(box, removedTrackBoxes) : [box],
    );
}

/** Returns the byte ranges of `mediaDataBoxes` that none of `sampleRanges` covers. */
function findGaps(mediaDataBoxes, sampleRanges) {
    const ranges = [...sampleRanges].sort((first, second) => first.start - second.start);
    const gaps = [];
    let index = 0;
    for (const { bodyStart, end } of mediaDataBoxes) {
        let coveredEnd = bodyStart;
        for (; index < ranges.length && ranges[index].start >= bodyStart && ranges[index].end <= end; index += 1) {
            if (ranges[index].start > coveredEnd) {
                gaps.push({ start: coveredEnd, end: ranges[index].start });
            }
            coveredEnd = Math.max(coveredEnd, ranges[index].end);
        }
        gaps.push({ start: coveredEnd, end });
    }
    // A sample outside every `mdat` box means a truncated file, or tables that were misread.
    if (ranges.length === 0 || index < ranges.length) {
        throw new FileRefusedError('damaged-file');
    }
    return gaps;
}

async function replaceWithFreeBox(file, { start, end }) {
    await file.writeZeros(start, end);
    if (end - start >= BOX_HEADER_BYTES) {
        await file.writeBytes(start, [...encodeUint32(end - start), ...encodeLatin1('free')]);
    }
}
