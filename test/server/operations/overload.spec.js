import { MAX_RUNNING_AUTH_REQUESTS } from '@waxmark/server/src/create-server.js';
import pg from 'pg';
import { describe, expect, it } from 'vitest';

import { useTestServer } from '../../support/use-test-server.js';

describe('a server with more sign-ins running than it admits', () => {
    const server = useTestServer();

    it('answers the excess with 503 and Retry-After, without waiting for the rest', async () => {
        // Every sign-in counts against a rate limit first, so this lock keeps the admitted ones running.
        const lockClient = new pg.Client(server.settings.databaseUrl);
        await lockClient.connect();
        await lockClient.query('BEGIN; LOCK TABLE rate_limits');
        const body = { email: 'tenant@example.com', code: '123456', password: 'correct horse' };

        const replyPromises = Array.from({ length: MAX_RUNNING_AUTH_REQUESTS + 1 }, () =>
            server.anonymous.request('POST', '/auth/verify', body),
        );
        const firstReply = await Promise.race(replyPromises);
        await lockClient.end();
        await Promise.all(replyPromises);

        expect(firstReply).toMatchObject({ status: 503, body: { code: 'overloaded' } });
        expect(firstReply.headers.has('Retry-After')).toBe(true);
    });
});
