import { open } from 'node:fs/promises';

/** Returns the result of the `operation` promise, or null if it rejects with the error code `code`. */
export async function ignoreErrorCode(code, operation) {
    try {
        return await operation;
    } catch (error) {
        if (error.code !== code) {
            throw error;
        }
        return null;
    }
}

/** Flushes a file's content, or a directory's entries, to the disk. */
export async function syncPath(targetPath) {
    const handle = await open(targetPath);
    try {
        await handle.sync();
    } finally {
        await handle.close();
    }
}
