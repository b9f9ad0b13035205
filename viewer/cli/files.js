import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';

/** Core's hasher interface on OpenSSL, which is faster. */
export function createNativeHasher() {
    const hash = createHash('sha256');
    return { update: (bytes) => hash.update(bytes), getHash: () => hash.digest('hex') };
}

/** Opens `filePath` in the form that checkZip takes, and returns the result of `readFile(file)`. */
export async function readOpenFile(filePath, readFile) {
    const handle = await open(filePath).catch((error) => {
        throw new Error(
            `${filePath} ${error.code === 'ENOENT' ? 'doesn’t exist' : `can’t be opened (${error.code})`}.`,
        );
    });

    async function readRange(offset, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        if (bytesRead < length) {
            throw new Error(`Read ${bytesRead} of ${length} bytes at offset ${offset}.`);
        }
        return buffer;
    }

    try {
        const stats = await handle.stat();
        if (stats.isDirectory()) {
            throw new Error(`${filePath} is a folder. If it is an unpacked record, zip it again.`);
        }
        return await readFile({ size: stats.size, readRange });
    } finally {
        await handle.close();
    }
}
