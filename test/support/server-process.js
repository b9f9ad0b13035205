import { ApiClient } from './api-client.js';
import { buildNodeCommand, startCommand } from './commands.js';
import { findFreePort } from './test-server.js';

/**
 * Runs the entry point of `npm run dev:server` in a child process, on `installation` (see createTestInstallation).
 * Returns `{ url, pid, anonymous, createUser, stop }`. `stop(signal)` resolves to `{ exitCode, output }`.
 */
export async function startServerProcess({ installation, environment }) {
    const port = environment?.PORT ?? String(await findFreePort());
    const command = startCommand(buildNodeCommand('dev/start-server.js'), {
        directory: installation.directory,
        environment: { ...installation.environment, PORT: port, ...environment },
    });
    await command.waitForOutput(/is running at/);

    const url = `http://127.0.0.1:${port}`;
    const anonymous = new ApiClient(url);
    return { url, pid: command.pid, anonymous, createUser: (tier) => anonymous.createUser(tier), stop: command.stop };
}
