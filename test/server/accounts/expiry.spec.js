import { DAY_MS } from '@waxmark/core';
import { describe, expect, it } from 'vitest';

import { DAY_SEC, getTimeAfterDays, setTier } from '../../support/accounts.js';
import { createFrozenClock } from '../../support/frozen-clock.js';
import { useTestServer } from '../../support/use-test-server.js';

const server = useTestServer({ clock: createFrozenClock() });

async function publishAs(tier, options) {
    const owner = await server.createUser(tier);
    return { owner, ...(await owner.publishRecord({ items: [{ text: 'A note' }], ...options })) };
}

function fetchRecord({ owner, id }) {
    return owner.requestOk('GET', `/records/${id}`);
}

async function fetchOpenStatus({ slug }, body) {
    return (await server.anonymous.openLink(slug, body)).status;
}

/** Advances the clock, and checks that the link opens in the last second of `dayCount` days and not after it. */
async function expectLinkToLast(record, dayCount) {
    await server.advanceClock(dayCount * DAY_SEC - 1);
    expect(await fetchOpenStatus(record)).toBe(200);
    await server.advanceClock(1);
    expect(await fetchOpenStatus(record)).toBe(404);
}

describe('link expiry', () => {
    it('closes a Free link after 90 days', async () => {
        await expectLinkToLast(await publishAs('free'), 90);
    });

    it('closes a Pro link after 365 days', async () => {
        await expectLinkToLast(await publishAs('pro'), 365);
    });

    it('never closes a permanent link', async () => {
        const record = await publishAs('pro', { permanent: true });

        await server.advanceClock(3650 * DAY_SEC);

        expect(await fetchOpenStatus(record)).toBe(200);
    });

    it('closes a link even before the jobs have run', async () => {
        const record = await publishAs('free');

        server.clock.advanceTime(90 * DAY_MS);

        expect(await fetchOpenStatus(record)).toBe(404);
        expect((await fetchRecord(record)).status).toBe('expired');
    });

    it('is stored by the job', async () => {
        const { id } = await publishAs('free');

        await server.advanceClock(90 * DAY_SEC);

        expect(await server.runQuery('SELECT status FROM records WHERE id = $1', [id])).toEqual([
            { status: 'expired' },
        ]);
    });

    it('deletes nothing, so the owner still gets SEALED', async () => {
        const { owner, id } = await publishAs('free', { items: [{ isLive: true }] });

        await server.advanceClock(400 * DAY_SEC);

        expect((await owner.requestOk('POST', `/records/${id}/check`)).verdict).toBe('sealed');
    });
});

describe('an upgrade', () => {
    it('gives a Free link 365 days from the upgrade', async () => {
        const record = await publishAs('free');
        await server.advanceClock(40 * DAY_SEC);

        await setTier(record.owner, 'pro');

        await expectLinkToLast(record, 365);
    });

    it('reopens an expired Free link for 365 days', async () => {
        const record = await publishAs('free');
        await server.advanceClock(200 * DAY_SEC);

        await setTier(record.owner, 'pro');

        expect((await fetchRecord(record)).status).toBe('published');
        await expectLinkToLast(record, 365);
    });

    it('does not extend links again when Pro is only renewed', async () => {
        const record = await publishAs('free');
        await setTier(record.owner, 'pro');
        await server.advanceClock(100 * DAY_SEC);

        await setTier(record.owner, 'pro');

        await expectLinkToLast(record, 265);
    });

    it('does not reopen an expired link that was published on Pro', async () => {
        const record = await publishAs('pro');
        await setTier(record.owner, 'free');
        await server.advanceClock(365 * DAY_SEC);

        await setTier(record.owner, 'pro');

        expect(await fetchOpenStatus(record)).toBe(404);
    });

    it('does not reopen a deleted record that awaits its purge', async () => {
        const record = await publishAs('free');
        await server.runQuery(`UPDATE records SET status = 'deleted', "deletedAt" = now() WHERE id = $1`, [record.id]);

        await setTier(record.owner, 'pro');

        expect(await fetchOpenStatus(record)).toBe(404);
    });

    it('leaves drafts as drafts', async () => {
        const owner = await server.createUser('free');
        const { id } = await owner.createDraft();

        await setTier(owner, 'pro');

        expect(await fetchRecord({ owner, id })).toMatchObject({ status: 'draft', expiresAt: null });
    });

    it('leaves other people’s links alone', async () => {
        const record = await publishAs('free');

        await setTier(await server.createUser('free'), 'pro');

        await expectLinkToLast(record, 90);
    });
});

describe('a downgrade', () => {
    it('leaves a link its own expiry', async () => {
        const record = await publishAs('pro');
        await server.advanceClock(100 * DAY_SEC);

        await setTier(record.owner, 'free');

        await expectLinkToLast(record, 265);
    });

    it('gives a permanent link 365 days from the downgrade', async () => {
        const record = await publishAs('pro', { permanent: true });
        await server.advanceClock(500 * DAY_SEC);

        await setTier(record.owner, 'free');

        await expectLinkToLast(record, 365);
    });

    it('does not move that expiry when it is repeated', async () => {
        const record = await publishAs('pro', { permanent: true });
        await setTier(record.owner, 'free');
        await server.advanceClock(100 * DAY_SEC);

        await setTier(record.owner, 'free');

        await expectLinkToLast(record, 265);
    });

    it.each([100, 400])('is undone for a permanent link by renewing %i days later', async (dayCount) => {
        const record = await publishAs('pro', { permanent: true });
        await setTier(record.owner, 'free');
        await server.advanceClock(dayCount * DAY_SEC);

        await setTier(record.owner, 'pro');

        expect(await fetchRecord(record)).toMatchObject({ status: 'published', permanent: true, expiresAt: null });
    });

    it('keeps a link’s password', async () => {
        const record = await publishAs('pro', { password: 'open sesame' });

        await setTier(record.owner, 'free');

        expect(await fetchOpenStatus(record)).toBe(401);
        expect(await fetchOpenStatus(record, { password: 'open sesame' })).toBe(200);
    });

    it('keeps a link free of branding', async () => {
        const record = await publishAs('pro');

        await setTier(record.owner, 'free');

        expect((await server.anonymous.openLink(record.slug)).body.branding).toBe(false);
    });

    it('makes new records follow the Free rules', async () => {
        const owner = await server.createUser('pro');
        await setTier(owner, 'free');

        const record = await owner.publishRecord({ items: [{ text: 'A note' }] });

        expect(record).toMatchObject({ branding: true, expiresAt: getTimeAfterDays(server, 90) });
    });
});
