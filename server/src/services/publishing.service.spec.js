import { rename, writeFile } from 'node:fs/promises';

import { computeSealHash, DAY_MS } from '@waxmark/core';
import { setTier } from '@waxmark/test/support/accounts.js';
import { describeFile } from '@waxmark/test/support/api-client.js';
import { createPhoto } from '@waxmark/test/support/photos.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { beforeEach, describe, expect, it } from 'vitest';

const server = useTestServer();
let owner;
let draft;

beforeEach(async () => {
    owner = await server.createUser('pro');
    draft = await owner.createDraft();
});

function publishDraft(options, id = draft.id) {
    return owner.request('POST', `/records/${id}/publish`, options);
}

function getRecord(id = draft.id) {
    return owner.requestOk('GET', `/records/${id}`);
}

async function getVerdict(id = draft.id) {
    return (await owner.requestOk('POST', `/records/${id}/check`)).verdict;
}

async function getStatement(id = draft.id) {
    return JSON.parse((await owner.requestOk('POST', `/records/${id}/check`)).seal.statement);
}

describe('publishing', () => {
    it('seals the draft under the fingerprint that the app computed', async () => {
        await owner.addFile(draft.id, { isLive: true });
        await owner.addNote(draft.id);
        const sealHash = computeSealHash(await getRecord());

        const { body } = await publishDraft({ sealHash });

        expect(body).toMatchObject({ sealHash, url: `${server.settings.publicUrl}/v/${body.slug}` });
        expect(await getVerdict()).toBe('sealed');
    });

    it('salts each statement differently, so that a link cannot be guessed from its contents', async () => {
        const records = await Promise.all([1, 2].map(() => owner.publishRecord({ items: [{ text: 'Same' }] })));

        const statements = await Promise.all(records.map(({ id }) => getStatement(id)));

        expect(statements[0].salt).not.toBe(statements[1].salt);
    });

    it('seals the dimensions of a photo and of its preview', async () => {
        const { width, height } = await owner.addFile(draft.id);

        await publishDraft();

        expect((await getStatement()).items).toMatchObject([{ width, height, preview: { width, height } }]);
    });

    it('seals no time for an attached file', async () => {
        await owner.addFile(draft.id);

        await publishDraft();

        expect((await getStatement()).items[0].hashReceivedAt).toBeNull();
    });

    it.each([
        ['free', 90],
        ['pro', 365],
    ])('gives a %s link %i days', async (tier, expectedDays) => {
        const record = await (await server.createUser(tier)).publishRecord({ items: [{ text: 'Note' }] });

        expect(Date.parse(record.expiresAt) - Date.parse(record.sealedAt)).toBe(expectedDays * DAY_MS);
    });

    it('gives a permanent link no expiry', async () => {
        await owner.addNote(draft.id);

        expect((await publishDraft({ permanent: true })).body.expiresAt).toBeNull();
    });

    it('gives the same link to parallel and repeated requests', async () => {
        await owner.addFile(draft.id);

        const replies = await Promise.all([
            publishDraft({ password: 'open sesame' }),
            publishDraft({ password: 'open sesame' }),
        ]);
        replies.push(await publishDraft({ password: 'open sesame' }));

        expect(replies.map((reply) => reply.body.slug)).toEqual(Array(3).fill((await getRecord()).slug));
    });

    it.each([
        {},
        { password: 'another' },
        { password: 'open sesame', permanent: true },
        { password: 'open sesame', sealHash: '0'.repeat(64) },
    ])('refuses a repeat with the options %j', async (options) => {
        await owner.addNote(draft.id);
        await publishDraft({ password: 'open sesame' });

        expect(await publishDraft(options)).toMatchObject({ status: 409, body: { code: 'already-published' } });
    });

    it('never drops a password that was sent with the wrong Content-Type', async () => {
        await owner.addNote(draft.id);

        const response = await owner.fetch(`/records/${draft.id}/publish`, {
            method: 'POST',
            body: '{"password":"secret"}',
        });

        expect(response.status).toBe(415);
        expect((await getRecord()).status).toBe('draft');
    });

    it('refuses an untitled draft', async () => {
        await owner.addNote(draft.id);
        await owner.requestOk('PATCH', `/records/${draft.id}`, { title: '  ' });

        expect((await publishDraft()).body.code).toBe('title-required');
    });

    it('refuses an empty draft', async () => {
        expect((await publishDraft()).body.code).toBe('no-items');
    });

    it('refuses a draft with an unfinished upload', async () => {
        await owner.requestOk('POST', '/items', {
            recordId: draft.id,
            kind: 'photo',
            ...describeFile(await createPhoto()),
        });

        expect((await publishDraft()).body.code).toBe('uploads-incomplete');
    });

    it('refuses a draft with a failed upload', async () => {
        await owner.addFile(draft.id, { content: Buffer.from('not a photo') });

        expect((await publishDraft()).body.code).toBe('uploads-incomplete');
    });

    it('refuses a draft that changed after the owner saw it', async () => {
        await owner.addNote(draft.id);
        const sealHash = computeSealHash(await getRecord());
        await owner.addNote(draft.id, 'Added on another phone');

        expect((await publishDraft({ sealHash })).body.code).toBe('draft-changed');
    });

    it('keeps a draft that is over its limits after a downgrade, and says what to remove', async () => {
        await Promise.all(Array.from({ length: 22 }, () => owner.addNote(draft.id)));
        await setTier(owner, 'free');

        expect((await publishDraft()).body.message).toContain('Remove 2 to publish');
        expect(await getRecord()).toMatchObject({ status: 'draft', itemCount: 22 });
    });

    it('seals one whole state or refuses, while the draft is being edited', async () => {
        for (let iteration = 0; iteration < 10; iteration += 1) {
            const { id } = await owner.createDraft();
            const photo = await owner.addFile(id);
            const note = await owner.addNote(id);

            const [reply] = await Promise.all([
                publishDraft({}, id),
                owner.request('PATCH', `/items/${note.id}`, { text: 'Edited' }),
                owner.request('PATCH', `/records/${id}`, { title: 'Edited', itemIds: [note.id, photo.id] }),
                owner.request('POST', '/items', { recordId: id, kind: 'note', text: 'Added' }),
                iteration % 2 === 0 && owner.request('DELETE', `/items/${photo.id}`),
            ]);

            expect(['sealed', 'draft-changed']).toContain(
                reply.status === 200 ? await getVerdict(id) : reply.body.code,
            );
        }
    });
});

describe('publishing with damaged storage', () => {
    it.each(['original', 'preview'])(
        'fails an item whose stored %s changed, and keeps its label through Retry',
        async (objectName) => {
            const content = await createPhoto();
            const item = await owner.addFile(draft.id, { content, isLive: true });
            await writeFile((await server.getStoredPaths(item.id))[objectName], 'damaged');

            expect((await publishDraft()).body.code).toBe('item-damaged');

            await owner.sendChunk(await owner.requestOk('POST', `/items/${item.id}/retry`), content);
            expect(await owner.waitForUpload(item.id)).toEqual(item);
            expect((await publishDraft()).status).toBe(200);
        },
    );

    it('fails no item while the store is not mounted', async () => {
        await owner.addFile(draft.id);
        const { directory } = server.settings.store;

        await rename(directory, `${directory}-unmounted`);
        const reply = await publishDraft();
        await rename(`${directory}-unmounted`, directory);

        expect(reply.status).toBe(503);
        expect((await getRecord()).items[0].uploadState).toBe('done');
    });
});

describe('a published record', () => {
    it.each([
        ['renamed', ({ id }) => ['PATCH', `/records/${id}`, { title: 'Edited' }]],
        ['reordered', ({ id, items }) => ['PATCH', `/records/${id}`, { itemIds: [items[1].id, items[0].id] }]],
        ['extended', ({ id }) => ['POST', '/items', { recordId: id, kind: 'note', text: 'Added' }]],
        ['given another note text', ({ items }) => ['PATCH', `/items/${items[1].id}`, { text: 'Edited' }]],
        ['given another hash', ({ items }) => ['PATCH', `/items/${items[0].id}`, describeFile(Buffer.from('other'))]],
        ['opened for another upload', ({ items }) => ['POST', `/items/${items[0].id}/retry`]],
        ['shortened', ({ items }) => ['DELETE', `/items/${items[0].id}`]],
    ])('cannot be %s', async (name, buildRequest) => {
        const record = await owner.publishRecord({ items: [{}, { text: 'Note' }] });

        const reply = await owner.request(...buildRequest(record));

        expect(reply).toMatchObject({ status: 409, body: { code: 'record-published' } });
        expect(await getRecord(record.id)).toEqual(record);
    });
});
