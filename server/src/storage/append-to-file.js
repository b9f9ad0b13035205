import { constants, createWriteStream } from 'node:fs';
import { truncate } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { MEGABYTE } from '@waxmark/core';

import { ignoreErrorCode, syncPath } from './file-system.js';

const WRITE_OPTIONS = { flags: constants.O_WRONLY | constants.O_CREAT, highWaterMark: MEGABYTE, flush: true };
const SYNC_INTERVAL_BYTES = 8 * MEGABYTE;

/** Writes `source` at `offset`, flushes it, and returns the new length. On failure the file ends at `offset` again. */
export async function appendToFile(filePath, offset, source) {
    const destination = createWriteStream(filePath, { ...WRITE_OPTIONS, start: offset });
    try {
        await pipeline(source, (chunks) => syncInBackground(chunks, filePath), destination);
    } catch (error) {
        // After a failed write or flush, the file's length can include bytes that never reached the disk.
        await new Promise((resolve) => destination.destroy().close(resolve));
        await ignoreErrorCode('ENOENT', truncate(filePath, offset));
        throw error;
    }
    return offset + destination.bytesWritten;
}

/** Passes `chunks` through, and lets the disk write while they arrive instead of only at the final flush. */
async function* syncInBackground(chunks, filePath) {
    let lastSync = null;
    let isSyncing = false;
    let unsyncedBytes = 0;
    for await (const chunk of chunks) {
        yield chunk;
        unsyncedBytes += chunk.length;
        if (unsyncedBytes >= SYNC_INTERVAL_BYTES && !isSyncing) {
            unsyncedBytes = 0;
            isSyncing = true;
            lastSync = syncPath(filePath);
            // After a failure no other sync starts, so that the `await` below throws it.
            lastSync.then(() => (isSyncing = false)).catch(() => {});
        }
    }
    await lastSync;
}
