import pg from 'pg';

import { waitUntil } from '../../support/wait-until.js';

/**
 * Publishes a new draft of `owner`, and pauses the server in the middle of its transaction by locking a table that the
 * transaction writes. Returns `{ draft, replyPromise, resume }`. `replyPromise` resolves to the reply or the error.
 */
export async function startPausedPublish(owner, databaseUrl) {
    const draft = await owner.createDraft();
    await owner.addFile(draft.id, { isLive: true });

    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query('BEGIN; LOCK TABLE signing_keys');
    const replyPromise = owner.request('POST', `/records/${draft.id}/publish`).catch((error) => error);
    await waitUntil(async () => {
        const sql = 'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
        return (await client.query(sql)).rowCount > 0;
    });
    return { draft, replyPromise, resume: () => client.end() };
}
