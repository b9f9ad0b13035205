import { LIMITS } from '@waxmark/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { fetchUser, getTimeAfterDays, requestSignUp, setTier } from '../support/accounts.js';
import { ApiClient, describeFile } from '../support/api-client.js';
import { createFrozenClock } from '../support/frozen-clock.js';
import { readMediaFixture } from '../support/media-fixtures.js';
import { useTestServer } from '../support/use-test-server.js';

const PRO_REQUIRED = { status: 403, body: { code: 'pro-required' } };

describe('a Free user who calls the API directly', () => {
    const server = useTestServer({ clock: createFrozenClock() });
    let client;
    let recordId;
    beforeEach(async () => {
        client = await server.createUser('free');
        recordId = (await client.createDraft()).id;
    });
    const publishDraft = (options) => client.request('POST', `/records/${recordId}/publish`, options);

    it('cannot add a video', async () => {
        expect(await client.request('POST', '/items', { recordId, kind: 'video' })).toMatchObject(PRO_REQUIRED);
    });

    it('cannot pass a video off as a voice note', async () => {
        const item = await client.addFile(recordId, { kind: 'voice', content: readMediaFixture('video.mp4') });

        expect(item.uploadState).toBe('failed');
    });

    it('cannot add a longer voice note', async () => {
        const item = await client.addFile(recordId, { kind: 'voice', content: readMediaFixture('voice-63s.m4a') });

        expect(item).toMatchObject({ uploadState: 'failed', failureReason: 'too-long' });
    });

    it('cannot add a larger file', async () => {
        const file = { ...describeFile(Buffer.from('x')), bytes: LIMITS.free.maxBytesPerItem + 1 };

        const reply = await client.request('POST', '/items', { recordId, kind: 'photo', ...file });

        expect(reply.body.code).toBe('too-large');
    });

    it('cannot add more items, even in parallel', async () => {
        const addNote = () => client.request('POST', '/items', { recordId, kind: 'note', text: 'A note' });

        await Promise.all(Array.from({ length: LIMITS.free.maxItems + 5 }, addNote));

        expect((await client.requestOk('GET', `/records/${recordId}`)).items).toHaveLength(LIMITS.free.maxItems);
    });

    it.each([{ password: 'open sesame' }, { permanent: true }])('cannot publish with %o', async (options) => {
        await client.addNote(recordId);

        expect(await publishDraft(options)).toMatchObject(PRO_REQUIRED);
    });

    it('cannot remove the branding or choose the expiry', async () => {
        await client.addNote(recordId);

        await publishDraft({ branding: false, expiresAt: null, tier: 'pro' });

        const record = await client.requestOk('GET', `/records/${recordId}`);
        expect(record).toMatchObject({ branding: true, expiresAt: getTimeAfterDays(server, 90) });
    });

    it('cannot read receipts', async () => {
        await client.addNote(recordId);
        await publishDraft({});

        expect(await client.request('GET', `/records/${recordId}/receipts`)).toMatchObject(PRO_REQUIRED);
    });

    it('cannot publish a video that they added while they were Pro', async () => {
        await setTier(client, 'pro');
        await client.addFile(recordId, { kind: 'video', content: readMediaFixture('video.mp4') });
        await setTier(client, 'free');

        expect((await publishDraft({})).body.code).toBe('pro-required');
    });

    it('cannot name their own tier at sign-up', async () => {
        const confirmation = await requestSignUp(server);

        const session = await server.anonymous.requestOk('POST', '/auth/verify', { ...confirmation, tier: 'pro' });

        expect((await fetchUser(new ApiClient(server.url, session))).tier).toBe('free');
    });

    it('cannot buy Pro with a made-up proof', async () => {
        await client.request('POST', '/billing/purchases', { proof: 'paid', tier: 'pro' });

        expect((await fetchUser(client)).tier).toBe('free');
    });
});
