import { createCrashReporter } from '@waxmark/app/src/device/crash-reporter.js';
import { hashText } from '@waxmark/core';
import { createSHA256 } from 'hash-wasm';

import { createBrowserConnectivity } from './connectivity.js';
import { getDevValue, recordDevEvent, setDevValue } from './dev-state.js';
import { loadBrowserFiles } from './files.js';
import { browserPhotoEncoder } from './photo-encoder.js';
import { browserSharing } from './sharing.js';
import { showToast } from './toast.js';
import { createBrowserUploader } from './uploader.js';
import { createBrowserVideoRecorder } from './video-recorder.js';
import { createBrowserVideoThumbnail } from './video-thumbnail.js';

/** Returns the browser's version of what app/src/device/create-device.js gives a phone. */
export async function createBrowserDevice({ apiUrl }) {
    const files = await loadBrowserFiles();
    return {
        files,
        hashFile: async (fileName) => hashBlob(files.getBlob(fileName)),
        hashText: async (text) => hashText(text),
        createId: () => crypto.randomUUID(),
        uploader: createBrowserUploader(files),
        tokenStore: {
            loadToken: async () => getDevValue('token'),
            saveToken: async (token) => setDevValue('token', token),
            clearToken: async () => setDevValue('token', null),
        },
        connectivity: createBrowserConnectivity(apiUrl),
        sharing: browserSharing,
        async openSettings() {
            recordDevEvent({ type: 'open-settings' });
            showToast('A phone opens its settings. Here, use the site settings beside the address bar.');
        },
        crashReports: createCrashReporter(({ name, message, stack }) => {
            recordDevEvent({ type: 'crash-report', name, message, stack });
        }),
        videoRecorder: createBrowserVideoRecorder(),
        createVideoThumbnail: createBrowserVideoThumbnail,
        photoEncoder: browserPhotoEncoder,
    };
}

async function hashBlob(blob) {
    const hasher = await createSHA256();
    await blob.stream().pipeTo(new WritableStream({ write: (chunk) => hasher.update(chunk) }));
    return hasher.digest('hex');
}
