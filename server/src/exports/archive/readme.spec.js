import { execFile } from 'node:child_process';
import { generateKeyPairSync, sign } from 'node:crypto';
import { appendFile, copyFile, cp, mkdtemp, readdir, readFile, rename, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { deriveSlug } from '@waxmark/core';
import { downloadExport, extractZip } from '@waxmark/test/support/downloads.js';
import { readMediaFixture } from '@waxmark/test/support/media-fixtures.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { exportPublicKey, readKeyFile } from '../../cryptography/signing-key.js';

const SEALED_FILES = [
    'items/001.jpg',
    'items/002.m4a',
    'items/003.txt',
    'previews/001.jpg',
    'manifest.json',
    'statement.json',
    'statement.sig',
];

describe('the commands in a ZIP’s README', () => {
    const server = useTestServer();
    let owner;
    let record;
    let directory;

    beforeAll(async () => {
        owner = await server.createUser();
        record = await owner.publishRecord({
            title: 'Flat\n    exit 3 "contentHash":"abc"',
            items: [{ isLive: true }, { kind: 'voice', content: readMediaFixture('voice.m4a') }, { text: 'Keys\r\n' }],
        });
    });

    beforeEach(() => extractRecord(record));

    async function extractRecord({ id }) {
        directory = await mkdtemp(path.join(server.installation.directory, 'export-'));
        await extractZip(await downloadExport(owner, id, 'zip'), directory);
    }

    function getPath(name) {
        return path.join(directory, name);
    }

    async function replaceText(name, searchValue, replacement) {
        const text = (await readFile(getPath(name), 'utf8')).replaceAll(searchValue, replacement);
        await writeFile(getPath(name), text);
        return text;
    }

    /** Runs the README's indented lines, stopping at the first that fails. Returns `{ exitCode, stdout }`. */
    async function runCommands() {
        const script = (await readFile(getPath('README.txt'), 'utf8')).match(/^ {4}.+$/gm).join('\n');
        const result = await promisify(execFile)('sh', ['-ec', script], { cwd: directory }).catch((error) => error);
        return { exitCode: result.code ?? 0, stdout: result.stdout };
    }

    function buildFailure(checkName = '') {
        return { exitCode: 1, stdout: expect.stringContaining(`FAILED: ${checkName}`) };
    }

    it('come with the files under plain numbered names', async () => {
        const otherNames = ['README.txt', 'SHA256SUMS', 'public-key.pem', 'items', 'previews'];

        expect((await readdir(directory, { recursive: true })).sort()).toEqual([...SEALED_FILES, ...otherNames].sort());
    });

    it('pass on a real export', async () => {
        expect(await runCommands()).toEqual({ exitCode: 0, stdout: expect.stringMatching(/^(OK: .+\n){8}$/) });
    });

    it('pass on a record without previews', async () => {
        await extractRecord(await owner.publishRecord({ items: [{ text: 'Only a note' }] }));

        expect((await runCommands()).exitCode).toBe(0);
    });

    it.each(['items/.DS_Store', 'items/._001.jpg', 'previews/Desktop.ini', 'record.zip'])(
        'pass when unpacking has left %s behind',
        async (name) => {
            await writeFile(getPath(name), 'Not evidence');

            expect((await runCommands()).exitCode).toBe(0);
        },
    );

    it.each(['004.jpg', 'photos/004.jpg'])('fail once a photo is added as %s', async (name) => {
        await cp(getPath('items/001.jpg'), getPath(name));

        expect(await runCommands()).toEqual(buildFailure('this folder holds no other files'));
    });

    it.each(SEALED_FILES)('fail once %s is changed', async (name) => {
        await appendFile(getPath(name), ' ');

        expect(await runCommands()).toEqual(buildFailure());
    });

    it.each([
        ['added', () => copyFile(getPath('items/001.jpg'), getPath('items/004.jpg'))],
        ['added as a symbolic link', () => symlink('001.jpg', getPath('items/004.jpg'))],
        ['removed', () => rm(getPath('items/003.txt'))],
        ['moved', () => rename(getPath('items/001.jpg'), getPath('items/004.jpg'))],
    ])('fail once an item is %s', async (name, changeFiles) => {
        await changeFiles();

        expect(await runCommands()).toEqual(buildFailure('the items match'));
    });

    it('fail on a statement that was edited and signed again with the real key', async () => {
        const statement = await replaceText('statement.json', record.sealedAt, '2020-01-01T00:00:00.000Z');
        await writeFile(
            getPath('statement.sig'),
            sign(null, Buffer.from(statement), await readKeyFile(server.settings.sealKeyFile)),
        );

        expect(await runCommands()).toEqual(buildFailure('the statement matches the link'));
    });

    it('fail at the first step on a ZIP and a link forged together under another key', async () => {
        const { privateKey, publicKey } = generateKeyPairSync('ed25519');
        const realKey = exportPublicKey(await readKeyFile(server.settings.sealKeyFile));
        const statement = await replaceText('statement.json', realKey, exportPublicKey(privateKey));
        await writeFile(getPath('statement.sig'), sign(null, Buffer.from(statement), privateKey));
        await writeFile(getPath('public-key.pem'), publicKey.export({ type: 'spki', format: 'pem' }));
        await replaceText('README.txt', record.slug, deriveSlug(statement));

        expect(await runCommands()).toEqual({ exitCode: 1, stdout: 'FAILED: the key is published\n' });
    });
});
