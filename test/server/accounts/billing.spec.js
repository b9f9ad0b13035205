import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@waxmark/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { DAY_SEC, fetchUser, getTimeAfterDays } from '../../support/accounts.js';
import { createFrozenClock } from '../../support/frozen-clock.js';
import { useTestServer } from '../../support/use-test-server.js';

const purchasesByProof = new Map();
const checkPurchase = vi.fn(async (proof) => purchasesByProof.get(proof) ?? null);
const server = useTestServer({ clock: createFrozenClock(), purchaseChecker: { checkPurchase } });

/** Adds a subscription to the fake store that expires in `dayCount` days, and returns its proof. */
function setSubscription({ dayCount = 30, proof = randomUUID(), purchaseId = proof } = {}) {
    purchasesByProof.set(proof, { purchaseId, expiresAt: new Date(getTimeAfterDays(server, dayCount)) });
    return proof;
}

function sendProof(client, proof) {
    return client.request('POST', '/billing/purchases', { proof });
}

let buyer;
beforeEach(async () => {
    checkPurchase.mockReset();
    buyer = await server.createUser('free');
});

describe('a purchase', () => {
    it('makes the buyer Pro at once, until the time that the store gives', async () => {
        const { body } = await sendProof(buyer, setSubscription());

        expect(body.user).toMatchObject({ tier: 'pro', proExpiresAt: getTimeAfterDays(server, 30) });
        expect(await fetchUser(buyer)).toEqual(body.user);
    });

    it('can be restored without adding time', async () => {
        const proof = setSubscription();
        const { body } = await sendProof(buyer, proof);

        expect((await sendProof(buyer, proof)).body).toEqual(body);
    });

    it('never shortens the time that the buyer already has', async () => {
        await sendProof(buyer, setSubscription({ dayCount: 365 }));

        const { body } = await sendProof(buyer, setSubscription({ dayCount: 30 }));

        expect(body.user.proExpiresAt).toBe(getTimeAfterDays(server, 365));
    });

    it('is refused if the store does not know it', async () => {
        expect((await sendProof(buyer, 'made up')).body.code).toBe('purchase-invalid');
        expect((await fetchUser(buyer)).tier).toBe('free');
    });

    it('is refused once it has ended', async () => {
        expect((await sendProof(buyer, setSubscription({ dayCount: 0 }))).body.code).toBe('purchase-expired');
    });

    it('can be sent again after the store was unreachable', async () => {
        const proof = setSubscription();
        checkPurchase.mockRejectedValueOnce(new Error('store unreachable'));

        expect(await sendProof(buyer, proof)).toMatchObject({
            status: 503,
            body: { code: 'purchase-check-unavailable' },
        });
        expect((await sendProof(buyer, proof)).body.user.tier).toBe('pro');
    });

    it('serves one of several accounts that send it together', async () => {
        const proof = setSubscription();
        const clients = await Promise.all(Array.from({ length: 4 }, () => server.createUser('free')));

        const replies = await Promise.all(clients.map((client) => sendProof(client, proof)));

        const users = await Promise.all(clients.map(fetchUser));
        expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409, 409]);
        expect(users.map((user) => user.tier).sort()).toEqual(['free', 'free', 'free', 'pro']);
    });

    it('serves no second account under another proof', async () => {
        const purchaseId = randomUUID();
        await sendProof(buyer, setSubscription({ purchaseId }));

        const reply = await sendProof(await server.createUser('free'), setSubscription({ purchaseId }));

        expect(reply.body.code).toBe('purchase-in-use');
    });

    it('can move to a new account once its account is deleted', async () => {
        const proof = setSubscription();
        await sendProof(buyer, proof);
        await buyer.requestOk('DELETE', '/me');

        expect((await sendProof(await server.createUser('free'), proof)).body.user.tier).toBe('pro');
    });
});

describe('the end of a subscription period', () => {
    let proof;
    beforeEach(async () => {
        proof = setSubscription({ dayCount: 30 });
        await sendProof(buyer, proof);
    });

    async function readStoredTier() {
        const [{ tier }] = await server.runQuery('SELECT tier FROM users WHERE id = $1', [buyer.user.id]);
        return tier;
    }

    it('leaves the buyer Pro until its last second', async () => {
        await server.advanceClock(30 * DAY_SEC - 1);

        expect((await fetchUser(buyer)).tier).toBe('pro');
    });

    it('makes the buyer Free even before the jobs have run', async () => {
        server.clock.advanceTime(30 * DAY_MS);

        expect((await fetchUser(buyer)).tier).toBe('free');
    });

    it('downgrades a buyer who never opens the app', async () => {
        await server.advanceClock(30 * DAY_SEC);

        expect(await readStoredTier()).toBe('free');
    });

    it('picks up a renewal in the job', async () => {
        setSubscription({ proof, dayCount: 60 });

        await server.advanceClock(30 * DAY_SEC);

        expect(await readStoredTier()).toBe('pro');
    });

    it('picks up a renewal in a request that comes before the job', async () => {
        setSubscription({ proof, dayCount: 60 });

        server.clock.advanceTime(30 * DAY_MS);

        expect(await fetchUser(buyer)).toMatchObject({ tier: 'pro', proExpiresAt: getTimeAfterDays(server, 30) });
    });

    it('downgrades nobody until the store answers', async () => {
        checkPurchase.mockRejectedValue(new Error('store unreachable'));
        await server.advanceClock(31 * DAY_SEC);
        expect((await fetchUser(buyer)).tier).toBe('pro');

        checkPurchase.mockReset();

        expect((await fetchUser(buyer)).tier).toBe('free');
    });

    it('starts a permanent link’s 365 days, however late the downgrade is noticed', async () => {
        const { id } = await buyer.publishRecord({ items: [{ text: 'A note' }], permanent: true });
        const expectedExpiry = getTimeAfterDays(server, 30 + 365);

        await server.advanceClock(100 * DAY_SEC);

        expect((await buyer.requestOk('GET', `/records/${id}`)).expiresAt).toBe(expectedExpiry);
    });
});
