import { hash } from 'node:crypto';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';

import { checkOpenReply } from '@waxmark/core';
import { createDatabaseIfAbsent, runQuery } from '@waxmark/dev/server/database.js';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestInstallation, startTestServer } from '../../support/test-server.js';
import { openRecord } from './link-helpers.js';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '..', '..', 'fixtures', 'frozen-installation');
const expected = JSON.parse(await readFile(path.join(FIXTURE_DIRECTORY, 'expected.json'), 'utf8'));

let installation;
let server;

beforeAll(async () => {
    installation = await createTestInstallation();
    const { DATABASE_URL, MEDIA_DIR } = installation.environment;
    await createDatabaseIfAbsent(DATABASE_URL);
    await runQuery(DATABASE_URL, await readFile(path.join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'));
    await cp(path.join(FIXTURE_DIRECTORY, 'store'), MEDIA_DIR, { recursive: true });
    // The server runs all pending migrations, and signs with a newly generated key.
    server = await startTestServer({ installation, environment: { SEAL_RETIRED_KEYS: expected.publicKey } });
});

afterAll(async () => {
    await server?.close();
    await installation.remove();
});

async function fetchPublishedKeys() {
    const { keys } = await server.anonymous.requestOk('GET', '/.well-known/waxmark-keys.json');
    return keys;
}

/** Returns the result that the viewer would show for `record`. */
async function openAndCheck(record) {
    const reply = await openRecord(server, record, { password: record.password });
    return checkOpenReply({ slug: record.slug, reply, trustedKeys: await fetchPublishedKeys() });
}

it.each(['publicRecord', 'lockedRecord'])(
    'the first release’s %s is SEALED after all migrations and a change of key',
    async (recordName) => {
        const { title, sealHash } = expected[recordName];

        expect(await openAndCheck(expected[recordName])).toMatchObject({
            verdict: 'sealed',
            sealed: { title, sealHash },
        });
    },
);

it('the first release’s photos, voice and video download unchanged', async () => {
    const { items } = await openAndCheck(expected.publicRecord);
    const fileItems = items.filter(({ url }) => url !== null);

    expect(fileItems.map(({ kind }) => kind)).toEqual(['photo', 'photo', 'voice', 'video']);
    for (const { url, contentHash } of fileItems) {
        const response = await server.anonymous.fetch(url);
        expect(hash('sha256', Buffer.from(await response.arrayBuffer()))).toBe(contentHash);
    }
});

it('new records are signed with the new key, which is published ahead of the retired one', async () => {
    const owner = await server.createUser();

    const { sealed } = await openAndCheck(await owner.publishRecord());

    expect(await fetchPublishedKeys()).toEqual([sealed.publicKey, expected.publicKey]);
});
