// Links Firebase only on a platform that has its configuration file. Crashlytics' iOS build phase needs that file.
import { findFirebaseFiles } from './firebase-files.js';

const firebaseFiles = findFirebaseFiles(import.meta.dirname);
const unlinkedPlatforms = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const platforms = Object.fromEntries(unlinkedPlatforms.map((platform) => [platform, null]));

export default {
    dependencies: {
        '@react-native-firebase/app': { platforms },
        '@react-native-firebase/crashlytics': { platforms },
    },
};
