/** What the mocked media libraries share with a test. */
export const nativeState = {};

/** `createCacheFile` is the fake device's function, with which the camera and the recorder write their files. */
export function resetNativeState({ createCacheFile } = {}) {
    Object.assign(nativeState, {
        createCacheFile,
        grantedPermissions: new Set(['camera', 'microphone']),
        audioMode: {},
        // The instance of each native object that was created last.
        camera: null,
        audioRecorder: null,
        audioPlayer: null,
        videoPlayer: null,
    });
}

export async function getPermission(name) {
    const granted = nativeState.grantedPermissions.has(name);
    return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
}

resetNativeState();
