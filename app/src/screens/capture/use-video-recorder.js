import { useMemo } from 'react';

import { usePlatform } from '../../state/index.js';

/** Returns a recorder for useRecording, on the CameraView in `cameraRef`. A recording ends at `maxBytes`. */
export function useVideoRecorder(cameraRef, maxBytes) {
    const { videoRecorder } = usePlatform().device;
    return useMemo(
        () => createVideoRecorder({ videoRecorder, cameraRef, maxBytes }),
        [videoRecorder, cameraRef, maxBytes],
    );
}

function createVideoRecorder({ videoRecorder, cameraRef, maxBytes }) {
    let recordingCamera = null;

    async function record({ maxDurationSec }) {
        recordingCamera = cameraRef.current;
        try {
            return await videoRecorder.recordVideo(recordingCamera, { maxDurationSec, maxBytes });
        } finally {
            recordingCamera = null;
        }
    }

    function stop() {
        if (recordingCamera) {
            videoRecorder.stopRecording(recordingCamera);
        }
    }

    return { record, stop };
}
