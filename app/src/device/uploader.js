import { MEGABYTE } from '@waxmark/core';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { CHUNK_DIRECTORY, deleteIfPresent, getEvidenceFile } from './directories.js';
import { files, writeBytesAt } from './files.js';
import { detectFullStorage } from './storage-space.js';

const COPY_BLOCK_BYTES = 2 * MEGABYTE;

export const uploader = {
    /**
     * Sends `length` bytes of a file from `offset` on as one PATCH, and returns `{ status, headers, body }` with
     * lower-case header names. Rejects on a network failure, and with an AbortError when `signal` aborts.
     */
    async sendChunk({ fileName, offset, length, ...request }) {
        const file = getEvidenceFile(fileName);
        if (offset === 0 && length === file.size) {
            return sendFile(file, request);
        }
        // The native uploader streams whole files only.
        const chunk = new File(CHUNK_DIRECTORY, randomUUID());
        try {
            await detectFullStorage(() => copyRange({ fileName, offset, length }, chunk));
            return await sendFile(chunk, request);
        } finally {
            deleteIfPresent(chunk);
        }
    },
};

async function copyRange({ fileName, offset, length }, destination) {
    destination.create({ intermediates: true });
    for (let copiedBytes = 0; copiedBytes < length; copiedBytes += COPY_BLOCK_BYTES) {
        const blockLength = Math.min(COPY_BLOCK_BYTES, length - copiedBytes);
        writeBytesAt(destination, copiedBytes, await files.readRange(fileName, offset + copiedBytes, blockLength));
        await yieldToEventLoop();
    }
}

/** File handles are synchronous, so a long copy would delay touches. In the background, Android pauses timers. */
async function yieldToEventLoop() {
    if (AppState.currentState === 'active') {
        await new Promise((resolve) => setTimeout(resolve));
    }
}

async function sendFile(file, { url, headers, onProgress, signal }) {
    const response = await file.upload(url, {
        httpMethod: 'PATCH',
        // The native side accepts only strings as header values.
        headers: Object.fromEntries(Object.entries(headers).map(([name, value]) => [name, String(value)])),
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
        signal,
    });
    const responseHeaders = Object.entries(response.headers).map(([name, value]) => [name.toLowerCase(), value]);
    return { status: response.status, headers: Object.fromEntries(responseHeaders), body: response.body };
}
