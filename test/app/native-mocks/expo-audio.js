import { useEvent } from 'expo';

import { getPermission, nativeState } from './native-state.js';
import { FakeSharedObject, useNativeObject } from './shared-object.js';

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };

export const getRecordingPermissionsAsync = () => getPermission('microphone');
export const requestRecordingPermissionsAsync = () => getPermission('microphone');

export async function setAudioModeAsync(audioMode) {
    nativeState.audioMode = audioMode;
}

/** Follows AudioRecorder.swift. The file is playable only once the recorder has stopped. */
class FakeAudioRecorder extends FakeSharedObject {
    uri = null;
    isRecording = false;
    state = 'idle';
    durationSec = 0;

    async prepareToRecordAsync() {
        this.state = 'prepared';
    }

    record({ forDuration } = {}) {
        if (!nativeState.audioMode.allowsRecording) {
            throw new Error('Recording not allowed on iOS');
        }
        Object.assign(this, { state: 'recording', isRecording: true, startTime: Date.now() });
        this.timer = forDuration && setTimeout(() => this.stop(), forDuration * 1000);
    }

    /** The system pauses the underlying recorder. No event is sent, and getStatus still reports a recording. */
    interruptByCall() {
        if (this.isRecording) {
            clearTimeout(this.timer);
            this.isRecording = false;
            this.durationSec = (Date.now() - this.startTime) / 1000;
        }
    }

    async stop() {
        this.interruptByCall();
        this.state = 'stopped';
        this.uri = nativeState.createCacheFile({ kind: 'voice', durationSec: this.durationSec });
        this.emit('recordingStatusUpdate', { isFinished: true, hasError: false, url: this.uri });
    }

    getStatus() {
        const isRecording = this.state === 'recording';
        return { canRecord: isRecording || this.state === 'prepared', isRecording, metering: -11 };
    }
}

export function useAudioRecorder() {
    return useNativeObject('audioRecorder', () => new FakeAudioRecorder());
}

export function useAudioPlayer() {
    return useNativeObject('audioPlayer', () =>
        Object.assign(new FakeSharedObject(), { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() }),
    );
}

export function useAudioPlayerStatus(player) {
    return useEvent(player, 'playbackStatusUpdate', { currentTime: 0, duration: 0, playing: false, error: null });
}
