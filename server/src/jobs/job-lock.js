import { setTimeout } from 'node:timers/promises';

import { IDLE_TRANSACTION_TIMEOUT_MS } from '../database/connection-timeouts.js';

const RETRY_INTERVAL_MS = 100;
export const HEARTBEAT_INTERVAL_MS = IDLE_TRANSACTION_TIMEOUT_MS / 3;

/**
 * Calls `run` once no other server runs the job `name`, unless `abortController` aborts first. Aborts `abortController`
 * if the lock is lost. The transaction only holds the lock, which PostgreSQL releases if the heartbeat stops.
 */
export function runWithJobLock(dataSource, { name, run, abortController }) {
    const { signal } = abortController;
    return dataSource.transaction(async (manager) => {
        // Polls, because a query that waited for a long job would time out.
        while (!(await tryLock(manager, name))) {
            await setTimeout(RETRY_INTERVAL_MS);
            if (signal.aborted) {
                return;
            }
        }
        const sendHeartbeat = () => manager.query('SELECT 1').catch(() => abortController.abort());
        const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
        try {
            await run({ signal });
        } finally {
            clearInterval(heartbeatTimer);
        }
    });
}

async function tryLock(manager, name) {
    const sql = 'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS "isLocked"';
    const [{ isLocked }] = await manager.query(sql, [`job:${name}`]);
    return isLocked;
}
