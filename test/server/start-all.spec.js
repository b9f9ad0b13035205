import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { ApiClient } from '../support/api-client.js';
import { buildNodeCommand, startCommand } from '../support/commands.js';
import { createTestInstallation, findFreePort } from '../support/test-server.js';

describe('npm run dev', () => {
    let installation;
    let command;
    let appUrl;
    let client;

    beforeAll(async () => {
        installation = await createTestInstallation();
        command = startCommand(buildNodeCommand('dev/start-all.js'), {
            directory: installation.directory,
            environment: { ...installation.environment, PORT: await findFreePort(), APP_PORT: await findFreePort() },
        });
        const { groups } = await command.waitForOutput(/App +(?<appUrl>\S+)\s+Server +(?<serverUrl>\S+)\n/);
        appUrl = groups.appUrl;
        client = new ApiClient(groups.serverUrl);
    });

    afterAll(async () => {
        await command.interrupt();
        await installation.remove();
    });

    it('serves the app at the address that it prints', async () => {
        expect(await client.requestOk('GET', appUrl)).toContain('<title>Waxmark</title>');
    });

    it('prints a login that works', async () => {
        const [, email, password] = await command.waitForOutput(/Pro login +(\S+) +password (\S+)\n/);

        expect((await client.requestOk('POST', '/auth/login', { email, password })).user.tier).toBe('pro');
    });

    it.each([
        ['Intact', 'sealed'],
        ['Tampered', 'tampered'],
    ])('prints the link of the %s sample', async (label, expectedVerdict) => {
        const [, url] = await command.waitForOutput(new RegExp(`${label} sample +(\\S+)\n`));

        expect((await client.requestOk('POST', `${url}/open`, {})).verdict).toBe(expectedVerdict);
    });

    it('prints each mail with its code', async () => {
        const account = { email: 'tenant@example.com', password: 'a long password' };
        await client.requestOk('POST', '/auth/register', account);

        const [, code] = await command.waitForOutput(/Mail to tenant@example.com[^]*?(\d{6})/);

        expect((await client.request('POST', '/auth/verify', { ...account, code })).status).toBe(200);
    });

    it('stops the server and the app on Ctrl-C', async () => {
        const { exitCode } = await command.interrupt();

        expect(exitCode).toBe(0);
        await expect(fetch(appUrl)).rejects.toThrow();
        await expect(client.fetch('/health')).rejects.toThrow();
    });
});
