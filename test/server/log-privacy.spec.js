import { beforeAll, describe, expect, it } from 'vitest';

import { createLocalProof, DAY_SEC, requestLogin, requestReset, signUp } from '../support/accounts.js';
import { ApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/use-test-server.js';

// Every text that the user types contains this word, so one search finds it in any URL or JSON encoding.
const MARKER = 'confidential';
const EMAIL = `${MARKER}@example.com`;
const LINK_PASSWORD = `${MARKER} link password`;

describe('the server’s log after a whole journey', () => {
    const server = useTestServer({ environment: { LOG_LEVEL: 'debug' } });
    const secrets = [MARKER];

    async function createAccount() {
        const { token } = await signUp(server, { email: EMAIL, password: `${MARKER} 1`, displayName: MARKER });
        await requestLogin(server, EMAIL, `${MARKER} guess`);
        const confirmation = await requestReset(server, EMAIL, `${MARKER} 2`);
        await server.anonymous.requestOk('POST', '/auth/reset', confirmation);

        const idToken = await server.localGoogle.signIdToken({ email: EMAIL });
        const owner = new ApiClient(server.url, await server.anonymous.requestOk('POST', '/auth/google', { idToken }));
        const proof = createLocalProof();
        await owner.requestOk('POST', '/billing/purchases', { proof });
        secrets.push(token, `"${confirmation.code}"`, idToken, owner.token, proof);
        return owner;
    }

    async function viewRecord({ slug }) {
        await server.anonymous.request('GET', `/v/${slug}`);
        await server.anonymous.openLink(slug, { password: `${MARKER} guess` });
        const { body } = await server.anonymous.openLink(slug, { password: LINK_PASSWORD });
        const urls = [body.items[0].url, body.items[0].previewUrl, body.downloads.zip, body.downloads.pdf];
        for (const url of urls) {
            await server.anonymous.requestOk('GET', url, undefined, { Referer: `${server.url}/v/${slug}` });
        }
        secrets.push(slug, body.visit, ...urls.map((url) => url.split('/')[2]));
    }

    async function causeErrors(owner, { slug }) {
        await owner.request('GET', `/no-such-route/${slug}?email=${EMAIL}`);
        await owner.request('POST', `/v/${slug}%/open`, {});
        await owner.fetch('/records', {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: MARKER,
        });
        // PostgreSQL's error for this constraint quotes the title.
        await server.runQuery('ALTER TABLE records ADD CONSTRAINT failing CHECK (title::integer > 0) NOT VALID');
        await owner.request('POST', '/records', { title: `${MARKER} title` });
        await server.runQuery('ALTER TABLE records DROP CONSTRAINT failing');
    }

    beforeAll(async () => {
        const owner = await createAccount();
        const items = [{ isLive: true }, { text: `${MARKER} note` }];
        const record = await owner.publishRecord({ title: `${MARKER} title`, items, password: LINK_PASSWORD });
        await viewRecord(record);
        await owner.requestOk('GET', `/records?q=${MARKER}`);
        await owner.requestOk('GET', `/records/${record.id}/receipts`);
        await causeErrors(owner, record);

        await server.advanceClock(360 * DAY_SEC);
        const returningOwner = new ApiClient(server.url, (await requestLogin(server, EMAIL, `${MARKER} 2`)).body);
        await returningOwner.requestOk('DELETE', '/me');
        await server.advanceClock(0);
    });

    it('holds no slug, token, code, password, title, note or e-mail address', () => {
        const log = server.logLines.join('');

        expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
    });

    it('holds each request’s id, route and status', () => {
        expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
            expect.objectContaining({ requestId: expect.any(String), route: '/v/:slug/open', status: 401 }),
        );
    });

    it('holds the type and code of an unexpected error', () => {
        expect(server.logLines.map((line) => JSON.parse(line).err)).toContainEqual(
            expect.objectContaining({ type: 'QueryFailedError', code: '22P02' }),
        );
    });
});
