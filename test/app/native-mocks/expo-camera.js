import { createPermissionHook } from 'expo';
import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { getPermission, nativeState } from './native-state.js';
import { useNativeObject } from './shared-object.js';

export const useCameraPermissions = createPermissionHook({
    getMethod: () => getPermission('camera'),
    requestMethod: () => getPermission('camera'),
});

/** Follows CameraVideoRecording.swift: unmounting rejects a running recording, and its file is lost. */
function createCamera() {
    let recording = null;

    function recordAsync({ maxDuration }) {
        return new Promise((resolve, reject) => {
            recording = {
                resolve,
                reject,
                startTime: Date.now(),
                timer: setTimeout(finishRecording, maxDuration * 1000),
            };
        });
    }

    function finishRecording() {
        if (recording) {
            clearTimeout(recording.timer);
            const durationSec = (Date.now() - recording.startTime) / 1000;
            recording.resolve({ uri: nativeState.createCacheFile({ kind: 'video', durationSec }) });
            recording = null;
        }
    }

    return {
        takePictureAsync: jest.fn(async () => ({ uri: nativeState.createCacheFile({ kind: 'photo' }) })),
        recordAsync: jest.fn(recordAsync),
        stopRecording: jest.fn(finishRecording),
        interruptByCall: finishRecording,
        unmount: () => recording?.reject(new Error('Camera unmounted during taking photo process')),
    };
}

export function CameraView({ ref, onCameraReady, ...props }) {
    const camera = useNativeObject('camera', createCamera);
    const reportReady = useEffectEvent(onCameraReady);
    useImperativeHandle(ref, () => camera, [camera]);
    useEffect(() => {
        reportReady();
        return camera.unmount;
    }, [camera]);
    return createElement(View, { testID: 'camera-view', ...props });
}
