import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { describe, expect, it } from 'vitest';

describe('refusals', () => {
    const server = useTestServer();

    it('answers an unknown address with a code and a sentence', async () => {
        const reply = await server.anonymous.request('GET', '/no-such-route');

        expect(reply).toMatchObject({
            status: 404,
            body: { code: 'not-found', message: 'This address was not found.' },
        });
    });

    it('refuses malformed JSON without quoting it', async () => {
        const user = await server.createUser();
        const headers = { 'Content-Type': 'application/json' };

        const response = await user.fetch('/records', { method: 'POST', headers, body: '{"title": secret' });

        expect(response.status).toBe(400);
        expect(await response.json()).toEqual({ code: 'invalid-request', message: 'The request could not be read.' });
    });

    it('refuses an oversized JSON body', async () => {
        const reply = await server.anonymous.request('POST', '/records', { title: 'x'.repeat(300_000) });

        expect(reply).toMatchObject({ status: 413, body: { code: 'body-too-large' } });
    });
});
