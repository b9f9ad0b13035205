import { FilePathSource, Input, MP4, QTFF, WEBM } from 'mediabunny';

/** Identifies a voice recording or a video by its tracks, and rejects if they cannot be read. */
export async function inspectRecording(filePath, expectedKind) {
    const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF, WEBM] });
    try {
        if (!(await input.canRead())) {
            return { failureReason: 'unsupported-type' };
        }
        const format = await input.getFormat();
        const videoTrack = await input.getPrimaryVideoTrack();
        if (!videoTrack && !(await input.getPrimaryAudioTrack())) {
            return { failureReason: 'damaged-file' };
        }
        if (expectedKind !== (videoTrack ? 'video' : 'voice')) {
            return { failureReason: 'wrong-kind' };
        }
        const audioMimeType = format === WEBM ? 'audio/webm' : 'audio/mp4';
        return {
            mimeType: videoTrack ? format.mimeType : audioMimeType,
            durationSec: Math.round(await input.computeDuration()),
            width: videoTrack && (await videoTrack.getDisplayWidth()),
            height: videoTrack && (await videoTrack.getDisplayHeight()),
            preview: null,
        };
    } finally {
        input.dispose();
    }
}
