import { Readable } from 'node:stream';

import { MEGABYTE } from '@waxmark/core';
import { Upload } from 'tus-js-client';
import { beforeEach, expect, it } from 'vitest';

import { TUS_HEADERS } from '../../support/api-client.js';
import { describeEachStore } from '../../support/test-stores.js';
import {
    createPaddedVideo,
    createPendingItem,
    getItem,
    getOffset,
    resumeUpload,
    sendHead,
    startSlowUpload,
} from '../../support/uploads.js';
import { useStoreServer } from './use-store-server.js';

const content = createPaddedVideo(4 * MEGABYTE);

async function readRefusal(responsePromise) {
    const response = await responsePromise;
    return [response.status, (await response.json()).code];
}

describeEachStore('an upload', ({ createInstallation }) => {
    const server = useStoreServer(createInstallation);
    let user;
    let item;

    beforeEach(async () => {
        user = server.user;
        item = await createPendingItem(user, content);
    });

    async function hasOnlyIntactOriginal() {
        const keys = await server.listRecordKeys(item.recordId);
        return keys.length === 1 && (await server.objects.readObject(keys[0])).equals(content);
    }

    it('is completed in chunks by the reference tus client', async () => {
        await new Promise((onSuccess, onError) => {
            const uploadUrl = new URL(item.uploadUrl, server.url).href;
            const headers = { Authorization: `Bearer ${user.token}` };
            new Upload(content, {
                uploadUrl,
                headers,
                chunkSize: MEGABYTE,
                retryDelays: null,
                onSuccess,
                onError,
            }).start();
        });
        expect(await getItem(user, item)).toMatchObject({ uploadState: 'done' });
        expect(await hasOnlyIntactOriginal()).toBe(true);
    });

    it('exists at offset 0 before any byte is sent', async () => {
        const { headers } = await sendHead(user, item);
        expect(Object.fromEntries(headers)).toMatchObject({
            'upload-offset': '0',
            'upload-length': String(content.length),
            'tus-resumable': '1.0.0',
            'cache-control': 'no-store',
        });
    });

    it('reports its full length once it is done', async () => {
        await user.sendChunk(item, content);
        expect(await getOffset(user, item)).toBe(content.length);
    });

    it('needs only the rest after its connection is cut at 90%', async () => {
        const { request, result } = await startSlowUpload(user, item, content.subarray(0, content.length * 0.9));
        request.socket.end();
        await result;
        expect(await getOffset(user, item)).toBeGreaterThan(content.length * 0.85);
        expect(await resumeUpload(user, item, content)).toMatchObject({ uploadState: 'done' });
    });

    it('is taken over from an idle connection', async () => {
        const { result } = await startSlowUpload(user, item, content.subarray(0, 1000));
        expect(await resumeUpload(user, item, content)).toMatchObject({ uploadState: 'done' });
        expect(await result).toBe('closed');
    });

    it('stays intact when several requests send it at once', async () => {
        await Promise.allSettled(Array.from({ length: 6 }, () => user.sendChunk(item, content)));
        expect(await resumeUpload(user, item, content)).toMatchObject({ uploadState: 'done' });
        expect(await hasOnlyIntactOriginal()).toBe(true);
    });

    it.each([0, 999, 1001])('refuses offset %i when it holds 1000 bytes', async (offset) => {
        await user.sendChunk(item, content.subarray(0, 1000));
        expect(await readRefusal(user.sendChunk(item, content.subarray(offset), offset))).toEqual([
            409,
            'offset-mismatch',
        ]);
        expect(await getOffset(user, item)).toBe(1000);
    });

    it('refuses a Content-Length past the declared size, and stores nothing', async () => {
        const longerContent = Buffer.concat([content, Buffer.from('x')]);
        expect(await readRefusal(user.sendChunk(item, longerContent))).toEqual([413, 'upload-too-long']);
        expect(await getOffset(user, item)).toBe(0);
    });

    it('stores no byte past the declared size from a chunked body', async () => {
        const body = Readable.from([content, content]);
        expect(await readRefusal(user.sendChunk(item, body))).toEqual([413, 'upload-too-long']);
        await resumeUpload(user, item, content);
        expect(await hasOnlyIntactOriginal()).toBe(true);
    });

    it.each([
        [{ 'Tus-Resumable': '0.2.2' }, 412, 'unsupported-tus-version'],
        [{ 'Upload-Offset': '-1' }, 400, 'invalid-input'],
        [{ 'Upload-Offset': '' }, 400, 'invalid-input'],
        [{ 'Upload-Offset': '0x0' }, 400, 'invalid-input'],
        [{ 'Content-Type': 'application/json' }, 415, 'unsupported-content-type'],
    ])('refuses the header %o', async (header, status, code) => {
        const headers = { ...TUS_HEADERS, 'Upload-Offset': '0', ...header };
        expect(await readRefusal(user.fetch(item.uploadUrl, { method: 'PATCH', headers, body: '{}' }))).toEqual([
            status,
            code,
        ]);
    });

    it.each([0, content.length])('cannot be written at offset %i once it is done', async (offset) => {
        await user.sendChunk(item, content);
        expect(await readRefusal(user.sendChunk(item, Buffer.from('x'), offset))).toEqual([409, 'upload-finished']);
        expect(await hasOnlyIntactOriginal()).toBe(true);
    });

    it('cannot be written once its record is published', async () => {
        await user.sendChunk(item, content);
        await user.requestOk('POST', `/records/${item.recordId}/publish`, {});
        expect(await readRefusal(user.sendChunk(item, Buffer.alloc(0), content.length))).toEqual([
            409,
            'record-published',
        ]);
        expect(await hasOnlyIntactOriginal()).toBe(true);
    });

    it.each(['GET', 'POST', 'PUT', 'DELETE'])('has no %s method', async (method) => {
        expect((await user.fetch(item.uploadUrl, { method, headers: TUS_HEADERS })).status).toBe(404);
    });

    it('is hidden from another user', async () => {
        const otherUser = await server.createUser('pro');
        expect((await sendHead(otherUser, item)).status).toBe(404);
        expect(await readRefusal(otherUser.sendChunk(item, content))).toEqual([404, 'not-found']);
    });
});
