import { Directory, File, FileMode } from 'expo-file-system';

import {
    CAPTURE_DIRECTORIES,
    deleteIfPresent,
    ensureDirectory,
    EVIDENCE_DIRECTORY,
    getEvidenceFile,
    listEntries,
} from './directories.js';
import { detectFullStorage } from './storage-space.js';

/** The app's own files. A `fileName` is relative, because iOS moves the app's container on an update. */
export const files = {
    /** Moves a cache file in, and returns its `fileName`: `baseName` plus the extension, which iOS's players need. */
    adoptFile(sourceUri, baseName) {
        return detectFullStorage(async () => {
            const source = new File(sourceUri);
            // On iOS, `overwrite` would delete the destination before it finds that the source is gone.
            if (!source.exists) {
                throw new Error('No file exists at sourceUri.');
            }
            const fileName = `${baseName}${source.extension.toLowerCase()}`;
            const destination = getEvidenceFile(fileName);
            ensureDirectory(destination.parentDirectory);
            const options = { overwrite: true };
            await (isOwnedByApp(sourceUri) ? source.move(destination, options) : source.copy(destination, options));
            return fileName;
        });
    },

    getUri(fileName) {
        return getEvidenceFile(fileName).uri;
    },

    /** Returns null for a missing file. */
    async getSize(fileName) {
        const file = getEvidenceFile(fileName);
        return file.exists ? file.size : null;
    },

    async readRange(fileName, offset, length) {
        return accessFile(getEvidenceFile(fileName), FileMode.ReadOnly, offset, (handle) => handle.readBytes(length));
    },

    writeRange(fileName, offset, bytes) {
        return detectFullStorage(() => writeBytesAt(getEvidenceFile(fileName), offset, bytes));
    },

    async listFiles(directoryName) {
        const entries = listEntries(new Directory(EVIDENCE_DIRECTORY, directoryName));
        return entries.map(({ name }) => `${directoryName}/${name}`);
    },

    async deleteFile(fileName) {
        deleteIfPresent(getEvidenceFile(fileName));
    },

    async deleteDirectory(directoryName) {
        deleteIfPresent(new Directory(EVIDENCE_DIRECTORY, directoryName));
    },

    async deleteTemporaryFile(uri) {
        if (isOwnedByApp(uri)) {
            deleteIfPresent(new File(uri));
        }
    },

    /** Deletes all that the camera, the recorder and the picker have left in the cache. */
    async deleteTemporaryFiles() {
        CAPTURE_DIRECTORIES.forEach(deleteIfPresent);
    },
};

export function writeBytesAt(file, offset, bytes) {
    accessFile(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
}

function accessFile(file, mode, offset, access) {
    const handle = file.open(mode);
    try {
        handle.offset = offset;
        return access(handle);
    } finally {
        handle.close();
    }
}

/** For a type that it does not know, Android's picker gives the content URI of the user's original, not a copy. */
function isOwnedByApp(uri) {
    return uri.startsWith('file:');
}
