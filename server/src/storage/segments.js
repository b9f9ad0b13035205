// S3 cannot append, and a multipart upload cannot hold a part under 5 MB. So an upload is staged as immutable
// segments, each an object whose key ends in its byte range (`end` is exclusive).

export function getSegmentKey(stagingKey, start, end) {
    return `${stagingKey}_${start}-${end}`;
}

/**
 * Returns `[{ key, skipBytes, end }]`: the segments that cover an upload from byte 0 to its first gap. Segments overlap
 * if the store completes a write after its timeout, so the first `skipBytes` of each are already covered.
 */
export function selectContiguousSegments(segmentKeys) {
    const segments = segmentKeys.map(parseSegmentKey).sort((first, second) => first.start - second.start);
    const selectedSegments = [];
    let offset = 0;
    for (const { key, start, end } of segments) {
        if (start <= offset && offset < end) {
            selectedSegments.push({ key, skipBytes: offset - start, end });
            offset = end;
        }
    }
    return selectedSegments;
}

function parseSegmentKey(key) {
    const [start, end] = key.split('_').at(-1).split('-').map(Number);
    return { key, start, end };
}
