import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useMemo } from 'react';

import { PLAYBACK_AUDIO_MODE, RECORDING_AUDIO_MODE } from '../../ui/items/audio-modes.js';

// The low-quality preset is AMR on Android, which browsers cannot play.
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const POLL_INTERVAL_MS = 100;

/** Returns a recorder for useRecording. While it records, it calls `onLevel` (stable) with the input level in dBFS. */
export function useVoiceRecorder(onLevel) {
    const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
    return useMemo(() => createVoiceRecorder(audioRecorder, onLevel), [audioRecorder, onLevel]);
}

function createVoiceRecorder(audioRecorder, onLevel) {
    let endRecording = null;

    function waitForEnd() {
        return new Promise((resolve) => {
            const timer = setInterval(pollStatus, POLL_INTERVAL_MS);
            const subscription = audioRecorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
                if (isFinished) {
                    stop();
                }
            });
            endRecording = () => {
                endRecording = null;
                clearInterval(timer);
                subscription.remove();
                // `canRecord` is false if the recorder has already stopped itself at the duration limit.
                resolve(audioRecorder.getStatus().canRecord ? audioRecorder.stop() : undefined);
            };
        });
    }

    // A call pauses the recorder on iOS without an event. Only the `isRecording` property always reflects that.
    function pollStatus() {
        const { canRecord, metering } = audioRecorder.getStatus();
        if (audioRecorder.isRecording) {
            onLevel(metering ?? -Infinity);
        } else if (canRecord) {
            stop();
        }
    }

    async function record({ maxDurationSec }) {
        await setAudioModeAsync(RECORDING_AUDIO_MODE);
        try {
            // Prepared only now, because iOS starts any prepared recorder when the app returns to the foreground.
            // Passing the options gives each recording a file of its own.
            await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
            audioRecorder.record({ forDuration: maxDurationSec });
            await waitForEnd();
            return { uri: audioRecorder.uri };
        } finally {
            // iOS can refuse a mode change during a call. The recording must be kept, and playback sets its own mode.
            await Promise.allSettled([setAudioModeAsync(PLAYBACK_AUDIO_MODE)]);
        }
    }

    function stop() {
        endRecording?.();
    }

    return { record, stop };
}
