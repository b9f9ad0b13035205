import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@waxmark/core';
import { describeFile } from '@waxmark/test/support/api-client.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { beforeEach, describe, expect, it } from 'vitest';

const FILE_FIELDS = describeFile(Buffer.from('photo'));

describe('capture tickets', () => {
    const server = useTestServer();
    let owner;
    let draft;

    beforeEach(async () => {
        owner = await server.createUser('pro');
        draft = await owner.createDraft();
    });

    function createItem(fields) {
        return owner.requestOk('POST', '/items', { recordId: draft.id, kind: 'photo', ...FILE_FIELDS, ...fields });
    }

    function buildDowngradedLabel(downgradeReason) {
        return { origin: 'attached', serverCapturedAt: null, hashReceivedAt: null, downgradeReason };
    }

    it('says that a ticket expires after 10 minutes', async () => {
        const { issuedAt, expiresAt } = await owner.createTicket();

        expect(Date.parse(expiresAt) - Date.parse(issuedAt)).toBe(10 * MINUTE_MS);
    });

    it('gives a claiming item the ticket’s server time', async () => {
        const ticket = await owner.createTicket();
        await server.advanceClock(540);

        const item = await createItem({ ticketId: ticket.id });

        expect(item).toMatchObject({ origin: 'live', serverCapturedAt: ticket.issuedAt, downgradeReason: null });
    });

    it('ignores an origin and a time sent by the client', async () => {
        const item = await createItem({ origin: 'live', serverCapturedAt: '2020-01-01T00:00:00.000Z' });

        expect(item).toMatchObject(buildDowngradedLabel(null));
    });

    it('downgrades a claim after 10 minutes', async () => {
        const ticket = await owner.createTicket();
        await server.advanceClock(601);

        expect(await createItem({ ticketId: ticket.id })).toMatchObject(buildDowngradedLabel('ticket-expired'));
    });

    it.each([randomUUID(), 'not-a-ticket'])('downgrades a claim of an unknown ticket (case %#)', async (ticketId) => {
        expect(await createItem({ ticketId })).toMatchObject(buildDowngradedLabel('ticket-unknown'));
    });

    it('downgrades a claim of another user’s ticket', async () => {
        const ticket = await (await server.createUser()).createTicket();

        expect(await createItem({ ticketId: ticket.id })).toMatchObject(buildDowngradedLabel('ticket-unknown'));
    });

    it('downgrades a claim of a ticket for another kind', async () => {
        const ticket = await owner.createTicket('voice');

        expect(await createItem({ ticketId: ticket.id })).toMatchObject(buildDowngradedLabel('ticket-wrong-kind'));
    });

    it('keeps a ticket used after its item is removed', async () => {
        const ticket = await owner.createTicket();
        const { id } = await createItem({ ticketId: ticket.id });
        await owner.requestOk('DELETE', `/items/${id}`);

        const item = await createItem({ id, ticketId: ticket.id, ...describeFile(Buffer.from('another photo')) });

        expect(item).toMatchObject(buildDowngradedLabel('ticket-used'));
    });

    it('leaves exactly one live item from twenty parallel claims', async () => {
        const drafts = await Promise.all(Array.from({ length: 20 }, () => owner.createDraft()));
        const ticket = await owner.createTicket('voice');

        // Claims without a file, because the lock of the storage cap would otherwise serialize them.
        const items = await Promise.all(
            drafts.map(({ id }) =>
                owner.requestOk('POST', '/items', { recordId: id, kind: 'voice', ticketId: ticket.id }),
            ),
        );

        expect(items.map((item) => item.origin).sort()).toEqual([...Array(19).fill('attached'), 'live']);
    });

    it('treats a claim repeated after a lost reply as the same claim', async () => {
        const claim = { id: randomUUID(), ticketId: (await owner.createTicket()).id };
        const firstItem = await createItem(claim);
        await server.advanceClock(3600);

        await Promise.all([createItem(claim), createItem(claim)]);

        expect(firstItem.origin).toBe('live');
        expect(await owner.requestOk('GET', `/records/${draft.id}`)).toMatchObject({
            itemCount: 1,
            items: [firstItem],
        });
    });

    it('lets the database refuse a second item on one ticket', async () => {
        const liveItem = await createItem({ ticketId: (await owner.createTicket()).id });
        const { id } = await createItem({});

        const update = server.runQuery('UPDATE items SET "captureTicketId" = $1 WHERE id = $2', [
            liveItem.captureTicketId,
            id,
        ]);

        await expect(update).rejects.toThrow('ticket_is_claimed_once');
    });

    it('lets the database refuse a time on an attached item', async () => {
        const { id } = await createItem({});

        const update = server.runQuery('UPDATE items SET "serverCapturedAt" = now() WHERE id = $1', [id]);

        await expect(update).rejects.toThrow('only_live_item_has_time');
    });
});
