import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import { MEGABYTE } from '@waxmark/core';
import { createStore } from '@waxmark/server/src/storage/create-store.js';
import { getUploadKeys } from '@waxmark/server/src/storage/object-keys.js';
import { getSegmentKey } from '@waxmark/server/src/storage/segments.js';
import { ObjectChangedError, ObjectMissingError } from '@waxmark/server/src/storage/store-errors.js';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createDirectoryInstallation, describeEachStore, describeS3Store } from '../../support/test-stores.js';
import { waitUntil } from '../../support/wait-until.js';

let installation;
let store;
let keys;

function useStore(createInstallation) {
    beforeAll(async () => {
        installation = await createInstallation();
        store = await createStore(installation.storeSettings);
    });
    beforeEach(async () => {
        await store.initialize();
        keys = getUploadKeys({ recordId: randomUUID(), uploadId: randomUUID() });
    });
    afterAll(async () => {
        store.close();
        await installation.remove();
    });
}

function appendText(offset, content) {
    return store.appendUpload(keys, offset, Readable.from([Buffer.from(content)]));
}

function readUpload() {
    return store.withUploadFile(keys, (filePath) => readFile(filePath));
}

function commitUpload() {
    return store.withUploadFile(keys, (filePath) => store.commitUpload(keys, filePath));
}

async function listUploadKeys() {
    return (await installation.objects.listKeys()).filter((key) => key.includes(path.basename(keys.storageKey)));
}

describeEachStore('a store', ({ createInstallation }) => {
    useStore(createInstallation);

    it('scans every byte of an object', async () => {
        const content = randomBytes(MEGABYTE + 1);
        await store.putObject(keys.storageKey, content);
        const chunks = [];
        const { bytes } = await store.scanObject(keys.storageKey, (chunk) => chunks.push(Buffer.from(chunk)));
        expect(bytes).toBe(content.length);
        expect(Buffer.concat(chunks).equals(content)).toBe(true);
    });

    it('stops a scan when onChunk throws', async () => {
        await store.putObject(keys.storageKey, randomBytes(4 * MEGABYTE));
        const error = new Error('aborted');
        const onChunk = vi.fn(() => {
            throw error;
        });
        await expect(store.scanObject(keys.storageKey, onChunk)).rejects.toBe(error);
        expect(onChunk).toHaveBeenCalledOnce();
    });

    it('reads a range of the scanned version, and reports the whole size', async () => {
        await store.putObject(keys.storageKey, Buffer.from('0123456789'));
        const { version } = await store.scanObject(keys.storageKey, () => {});
        const { stream, bytes } = await store.openObject(keys.storageKey, { version, start: 2, end: 4 });
        expect({ content: await text(stream), bytes }).toEqual({ content: '234', bytes: 10 });
    });

    it('refuses to open an object that changed after its scan', async () => {
        await store.putObject(keys.storageKey, Buffer.from('sealed'));
        const { version } = await store.scanObject(keys.storageKey, () => {});
        await store.putObject(keys.storageKey, Buffer.from('swapped'));
        await expect(store.openObject(keys.storageKey, { version })).rejects.toThrow(ObjectChangedError);
    });

    it('reports an absent object as missing', async () => {
        await expect(store.openObject(keys.storageKey)).rejects.toThrow(ObjectMissingError);
        await expect(store.scanObject(keys.storageKey, () => {})).rejects.toThrow(ObjectMissingError);
    });

    it('joins appended bytes in order', async () => {
        expect(await store.getUploadOffset(keys)).toBe(0);
        expect(await appendText(0, 'ab')).toBe(2);
        expect(await appendText(2, '')).toBe(2);
        expect(await appendText(2, 'cdefghij')).toBe(10);
        expect(await appendText(10, 'k')).toBe(11);
        expect(await store.getUploadOffset(keys)).toBe(11);
        expect(String(await readUpload())).toBe('abcdefghijk');
    });

    it('keeps only the original of a committed 17 MB upload', async () => {
        const chunks = Array.from({ length: 17 }, () => randomBytes(MEGABYTE));
        await store.appendUpload(keys, 0, Readable.from(chunks));
        await commitUpload();
        expect(await listUploadKeys()).toEqual([keys.storageKey]);
        expect((await installation.objects.readObject(keys.storageKey)).equals(Buffer.concat(chunks))).toBe(true);
    });

    it('keeps acknowledged bytes, and no others, after a failed append', async () => {
        await appendText(0, 'acknowledged');
        async function* failAfterFirstChunk() {
            yield randomBytes(2 * MEGABYTE);
            yield randomBytes(2 * MEGABYTE);
            throw new Error('interrupted');
        }
        const source = Readable.from(failAfterFirstChunk(), { highWaterMark: 0 });
        await expect(store.appendUpload(keys, 12, source)).rejects.toThrow('interrupted');
        expect((await readUpload()).equals(Buffer.from('acknowledged'))).toBe(true);
    });

    it('can repeat a commit', async () => {
        await appendText(0, 'complete');
        await commitUpload();
        expect(await store.getUploadOffset(keys)).toBe(8);
        await commitUpload();
        expect(String(await installation.objects.readObject(keys.storageKey))).toBe('complete');
    });

    it('deletes staged bytes, the original and the preview, and can repeat that', async () => {
        await appendText(0, 'staged');
        await store.putObject(keys.storageKey, Buffer.from('original'));
        await store.putObject(keys.previewKey, Buffer.from('preview'));
        expect(await listUploadKeys()).toHaveLength(3);
        await store.deleteUpload(keys);
        await store.deleteUpload(keys);
        expect(await listUploadKeys()).toEqual([]);
    });
});

describe('the directory store', () => {
    useStore(createDirectoryInstallation);

    it('fails a running read when the file is edited in place', async () => {
        const filePath = path.join(store.directory, keys.storageKey);
        await store.putObject(keys.storageKey, Buffer.from('sealed'));
        const originalStats = await stat(filePath);
        const { stream } = await store.openObject(keys.storageKey);
        // File times advance only with the kernel's tick.
        await waitUntil(async () => {
            await writeFile(filePath, 'edited', { flag: 'r+' });
            await utimes(filePath, originalStats.atime, originalStats.mtime);
            return (await stat(filePath)).ctimeMs > originalStats.ctimeMs;
        });
        await expect(buffer(stream)).rejects.toThrow(ObjectChangedError);
    });

    it('reads no file outside its directory', async () => {
        await writeFile(path.join(installation.directory, 'outside.txt'), 'private');
        await expect(store.openObject('../outside.txt')).rejects.toThrow(ObjectMissingError);
    });

    it('does not recreate its directory when that is gone', async () => {
        await rm(store.directory, { recursive: true });
        await expect(appendText(0, 'lost')).rejects.toMatchObject({ code: 'ENOENT' });
        expect(existsSync(store.directory)).toBe(false);
    });
});

describeS3Store('the S3 store', ({ createInstallation }) => {
    useStore(createInstallation);

    it('reads each byte once when segments overlap, and stops at a gap', async () => {
        await store.putObject(getSegmentKey(keys.stagingKey, 0, 2), Buffer.from('ab'));
        await store.putObject(getSegmentKey(keys.stagingKey, 0, 4), Buffer.from('abcd'));
        await store.putObject(getSegmentKey(keys.stagingKey, 2, 6), Buffer.from('cdef'));
        await store.putObject(getSegmentKey(keys.stagingKey, 7, 8), Buffer.from('h'));
        expect(await store.getUploadOffset(keys)).toBe(6);
        expect(String(await readUpload())).toBe('abcdef');
    });

    it('leaves no local copy of an upload', async () => {
        await appendText(0, 'evidence');
        expect(existsSync(await store.withUploadFile(keys, (filePath) => filePath))).toBe(false);
    });

    it('does not report a missing bucket as a missing object', async () => {
        const otherStore = await createStore({ ...installation.storeSettings, bucket: `${store.bucket}-absent` });
        await expect(otherStore.openObject(keys.storageKey)).rejects.toMatchObject({ name: 'NoSuchBucket' });
        otherStore.close();
    });
});
