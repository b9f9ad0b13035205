import { closeSync, constants, fstatSync, openSync } from 'node:fs';
import { mkdir, open, opendir, rename, stat, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { appendToFile } from './append-to-file.js';
import { ignoreErrorCode, syncPath } from './file-system.js';
import { assertVersion, getFileVersion, readVerifiedChunks } from './file-version.js';
import { scanFileSync } from './scan-file.js';
import { ObjectMissingError } from './store-errors.js';

// Without O_NONBLOCK, opening a named pipe that has replaced an object would block forever.
const READ_FLAGS = constants.O_RDONLY | constants.O_NONBLOCK;

/** Keeps each object as one plain file, at its key below `directory`. */
export class DirectoryStore {
    constructor(directory) {
        this.directory = directory;
    }

    /** The only method that creates `directory`, so that no write can recreate it on a disk that is not mounted. */
    async initialize() {
        await mkdir(this.directory, { recursive: true, mode: 0o700 });
    }

    async scanObject(key, onChunk) {
        let fileDescriptor;
        try {
            fileDescriptor = openSync(this.#getPath(key), READ_FLAGS);
        } catch (error) {
            throw convertOpenError(error, key);
        }
        try {
            // Read before the content, so that a write during the scan invalidates this version.
            const version = getFileVersion(fstatSync(fileDescriptor, { bigint: true }), key);
            return { bytes: scanFileSync(fileDescriptor, onChunk), version };
        } finally {
            closeSync(fileDescriptor);
        }
    }

    async openObject(key, { version: expectedVersion, start = 0, end = Infinity } = {}) {
        const handle = await open(this.#getPath(key), READ_FLAGS).catch((error) => {
            throw convertOpenError(error, key);
        });
        try {
            const stats = await handle.stat({ bigint: true });
            const version = expectedVersion ?? getFileVersion(stats, key);
            assertVersion(stats, key, version);
            const bytes = Number(stats.size);
            const chunks = readVerifiedChunks(handle, { key, version, start, end: Math.min(end, bytes - 1) });
            const stream = Readable.from(chunks, { objectMode: false });
            // Closing a file that was only read cannot lose data, so its error is ignored.
            stream.once('close', () => handle.close().catch(() => {}));
            return { stream, bytes, version };
        } catch (error) {
            await handle.close();
            throw error;
        }
    }

    async putObject(key, content) {
        await this.#createParentDirectories(key);
        await writeFile(this.#getPath(key), content, { flush: true });
        await this.#syncParentDirectory(key);
    }

    listObjects() {
        return this.#listDirectory('');
    }

    async getUploadOffset(keys) {
        const file = await this.#findUploadFile(keys);
        if (!file) {
            return 0;
        }
        // A killed server leaves bytes that were written but not flushed, and reporting them acknowledges them.
        await Promise.all([syncPath(this.#getPath(file.key)), this.#syncParentDirectory(file.key)]);
        return file.bytes;
    }

    async appendUpload({ stagingKey }, offset, source) {
        await this.#createParentDirectories(stagingKey);
        const newOffset = await appendToFile(this.#getPath(stagingKey), offset, source);
        if (offset === 0) {
            await this.#syncParentDirectory(stagingKey);
        }
        return newOffset;
    }

    async withUploadFile(keys, action) {
        const file = await this.#findUploadFile(keys);
        if (!file) {
            throw new ObjectMissingError(keys.stagingKey);
        }
        return action(this.#getPath(file.key));
    }

    async commitUpload({ storageKey }, filePath) {
        await this.#createParentDirectories(storageKey);
        await rename(filePath, this.#getPath(storageKey));
        await this.#syncParentDirectory(storageKey);
    }

    async deleteUpload({ stagingKey, storageKey, previewKey }) {
        for (const key of [stagingKey, storageKey, previewKey]) {
            await ignoreErrorCode('ENOENT', this.#deleteFile(key));
        }
    }

    close() {}

    #getPath(key) {
        const filePath = path.join(this.directory, key);
        if (path.relative(this.directory, filePath).startsWith('..')) {
            throw new ObjectMissingError(key);
        }
        return filePath;
    }

    /** The file is at `storageKey` if a server stopped between commitUpload and its database commit. */
    async #findUploadFile({ stagingKey, storageKey }) {
        for (const key of [storageKey, stagingKey]) {
            const stats = await ignoreErrorCode('ENOENT', stat(this.#getPath(key)));
            if (stats) {
                return { key, bytes: stats.size };
            }
        }
        return null;
    }

    async #deleteFile(key) {
        await unlink(this.#getPath(key));
        await this.#syncParentDirectory(key);
    }

    async #createParentDirectories(key) {
        const parentKey = path.posix.dirname(key);
        if (parentKey === '.' || (await ignoreErrorCode('ENOENT', stat(this.#getPath(parentKey))))) {
            return;
        }
        await this.#createParentDirectories(parentKey);
        await ignoreErrorCode('EEXIST', mkdir(this.#getPath(parentKey)));
        await this.#syncParentDirectory(parentKey);
    }

    #syncParentDirectory(key) {
        return syncPath(path.dirname(this.#getPath(key)));
    }

    async *#listDirectory(directoryKey) {
        for await (const entry of await opendir(this.#getPath(directoryKey))) {
            const key = path.posix.join(directoryKey, entry.name);
            if (!entry.isDirectory()) {
                yield key;
            } else if (key !== 'lost+found') {
                yield* this.#listDirectory(key);
            }
        }
    }
}

function convertOpenError(error, key) {
    return error.code === 'ENOENT' ? new ObjectMissingError(key) : error;
}
