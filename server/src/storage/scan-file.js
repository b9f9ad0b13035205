import { readSync } from 'node:fs';

// Small enough to stay in the CPU cache between the read and the hash.
const buffer = Buffer.allocUnsafeSlow(256 * 1024);

/**
 * Passes the content of an open file to `onChunk`, and returns its length. A chunk is valid only during the call.
 * Blocks the thread, so it is for workers only.
 */
export function scanFileSync(fileDescriptor, onChunk) {
    let totalBytes = 0;
    for (;;) {
        const byteCount = readSync(fileDescriptor, buffer, 0, buffer.length, totalBytes);
        if (byteCount === 0) {
            return totalBytes;
        }
        onChunk(buffer.subarray(0, byteCount));
        totalBytes += byteCount;
    }
}
