import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { waitUntil } from './wait-until.js';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..', '..');

/** Returns the command line that runs `entryPoint`, a path in the project, as the npm scripts do. */
export function buildNodeCommand(entryPoint, ...args) {
    const registerModule = pathToFileURL(path.join(PROJECT_DIRECTORY, 'server/register.js')).href;
    return [process.execPath, '--import', registerModule, path.join(PROJECT_DIRECTORY, entryPoint), ...args];
}

/**
 * Starts a command in its own process group. It inherits none of the developer's settings, which could point a test at
 * their own store or mail server. `result` resolves to `{ exitCode, output }` once all its processes have ended.
 */
export function startCommand([executable, ...args], { directory, environment }) {
    const { PATH, HOME, USER } = process.env;
    const child = spawn(executable, args, {
        cwd: directory,
        env: { PATH, HOME, USER, npm_config_update_notifier: 'false', ...environment },
        stdio: ['ignore', 'pipe', 'pipe'],
        detached: true,
    });
    let output = '';
    let hasEnded = false;
    child.stdout.setEncoding('utf8').on('data', (text) => (output += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (output += text));
    const result = once(child, 'close').then(([exitCode]) => {
        hasEnded = true;
        return { exitCode, output };
    });

    function findOutput(pattern) {
        if (hasEnded && !pattern.test(output)) {
            throw new Error(`The command ended without printing ${pattern}:\n${output}`);
        }
        return pattern.exec(output);
    }

    return {
        pid: child.pid,
        result,
        /** Returns the first match of `pattern` in the output. */
        waitForOutput: (pattern) => waitUntil(() => findOutput(pattern), { timeoutMs: 170_000 }),
        /** Sends `signal` to the command's own process, and returns `result`. */
        stop(signal = 'SIGTERM') {
            child.kill(signal);
            return result;
        },
        /** Sends SIGINT to the whole process group, as a terminal does on Ctrl-C, and returns `result`. */
        interrupt() {
            if (!hasEnded) {
                process.kill(-child.pid, 'SIGINT');
            }
            return result;
        },
    };
}

/** Returns the `result` of startCommand. */
export function runCommand(command, options) {
    return startCommand(command, options).result;
}
