import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { createLocalProof, DAY_SEC, fetchUser, requestSignUp } from '@waxmark/test/support/accounts.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { describe, expect, it } from 'vitest';

const server = useTestServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });

describe('the /dev routes', () => {
    it('make a user whose token and Pro outlast a moved clock', async () => {
        const client = await server.createUser('pro');

        await server.advanceClock(3650 * DAY_SEC);

        expect((await fetchUser(client)).tier).toBe('pro');
    });

    it('list mail newest first', async () => {
        await requestSignUp(server, { email: 'first@example.com' });
        await requestSignUp(server, { email: 'second@example.com' });

        expect(await server.anonymous.requestOk('GET', '/dev/mail')).toEqual([
            { to: 'second@example.com', subject: expect.any(String), text: expect.stringMatching(/\d{6}/) },
            { to: 'first@example.com', subject: expect.any(String), text: expect.stringMatching(/\d{6}/) },
        ]);
    });

    it('show the inbox as text, with each code on a line of its own', async () => {
        await requestSignUp(server, { email: 'reader@example.com' });

        const response = await fetch(`${server.url}/dev/inbox`);

        expect(await response.text()).toMatch(/^To: reader@example\.com\n.*\n +\d{6}\n/s);
    });

    it('refuse to move the clock back', async () => {
        expect((await server.anonymous.request('POST', '/dev/clock', { advanceSec: -1 })).status).toBe(400);
    });

    it('answer 404 for the tier of an unknown user', async () => {
        const reply = await server.anonymous.request('POST', `/dev/users/${randomUUID()}/tier`, { tier: 'pro' });

        expect(reply).toMatchObject({ status: 404, body: { message: 'This user was not found.' } });
    });

    it.each([
        ['a foreign page', { Origin: 'https://example.com' }],
        ['a foreign page whose name starts like a local one', { Origin: 'http://localhost.example.com' }],
        ['a sandboxed page', { Origin: 'null' }],
        ['a foreign name that resolves to this machine', { Host: 'example.com' }],
        ['another machine behind a local proxy', { 'X-Forwarded-For': '203.0.113.9' }],
    ])('do not exist for %s', async (description, headers) => {
        // Not fetch, which does not let its caller set Host.
        const [response] = await once(http.get(`${server.url}/dev/mail`, { headers }), 'response');

        expect(response.resume().statusCode).toBe(404);
    });
});

describe('CORS in development', () => {
    it.each([
        ['http://localhost:8081', 'http://localhost:8081'],
        ['https://example.com', null],
    ])('answers the origin %s with %s', async (origin, expectedHeader) => {
        const { headers } = await server.anonymous.request('GET', '/health', undefined, { Origin: origin });

        expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
    });
});

describe('a local purchase', () => {
    it('renews when the clock moves past its period', async () => {
        const client = await server.createUser('free');
        await client.requestOk('POST', '/billing/purchases', { proof: createLocalProof() });

        await server.advanceClock(45 * DAY_SEC);

        expect((await fetchUser(client)).tier).toBe('pro');
    });
});
