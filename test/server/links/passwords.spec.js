import { LinkPasswordsService } from '@waxmark/server/src/services/link-passwords.service.js';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../support/test-server.js';
import { useTestServer } from '../../support/use-test-server.js';
import { waitUntil } from '../../support/wait-until.js';

const PASSWORD = 'café 4B';
const ADDRESS = '203.0.113.7';
const PROXY_ENVIRONMENT = { TRUSTED_PROXIES: '127.0.0.1' };

const server = useTestServer({ environment: PROXY_ENVIRONMENT });
let owner;

beforeAll(async () => {
    owner = await server.createUser('pro');
});

function publishLockedRecord() {
    return owner.publishRecord({ password: PASSWORD, items: [{ text: 'Confidential note' }] });
}

function openFrom(address, record, body) {
    return server.anonymous.openLink(record.slug, body, { 'X-Forwarded-For': address });
}

async function sendWrongPasswords(address, record, attemptCount) {
    const replies = [];
    while (replies.length < attemptCount) {
        replies.push(await openFrom(address, record, { password: 'wrong' }));
    }
    return replies;
}

describe('a record with a password', () => {
    it.each([{}, { password: '' }, { password: null }, { visit: 'forged' }])(
        'gives nothing away for %j',
        async (body) => {
            const reply = await openFrom(ADDRESS, await publishLockedRecord(), body);

            expect(reply.status).toBe(401);
            expect(reply.body).toEqual({ code: 'password-required', message: 'This record needs a password.' });
        },
    );

    it('gives away no progress line for a wrong password', async () => {
        const { slug } = await publishLockedRecord();

        const reply = await server.anonymous.openLink(slug, { password: 'wrong' }, { Accept: 'application/x-ndjson' });

        expect(reply.body).toEqual({ code: 'wrong-password', message: 'That password is not right.', attemptsLeft: 4 });
    });

    it.each(['NFC', 'NFD'])('opens with the password typed in %s', async (form) => {
        const reply = await openFrom(ADDRESS, await publishLockedRecord(), { password: PASSWORD.normalize(form) });

        expect(reply.body).toMatchObject({ verdict: 'sealed', items: [{ text: 'Confidential note' }] });
    });

    it.each([
        ['a NUL', `${PASSWORD}\0`],
        ['a lone surrogate', '\uD800'],
        ['100,000 characters', 'x'.repeat(100_000)],
    ])('treats an attempt with %s as a wrong password', async (name, password) => {
        expect((await openFrom(ADDRESS, await publishLockedRecord(), { password })).body.code).toBe('wrong-password');
    });

    it.each(['', 'not-a-hash'])('stays locked when its stored hash is %j', async (passwordHash) => {
        const record = await publishLockedRecord();

        await server.runQuery('UPDATE records SET "passwordHash" = $2 WHERE id = $1', [record.id, passwordHash]);

        expect((await openFrom(ADDRESS, record, { password: PASSWORD })).status).toBe(401);
    });
});

describe('the lock-out', () => {
    it('counts down the attempts, and locks for 15 minutes at the fifth', async () => {
        const replies = await sendWrongPasswords(ADDRESS, await publishLockedRecord(), 5);

        expect(replies.slice(0, 4).map(({ body }) => body.attemptsLeft)).toEqual([4, 3, 2, 1]);
        expect(replies[4]).toMatchObject({ status: 429, body: { code: 'locked' } });
        expect(Math.ceil(replies[4].headers.get('Retry-After') / 60)).toBe(15);
    });

    it.each([{ password: PASSWORD }, {}])('also refuses %j', async (body) => {
        const record = await publishLockedRecord();
        await sendWrongPasswords(ADDRESS, record, 5);

        expect(await openFrom(ADDRESS, record, body)).toMatchObject({ status: 429, body: { code: 'locked' } });
    });

    it('ends 15 minutes after the fifth wrong password, and attempts in between do not extend it', async () => {
        const record = await publishLockedRecord();
        await sendWrongPasswords(ADDRESS, record, 4);
        await server.advanceClock(10 * 60);
        await sendWrongPasswords(ADDRESS, record, 1);

        await server.advanceClock(14 * 60);
        expect((await openFrom(ADDRESS, record, { password: 'wrong' })).body.code).toBe('locked');
        await server.advanceClock(60);
        expect((await openFrom(ADDRESS, record, { password: 'wrong' })).body.attemptsLeft).toBe(4);
    });

    it('a right password from the same address gives a guesser no further attempts', async () => {
        const record = await publishLockedRecord();
        await sendWrongPasswords(ADDRESS, record, 3);

        await openFrom(ADDRESS, record, { password: PASSWORD });

        expect((await openFrom(ADDRESS, record, { password: 'wrong' })).body.attemptsLeft).toBe(1);
    });

    it.each([
        [ADDRESS, '203.0.113.8', 200],
        [ADDRESS, `::ffff:${ADDRESS}`, 429],
        ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
        ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ])('of %s gives %s status %i', async (lockedAddress, otherAddress, expectedStatus) => {
        const record = await publishLockedRecord();
        await sendWrongPasswords(lockedAddress, record, 5);

        expect((await openFrom(otherAddress, record, { password: PASSWORD })).status).toBe(expectedStatus);
    });

    it('leaves other records alone', async () => {
        await sendWrongPasswords(ADDRESS, await publishLockedRecord(), 5);

        expect((await openFrom(ADDRESS, await publishLockedRecord(), { password: PASSWORD })).status).toBe(200);
    });

    it('leaves no row behind once it has ended', async () => {
        await sendWrongPasswords(ADDRESS, await publishLockedRecord(), 5);

        await server.advanceClock(15 * 60);

        expect(await server.runQuery('SELECT * FROM link_password_failures')).toEqual([]);
    });
});

it('attempts that wait to be verified leave database connections for other viewers', async () => {
    const [lockedRecord, publicRecord] = await Promise.all([publishLockedRecord(), owner.publishRecord()]);
    const attemptSpy = vi.spyOn(server.app.get(LinkPasswordsService), 'assertPassword');
    onTestFinished(() => attemptSpy.mockRestore());
    let attempts;

    const reply = await server.app.get(DataSource).transaction(async (manager) => {
        await manager.query('LOCK TABLE link_password_failures');
        attempts = Array.from({ length: 20 }, (_, index) =>
            openFrom(`198.51.100.${index}`, lockedRecord, { password: PASSWORD }),
        );
        await waitUntil(() => attemptSpy.mock.calls.length === attempts.length);
        return openFrom(ADDRESS, publicRecord);
    });
    await Promise.all(attempts);

    expect(reply.status).toBe(200);
});

describe('with a second server, which trusts no proxy', () => {
    let otherServer;

    beforeAll(async () => {
        otherServer = await startTestServer({ installation: server.installation, clock: server.clock });
    });
    afterAll(() => otherServer.close());

    function openFiftyInParallel(record, getPassword) {
        const clients = [server.anonymous, otherServer.anonymous];
        const openLink = (_, index) => clients[index % 2].openLink(record.slug, { password: getPassword(index) });
        return Promise.all(Array.from({ length: 50 }, openLink));
    }

    it('fifty parallel guesses get five tries', async () => {
        const record = await publishLockedRecord();

        const replies = await openFiftyInParallel(record, (index) => `guess ${index}`);

        expect(replies.filter(({ body }) => body.code === 'locked')).toHaveLength(46);
        expect((await owner.requestOk('GET', `/records/${record.id}/receipts`)).wrongPasswordCount).toBe(5);
    });

    it('fifty parallel right passwords all pass', async () => {
        const replies = await openFiftyInParallel(await publishLockedRecord(), () => PASSWORD);

        expect(replies.filter(({ body }) => body.verdict === 'sealed')).toHaveLength(50);
    });

    it('a client cannot avoid the lock-out by sending its own X-Forwarded-For', async () => {
        const record = await publishLockedRecord();
        await sendWrongPasswords('127.0.0.1', record, 5);

        const reply = await otherServer.anonymous.openLink(
            record.slug,
            { password: PASSWORD },
            { 'X-Forwarded-For': ADDRESS },
        );

        expect(reply.body.code).toBe('locked');
    });
});

describe('a visit', () => {
    async function startVisit() {
        const record = await publishLockedRecord();
        const { body } = await openFrom(ADDRESS, record, { password: PASSWORD });
        return { record, visit: body.visit };
    }

    it('opens again without the password for 12 hours, however often it is renewed', async () => {
        const { record, visit } = await startVisit();

        await server.advanceClock(11.9 * 3600);
        const renewal = await openFrom(ADDRESS, record, { visit });
        expect(renewal.status).toBe(200);
        await server.advanceClock(0.1 * 3600);
        expect((await openFrom(ADDRESS, record, { visit: renewal.body.visit })).body.code).toBe('password-required');
    });

    it('opens no other record', async () => {
        const { visit } = await startVisit();

        expect((await openFrom(ADDRESS, await publishLockedRecord(), { visit })).body.code).toBe('password-required');
    });

    it('keeps working while someone else at the same address is locked out', async () => {
        const { record, visit } = await startVisit();
        await sendWrongPasswords(ADDRESS, record, 5);

        expect((await openFrom(ADDRESS, record, { visit })).status).toBe(200);
    });

    it('ends when the record is deleted', async () => {
        const { record, visit } = await startVisit();
        await owner.requestOk('DELETE', `/records/${record.id}`);

        expect((await openFrom(ADDRESS, record, { visit })).status).toBe(404);
    });
});
