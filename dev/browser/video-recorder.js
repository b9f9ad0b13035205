import { SECOND_MS } from '@waxmark/core';

const VIDEO_BITS_PER_SECOND = 4_000_000;

/** expo-camera records no video in a browser, so this records its own stream with MediaRecorder. */
export function createBrowserVideoRecorder() {
    let requestStop = null;

    async function recordVideo(camera, { maxDurationSec }) {
        const stopRequest = Promise.withResolvers();
        requestStop = stopRequest.resolve;
        const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio: true });
        const timer = setTimeout(stopRequest.resolve, maxDurationSec * SECOND_MS);
        try {
            const recorder = new MediaRecorder(stream, { videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
            const recording = new Promise((resolve) => recorder.addEventListener('dataavailable', resolve));
            recorder.start();
            stopRequest.promise.then(() => recorder.stop());
            return { uri: URL.createObjectURL((await recording).data) };
        } finally {
            clearTimeout(timer);
            stream.getTracks().forEach((track) => track.stop());
        }
    }

    return { cameraProps: {}, recordVideo, stopRecording: () => requestStop?.() };
}
