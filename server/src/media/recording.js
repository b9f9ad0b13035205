import { EncodedPacketSink, FilePathSource, Input, Logging, LogLevel, MP4, QTFF, WEBM } from 'mediabunny';

// The largest size that an MP4 sample entry can hold. WebM has no bound of its own.
const MAX_VIDEO_SIDE_PIXELS = 65_535;

// Its warnings describe users' files, and would bypass the server's structured log.
Logging.level = LogLevel.Silent;

/** Identifies a voice recording or a video by its tracks, whatever the container's brand says. */
export async function identifyRecording(filePath, expectedKind) {
    const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF, WEBM] });
    try {
        return (await input.canRead())
            ? await identifyTracks(input, expectedKind)
            : { failureReason: 'unsupported-type' };
    } finally {
        input.dispose();
    }
}

async function identifyTracks(input, expectedKind) {
    const track = (await input.getPrimaryVideoTrack()) ?? (await input.getPrimaryAudioTrack());
    if (!track || !(await hasPackets(track))) {
        return { failureReason: 'damaged-file' };
    }
    if (expectedKind !== (track.isVideoTrack() ? 'video' : 'voice')) {
        return { failureReason: 'wrong-kind' };
    }
    const format = await input.getFormat();
    const durationSec = await measureDurationSec(input);
    if (!track.isVideoTrack()) {
        return { mimeType: format === WEBM ? 'audio/webm' : 'audio/mp4', durationSec, width: null, height: null };
    }
    return { mimeType: format.mimeType, durationSec, ...(await readDisplaySize(track)) };
}

/** A truncated recording is still evidence if some of it plays. Its duration is then that of the part that remains. */
async function hasPackets(track) {
    return (await new EncodedPacketSink(track).getFirstPacket({ metadataOnly: true })) !== null;
}

/** Uses the packets' timestamps, because the header's duration can be absent or wrong. */
async function measureDurationSec(input) {
    const durationSec = await input.computeDuration();
    if (!Number.isFinite(durationSec) || durationSec < 0) {
        throw new RangeError(`Invalid durationSec=${durationSec}.`);
    }
    return Math.round(durationSec);
}

async function readDisplaySize(videoTrack) {
    const width = await videoTrack.getDisplayWidth();
    const height = await videoTrack.getDisplayHeight();
    if (![width, height].every((side) => Number.isInteger(side) && side > 0 && side <= MAX_VIDEO_SIDE_PIXELS)) {
        throw new RangeError(`Invalid width=${width} or height=${height}.`);
    }
    return { width, height };
}
