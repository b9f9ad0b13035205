const ANDROID_PERMISSIONS = [
    'ACCESS_NETWORK_STATE', // Offline detection.
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS', // expo-audio sets the audio mode for recording and playback.
    'RECORD_AUDIO',
    'VIBRATE', // Haptics.
    'WAKE_LOCK', // Declared by the media player and by Firebase.
].map((name) => `android.permission.${name}`);

const IOS_USAGE_KEYS = [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription', // The dev client finds Metro with it. Its build phase strips it from a release.
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
];

/** Returns a problem for each difference between the merged manifests' permissions and those that the app uses. */
export function findAndroidPermissionProblems(appManifest, libraryManifests) {
    const elements = [appManifest, ...libraryManifests].flatMap((xml) => xml.match(/<uses-permission[^>]*>/g) ?? []);
    const getName = (element) => element.match(/android:name="([^"]+)"/)[1];
    const blockedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getName);
    const requestedNames = elements.map(getName).filter((name) => !blockedNames.includes(name));
    return listDifferences('Android', requestedNames, ANDROID_PERMISSIONS);
}

export function findIosPermissionProblems(infoPlist) {
    const requestedKeys = infoPlist.match(/NS\w+UsageDescription|UIBackgroundModes|UIFileSharingEnabled/g) ?? [];
    const defaultTexts = infoPlist.match(/Allow \$\(PRODUCT_NAME\)[^<]*/g) ?? [];
    return [
        ...listDifferences('iOS', requestedKeys, IOS_USAGE_KEYS),
        ...defaultTexts.map((text) => `iOS shows a library's default permission text: "${text}".`),
    ];
}

function listDifferences(platformName, actualNames, expectedNames) {
    const unusedNames = [...new Set(actualNames)].filter((name) => !expectedNames.includes(name));
    const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
    return [
        ...unusedNames.map((name) => `${platformName} requests ${name}, which the app does not use.`),
        ...missingNames.map((name) => `${platformName} does not request ${name}, which the app uses.`),
    ];
}
