import { SECOND_MS } from '@waxmark/core';
import { Mutex } from 'async-mutex';
import pg from 'pg';

const RELEASE_CHANNEL = 'upload_release_requests';
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;

// After a network partition, the heartbeat stops this server's writers within 15 s, and PostgreSQL releases their
// locks after 40 s.
const SESSION_SETUP_SQL = `
    SET tcp_keepalives_idle = 25; SET tcp_keepalives_interval = 5; SET tcp_keepalives_count = 3;
    SET tcp_user_timeout = '40s';
    LISTEN ${RELEASE_CHANNEL}`;

/** One PostgreSQL session outside the pool, which holds all upload locks of this server as advisory locks. */
export class LockConnection {
    #client;
    #heartbeatTimer;
    #onClose;
    #queryMutex = new Mutex();
    #connected;
    isClosed = false;

    /** `onClose` is called once, when the session and with it every lock is lost. */
    constructor(databaseUrl, { onReleaseRequest, onClose }) {
        this.#onClose = onClose;
        this.#client = new pg.Client({
            connectionString: databaseUrl,
            application_name: 'waxmark-upload-locks',
            connectionTimeoutMillis: QUERY_TIMEOUT_MS,
            query_timeout: QUERY_TIMEOUT_MS,
        });
        this.#client.on('notification', ({ payload }) => onReleaseRequest(payload));
        this.#client.on('error', () => this.close());
    }

    async tryLock(uploadId) {
        const sql = 'SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS "isLocked"';
        const { rows } = await this.#runQuery(sql, [`upload:${uploadId}`]);
        return rows[0].isLocked;
    }

    /** Never rejects: a failed query closes the session, which also releases the lock. */
    async unlock(uploadId) {
        const sql = 'SELECT pg_advisory_unlock(hashtextextended($1, 0))';
        await this.#runQuery(sql, [`upload:${uploadId}`]).catch(() => {});
    }

    async requestRelease(uploadId) {
        await this.#runQuery('SELECT pg_notify($1, $2)', [RELEASE_CHANNEL, uploadId]);
    }

    async close() {
        if (this.isClosed) {
            return;
        }
        this.isClosed = true;
        clearInterval(this.#heartbeatTimer);
        this.#onClose();
        await this.#client.end();
    }

    async #connect() {
        this.#heartbeatTimer = setInterval(() => this.#runQuery('SELECT 1').catch(() => {}), HEARTBEAT_INTERVAL_MS);
        await this.#client.connect();
        await this.#client.query(SESSION_SETUP_SQL);
    }

    async #runQuery(sql, parameters) {
        try {
            await (this.#connected ??= this.#connect());
            return await this.#queryMutex.runExclusive(() => this.#client.query(sql, parameters));
        } catch (error) {
            // After a timeout it is unknown which locks the session holds.
            this.close();
            throw error;
        }
    }
}
