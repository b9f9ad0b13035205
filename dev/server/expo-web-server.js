import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import net from 'node:net';
import path from 'node:path';

import { OperatorError, PortInUseError } from '@waxmark/server';
import { waitUntil } from '@waxmark/test/support/wait-until.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const STARTUP_TIMEOUT_MS = 300_000;

/** Starts Expo's web server for dev/, and returns `{ url, exitEvent, close }` once it answers. */
export async function startExpoWebServer({ port, apiUrl }) {
    await assertPortIsFree(port);
    const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', String(port)], {
        cwd: EXPO_PROJECT_DIRECTORY,
        env: {
            ...process.env,
            BROWSER: 'none',
            EXPO_NO_TELEMETRY: '1',
            EXPO_OFFLINE: '1',
            // Without this, Expo downloads its DevTools and advertises itself on the network.
            EXPO_UNSTABLE_HEADLESS: '1',
            EXPO_PUBLIC_API_URL: apiUrl,
        },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
    const exitEvent = once(child, 'exit');
    process.once('exit', () => child.kill());

    const url = `http://localhost:${port}`;
    await waitUntil(
        () => {
            const exitStatus = child.exitCode ?? child.signalCode;
            if (exitStatus !== null) {
                throw new OperatorError(`Expo's web server exited with ${exitStatus} before it was ready.`);
            }
            return fetch(`${url}/status`, { method: 'HEAD' }).catch(() => null);
        },
        { timeoutMs: STARTUP_TIMEOUT_MS, intervalMs: 200 },
    );

    return {
        url,
        exitEvent,
        async close() {
            child.kill();
            await exitEvent;
        },
    };
}

/** Expo would ask whether to use another port, and it has no terminal to ask on. */
async function assertPortIsFree(port) {
    const listener = net.createServer().listen(port, 'localhost');
    try {
        await once(listener, 'listening');
    } catch (error) {
        throw error.code === 'EADDRINUSE' ? new PortInUseError('APP_PORT', port) : error;
    }
    await once(listener.close(), 'close');
}
