import { DAY_MS, LIMITS } from '@waxmark/core';
import { describe, expect, it } from 'vitest';

import { createEmail, DAY_SEC, dumpDatabase, requestLogin, signUp } from '../../support/accounts.js';
import { ApiClient } from '../../support/api-client.js';
import { createFrozenClock } from '../../support/frozen-clock.js';
import { useTestServer } from '../../support/use-test-server.js';

const server = useTestServer({ clock: createFrozenClock() });

describe('sign-in with a password', () => {
    it('gives a token for the account and its limits', async () => {
        const { user } = await signUp(server);

        const client = new ApiClient(server.url, (await requestLogin(server, user.email)).body);

        expect(await client.requestOk('GET', '/me')).toEqual({ user, limits: LIMITS.free });
    });

    it('accepts a password whichever way the keyboard composes its accents', async () => {
        const { user } = await signUp(server, { password: 'café crème'.normalize('NFC') });

        expect((await requestLogin(server, user.email, 'café crème'.normalize('NFD'))).status).toBe(200);
    });

    it('refuses a wrong password, an unknown address and an account without a password alike', async () => {
        const emails = [(await signUp(server)).user.email, createEmail(), (await server.createUser()).user.email];

        for (const email of emails) {
            const { status, body } = await requestLogin(server, email, 'wrong');

            expect(status).toBe(401);
            expect(body).toEqual({ code: 'sign-in-failed', message: 'Sign-in failed, try again' });
        }
    });
});

describe('a session', () => {
    it('ends on sign-out, and leaves other devices signed in', async () => {
        const phone = await signUp(server);
        const tablet = new ApiClient(server.url, (await requestLogin(server, phone.user.email)).body);

        await phone.requestOk('POST', '/auth/logout');

        expect((await phone.request('GET', '/me')).status).toBe(401);
        expect((await tablet.request('GET', '/me')).status).toBe(200);
    });

    it('lasts until just before 90 days without use', async () => {
        const client = await signUp(server);

        await server.advanceClock(90 * DAY_SEC - 1);

        expect((await client.request('GET', '/me')).status).toBe(200);
    });

    it('ends after 90 days without use, before it is swept', async () => {
        const client = await signUp(server);

        server.clock.advanceTime(90 * DAY_MS);

        expect(await client.request('GET', '/me')).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    });

    it('is extended by use', async () => {
        const client = await signUp(server);
        await server.advanceClock(60 * DAY_SEC);
        await client.requestOk('GET', '/me');

        await server.advanceClock(60 * DAY_SEC);

        expect((await client.request('GET', '/me')).status).toBe(200);
    });

    it('has a token that the database does not hold', async () => {
        const { token } = await signUp(server);

        expect(await dumpDatabase(server)).not.toContain(token);
    });
});
