import { DAY_MS } from '@waxmark/core';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** In the documents directory, because the system may empty the cache at any time. */
export const EVIDENCE_DIRECTORY = new Directory(Paths.document, 'evidence');
export const CHUNK_DIRECTORY = new Directory(Paths.cache, 'upload-chunks');
export const DOWNLOAD_DIRECTORY = new Directory(Paths.cache, 'downloads');

/** Where expo-camera, expo-audio (Android, iOS), expo-image-picker and expo-image-manipulator write in the cache. */
export const CAPTURE_DIRECTORIES = ['Camera', 'Audio', 'ExpoAudio', 'ImagePicker', 'ImageManipulator'].map(
    (name) => new Directory(Paths.cache, name),
);

/** After a kill, a draft may still name a file in the cache, which it adopts when its account next opens. */
const CAPTURE_RETENTION_MS = 7 * DAY_MS;

/** Runs at launch. Deletes the temporary files of a run that was killed, and keeps evidence out of iCloud backups. */
export async function prepareDirectories() {
    const captures = CAPTURE_DIRECTORIES.flatMap(listEntries);
    const staleCaptures = captures.filter((file) => Date.now() - file.lastModified > CAPTURE_RETENTION_MS);
    [CHUNK_DIRECTORY, DOWNLOAD_DIRECTORY, ...staleCaptures].forEach(deleteIfPresent);
    ensureDirectory(EVIDENCE_DIRECTORY);
    if (Platform.OS === 'ios') {
        await ReactNativeBlobUtil.ios.excludeFromBackupKey(getPath(EVIDENCE_DIRECTORY));
    }
}

export function getEvidenceFile(fileName) {
    return new File(EVIDENCE_DIRECTORY, fileName);
}

/** react-native-blob-util takes a plain path on iOS, not a file URI. */
export function getPath(fileOrDirectory) {
    return decodeURIComponent(fileOrDirectory.uri.replace(/^file:\/\//, ''));
}

export function ensureDirectory(directory) {
    directory.create({ intermediates: true, idempotent: true });
}

export function deleteIfPresent(fileOrDirectory) {
    if (fileOrDirectory.exists) {
        fileOrDirectory.delete();
    }
}

export function listEntries(directory) {
    return directory.exists ? directory.list() : [];
}
