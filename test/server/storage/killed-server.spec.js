import { MEGABYTE } from '@waxmark/core';
import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { ApiClient } from '../../support/api-client.js';
import { startServerProcess } from '../../support/server-process.js';
import { startTestServer } from '../../support/test-server.js';
import { describeEachStore } from '../../support/test-stores.js';
import {
    createPaddedVideo,
    createPendingItem,
    getItem,
    getOffset,
    resumeUpload,
    startSlowUpload,
} from '../../support/uploads.js';
import { waitUntil } from '../../support/wait-until.js';

const BLOCKED_SESSIONS = 'FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
const content = createPaddedVideo(2 * MEGABYTE);

// Starting a process is slow, so one kill interrupts all the operations.
describeEachStore('after a server is killed and restarted', ({ createInstallation }) => {
    const items = {};
    let installation;
    let server;
    let user;

    /** Leaves each operation unfinished. Row locks in `database` block the ingestion and the purge at their last step. */
    async function startOperations(client, database) {
        items.partial = await createPendingItem(client, content);
        await client.sendChunk(items.partial, content.subarray(0, MEGABYTE));

        items.running = await createPendingItem(client, content);
        await startSlowUpload(client, items.running, content.subarray(0, MEGABYTE));

        await database.query('BEGIN');
        items.ingesting = await createPendingItem(client, content);
        await database.query('SELECT FROM records WHERE id = $1 FOR SHARE', [items.ingesting.recordId]);
        client.sendChunk(items.ingesting, content).catch(() => {});

        items.purging = await client.addFile((await client.createDraft()).id);
        await database.query('SELECT FROM items WHERE id = $1 FOR SHARE', [items.purging.id]);
        await client.requestOk('DELETE', `/records/${items.purging.recordId}`);

        await waitUntil(async () => (await database.query(`SELECT ${BLOCKED_SESSIONS}`)).rowCount === 2);
    }

    beforeAll(async () => {
        installation = await createInstallation();
        const serverProcess = await startServerProcess({ installation });
        const database = new pg.Client(installation.environment.DATABASE_URL);
        try {
            await database.connect();
            user = await serverProcess.createUser('pro');
            await startOperations(user, database);
        } finally {
            await serverProcess.stop('SIGKILL');
        }
        // PostgreSQL would otherwise still complete the statements that were waiting for the locks.
        await database.query(`SELECT pg_terminate_backend(pid) ${BLOCKED_SESSIONS}`);
        await database.end();
        server = await startTestServer({ installation });
        user = new ApiClient(server.url, user);
    });
    afterAll(async () => {
        await server?.close();
        await installation.remove();
    });

    it('still has every acknowledged byte', async () => {
        expect(await getOffset(user, items.partial)).toBe(MEGABYTE);
    });

    it('resumes the upload that was running', async () => {
        expect(await resumeUpload(user, items.running, content)).toMatchObject({ uploadState: 'done' });
    });

    it('finishes the upload that had its last byte, without another request', async () => {
        await expect.poll(() => getItem(user, items.ingesting)).toMatchObject({ uploadState: 'done' });
    });

    it('finishes the purge', async () => {
        await expect
            .poll(() => server.runQuery('SELECT id FROM records WHERE id = $1', [items.purging.recordId]))
            .toEqual([]);
    });
});
