// Each of `files` is `{ path, bytes, open }`, where `open()` resolves to the file's `{ crc32, chunks }`.
import { once } from 'node:events';
import { Readable } from 'node:stream';

import { MEGABYTE } from '@waxmark/core';
import { configure, ZipFS, ZipWriter } from '@zip.js/zip.js/lib/zip-fs-native.js';

// `maxWorkers` limits the entries in progress across the whole process, so slow downloads would block all others.
configure({ chunkSize: MEGABYTE / 4, useWebWorkers: false, maxWorkers: Number.MAX_SAFE_INTEGER });

// Photos and recordings are already compressed.
const COMPRESSION_METHOD_STORE = 0;

const ZERO_BLOCK = new Blob([new Uint8Array(MEGABYTE)]);

/**
 * Returns the number of bytes that writeZip writes for the same arguments, and opens no file. Past 4 GB the result
 * depends on the order of `files`, which must be that of ZipFS: top-level files, then one directory after another.
 */
export function computeZipBytes({ files, modifiedAt }) {
    const fileSystem = new ZipFS();
    for (const { path, bytes } of files) {
        fileSystem.addBlob(path, createPlaceholderBlob(bytes), buildEntryOptions({ bytes, crc32: 0, modifiedAt }));
    }
    return fileSystem.getExportedSize({ bufferedWrite: false });
}

/**
 * Writes the ZIP of `files` to the stream `destination`, and ends it. If a file fails, this rejects before the central
 * directory has been written, so the partial output is not a valid ZIP. `signal` must abort if `destination` closes.
 */
export async function writeZip({ files, modifiedAt }, destination, signal) {
    const zipWriter = new ZipWriter(createWebWritable(destination, signal));
    async function addFile({ path, bytes }, { crc32, chunks }) {
        const source = Readable.from(chunks);
        try {
            // Without `size`, zip.js would buffer the whole file.
            const reader = { readable: ReadableStream.from(source), size: bytes };
            await zipWriter.add(path, reader, buildEntryOptions({ bytes, crc32, modifiedAt }));
        } finally {
            // A failed write does not always cancel `reader`, which would leave the stored object open.
            source.destroy();
        }
    }

    let content = await files[0].open();
    for (const [index, file] of files.entries()) {
        // The next file's CRC-32 is computed while this one is written.
        [content] = await Promise.all([files[index + 1]?.open(), addFile(file, content)]);
    }
    await zipWriter.close();
}

/** Writable.toWeb would queue gigabytes for a slow client: on Node 20 it counts its highWaterMark in chunks. */
function createWebWritable(destination, signal) {
    return new WritableStream({
        async write(chunk) {
            if (!destination.write(chunk)) {
                await once(destination, 'drain', { signal });
            }
        },
        close() {
            destination.end();
        },
    });
}

/**
 * With `passThrough`, zip.js takes `crc32` instead of computing it in JavaScript. It can then go in the entry's header,
 * and not in a data descriptor, which streaming readers such as Java's ZipInputStream reject after a stored entry.
 */
function buildEntryOptions({ bytes, crc32, modifiedAt }) {
    return {
        passThrough: true,
        compressionMethod: COMPRESSION_METHOD_STORE,
        dataDescriptor: false,
        uncompressedSize: bytes,
        crc32,
        lastModDate: modifiedAt,
    };
}

/** zip.js cannot size a ZIP of streams. This Blob's parts all reference ZERO_BLOCK, so it allocates no content. */
function createPlaceholderBlob(bytes) {
    return new Blob(Array(Math.ceil(bytes / MEGABYTE)).fill(ZERO_BLOCK)).slice(0, bytes);
}
