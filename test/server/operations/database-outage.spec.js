import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { describeFile } from '../../support/api-client.js';
import { createPhoto } from '../../support/photos.js';
import { startServerProcess } from '../../support/server-process.js';
import { createTestInstallation } from '../../support/test-server.js';
import { waitUntil } from '../../support/wait-until.js';
import { startDatabaseProxy } from './database-proxy.js';
import { startPausedPublish } from './paused-publish.js';

describe('a server that is cut off from PostgreSQL', () => {
    let installation;
    let proxy;
    let server;
    let owner;
    let record;

    beforeAll(async () => {
        installation = await createTestInstallation();
        proxy = await startDatabaseProxy(installation.environment.DATABASE_URL);
        server = await startServerProcess({ installation, environment: { DATABASE_URL: proxy.databaseUrl } });
        owner = await server.createUser();
        record = await owner.publishRecord();
    });

    afterEach(restoreConnection);

    afterAll(async () => {
        await server?.stop();
        proxy.close();
        await installation.remove();
    });

    function restoreConnection() {
        proxy.reconnect();
        return waitUntil(async () => (await server.anonymous.request('GET', '/health')).status === 200);
    }

    it.each([
        ['the health check', () => server.anonymous.request('GET', '/health')],
        ['an open, with no verdict', () => server.anonymous.openLink(record.slug)],
        ['an owner, who stays signed in', () => owner.request('GET', '/records')],
    ])('answers 503 with Retry-After to %s', async (name, sendRequest) => {
        proxy.disconnect();

        const reply = await sendRequest();

        expect([reply.status, reply.headers.has('Retry-After')]).toEqual([503, true]);
    });

    it('opens links again by itself', async () => {
        proxy.disconnect();
        await server.anonymous.openLink(record.slug);

        await restoreConnection();

        expect((await server.anonymous.openLink(record.slug)).body.verdict).toBe('sealed');
    });

    it('answers 503 to a request whose connection hangs without a reset', async () => {
        const { replyPromise, resume } = await startPausedPublish(owner, installation.environment.DATABASE_URL);

        proxy.freezeConnections();
        await resume();

        expect((await replyPromise).status).toBe(503);
    });

    it('leaves a draft whole when its publish is cut off', async () => {
        const { draft, replyPromise, resume } = await startPausedPublish(owner, installation.environment.DATABASE_URL);

        proxy.disconnect();
        await resume();

        expect((await replyPromise).status).toBe(503);
        await restoreConnection();
        expect(await owner.requestOk('GET', `/records/${draft.id}`)).toMatchObject({
            status: 'draft',
            slug: null,
            sealHash: null,
        });
    });

    it('keeps the acknowledged half of an upload, and takes the rest afterwards', async () => {
        const content = await createPhoto();
        const { id: recordId } = await owner.createDraft();
        const item = await owner.requestOk('POST', '/items', { recordId, kind: 'photo', ...describeFile(content) });
        await owner.sendChunk(item, content.subarray(0, 1000));
        proxy.disconnect();
        expect((await owner.sendChunk(item, content.subarray(1000), 1000)).status).toBe(503);

        await restoreConnection();
        await owner.sendChunk(item, content.subarray(1000), 1000);

        expect((await owner.waitForUpload(item.id)).uploadState).toBe('done');
    });
});
