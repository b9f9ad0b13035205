import { LIMITS, MEGABYTE } from '@waxmark/core';
import { setAvailableDiskSpace } from '@waxmark/test/app/device-mocks.js';

import { StorageFullError } from './device-errors.js';
import { videoRecorder } from './video-recorder.js';

const { maxVideoSec, maxBytesPerItem } = LIMITS.pro;

/** Returns the options that the camera's recordAsync receives. */
async function getRecordingOptions() {
    const camera = { recordAsync: jest.fn() };
    await videoRecorder.recordVideo(camera, { maxDurationSec: maxVideoSec, maxBytes: maxBytesPerItem });
    return camera.recordAsync.mock.lastCall[0];
}

describe('videoRecorder', () => {
    it('fits a video of full length into the size limit, with room for sound', () => {
        const videoBytes = (videoRecorder.cameraProps.videoBitrate / 8) * maxVideoSec;
        expect(videoBytes).toBeLessThan(0.8 * maxBytesPerItem);
    });

    it('records H.264 up to the duration limit', async () => {
        expect(await getRecordingOptions()).toMatchObject({ codec: 'avc1', maxDuration: maxVideoSec });
    });

    it('stops short of the size limit', async () => {
        expect((await getRecordingOptions()).maxFileSize).toBeLessThan(maxBytesPerItem);
    });

    it('stops before the disk is full, so that the recording is kept', async () => {
        setAvailableDiskSpace(150 * MEGABYTE);
        expect((await getRecordingOptions()).maxFileSize).toBeLessThan(50 * MEGABYTE);
    });

    it('does not start on a full disk', async () => {
        setAvailableDiskSpace(MEGABYTE);
        await expect(getRecordingOptions()).rejects.toThrow(StorageFullError);
    });
});
