import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { ApiClient, describeFile } from '../../support/api-client.js';
import { createPhoto } from '../../support/photos.js';
import { startServerProcess } from '../../support/server-process.js';
import { createTestInstallation, startTestServer } from '../../support/test-server.js';
import { createPendingItem, startSlowUpload } from '../../support/uploads.js';
import { waitUntil } from '../../support/wait-until.js';
import { startPausedPublish } from './paused-publish.js';

describe('a server that is stopped', () => {
    let installation;
    let serverProcess;
    let owner;
    let otherServer;
    let ownerOnOtherServer;

    beforeEach(async () => {
        installation = await createTestInstallation();
        otherServer = await startTestServer({ installation });
        serverProcess = await startServerProcess({ installation });
        owner = await serverProcess.createUser();
        ownerOnOtherServer = new ApiClient(otherServer.url, owner);
    });

    afterEach(async () => {
        await serverProcess.stop('SIGKILL');
        await otherServer.close();
        await installation.remove();
    });

    function waitUntilNotListening() {
        return waitUntil(() =>
            serverProcess.anonymous.request('GET', '/health').then(
                () => false,
                () => true,
            ),
        );
    }

    it('by SIGKILL during a publish leaves a whole draft, which can be published again', async () => {
        const { draft, resume } = await startPausedPublish(owner, installation.environment.DATABASE_URL);

        await serverProcess.stop('SIGKILL');
        await resume();

        const record = await ownerOnOtherServer.requestOk('GET', `/records/${draft.id}`);
        expect(record).toMatchObject({ status: 'draft', slug: null, sealHash: null, items: [{ origin: 'live' }] });
        const { slug } = await ownerOnOtherServer.requestOk('POST', `/records/${draft.id}/publish`);
        expect((await otherServer.anonymous.openLink(slug)).body.verdict).toBe('sealed');
    });

    it('by SIGTERM finishes a running publish', async () => {
        const { replyPromise, resume } = await startPausedPublish(owner, installation.environment.DATABASE_URL);

        const exitPromise = serverProcess.stop('SIGTERM');
        await waitUntilNotListening();
        await resume();

        expect((await replyPromise).status).toBe(200);
        expect((await exitPromise).exitCode).toBe(0);
    });

    it('by SIGTERM exits although an upload has stalled', async () => {
        const content = await createPhoto();
        await startSlowUpload(owner, await createPendingItem(owner, content, 'photo'), content.subarray(0, 1000));

        const result = await serverProcess.stop('SIGTERM');

        expect(result).toEqual({ exitCode: 0, output: expect.stringContaining('were aborted') });
    });

    it('by SIGTERM finishes a running upload', async () => {
        const content = await createPhoto();
        const { id: recordId } = await owner.createDraft();
        const item = await owner.requestOk('POST', '/items', { recordId, kind: 'photo', ...describeFile(content) });
        let exitPromise;
        async function* generateBody() {
            yield content.subarray(0, 1000);
            await waitUntil(
                async () => (await owner.requestOk('GET', `/items/${item.id}`)).uploadState === 'uploading',
            );
            exitPromise = serverProcess.stop('SIGTERM');
            await waitUntilNotListening();
            yield content.subarray(1000);
        }

        const response = await owner.sendChunk(item, generateBody());
        await exitPromise;

        expect(response.status).toBe(204);
        expect((await ownerOnOtherServer.requestOk('GET', `/items/${item.id}`)).uploadState).toBe('done');
    });
});
