import { COLORS } from '@waxmark/core';

import { findFirebaseFiles } from './firebase-files.js';

const PERMISSION_TEXTS = {
    cameraPermission: 'Waxmark uses the camera for the photos and video that you capture for a record.',
    microphonePermission: 'Waxmark uses the microphone for your voice notes and the sound of your videos.',
    photosPermission: 'Waxmark reads only the photos and videos that you choose to attach to a record.',
};

/** Libraries and Expo's template declare these, but the app does not use them. The system's picker needs none. */
const BLOCKED_ANDROID_PERMISSIONS = [
    'ACCESS_WIFI_STATE',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
];

export default function buildAppConfig({ projectRoot }) {
    if (!/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL)) {
        throw new Error('EXPO_PUBLIC_API_URL must be the server’s origin. Set it in app/.env; see app/.env.example.');
    }
    const applicationId = process.env.APPLICATION_ID || 'com.example.waxmark';
    const firebaseFiles = findFirebaseFiles(projectRoot);
    const hasFirebase = Boolean(firebaseFiles.android || firebaseFiles.ios);

    return {
        name: 'Waxmark',
        slug: 'waxmark',
        platforms: ['ios', 'android'],
        // Google redirects to <applicationId>:/oauthredirect.
        scheme: applicationId,
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: './assets/icon.png',
        ios: { bundleIdentifier: applicationId, googleServicesFile: firebaseFiles.ios },
        android: {
            package: applicationId,
            googleServicesFile: firebaseFiles.android,
            allowBackup: false,
            blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
            adaptiveIcon: {
                foregroundImage: './assets/adaptive-icon.png',
                monochromeImage: './assets/monochrome-icon.png',
                backgroundColor: COLORS.light.page,
            },
        },
        plugins: [
            ['expo-splash-screen', buildSplashOptions()],
            ['expo-camera', { ...PERMISSION_TEXTS, barcodeScannerEnabled: false }],
            ['expo-audio', { ...PERMISSION_TEXTS, enableBackgroundPlayback: false }],
            ['expo-image-picker', PERMISSION_TEXTS],
            // Its backup rules also keep files, drafts and the token out of Android's device-to-device transfer.
            ['expo-secure-store', { faceIDPermission: false }],
            './plugins/with-async-storage-size.cjs',
            './plugins/with-left-to-right-layout.cjs',
            ['expo-build-properties', { ios: buildIosProperties({ hasFirebase }) }],
            ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
        ],
        extra: { hasFirebase: { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) } },
    };
}

function buildSplashOptions() {
    return {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: COLORS.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.page },
    };
}

function buildIosProperties({ hasFirebase }) {
    return {
        // An app that is built with the iOS 27 SDK crashes at launch unless it adopts the scene life cycle.
        enableSceneSupport: true,
        // Firebase's iOS SDK comes through Swift Package Manager, which needs dynamic frameworks.
        useFrameworks: hasFirebase ? 'dynamic' : undefined,
    };
}
