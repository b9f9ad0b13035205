import { describe, expect, it } from 'vitest';

import {
    ACCOUNT_PASSWORD,
    createEmail,
    dumpDatabase,
    listMails,
    requestLogin,
    signUp,
} from '../../support/accounts.js';
import { createFrozenClock } from '../../support/frozen-clock.js';
import { useTestServer } from '../../support/use-test-server.js';

describe('rate limits', () => {
    const server = useTestServer({ clock: createFrozenClock(), environment: { TRUSTED_PROXIES: '127.0.0.1' } });

    function guessPasswords(email, guessCount, headers) {
        return Promise.all(Array.from({ length: guessCount }, () => requestLogin(server, email, 'a guess', headers)));
    }

    it('verifies ten of thirty parallel password guesses', async () => {
        const { user } = await signUp(server);

        const replies = await guessPasswords(user.email, 30);

        expect(replies.filter((reply) => reply.status === 401)).toHaveLength(10);
        expect(replies.filter((reply) => reply.status === 429)).toHaveLength(20);
    });

    it('refuses even the right password until 15 minutes have passed, and says how long is left', async () => {
        const { user } = await signUp(server);
        await guessPasswords(user.email, 10);

        await server.advanceClock(15 * 60 - 1);
        const reply = await requestLogin(server, user.email);

        expect(reply.body).toEqual({ code: 'rate-limited', message: 'Too many tries. Try again in 1 minute.' });
        expect(reply.headers.get('Retry-After')).toBe('1');
    });

    it('accepts the right password after 15 minutes', async () => {
        const { user } = await signUp(server);
        await guessPasswords(user.email, 11);

        server.clock.advanceTime(15 * 60_000);

        expect((await requestLogin(server, user.email)).status).toBe(200);
    });

    it('does not let an attacker’s guesses lock the owner out', async () => {
        const { user } = await signUp(server);

        await guessPasswords(user.email, 11, { 'X-Forwarded-For': '203.0.113.9' });

        expect((await requestLogin(server, user.email)).status).toBe(200);
    });

    it('counts the addresses of one IPv6 network together', async () => {
        const { user } = await signUp(server);
        await guessPasswords(user.email, 10, { 'X-Forwarded-For': '2001:db8:1:2::1' });

        const reply = await requestLogin(server, user.email, ACCOUNT_PASSWORD, {
            'X-Forwarded-For': '2001:db8:1:2::2',
        });

        expect(reply.status).toBe(429);
    });

    it('does not count successful sign-ins, even parallel ones', async () => {
        const { user } = await signUp(server);

        const replies = await Promise.all(Array.from({ length: 20 }, () => requestLogin(server, user.email)));

        expect(replies.filter((reply) => reply.status === 200)).toHaveLength(20);
    });

    it('lets an office of 600 behind one address each request a code and enter one', async () => {
        const headers = { 'X-Forwarded-For': '198.51.100.7' };
        const statuses = [];
        async function requestAndEnterCode() {
            const body = { email: createEmail(), code: '000000', password: ACCOUNT_PASSWORD };
            for (const path of ['/auth/forgot', '/auth/reset']) {
                statuses.push((await server.anonymous.request('POST', path, body, headers)).status);
            }
        }

        for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
            await Promise.all(Array.from({ length: 100 }, requestAndEnterCode));
        }

        expect(new Set(statuses)).toEqual(new Set([202, 400]));
    });

    it('sends one address at most ten mails an hour', async () => {
        const email = createEmail();

        await Promise.all(
            Array.from({ length: 12 }, () => server.anonymous.request('POST', '/auth/forgot', { email })),
        );

        expect(listMails(server, email)).toHaveLength(10);
    });

    it('stores neither the e-mail address nor the IP address', async () => {
        await guessPasswords('nobody@example.com', 1, { 'X-Forwarded-For': '203.0.113.77' });

        expect(await dumpDatabase(server)).not.toMatch(/nobody@example|203\.0\.113/);
    });
});
