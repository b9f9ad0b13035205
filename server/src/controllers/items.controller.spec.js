import { hashText, HOUR_MS, LIMITS } from '@waxmark/core';
import { describeFile } from '@waxmark/test/support/api-client.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { beforeEach, describe, expect, it } from 'vitest';

const FILE_FIELDS = describeFile(Buffer.from('content'));

describe('draft items', () => {
    const server = useTestServer();
    let owner;
    let draft;

    beforeEach(async () => {
        owner = await server.createUser('free');
        draft = await owner.createDraft();
    });

    function postItem(fields) {
        return owner.request('POST', '/items', { recordId: draft.id, ...fields });
    }

    function getDraft() {
        return owner.requestOk('GET', `/records/${draft.id}`);
    }

    it('stores a note exactly as typed, with the hash of its UTF-8 text', async () => {
        const text = ' <b>Cafe\u0301</b> 📦\r\n';

        const note = await owner.addNote(draft.id, text);

        expect(note).toMatchObject({
            text,
            contentHash: hashText(text),
            bytes: 21,
            origin: 'attached',
            uploadState: 'done',
        });
    });

    it('hashes an edited note again', async () => {
        const { id } = await owner.addNote(draft.id, 'First');

        await owner.requestOk('PATCH', `/items/${id}`, { text: 'Second' });

        expect((await getDraft()).items).toMatchObject([{ text: 'Second', contentHash: hashText('Second') }]);
    });

    it('gives a recording its upload address once its hash arrives', async () => {
        const { body: startedItem } = await postItem({ kind: 'voice' });

        const stoppedItem = await owner.requestOk('PATCH', `/items/${startedItem.id}`, FILE_FIELDS);

        expect([startedItem.uploadUrl, stoppedItem.uploadUrl]).toEqual([null, `/uploads/${startedItem.id}`]);
    });

    it('dates a recording’s hash by its arrival, not by its claim', async () => {
        const { body: item } = await postItem({ kind: 'voice', ticketId: (await owner.createTicket('voice')).id });
        await server.advanceClock(3600);

        const { hashReceivedAt } = await owner.requestOk('PATCH', `/items/${item.id}`, FILE_FIELDS);

        expect(Date.parse(hashReceivedAt) - Date.parse(item.serverCapturedAt)).toBeGreaterThanOrEqual(HOUR_MS);
    });

    it('keeps the first arrival time when a hash is sent again', async () => {
        const { body: item } = await postItem({ kind: 'voice', ticketId: (await owner.createTicket('voice')).id });
        const firstReply = await owner.requestOk('PATCH', `/items/${item.id}`, FILE_FIELDS);
        await server.advanceClock(3600);

        expect(await owner.requestOk('PATCH', `/items/${item.id}`, FILE_FIELDS)).toEqual(firstReply);
    });

    it('never changes a file’s hash', async () => {
        const { body: item } = await postItem({ kind: 'photo', ...FILE_FIELDS });

        const reply = await owner.request('PATCH', `/items/${item.id}`, describeFile(Buffer.from('other')));

        expect(reply).toMatchObject({ status: 409, body: { code: 'hash-fixed' } });
    });

    it('refuses a repeated creation that declares another file', async () => {
        const { body: item } = await postItem({ kind: 'photo', ...FILE_FIELDS });

        const reply = await postItem({ id: item.id, kind: 'photo', ...describeFile(Buffer.from('other')) });

        expect(reply).toMatchObject({ status: 409, body: { code: 'hash-fixed' } });
    });

    it('does not take a creation of another kind for a repeat', async () => {
        const { id } = await owner.addNote(draft.id);

        expect((await postItem({ id, kind: 'voice' })).status).toBe(404);
    });

    it('refuses a file’s hash for a note', async () => {
        const { id } = await owner.addNote(draft.id);

        expect((await owner.request('PATCH', `/items/${id}`, FILE_FIELDS)).body.code).toBe('invalid-input');
    });

    it.each([
        ['an empty file', { kind: 'photo', ...FILE_FIELDS, bytes: 0 }, 400, 'empty-file'],
        ['a file over 15 MB', { kind: 'photo', ...FILE_FIELDS, bytes: 15_728_641 }, 413, 'too-large'],
        ['a video on Free', { kind: 'video' }, 403, 'pro-required'],
        ['a note without text', { kind: 'note' }, 400, 'invalid-input'],
        ['a photo with text', { kind: 'photo', text: 'Caption', ...FILE_FIELDS }, 400, 'invalid-input'],
        ['a malformed hash', { kind: 'photo', ...FILE_FIELDS, contentHash: 'abc' }, 400, 'invalid-input'],
    ])('refuses %s and leaves the draft as it was', async (name, fields, status, code) => {
        expect(await postItem(fields)).toMatchObject({ status, body: { code } });
        expect(await getDraft()).toEqual(draft);
    });

    it('holds the item limit under parallel additions', async () => {
        const replies = await Promise.all(Array.from({ length: 25 }, () => postItem({ kind: 'note', text: 'Note' })));

        expect(replies.filter((reply) => reply.body.code === 'too-many-items')).toHaveLength(5);
        expect((await getDraft()).items.map((item) => item.position)).toEqual([...Array(20).keys()]);
    });

    it('refuses a file past the account’s cap on unpublished bytes, and names the cap', async () => {
        const { body: item } = await postItem({ kind: 'photo', ...FILE_FIELDS });
        await server.runQuery('UPDATE items SET bytes = $1 WHERE id = $2', [LIMITS.free.maxUnpublishedBytes, item.id]);

        const reply = await postItem({ kind: 'photo', ...FILE_FIELDS });

        expect(reply).toMatchObject({
            status: 413,
            body: { code: 'storage-cap', message: expect.stringContaining('5 GB') },
        });
    });

    it('does not count published files against that cap', async () => {
        const { items } = await owner.publishRecord({ items: [{ text: 'Note' }] });
        const parameters = [LIMITS.free.maxUnpublishedBytes, items[0].id];
        await server.runQuery('UPDATE items SET bytes = $1 WHERE id = $2', parameters);

        expect((await postItem({ kind: 'photo', ...FILE_FIELDS })).status).toBe(201);
    });

    it('closes the gap that a removed item leaves', async () => {
        const { id } = await owner.addNote(draft.id, 'First');
        await owner.addNote(draft.id, 'Second');

        await owner.requestOk('DELETE', `/items/${id}`);

        expect(await getDraft()).toMatchObject({ itemCount: 1, items: [{ position: 0, text: 'Second' }] });
    });

    it('does not reveal another user’s item to a request that reuses its id', async () => {
        const otherUser = await server.createUser();
        const { id } = await otherUser.addNote((await otherUser.createDraft()).id, 'Private');

        expect(await postItem({ id, kind: 'note', text: 'Mine' })).toMatchObject({
            status: 404,
            body: { code: 'not-found' },
        });
    });

    it('leaves an uploaded item alone on Retry', async () => {
        const item = await owner.addFile(draft.id);

        expect(await owner.requestOk('POST', `/items/${item.id}/retry`)).toEqual({ ...item, uploadState: 'done' });
    });
});
