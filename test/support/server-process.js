import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { ApiClient } from './api-client.js';
import { findFreePort } from './test-server.js';
import { waitUntil } from './wait-until.js';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..', '..');

/**
 * Runs the entry point of `npm run dev:server` in a child process, on `installation` (see createTestInstallation).
 * Returns `{ url, pid, anonymous, createUser, getOutput, stop }`. `stop(signal)` resolves to `{ code, signal }`.
 */
export async function startServerProcess({ installation, environment }) {
    const port = environment?.PORT ?? String(await findFreePort());
    const url = `http://127.0.0.1:${port}`;
    const registerModule = pathToFileURL(path.join(PROJECT_DIRECTORY, 'server/register.js')).href;
    const child = spawn(
        process.execPath,
        ['--import', registerModule, path.join(PROJECT_DIRECTORY, 'dev/start-server.js')],
        {
            // Neither the developer's .env nor their environment may point a test at their own store or mail server.
            cwd: installation.directory,
            env: {
                PATH: process.env.PATH,
                USER: process.env.USER,
                ...installation.environment,
                PORT: port,
                ...environment,
            },
            stdio: ['ignore', 'pipe', 'pipe'],
        },
    );
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));
    const exitEvent = once(child, 'exit');

    await waitUntil(
        () => {
            if (child.exitCode !== null) {
                throw new Error(`The server process exited with code ${child.exitCode}:\n${output}`);
            }
            return fetch(`${url}/health`, { method: 'HEAD' }).catch(() => null);
        },
        { intervalMs: 100, timeoutMs: 120_000 },
    );

    const anonymous = new ApiClient(url);
    return {
        url,
        pid: child.pid,
        anonymous,
        createUser: (tier) => anonymous.createUser(tier),
        getOutput: () => output,
        async stop(stopSignal = 'SIGTERM') {
            child.kill(stopSignal);
            const [code, signal] = await exitEvent;
            return { code, signal };
        },
    };
}
