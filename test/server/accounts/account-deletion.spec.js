import { readdir } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { createLocalProof, dumpDatabase, requestLogin, requestReset, signUp } from '../../support/accounts.js';
import { describeFile } from '../../support/api-client.js';
import { createPhoto } from '../../support/photos.js';
import { useTestServer } from '../../support/use-test-server.js';

describe('deleting an account', () => {
    const server = useTestServer();

    async function listStoredFiles() {
        const entries = await readdir(server.settings.store.directory, { recursive: true, withFileTypes: true });
        return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    }

    /** Gives the account a row in every table that can refer to it. Returns the values that identify its data. */
    async function useEveryFeature(client) {
        const proof = createLocalProof();
        await client.requestOk('POST', '/billing/purchases', { proof });
        const record = await client.publishRecord({ title: 'A title to forget', password: 'open sesame' });
        await server.anonymous.openLink(record.slug, { password: 'open sesame' });
        await server.anonymous.openLink(record.slug, { password: 'a guess' });

        const draft = await client.createDraft();
        const photo = await createPhoto();
        const item = await client.requestOk('POST', '/items', {
            recordId: draft.id,
            kind: 'photo',
            ...describeFile(photo),
        });
        await client.sendChunk(item, photo.subarray(0, 100));
        const ticket = await client.createTicket();

        await requestLogin(server, client.user.email, 'a guess');
        await requestReset(server, client.user.email);
        return [
            client.user.id,
            client.user.email,
            proof,
            record.id,
            record.slug,
            record.title,
            draft.id,
            item.id,
            ticket.id,
        ];
    }

    async function deleteAndPurge(client) {
        await client.requestOk('DELETE', '/me');
        await server.advanceClock(0);
    }

    it('leaves nothing of it in the database', async () => {
        const client = await signUp(server);
        const identifiers = await useEveryFeature(client);
        const findIdentifiers = async () => {
            const dump = await dumpDatabase(server);
            return identifiers.filter((identifier) => dump.includes(identifier));
        };
        expect(await findIdentifiers()).toEqual(identifiers);

        await deleteAndPurge(client);

        expect(await findIdentifiers()).toEqual([]);
    });

    it('leaves only the rate-limit counters of networks', async () => {
        await server.runQuery('DELETE FROM rate_limits');
        const client = await signUp(server);
        await useEveryFeature(client);

        await deleteAndPurge(client);

        expect(await server.runQuery('SELECT DISTINCT "subjectHash" FROM rate_limits')).toHaveLength(1);
    });

    it('leaves nothing of it in the store', async () => {
        const expectedFiles = await listStoredFiles();
        const client = await signUp(server);
        await useEveryFeature(client);
        expect(await listStoredFiles()).not.toEqual(expectedFiles);

        await deleteAndPurge(client);

        expect(await listStoredFiles()).toEqual(expectedFiles);
    });

    it('closes its links at once', async () => {
        const client = await signUp(server);
        const { slug } = await client.publishRecord();

        await client.requestOk('DELETE', '/me');

        expect((await server.anonymous.openLink(slug)).body.code).toBe('unavailable');
    });

    it('ends its token and its password', async () => {
        const client = await signUp(server);

        await client.requestOk('DELETE', '/me');

        expect((await client.request('GET', '/me')).status).toBe(401);
        expect((await requestLogin(server, client.user.email)).status).toBe(401);
    });

    it('lets the address sign up again, with no records', async () => {
        const client = await signUp(server);
        await client.createDraft();
        await client.requestOk('DELETE', '/me');

        const newClient = await signUp(server, { email: client.user.email });

        expect((await newClient.requestOk('GET', '/records')).records).toEqual([]);
    });

    it('leaves other accounts’ records SEALED', async () => {
        const { slug } = await (await signUp(server)).publishRecord();

        await deleteAndPurge(await signUp(server));

        expect((await server.anonymous.openLink(slug)).body.verdict).toBe('sealed');
    });
});
