import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's CLI for a production build, with no network access, and returns its standard output. */
export async function runExpo(args, { projectDirectory, environment }) {
    const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
        cwd: projectDirectory,
        env: {
            ...process.env,
            CI: '1',
            NODE_ENV: 'production',
            EXPO_NO_DOTENV: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_OFFLINE: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            ...environment,
        },
    });
    return stdout;
}
