import { MEGABYTE } from '@waxmark/core';
import { useMemo } from 'react';

import { StorageFullError } from '../../device/device-errors.js';
import { usePlatform } from '../../state/index.js';

// Android discards a recording that fills the disk, and the upload needs room for its chunks.
const RESERVED_DISK_BYTES = 100 * MEGABYTE;

/** Returns a recorder for useRecording, on the CameraView in `cameraRef`. A recording ends at `maxBytes`. */
export function useVideoRecorder(cameraRef, maxBytes) {
    const { device } = usePlatform();
    return useMemo(() => createVideoRecorder({ device, cameraRef, maxBytes }), [device, cameraRef, maxBytes]);
}

function createVideoRecorder({ device, cameraRef, maxBytes }) {
    let recordingCamera = null;

    async function record({ maxDurationSec }) {
        const availableBytes = (await device.files.getFreeBytes()) - RESERVED_DISK_BYTES;
        if (availableBytes < MEGABYTE) {
            throw new StorageFullError();
        }
        recordingCamera = cameraRef.current;
        try {
            return await device.videoRecorder.recordVideo(recordingCamera, {
                maxDurationSec,
                maxBytes: Math.min(maxBytes, availableBytes),
            });
        } finally {
            recordingCamera = null;
        }
    }

    function stop() {
        if (recordingCamera) {
            device.videoRecorder.stopRecording(recordingCamera);
        }
    }

    return { record, stop };
}
