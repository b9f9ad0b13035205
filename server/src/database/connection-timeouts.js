import { SECOND_MS } from '@waxmark/core';
import pg from 'pg';

const QUERY_TIMEOUT_MS = 15 * SECOND_MS;
export const IDLE_TRANSACTION_TIMEOUT_MS = 60 * SECOND_MS;

/**
 * Closes its connection if a query gets no reply. node-postgres's `query_timeout` would leave it open, and the pool
 * would reuse it inside a transaction that never commits.
 */
class TimeoutClient extends pg.Client {
    async query(...parameters) {
        const timer = setTimeout(() => this.end(), QUERY_TIMEOUT_MS);
        try {
            return await super.query(...parameters);
        } finally {
            clearTimeout(timer);
        }
    }
}

/** Makes PostgreSQL cancel an abandoned query, and release the locks of a server that hangs or is partitioned. */
function setSessionTimeouts(client) {
    return client.query(
        `SET statement_timeout = ${QUERY_TIMEOUT_MS};
         SET idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`,
    );
}

/** Options of node-postgres's Pool, with which neither side of a connection waits forever for the other. */
export const POOL_TIMEOUT_OPTIONS = { Client: TimeoutClient, onConnect: setSessionTimeouts };
