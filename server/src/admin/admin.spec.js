import { readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_SEC, fetchUser } from '@waxmark/test/support/accounts.js';
import { buildNodeCommand, runCommand } from '@waxmark/test/support/commands.js';
import { createFrozenClock } from '@waxmark/test/support/frozen-clock.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { exportPublicKey, readKeyFile } from '../cryptography/signing-key.js';
import { MARKER_KEY } from '../storage/object-keys.js';
import { parseDayCount, parseRecordReference } from './arguments.js';
import { checkInstallation } from './check-installation.js';
import { createSigningKey, grantPro, revokePro, takeDownLink } from './commands.js';

const server = useTestServer({ clock: createFrozenClock() });

let printedLines;
beforeEach(() => {
    printedLines = [];
    vi.spyOn(console, 'log').mockImplementation((line) => printedLines.push(line));
});
afterEach(() => vi.restoreAllMocks());

function runAdminProcess(...args) {
    const { directory, environment } = server.installation;
    return runCommand(buildNodeCommand('server/src/admin.js', ...args), {
        directory,
        environment: { ...environment, PUBLIC_URL: server.url, SMTP_URL: server.inbox.url, MAIL_FROM: 'a@example.com' },
    });
}

describe('new-key', () => {
    it('writes a key that only its owner can read, and prints the public key', async () => {
        const file = path.join(server.installation.directory, 'next-key.pem');

        await createSigningKey(file);

        expect((await stat(file)).mode & 0o777).toBe(0o600);
        expect(printedLines).toContain(`Public key: ${exportPublicKey(await readKeyFile(file))}`);
    });

    it('never overwrites a file', async () => {
        const file = server.settings.sealKeyFile;
        const expectedContent = await readFile(file, 'utf8');

        await expect(createSigningKey(file)).rejects.toThrow('already exists');

        expect(await readFile(file, 'utf8')).toBe(expectedContent);
    });
});

describe('grant-pro and revoke-pro', () => {
    it('grants Pro from the command line, whatever the case of the address', async () => {
        const client = await server.createUser('free');

        const result = await runAdminProcess('grant-pro', client.user.email.toUpperCase());

        expect(result).toEqual({ exitCode: 0, output: expect.stringContaining('is Pro with no end date.') });
        expect((await fetchUser(client)).tier).toBe('pro');
    });

    it('ends a grant after its days', async () => {
        const client = await server.createUser('free');

        await grantPro(server.app, client.user.email, 14);

        await server.advanceClock(14 * DAY_SEC - 1);
        expect((await fetchUser(client)).tier).toBe('pro');
        await server.advanceClock(1);
        expect((await fetchUser(client)).tier).toBe('free');
    });

    it('revokes Pro at once', async () => {
        const client = await server.createUser('pro');

        await revokePro(server.app, client.user.email);

        expect((await fetchUser(client)).tier).toBe('free');
    });

    it('names an address that has no account', async () => {
        await expect(grantPro(server.app, 'a@example.com')).rejects.toThrow(
            'No account has the address a@example.com.',
        );
    });

    it.each(['0', '-1', '1.5', 'ten'])('refuses --days %s', (text) => {
        expect(() => parseDayCount(text)).toThrow('Expected a whole number');
    });
});

describe('take-down', () => {
    it('closes a pasted link and no other', async () => {
        const owner = await server.createUser();
        const [reportedRecord, otherRecord] = [await owner.publishRecord(), await owner.publishRecord()];

        await takeDownLink(server.app, parseRecordReference(`<${reportedRecord.url}?utm_source=mail>`));

        expect((await server.anonymous.openLink(reportedRecord.slug)).status).toBe(404);
        expect((await server.anonymous.openLink(otherRecord.slug)).status).toBe(200);
    });

    it('takes the id that check prints', async () => {
        const { id, slug } = await (await server.createUser()).publishRecord();

        await takeDownLink(server.app, parseRecordReference(id));

        expect((await server.anonymous.openLink(slug)).status).toBe(404);
    });

    it('says that no record has an unknown link', async () => {
        await expect(takeDownLink(server.app, parseRecordReference('0'.repeat(22)))).rejects.toThrow(
            'No record has this link',
        );
    });

    it('refuses text that is no link', () => {
        expect(() => parseRecordReference('')).toThrow('Expected a record’s link');
    });
});

describe('check', () => {
    const resolveKey = (key) => path.join(server.settings.store.directory, key);

    it('finds nothing in a healthy installation', async () => {
        await (await server.createUser()).publishRecord();

        expect(await checkInstallation(server.app)).toBe(true);
        expect(printedLines).toEqual([expect.stringMatching(/^Checked [1-9].*: 0 damaged, 0 unknown objects\.$/)]);
    });

    it('lists a damaged record, even an expired one, and exits with 1', async () => {
        const owner = await server.createUser();
        onTestFinished(() => owner.requestOk('DELETE', '/me'));
        const record = await owner.publishRecord();
        await writeFile((await server.getStoredPaths(record.items[1].id)).original, 'other bytes');
        await server.advanceClock(90 * DAY_SEC);

        const { exitCode, output } = await runAdminProcess('check');

        expect(output).toContain(`Record ${record.id} is tampered: Item 2 is not what was sealed.`);
        expect(exitCode).toBe(1);
    });

    it('lists an object that no row knows, and keeps it', async () => {
        await writeFile(resolveKey('stray.jpg'), 'stray');
        onTestFinished(() => rm(resolveKey('stray.jpg')));

        expect(await checkInstallation(server.app)).toBe(false);

        expect(printedLines).toContain('No row knows the object stray.jpg');
        expect(await readFile(resolveKey('stray.jpg'), 'utf8')).toBe('stray');
    });

    it('reports no record as damaged while the store is not mounted', async () => {
        await rename(resolveKey(MARKER_KEY), resolveKey('moved'));
        onTestFinished(() => rename(resolveKey('moved'), resolveKey(MARKER_KEY)));

        await expect(checkInstallation(server.app)).rejects.toThrow('nothing was checked');
    });
});
