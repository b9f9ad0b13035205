import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { createConnectivity } from './connectivity.js';
import { createCrashReporter } from './crash-reporter.js';
import { startCrashlytics } from './crashlytics.js';
import { prepareDirectories } from './directories.js';
import { files } from './files.js';
import { hashFile, hashText } from './hashing.js';
import { photoEncoder } from './photo-encoder.js';
import { sharing } from './sharing.js';
import { tokenStore } from './token-store.js';
import { uploader } from './uploader.js';
import { videoRecorder } from './video-recorder.js';
import { createVideoThumbnail } from './video-thumbnail.js';

/** Returns the `device` that App takes: all that it needs from the phone outside its screens. Call it once. */
export function createDevice({ apiUrl, hasFirebase }) {
    const crashReports = createCrashReporter(hasFirebase ? startCrashlytics() : null);
    prepareDirectories().catch(crashReports.reportError);
    return {
        files,
        hashFile,
        hashText,
        createId: randomUUID,
        uploader,
        tokenStore,
        connectivity: createConnectivity(apiUrl),
        sharing,
        openSettings: () => Linking.openSettings(),
        crashReports,
        videoRecorder,
        createVideoThumbnail,
        photoEncoder,
    };
}
