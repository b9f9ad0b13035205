import { StorageFullError } from './device-errors.js';
import { getUsableBytes } from './storage-space.js';

/** The recorder writes the file's index after it has stopped at `maxFileSize`. */
const SIZE_LIMIT_MARGIN = 0.98;

export const videoRecorder = {
    /** Props for expo-camera's CameraView. Ten minutes come to about 310 MB. */
    cameraProps: { videoQuality: '720p', videoBitrate: 4_000_000 },

    /** Records on the CameraView `camera`, and resolves with `{ uri }` on a stop, a limit or an interruption. */
    async recordVideo(camera, { maxDurationSec, maxBytes }) {
        // expo-camera keeps a recording that reaches `maxFileSize`, but on Android rejects one that fills the disk.
        const maxFileSize = Math.floor(Math.min(maxBytes, getUsableBytes()) * SIZE_LIMIT_MARGIN);
        if (maxFileSize === 0) {
            throw new StorageFullError();
        }
        // Every browser plays H.264, and iOS ignores `videoBitrate` unless a codec is set.
        return camera.recordAsync({ codec: 'avc1', maxDuration: maxDurationSec, maxFileSize });
    },

    stopRecording(camera) {
        camera.stopRecording();
    },
};
