import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { runExpo } from '../support/run-expo.js';
import { findAndroidPermissionProblems, findIosPermissionProblems } from './check-permissions.js';
import { APP_DIRECTORY, BUILD_ENVIRONMENT, PLATFORMS, REPOSITORY_DIRECTORY } from './phone-build.js';

const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');
const CONFIGURATION_FILES = [
    'package.json',
    'app.config.js',
    'react-native.config.js',
    'firebase-files.js',
    'plugins',
    'assets',
];
const CRASHLYTICS_PACKAGE = '@react-native-firebase/crashlytics';

/** Generates the native projects under `directory`, so that app/ stays as it is, and returns their problems. */
export async function checkNativeProjects(directory, { hasFirebase }) {
    const projectDirectory = await copyConfiguration(directory, { hasFirebase });
    await runExpo(['prebuild', '--no-install'], { projectDirectory, environment: BUILD_ENVIRONMENT });
    const readProjectFile = (filePath) => readFile(path.join(projectDirectory, filePath), 'utf8');

    const libraries = {};
    for (const platform of PLATFORMS) {
        libraries[platform] = await listLinkedLibraries(projectDirectory, platform);
    }
    const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
    const infoPlist = await readProjectFile('ios/Waxmark/Info.plist');
    const buildGradle = await readProjectFile('android/app/build.gradle');
    const gradleProperties = await readProjectFile('android/gradle.properties');
    const appDelegate = await readProjectFile('ios/Waxmark/AppDelegate.swift');

    const requirements = {
        'Android has room for large drafts': gradleProperties.includes('AsyncStorage_db_size_in_MB='),
        'Android backup is off': manifest.includes('android:allowBackup="false"'),
        'Android device transfer is restricted': manifest.includes('@xml/secure_store_data_extraction_rules'),
        'Android does not mirror the layout': manifest.includes('android:supportsRtl="false"'),
        'Android accepts Google’s redirect': manifest.includes(`android:scheme="${BUILD_ENVIRONMENT.APPLICATION_ID}"`),
        'Android links Firebase exactly when configured':
            libraries.android.includes(CRASHLYTICS_PACKAGE) === hasFirebase,
        'Android starts Firebase exactly when configured': buildGradle.includes('firebase.crashlytics') === hasFirebase,
        'iOS adopts the scene life cycle':
            infoPlist.includes('UIApplicationSceneManifest') && appDelegate.includes('ExpoReactNativeFactoryProvider'),
        'iOS links Firebase exactly when configured': libraries.ios.includes(CRASHLYTICS_PACKAGE) === hasFirebase,
        'iOS starts Firebase exactly when configured': appDelegate.includes('FirebaseApp.configure()') === hasFirebase,
    };
    return [
        ...findAndroidPermissionProblems(manifest, await readLibraryManifests(libraries.android)),
        ...findIosPermissionProblems(infoPlist),
        ...Object.keys(requirements).flatMap((name) => (requirements[name] ? [] : [`Requirement not met: ${name}.`])),
    ];
}

async function copyConfiguration(directory, { hasFirebase }) {
    const projectDirectory = path.join(directory, 'app');
    for (const name of CONFIGURATION_FILES) {
        await cp(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
    }
    await symlink(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
    if (hasFirebase) {
        const emptyPlist = '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>';
        await writeFile(path.join(projectDirectory, 'GoogleService-Info.plist'), emptyPlist);
        await writeFile(path.join(projectDirectory, 'google-services.json'), '{}');
    }
    return projectDirectory;
}

/** Returns the names of the packages whose native code a build for `platform` links. */
async function listLinkedLibraries(projectDirectory, platform) {
    async function runAutolinking(command) {
        const args = [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'];
        const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: projectDirectory });
        return JSON.parse(stdout);
    }
    const { modules } = await runAutolinking('resolve');
    const { dependencies } = await runAutolinking('react-native-config');
    return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

/** Gradle merges these into the app's manifest. */
function readLibraryManifests(packageNames) {
    const manifestPaths = [APP_DIRECTORY, REPOSITORY_DIRECTORY].flatMap((directory) =>
        packageNames.map((name) => path.join(directory, 'node_modules', name, 'android/src/main/AndroidManifest.xml')),
    );
    return Promise.all(manifestPaths.filter(existsSync).map((manifestPath) => readFile(manifestPath, 'utf8')));
}
