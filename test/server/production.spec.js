import { cp, mkdir, readdir, symlink } from 'node:fs/promises';
import path from 'node:path';

import { createDatabaseIfAbsent } from '@waxmark/dev/server/database.js';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createEmail, createLocalProof, fetchUser, signUp } from '../support/accounts.js';
import { ApiClient } from '../support/api-client.js';
import { PROJECT_DIRECTORY, startCommand } from '../support/commands.js';
import { createTestInstallation, findFreePort, startTestServer } from '../support/test-server.js';
import { useTestServer } from '../support/use-test-server.js';

const PRODUCTION_WORKSPACES = ['core', 'server', 'viewer'];
const SETUP_TIMEOUT_MS = 480_000;

// Removes fetch from the server, so that no mistake can make this test contact Google.
const NODE_OPTIONS = '--import=data:text/javascript,globalThis.fetch=undefined';

/** Copies what a deployment needs to `directory`: no dev/, no test/ and no earlier build. Libraries are linked. */
async function copyProductionFiles(directory) {
    const modulesDirectory = path.join(directory, 'node_modules');
    await mkdir(path.join(modulesDirectory, '@waxmark'), { recursive: true });
    await cp(path.join(PROJECT_DIRECTORY, 'package.json'), path.join(directory, 'package.json'));
    for (const workspace of PRODUCTION_WORKSPACES) {
        await cp(path.join(PROJECT_DIRECTORY, workspace), path.join(directory, workspace), {
            recursive: true,
            filter: (source) => source !== path.join(PROJECT_DIRECTORY, workspace, 'dist'),
        });
        await symlink(path.join(directory, workspace), path.join(modulesDirectory, '@waxmark', workspace));
    }
    const moduleNames = await readdir(path.join(PROJECT_DIRECTORY, 'node_modules'));
    for (const name of moduleNames.filter((moduleName) => moduleName !== '@waxmark')) {
        await symlink(path.join(PROJECT_DIRECTORY, 'node_modules', name), path.join(modulesDirectory, name));
    }
}

describe('npm run build && npm start', () => {
    const devServer = useTestServer();
    let installation;
    let environment;
    let serverCommand;
    let server;

    function startScript(args, scriptEnvironment) {
        return startCommand(['npm', 'run', '--silent', ...args], {
            directory: installation.directory,
            environment: scriptEnvironment,
        });
    }

    async function runScriptOk(...args) {
        const { exitCode, output } = await startScript(args).result;
        if (exitCode !== 0) {
            throw new Error(`npm run ${args.join(' ')} exited with ${exitCode}:\n${output}`);
        }
    }

    beforeAll(async () => {
        installation = await createTestInstallation();
        await createDatabaseIfAbsent(installation.environment.DATABASE_URL);
        await copyProductionFiles(installation.directory);
        await runScriptOk('build');
        await runScriptOk('admin', '--', 'new-key', installation.environment.SEAL_KEY_FILE);

        const port = await findFreePort();
        const url = `http://127.0.0.1:${port}`;
        environment = {
            ...installation.environment,
            NODE_OPTIONS,
            PORT: String(port),
            PUBLIC_URL: url,
            SMTP_URL: devServer.inbox.url,
            MAIL_FROM: 'Waxmark <no-reply@example.com>',
            GOOGLE_CLIENT_IDS: 'ios-client-id',
        };
        serverCommand = startScript(['start'], environment);
        await serverCommand.waitForOutput(/"listening"/);
        server = { url, inbox: devServer.inbox, anonymous: new ApiClient(url) };
    }, SETUP_TIMEOUT_MS);

    afterAll(async () => {
        await serverCommand?.interrupt();
        await installation.remove();
    });

    it('takes a new user from sign-up to a SEALED link', async () => {
        const { slug } = await (await signUp(server)).publishRecord();

        expect((await server.anonymous.openLink(slug)).body.verdict).toBe('sealed');
    });

    it('serves the viewer and its script', async () => {
        const html = await server.anonymous.requestOk('GET', `/v/${'0'.repeat(22)}`);

        const [scriptPath] = /\/assets\/[\w-]+\.js/.exec(html);

        expect((await server.anonymous.request('GET', scriptPath)).status).toBe(200);
    });

    it('exports a PDF report', async () => {
        const { slug } = await (await signUp(server)).publishRecord();
        const { downloads } = (await server.anonymous.openLink(slug)).body;

        expect(await server.anonymous.requestOk('GET', downloads.pdf)).toMatch(/^%PDF/);
    });

    it.each([
        ['POST', '/dev/users', { tier: 'pro' }],
        ['POST', '/dev/users/:id/tier', { tier: 'pro' }],
        ['POST', '/dev/clock', { advanceSec: 1 }],
        ['POST', '/dev/google/id-tokens', { email: 'tenant@example.com' }],
        ['GET', '/dev/mail', undefined],
    ])('has no %s %s', async (method, pattern, body) => {
        const client = await signUp(server);

        expect((await client.request(method, pattern.replace(':id', client.user.id), body)).status).toBe(404);
    });

    it('refuses the local Billing’s proofs', async () => {
        const client = await signUp(server);

        const reply = await client.request('POST', '/billing/purchases', { proof: createLocalProof() });

        expect(reply).toMatchObject({ status: 403, body: { code: 'purchases-unavailable' } });
        expect((await fetchUser(client)).tier).toBe('free');
    });

    it('refuses the local Google’s tokens', async () => {
        const idToken = await devServer.localGoogle.signIdToken({ email: createEmail() });

        expect((await server.anonymous.request('POST', '/auth/google', { idToken })).status).toBe(401);
    });

    it('names each missing setting', async () => {
        const { exitCode, output } = await startScript(['start'], {}).result;

        expect(exitCode).toBe(1);
        expect(output.match(/^\w+(?= is not set)/gm).sort()).toEqual([
            'DATABASE_URL',
            'MAIL_FROM',
            'MEDIA_DIR',
            'PUBLIC_URL',
            'SEAL_KEY_FILE',
            'SMTP_URL',
        ]);
    });

    it('refuses a development database', async () => {
        const result = await startScript(['start'], { ...environment, ...devServer.installation.environment }).result;

        expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('names a development database') });
    });

    it('has a database that the development server refuses', async () => {
        await expect(startTestServer({ installation })).rejects.toThrow('names a production database');
    });
});
