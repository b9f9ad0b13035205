import { checkOpenReply, computeSealHash, DAY_MS, LIMITS, parseLink } from '@waxmark/core';
import { expect, it } from 'vitest';

import { expectRefusal } from './expect-refusal.js';

async function publishNote({ client, recordId }, options = {}) {
    await client.addNote(recordId);
    return client.publishRecord(recordId, options);
}

async function checkLink(client, recordId, url) {
    const { keys: trustedKeys } = await client.getPublicKeys();
    return checkOpenReply({ slug: parseLink(url).slug, reply: await client.checkRecord(recordId), trustedKeys });
}

export function defineRecordTests() {
    it('repeating a draft’s creation changes nothing', async ({ client, recordId }) => {
        expect(await client.createRecord({ id: recordId, title: 'Another title' })).toEqual({
            id: recordId,
            title: 'Move-out, Flat 4B',
            status: 'draft',
            createdAt: expect.any(String),
            itemCount: 0,
            items: [],
            hasPassword: false,
            permanent: false,
            branding: true,
            slug: null,
            url: null,
            expiresAt: null,
            sealHash: null,
            sealedAt: null,
            thumbnailUrl: null,
        });
    });

    it('a draft can be untitled', async ({ client, recordId }) => {
        expect(await client.createRecord({ title: '' })).toMatchObject({ title: '' });
        expect(await client.updateRecord(recordId, { title: '  ' })).toMatchObject({ title: '' });
    });

    it('a new order must name every item', async ({ client, recordId }) => {
        const itemIds = [(await client.addNote(recordId)).id, (await client.addNote(recordId)).id].reverse();

        await expectRefusal(client.updateRecord(recordId, { itemIds: [itemIds[0]] }), 409, 'items-changed');
        expect((await client.updateRecord(recordId, { itemIds })).items.map((item) => item.id)).toEqual(itemIds);
    });

    it('the list comes in pages, newest first', async ({ client, recordId }) => {
        for (let index = 0; index < 30; index += 1) {
            await client.createRecord({ title: `Parcel ${index}` });
        }

        const firstPage = await client.listRecords({});
        const secondPage = await client.listRecords({ cursor: firstPage.nextCursor });

        expect(firstPage.records).toHaveLength(30);
        expect(secondPage).toMatchObject({ records: [{ id: recordId }], nextCursor: null });
    });

    it('a search ignores case and accents', async ({ client }) => {
        const { id } = await client.createRecord({ title: 'Café & bar' });

        expect(await client.listRecords({ q: 'CAFE &' })).toMatchObject({ records: [{ id }] });
    });

    it('a record seals with the fingerprint that the app computes', async ({ client, recordId }) => {
        const photo = await client.addFile(recordId, { ticketId: (await client.createTicket('photo')).id });
        const sealHash = computeSealHash({
            title: 'Move-out, Flat 4B',
            items: [photo, await client.addNote(recordId)],
        });

        const { url } = await client.publishRecord(recordId, { sealHash });

        expect(await checkLink(client, recordId, url)).toMatchObject({ verdict: 'sealed', sealed: { sealHash } });
    });

    it('a file changed after sealing makes the check say tampered', async ({ backend, client, recordId }) => {
        const photo = await client.addFile(recordId);
        const { url } = await client.publishRecord(recordId, {});

        await backend.damageFile(photo);

        const { verdict, problems } = await checkLink(client, recordId, url);
        expect({ verdict, problems }).toEqual({
            verdict: 'tampered',
            problems: [{ code: 'item-changed', position: 0 }],
        });
    });

    it('a file damaged before sealing fails for Retry', async ({ backend, client, recordId }) => {
        const photo = await client.addFile(recordId);
        await backend.damageFile(photo);

        await expectRefusal(client.publishRecord(recordId, {}), 409, 'item-damaged');
        expect(await client.getItem(photo.id)).toMatchObject({
            uploadState: 'failed',
            failureReason: 'storage-damaged',
        });
    });

    it('an unfinished draft cannot be published', async ({ client, recordId }) => {
        await expectRefusal(client.publishRecord(recordId, {}), 409, 'no-items');
        await client.declareFile(recordId);
        await expectRefusal(client.publishRecord(recordId, {}), 409, 'uploads-incomplete');
        await client.updateRecord(recordId, { title: '' });
        await expectRefusal(client.publishRecord(recordId, {}), 409, 'title-required');
    });

    it('a draft with another fingerprint is not sealed', async (context) => {
        await expectRefusal(publishNote(context, { sealHash: '0'.repeat(64) }), 409, 'draft-changed');
    });

    it('a password needs Pro', async (context) => {
        await expectRefusal(publishNote(context, { password: 'secret' }), 403, 'pro-required');
    });

    it('publishing can be repeated, but only with the same options', async (context) => {
        const { client, recordId } = context;
        const reply = await publishNote(context);

        expect(await client.publishRecord(recordId, { sealHash: reply.sealHash })).toEqual(reply);
        await expectRefusal(client.publishRecord(recordId, { password: 'secret' }), 409, 'already-published');
    });

    it('a published record cannot be changed', async (context) => {
        const { client, recordId } = context;
        await publishNote(context);

        await expectRefusal(client.updateRecord(recordId, { title: 'Changed' }), 409, 'record-published');
        await expectRefusal(client.addNote(recordId), 409, 'record-published');
    });

    it('a Free link is listed as expired after its lifetime', async (context) => {
        await publishNote(context);

        await context.backend.advanceClock(LIMITS.free.linkDays * DAY_MS);

        const { records } = await context.client.listRecords({ status: 'expired' });
        expect(records).toMatchObject([{ id: context.recordId, status: 'expired', branding: true }]);
    });

    it('receipts are listed only with Pro', async (context) => {
        const { backend, client, recordId } = context;
        await backend.openLink({ id: recordId, ...(await publishNote(context)) });
        await expectRefusal(client.listReceipts(recordId, {}), 403, 'pro-required');

        await client.submitPurchase(backend.createProof());

        expect(await client.listReceipts(recordId, { passwordOk: true })).toMatchObject({
            receipts: [
                { openedAt: expect.any(String), countryName: null, userAgentFamily: 'Safari', passwordOk: true },
            ],
            nextCursor: null,
            openCount: 1,
            wrongPasswordCount: 0,
        });
    });

    it('a deleted record is not found', async (context) => {
        const { client, recordId } = context;
        await publishNote(context);

        await client.deleteRecord(recordId);

        await expectRefusal(client.deleteRecord(recordId), 404, 'not-found');
        await expectRefusal(client.checkRecord(recordId), 404, 'not-found');
    });
}
