import { DAY_SEC, requestSignUp, signUp } from '@waxmark/test/support/accounts.js';
import { createFrozenClock } from '@waxmark/test/support/frozen-clock.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { describe, expect, it } from 'vitest';

const TICKET_LIFETIME_SEC = 600;

describe('the sweep of expired rows', () => {
    const server = useTestServer({ clock: createFrozenClock() });

    async function countRows(table) {
        const [{ count }] = await server.runQuery(`SELECT count(*) FROM ${table}`);
        return count;
    }

    it.each([
        ['sessions', 90 * DAY_SEC, () => signUp(server)],
        ['rate_limits', 3600, () => requestSignUp(server)],
        ['mail_codes', 15 * 60, () => requestSignUp(server)],
        ['capture_tickets', TICKET_LIFETIME_SEC + DAY_SEC, async () => (await signUp(server)).createTicket()],
    ])('empties %s after %i seconds, and no sooner', async (table, lifetimeSec, createRows) => {
        await server.runQuery(`DELETE FROM ${table}`);
        await createRows();

        await server.advanceClock(lifetimeSec - 1);
        expect(await countRows(table)).toBeGreaterThan(0);
        await server.advanceClock(1);
        expect(await countRows(table)).toBe(0);
    });

    it('keeps a ticket long enough to tell a late claim that it expired', async () => {
        const owner = await server.createUser();
        const draft = await owner.createDraft();
        const ticket = await owner.createTicket('voice');
        await server.advanceClock(DAY_SEC);

        const item = await owner.requestOk('POST', '/items', {
            recordId: draft.id,
            kind: 'voice',
            ticketId: ticket.id,
        });

        expect(item).toMatchObject({ origin: 'attached', downgradeReason: 'ticket-expired' });
    });
});
