import { checkOpenReply, DAY_MS, SECOND_MS } from '@waxmark/core';
import { beforeAll, describe, expect, it } from 'vitest';

import { runAfterNextPass } from '../../support/hashing-passes.js';
import { useTestServer } from '../../support/use-test-server.js';
import { flipBit, openRecord, openWithProgress, readJsonLines } from './link-helpers.js';

const FREE_LINK_LIFETIME_SEC = (90 * DAY_MS) / SECOND_MS;
const UNAVAILABLE_BODY = { code: 'unavailable', message: 'This record is no longer available.' };

const server = useTestServer();
let owner;

beforeAll(async () => {
    owner = await server.createUser('free');
});

describe('opening a link', () => {
    it('an untouched record is sealed, also by the check that the viewer runs itself', async () => {
        const record = await owner.publishRecord();
        const { keys } = await server.anonymous.requestOk('GET', '/.well-known/waxmark-keys.json');

        const reply = await openRecord(server, record);

        expect(checkOpenReply({ slug: record.slug, reply, trustedKeys: keys })).toMatchObject({
            verdict: 'sealed',
            problems: [],
            sealed: { sealHash: record.sealHash },
        });
    });

    it('the reply holds the seal, the items and the downloads, and no other field', async () => {
        const record = await owner.publishRecord({ items: [{}, { text: '<b>Keys</b>\r\nleft ' }] });
        const anyText = expect.any(String);

        expect(await openRecord(server, record)).toEqual({
            verdict: 'sealed',
            problems: [],
            seal: { manifest: anyText, statement: anyText, signature: anyText },
            branding: true,
            expiresAt: record.expiresAt,
            checkedAt: anyText,
            visit: anyText,
            items: [
                { position: 0, text: null, url: anyText, previewUrl: anyText },
                { position: 1, text: '<b>Keys</b>\r\nleft ', url: null, previewUrl: null },
            ],
            downloads: { zip: anyText, pdf: anyText },
        });
    });

    it('a viewer learns no id and nothing about the owner, not even by decoding the addresses', async () => {
        const record = await owner.publishRecord();
        const replyText = JSON.stringify(await openRecord(server, record));

        const decodedTokens = replyText.match(/[\w-]{60,}/g).map((token) => Buffer.from(token, 'base64url'));

        for (const secret of [owner.user.id, owner.user.email, record.id, ...record.items.map(({ id }) => id)]) {
            expect(replyText + decodedTokens.join()).not.toContain(secret);
        }
    });

    it.each(['0'.repeat(22), 'short', '%00', "'%20OR%201=1--"])('the unknown slug %s is unavailable', async (slug) => {
        expect(await server.anonymous.openLink(slug)).toMatchObject({ status: 404, body: UNAVAILABLE_BODY });
    });

    it('a deleted record is unavailable at once', async () => {
        const record = await owner.publishRecord();

        await owner.requestOk('DELETE', `/records/${record.id}`);

        expect(await server.anonymous.openLink(record.slug)).toMatchObject({ status: 404, body: UNAVAILABLE_BODY });
    });

    it('a link closes at its expiry, without waiting for the expiry job', async () => {
        const record = await owner.publishRecord();

        server.clock.advanceTime(FREE_LINK_LIFETIME_SEC * SECOND_MS);

        expect(await server.anonymous.openLink(record.slug)).toMatchObject({ status: 404, body: UNAVAILABLE_BODY });
    });

    it('a link that expires during the pass is unavailable', async () => {
        const record = await owner.publishRecord();
        runAfterNextPass(server, () => server.advanceClock(FREE_LINK_LIFETIME_SEC));

        expect(await server.anonymous.openLink(record.slug)).toMatchObject({ status: 404, body: UNAVAILABLE_BODY });
    });
});

describe('opening a link with progress', () => {
    it('progress lines come first, and the reply is the last line', async () => {
        const record = await owner.publishRecord();

        const response = await openWithProgress(server, record);
        const lines = await readJsonLines(response);

        expect(response.headers.get('Content-Type')).toMatch(/^application\/x-ndjson/);
        expect(lines[0].progress).toEqual({
            checkedItems: expect.any(Number),
            totalItems: 3,
            checkedBytes: expect.any(Number),
            totalBytes: record.items[0].bytes + record.items[1].bytes,
        });
        expect(lines.at(-1)).toMatchObject({ verdict: 'sealed', visit: expect.any(String) });
    });

    it('a refusal keeps its status', async () => {
        const response = await openWithProgress(server, { slug: '0'.repeat(22) });

        expect([response.status, await response.json()]).toEqual([404, UNAVAILABLE_BODY]);
    });

    it('a record that is deleted during the pass ends with the unavailable line', async () => {
        const record = await owner.publishRecord();
        runAfterNextPass(server, () => owner.requestOk('DELETE', `/records/${record.id}`));

        const lines = await readJsonLines(await openWithProgress(server, record));

        expect(lines[0]).toHaveProperty('progress');
        expect(lines.at(-1)).toEqual(UNAVAILABLE_BODY);
    });
});

describe('the owner’s check', () => {
    const checkRecord = (client, record) => client.request('POST', `/records/${record.id}/check`);

    it('finds a changed file', async () => {
        const record = await owner.publishRecord();

        await flipBit((await server.getStoredPaths(record.items[1].id)).original);

        expect((await checkRecord(owner, record)).body).toMatchObject({
            verdict: 'tampered',
            problems: [{ code: 'item-changed', position: 1 }],
        });
    });

    it('needs no password', async () => {
        const proOwner = await server.createUser('pro');
        const record = await proOwner.publishRecord({ password: 'open sesame' });

        expect((await checkRecord(proOwner, record)).body.verdict).toBe('sealed');
    });

    it('the owner can still view and export after expiry', async () => {
        const record = await owner.publishRecord();
        await server.advanceClock(FREE_LINK_LIFETIME_SEC);

        const { body } = await checkRecord(owner, record);

        for (const url of [body.items[0].url, body.items[0].previewUrl, body.downloads.zip]) {
            expect((await server.anonymous.request('GET', url)).status).toBe(200);
        }
    });

    it('a draft has no seal to check', async () => {
        expect(await checkRecord(owner, await owner.createDraft())).toMatchObject({
            status: 409,
            body: { code: 'not-published' },
        });
    });

    it('another user’s record is not found', async () => {
        const record = await owner.publishRecord();

        expect((await checkRecord(await server.createUser(), record)).status).toBe(404);
    });
});
