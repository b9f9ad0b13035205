import { ObjectChangedError } from './store-errors.js';

const CHUNK_BYTES = 256 * 1024;

/** `stats` has bigint values. Unlike the modification time, ctime cannot be set back by whoever edits the file. */
export function getFileVersion(stats, key) {
    if (!stats.isFile()) {
        throw new Error(`The object with key=${key} is not a regular file.`);
    }
    return `${stats.ino}-${stats.ctimeNs}-${stats.size}`;
}

export function assertVersion(stats, key, expectedVersion) {
    if (getFileVersion(stats, key) !== expectedVersion) {
        throw new ObjectChangedError(key);
    }
}

/** Yields the bytes from `start` to `end` inclusive. No chunk is yielded unless the file had `version` after its read. */
export async function* readVerifiedChunks(handle, { key, version, start, end }) {
    let position = start;
    while (position <= end) {
        const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, end + 1 - position));
        const { bytesRead } = await handle.read(buffer, 0, buffer.length, position);
        assertVersion(await handle.stat({ bigint: true }), key, version);
        if (bytesRead === 0) {
            throw new Error(`The object with key=${key} ended early, at position=${position}.`);
        }
        yield buffer.subarray(0, bytesRead);
        position += bytesRead;
    }
}
