import { availableParallelism } from 'node:os';
import { PassThrough, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { MEGABYTE } from '@waxmark/core';
import { waitUntil } from '@waxmark/test/support/wait-until.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createDisconnectSignal } from '../../http/disconnect-signal.js';
import { computeZipBytes, writeZip } from './zip-writer.js';

const CHUNK = Buffer.alloc(MEGABYTE);

/** Returns an archive with one file of zeros for each of `sizesInMegabytes`. `onClose` is called as each is closed. */
function buildArchive(sizesInMegabytes, onClose) {
    function* generateChunks(chunkCount) {
        try {
            yield* Array(chunkCount).fill(CHUNK);
        } finally {
            onClose?.();
        }
    }
    const files = sizesInMegabytes.map((megabytes, index) => ({
        path: `items/${index}.bin`,
        bytes: megabytes * MEGABYTE,
        open: () => ({ crc32: 0, chunks: generateChunks(megabytes) }),
    }));
    return { files, modifiedAt: new Date() };
}

/** Writes `archive` to a destination that is never read, and resolves once that has received file content. */
async function startStalledWrite(archive) {
    const destination = new PassThrough();
    const completion = Promise.allSettled([writeZip(archive, destination, createDisconnectSignal(destination))]);
    onTestFinished(() => destination.destroy());
    await waitUntil(() => destination.readableLength > destination.readableHighWaterMark);
    return { destination, completion };
}

describe('writeZip', () => {
    it('writes exactly the declared length past 4 GB', async () => {
        const archive = buildArchive([...Array(8).fill(500), 100, 1, 2]);
        let writtenBytes = 0;
        const destination = new Writable({
            write(chunk, encoding, callback) {
                writtenBytes += chunk.length;
                callback();
            },
        });

        await writeZip(archive, destination);

        expect(writtenBytes).toBe(await computeZipBytes(archive));
    });

    it('does not wait for other downloads that have stalled', async () => {
        // zip.js starts a queued entry after a timeout, which would hide the wait.
        vi.useFakeTimers({ toFake: ['setTimeout'] });
        onTestFinished(() => vi.useRealTimers());
        await Promise.all(
            Array.from({ length: availableParallelism() + 1 }, () => startStalledWrite(buildArchive([50]))),
        );
        const destination = new PassThrough();

        const [zip] = await Promise.all([buffer(destination), writeZip(buildArchive([1]), destination)]);

        expect(zip.length).toBeGreaterThan(MEGABYTE);
    });

    it('closes the open file when the client disconnects', async () => {
        const onClose = vi.fn();
        const { destination, completion } = await startStalledWrite(buildArchive([50], onClose));

        destination.destroy();

        expect(await completion).toMatchObject([{ reason: { name: 'AbortError' } }]);
        await vi.waitFor(() => expect(onClose).toHaveBeenCalledOnce());
    });

    it('does not read a whole file into memory for a stalled client', async () => {
        const onClose = vi.fn();

        await startStalledWrite(buildArchive([50], onClose));

        expect(onClose).not.toHaveBeenCalled();
    });
});
