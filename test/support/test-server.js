import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { DEFAULT_DATABASE_URL, dropDatabase, replaceDatabaseName } from '@waxmark/dev/server/database.js';
import { startDevServer } from '@waxmark/dev/server/dev-server.js';
import { loadEnvironment } from '@waxmark/server';
import { DataSource } from 'typeorm';

import { ApiClient } from './api-client.js';

// A port stays unbound while its server starts. So each Vitest worker has its own range, below the ephemeral ports
// that the kernel assigns to other sockets.
const PORTS_PER_WORKER = 500;
const FIRST_PORT = 20_000 + Number(process.env.VITEST_POOL_ID ?? 0) * PORTS_PER_WORKER;
let portOffset = randomInt(PORTS_PER_WORKER);

/** Returns `{ environment, directory, remove }`: the settings of a throw-away database, store and signing key. */
export async function createTestInstallation() {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'waxmark-test-'));
    const databaseName = `waxmark_test_${randomBytes(8).toString('hex')}`;
    const environment = {
        DATABASE_URL: replaceDatabaseName(loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL, databaseName),
        MEDIA_DIR: path.join(directory, 'media'),
        SEAL_KEY_FILE: path.join(directory, 'seal-key.pem'),
    };
    return {
        environment,
        directory,
        async remove() {
            await dropDatabase(environment.DATABASE_URL);
            await rm(directory, { recursive: true, force: true });
        },
    };
}

export async function findFreePort() {
    portOffset = (portOffset + 1) % PORTS_PER_WORKER;
    const port = FIRST_PORT + portOffset;
    const listener = net.createServer().listen(port, '127.0.0.1');
    try {
        await once(listener, 'listening');
    } catch {
        return findFreePort();
    }
    await once(listener.close(), 'close');
    return port;
}

/**
 * Starts the real server in this process, with the stand-ins of dev/. Without `installation` it creates one, and
 * removes it on `close`. `environment` overrides single settings. Other options are passed to startDevServer.
 */
export async function startTestServer({ installation, environment, ...options } = {}) {
    const activeInstallation = installation ?? (await createTestInstallation());
    const logLines = [];
    const server = await startDevServer({
        environment: {
            ...activeInstallation.environment,
            PORT: String(await findFreePort()),
            LOG_LEVEL: 'info',
            ...environment,
        },
        logDestination: { write: (line) => logLines.push(line) },
        ...options,
    });
    const url = `http://127.0.0.1:${server.settings.port}`;
    const anonymous = new ApiClient(url);
    return {
        ...server,
        url,
        logLines,
        anonymous,
        installation: activeInstallation,
        createUser: (tier) => anonymous.createUser(tier),
        advanceClock: (advanceSec) => anonymous.requestOk('POST', '/dev/clock', { advanceSec }),
        runQuery: (sql, parameters) => server.app.get(DataSource).query(sql, parameters),
        /** Returns the paths of an item's stored files, for the directory store. */
        async getStoredPaths(itemId) {
            const [item] = await this.runQuery('SELECT * FROM items WHERE id = $1', [itemId]);
            const resolveKey = (key) => key && path.join(server.settings.store.directory, key);
            return { original: resolveKey(item.storageKey), preview: resolveKey(item.previewKey) };
        },
        async close() {
            await server.close();
            if (!installation) {
                await activeInstallation.remove();
            }
        },
    };
}
