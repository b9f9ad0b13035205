import { randomUUID } from 'node:crypto';

import { DAY_SEC } from '@waxmark/test/support/accounts.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { beforeEach, describe, expect, it } from 'vitest';

const server = useTestServer();
let owner;

beforeEach(async () => {
    owner = await server.createUser('free');
});

async function listTitles(query) {
    const { records } = await owner.requestOk('GET', `/records?${new URLSearchParams(query)}`);
    return records.map((record) => record.title);
}

describe('drafts', () => {
    it('may be untitled', async () => {
        expect(await owner.requestOk('POST', '/records')).toMatchObject({ title: '', status: 'draft', items: [] });
    });

    it('keeps a later edit when the creation is repeated', async () => {
        const creation = { id: randomUUID(), title: 'First' };
        await owner.requestOk('POST', '/records', creation);
        await owner.requestOk('PATCH', `/records/${creation.id}`, { title: 'Second' });

        await owner.requestOk('POST', '/records', creation);

        expect(await listTitles()).toEqual(['Second']);
    });

    it('does not reveal another user’s draft to a request that reuses its id', async () => {
        const { id } = await (await server.createUser()).createDraft();

        expect((await owner.request('POST', '/records', { id })).status).toBe(404);
    });

    it('reorders its items', async () => {
        const { id } = await owner.createDraft();
        const itemIds = [(await owner.addNote(id, 'A')).id, (await owner.addNote(id, 'B')).id];

        const { items } = await owner.requestOk('PATCH', `/records/${id}`, { itemIds: itemIds.toReversed() });

        expect(items).toMatchObject([
            { position: 0, text: 'B' },
            { position: 1, text: 'A' },
        ]);
    });

    it('refuses an order that leaves an item out', async () => {
        const { id } = await owner.createDraft();
        const note = await owner.addNote(id, 'A');
        await owner.addNote(id, 'B');

        const reply = await owner.request('PATCH', `/records/${id}`, { itemIds: [note.id, note.id] });

        expect(reply).toMatchObject({ status: 409, body: { code: 'items-changed' } });
    });
});

describe('the list of records', () => {
    it('pages through records created in the same millisecond without a gap or a repeat', async () => {
        const drafts = await Promise.all(Array.from({ length: 45 }, () => owner.createDraft()));
        await server.runQuery('UPDATE records SET "createdAt" = now() WHERE "ownerId" = $1', [owner.user.id]);

        const firstPage = await owner.requestOk('GET', '/records?q=&cursor=');
        const secondPage = await owner.requestOk('GET', `/records?cursor=${firstPage.nextCursor}`);

        const listedIds = [...firstPage.records, ...secondPage.records].map((record) => record.id);
        expect(listedIds.sort()).toEqual(drafts.map((draft) => draft.id).sort());
        expect(secondPage.nextCursor).toBeNull();
    });

    it('is newest first', async () => {
        await owner.createDraft('Older');
        await server.advanceClock(1);
        await owner.createDraft('Newer');

        expect(await listTitles()).toEqual(['Newer', 'Older']);
    });

    it('finds a renamed record without its case or accents', async () => {
        await owner.createDraft('Pallet');
        const { id } = await owner.createDraft('Untitled');
        await owner.requestOk('PATCH', `/records/${id}`, { title: 'Café hand-off' });

        expect(await listTitles({ q: 'HAND cafe' })).toEqual(['Café hand-off']);
    });

    it('searches for % as text', async () => {
        await owner.createDraft('50% damaged');
        await owner.createDraft('Pallet');

        expect(await listTitles({ q: '%' })).toEqual(['50% damaged']);
    });

    it('leaves out a deleted record', async () => {
        const { id } = await owner.createDraft();

        await owner.requestOk('DELETE', `/records/${id}`);

        expect(await listTitles()).toEqual([]);
    });

    it.each([
        ['expired', ['Expired']],
        ['draft', ['Draft']],
    ])('can be limited to the status %s', async (status, expectedTitles) => {
        await owner.publishRecord({ title: 'Expired', items: [{ text: 'Note' }] });
        await server.advanceClock(90 * DAY_SEC);
        await owner.publishRecord({ title: 'Published', items: [{ text: 'Note' }] });
        await owner.createDraft('Draft');

        expect(await listTitles({ status })).toEqual(expectedTitles);
    });

    it('uses the first photo as the thumbnail', async () => {
        const record = await owner.publishRecord({ items: [{ text: 'Note' }, {}, {}] });

        const { records } = await owner.requestOk('GET', '/records');

        expect(records[0].thumbnailUrl).toBe(`/items/${record.items[1].id}/thumbnail`);
    });
});
