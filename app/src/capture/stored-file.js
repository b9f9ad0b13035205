import { FileRefusedError } from './file-refused-error.js';

export const BLOCK_BYTES = 64 * 1024;

/** Random access to one of `device.files`, in bounded memory. Small reads share one cached block. */
async function openStoredFile(files, fileName) {
    const size = await files.getSize(fileName);
    if (!size) {
        throw new FileRefusedError('empty-file');
    }
    let cachedBlock = null;

    /** Returns up to `length` bytes: fewer at the end of the file. */
    async function readBytes(offset, length) {
        if (!cachedBlock || offset < cachedBlock.start || offset + length > cachedBlock.end) {
            const blockLength = Math.max(length, BLOCK_BYTES);
            const bytes = await files.readRange(fileName, offset, blockLength);
            cachedBlock = { start: offset, end: offset + blockLength, bytes };
        }
        return cachedBlock.bytes.subarray(offset - cachedBlock.start, offset - cachedBlock.start + length);
    }

    /** Like readBytes, as a DataView. Its getters throw a RangeError where the file is truncated. */
    async function readView(offset, length) {
        const bytes = await readBytes(offset, length);
        return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    }

    /** Like readBytes, as a string with one character per byte. */
    async function readLatin1(offset, length) {
        return String.fromCharCode(...(await readBytes(offset, length)));
    }

    async function writeBytes(offset, bytes) {
        cachedBlock = null;
        await files.writeRange(fileName, offset, new Uint8Array(bytes));
    }

    async function writeZeros(start, end) {
        for (let offset = start; offset < end; offset += BLOCK_BYTES) {
            await writeBytes(offset, new Uint8Array(Math.min(BLOCK_BYTES, end - offset)));
        }
    }

    return { fileName, size, readBytes, readView, readLatin1, writeBytes, writeZeros };
}

/** Returns the result of `processFile(storedFile)`. A read past the end of a structure means a damaged file. */
export async function processStoredFile(files, fileName, processFile) {
    try {
        return await processFile(await openStoredFile(files, fileName));
    } catch (error) {
        throw error instanceof RangeError ? new FileRefusedError('damaged-file') : error;
    }
}

/**
 * Moves the cache file at `uri` into the documents, and returns the result of `processFile(storedFile)`. If that
 * throws, the file is deleted.
 */
export async function adoptAndProcessFile(files, { uri, baseName }, processFile) {
    let fileName = null;
    try {
        fileName = await files.adoptFile(uri, baseName);
        return await processStoredFile(files, fileName, processFile);
    } catch (error) {
        await (fileName ? files.deleteFile(fileName) : files.deleteTemporaryFile(uri));
        throw error;
    }
}
