import { expect, it } from 'vitest';

import { readMediaFixture } from '../../support/media-fixtures.js';
import { createPendingItem, startSlowUpload } from '../../support/uploads.js';
import { useStoreServer } from './use-store-server.js';

const server = useStoreServer();

it('publishes a record while three times as many uploads stall as the pool has connections', async () => {
    const content = readMediaFixture('video.mp4');
    const uploads = await Promise.all(
        Array.from({ length: 30 }, async () =>
            startSlowUpload(server.user, await createPendingItem(server.user, content), content.subarray(0, 100)),
        ),
    );
    expect(await server.user.publishRecord()).toMatchObject({ status: 'published' });

    uploads.forEach(({ request }) => request.end(content.subarray(100)));
    expect(await Promise.all(uploads.map(({ result }) => result))).toEqual(Array(30).fill(204));
});

it('does not let Node end an upload after 300 seconds', () => {
    expect(server.app.getHttpServer().requestTimeout).toBe(0);
});
