import { STORE } from '@waxmark/server/src/injection-tokens.js';
import { MARKER_KEY } from '@waxmark/server/src/storage/object-keys.js';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';

import { startTestServer } from '../../support/test-server.js';
import { createDirectoryInstallation } from '../../support/test-stores.js';

/** Like useTestServer, plus `store`, `objects`, `listRecordKeys`, and a new Pro `user` for each test. */
export function useStoreServer(createInstallation = createDirectoryInstallation) {
    const server = {
        listRecordKeys: async (recordId) => (await server.objects.listKeys()).filter((key) => key.includes(recordId)),
    };
    beforeAll(async () => {
        const installation = await createInstallation();
        Object.assign(server, await startTestServer({ installation }));
        Object.assign(server, { store: server.app.get(STORE), objects: installation.objects });
    });
    beforeEach(async () => {
        server.user = await server.createUser('pro');
    });
    afterEach(() => vi.restoreAllMocks());
    afterAll(async () => {
        await server.close();
        await server.installation.remove();
    });
    return server;
}

/** Runs `action` while the store lacks its marker, as an unmounted disk does. */
export async function runWithoutMarker({ objects }, action) {
    const marker = await objects.readObject(MARKER_KEY);
    await objects.deleteObject(MARKER_KEY);
    try {
        return await action();
    } finally {
        await objects.writeObject(MARKER_KEY, marker);
    }
}
