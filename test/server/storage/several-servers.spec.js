import { MEGABYTE } from '@waxmark/core';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { ApiClient } from '../../support/api-client.js';
import { startTestServer } from '../../support/test-server.js';
import { describeEachStore } from '../../support/test-stores.js';
import { createPaddedVideo, createPendingItem, getItem, resumeUpload, startSlowUpload } from '../../support/uploads.js';
import { useStoreServer } from './use-store-server.js';

const content = createPaddedVideo(4 * MEGABYTE);

describeEachStore('an upload to two servers', ({ createInstallation }) => {
    const server = useStoreServer(createInstallation);
    let secondServer;

    beforeAll(async () => {
        secondServer = await startTestServer({ installation: server.installation });
    });
    afterAll(() => secondServer.close());

    it('completes when its chunks alternate between them', async () => {
        const clients = [server.user, new ApiClient(secondServer.url, server.user)];
        const item = await createPendingItem(server.user, content);
        for (const index of [0, 1, 2, 3]) {
            const offset = index * MEGABYTE;
            await clients[index % 2].sendChunk(item, content.subarray(offset, offset + MEGABYTE), offset);
        }
        expect(await getItem(server.user, item)).toMatchObject({ uploadState: 'done' });
    });

    it('is taken over from an idle connection to the other server', async () => {
        const item = await createPendingItem(server.user, content);
        const { result } = await startSlowUpload(server.user, item, content.subarray(0, 1000));
        const secondClient = new ApiClient(secondServer.url, server.user);
        expect(await resumeUpload(secondClient, item, content)).toMatchObject({ uploadState: 'done' });
        expect(await Promise.race([result, 'still open'])).toBe('closed');
    });

    it('stops when its server loses the lock, and can then resume there', async () => {
        const item = await createPendingItem(server.user, content);
        const { request, result } = await startSlowUpload(server.user, item, content.subarray(0, 1000));
        await server.runQuery(
            `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND application_name = 'waxmark-upload-locks'`,
        );
        await expect.poll(() => Promise.race([result, 'still open'])).toBeOneOf(['closed', 503]);
        request.destroy();
        expect(await resumeUpload(server.user, item, content)).toMatchObject({ uploadState: 'done' });
    });
});
