import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { buildLink } from '@waxmark/core';
import { MediaAccessService } from '@waxmark/server/src/services/media-access.service.js';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { downloadExport } from '../support/downloads.js';
import { createPhoto } from '../support/photos.js';
import { findFreePort } from '../support/test-server.js';
import { useTestServer } from '../support/use-test-server.js';
import { forgeZip, packZip, unpackZip } from './zip-tools.js';

const SCRIPT_PATH = path.join(import.meta.dirname, '..', '..', 'viewer', 'cli', 'verify.js');
const server = useTestServer();
let owner;
let record;
let files;
let unreachableLink;

beforeAll(async () => {
    owner = await server.createUser('pro');
    record = await owner.publishRecord();
    const zip = await downloadExport(owner, record.id, 'zip');
    files = await unpackZip(zip);
    await saveFile('true.zip', zip);
    unreachableLink = buildLink(`http://127.0.0.1:${await findFreePort()}`, record.slug);
});

async function saveFile(name, content) {
    await writeFile(path.join(server.installation.directory, name), content);
    return name;
}

/** Runs the script as npm does for a user whose working directory holds the saved files. */
function runVerify(args, input = '') {
    const env = { ...process.env, INIT_CWD: server.installation.directory };
    return new Promise((resolve) => {
        const child = execFile(process.execPath, [SCRIPT_PATH, ...args], { env }, (error, stdout, stderr) =>
            resolve({ exitCode: child.exitCode, output: stderr + stdout }),
        );
        child.stdin.end(input);
    });
}

function buildOutcome(exitCode, text) {
    return { exitCode, output: expect.stringContaining(text) };
}

describe('a link', () => {
    it('that is intact exits 0, after progress and a list of its items', async () => {
        expect(await runVerify([record.url])).toEqual({
            exitCode: 0,
            output: expect.stringMatching(/Checking….*1 +Photo +CAPTURED LIVE.*3 +Note +Attached\n\nSEALED: /s),
        });
    });

    it('with a replaced file exits 1 and names the item', async () => {
        const { url, items } = await owner.publishRecord();
        await writeFile((await server.getStoredPaths(items[1].id)).original, await createPhoto());

        expect(await runVerify([url])).toEqual(buildOutcome(1, 'TAMPERED: Item 2 is not what was sealed.'));
    });

    it('whose server says sealed but sends other bytes exits 1', async () => {
        const spy = vi
            .spyOn(server.app.get(MediaAccessService), 'openMedia')
            .mockImplementationOnce(async (media) => Readable.from([Buffer.alloc(media.bytes)]));
        onTestFinished(() => spy.mockRestore());

        expect(await runVerify([record.url])).toEqual(buildOutcome(1, 'TAMPERED: Item 1 is not what was sealed.'));
    });

    it.each([
        ['open sesame\r\n', 0, 'SEALED'],
        ['wrong\n', 2, 'Wrong password. 4 attempts left.'],
        ['', 2, 'This record needs a password.'],
    ])('with a password, given %j, exits %i', async (input, exitCode, text) => {
        const { url } = await owner.publishRecord({ password: 'open sesame', items: [{}] });

        expect(await runVerify([url], input)).toEqual(buildOutcome(exitCode, text));
    });

    it('that is unknown exits 2', async () => {
        expect(await runVerify([buildLink(server.url, 'A'.repeat(22))])).toEqual(
            buildOutcome(2, 'no longer available'),
        );
    });

    it('signed with another key than --key exits 2', async () => {
        expect(await runVerify([record.url, '--key', 'ab'.repeat(32)])).toEqual(buildOutcome(2, 'COULD NOT CHECK'));
    });

    it('cannot fake a verdict with control characters in its title', async () => {
        const { url } = await owner.publishRecord({ title: 'x\u001b[8m\u202E', items: [{ text: 'Note' }] });

        expect((await runVerify([url])).output).toContain('x\\u{1b}[8m\\u{202e}');
    });
});

describe('a ZIP', () => {
    it('that is true exits 0', async () => {
        expect(await runVerify(['true.zip', record.url])).toEqual(buildOutcome(0, record.sealHash));
    });

    it('needs no server with --key', async () => {
        const key = JSON.parse(files['statement.json']).publicKey.toUpperCase();

        expect(await runVerify(['true.zip', unreachableLink, '--key', key])).toEqual(buildOutcome(0, 'SEALED'));
    });

    it('with neither a server nor --key exits 2, and does not fall back on the ZIP’s key', async () => {
        expect(await runVerify(['true.zip', unreachableLink])).toEqual(buildOutcome(2, 'give it with --key'));
    });

    it('with a photo added exits 1 and names it', async () => {
        const name = await saveFile('added.zip', await packZip({ ...files, 'items/004.jpg': 'x' }));

        expect(await runVerify([name, record.url])).toEqual(buildOutcome(1, 'Added after sealing: items/004.jpg'));
    });

    it('forged together with its link exits 2', async () => {
        const { zip, slug } = await forgeZip(files);

        expect(await runVerify([await saveFile('forged.zip', zip), buildLink(server.url, slug)])).toEqual(
            buildOutcome(2, 'a key that the service has not published'),
        );
    });

    it('says which item a loose file is', async () => {
        const name = await saveFile('IMG 1.jpg', files['items/002.jpg']);

        expect(await runVerify(['true.zip', record.url, '--file', name])).toEqual(
            buildOutcome(0, 'This file is item 2'),
        );
    });
});

it.each([
    ['no link', () => ['true.zip'], 'give one link'],
    ['a short key', () => [record.url, '--key', 'abc'], '64 hexadecimal digits'],
    ['a missing file', () => ['absent.zip', record.url], 'doesn’t exist'],
    ['a folder', () => ['.', record.url], 'is a folder'],
])('%s exits 2 and says why', async (name, getArgs, text) => {
    expect(await runVerify(getArgs())).toEqual(buildOutcome(2, text));
});
