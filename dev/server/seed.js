import path from 'node:path';

import { hashPassword } from '@waxmark/server/src/cryptography/passwords.js';
import { Item } from '@waxmark/server/src/database/schemas/item.schema.js';
import { User } from '@waxmark/server/src/database/schemas/user.schema.js';
import { STORE } from '@waxmark/server/src/injection-tokens.js';
import { JobRunnerService } from '@waxmark/server/src/jobs/job-runner.service.js';
import { PURGE_JOB } from '@waxmark/server/src/services/purge.service.js';
import { SessionsService } from '@waxmark/server/src/services/sessions.service.js';
import { ApiClient } from '@waxmark/test/support/api-client.js';
import sharp from 'sharp';
import { DataSource } from 'typeorm';

import { createDevUser } from './dev-users.js';

export const TEST_PASSWORD = 'waxmark-dev';
export const FREE_LOGIN = { tier: 'free', email: 'free@example.com', displayName: 'Free test account' };
export const PRO_LOGIN = { tier: 'pro', email: 'pro@example.com', displayName: 'Pro test account' };

// The ids are fixed so that a later start finds these records again.
const INTACT_SAMPLE = {
    id: '5a3b1e00-0000-4000-8000-000000000001',
    title: 'Move-out, Flat 4B',
    items: [
        { scene: 'living-room', isLive: true },
        { scene: 'meter', isLive: true },
        { scene: 'kitchen', isLive: false },
        { text: 'Electricity meter reads 048213. The oven was cleaned on Monday. Both keys are with the agent.' },
    ],
};
const TAMPERED_SAMPLE = {
    id: '5a3b1e00-0000-4000-8000-000000000002',
    title: 'Delivery to No. 12',
    items: [
        { scene: 'doorstep', isLive: true },
        { scene: 'parcel', isLive: true },
        { text: 'Left on the top step, as the order asked. The box was dry and its tape unbroken.' },
    ],
    replacement: { position: 1, scene: 'doorstep' },
};

/** Creates the test logins and sample records that are absent. Returns `{ intactUrl, tamperedUrl }`. */
export async function seedDatabase(app) {
    await findOrCreateLogin(app, PRO_LOGIN);
    const owner = await findOrCreateLogin(app, FREE_LOGIN);

    const sessions = app.get(SessionsService);
    const token = await sessions.createSession(app.get(DataSource).manager, owner.id);
    const client = new ApiClient(await app.getUrl(), { token });
    const intactRecord = await findOrPublishSample(app, client, INTACT_SAMPLE);
    const tamperedRecord = await findOrPublishSample(app, client, TAMPERED_SAMPLE);
    await sessions.revokeSession(token);
    return { intactUrl: intactRecord.url, tamperedUrl: tamperedRecord.url };
}

async function findOrCreateLogin(app, login) {
    const user = await app.get(DataSource).manager.findOneBy(User, { email: login.email });
    return user ?? createDevUser(app, { ...login, passwordHash: await hashPassword(TEST_PASSWORD) });
}

async function findOrPublishSample(app, client, { id, title, items, replacement }) {
    const { body: existingRecord } = await client.request('GET', `/records/${id}`);
    if (existingRecord.status === 'published') {
        return existingRecord;
    }
    // Frees the id if the sample has expired or an earlier start was interrupted.
    await client.request('DELETE', `/records/${id}`);
    await app.get(JobRunnerService).runJob(PURGE_JOB);

    await client.requestOk('POST', '/records', { id, title });
    for (const { scene, isLive, text } of items) {
        await (text ? client.addNote(id, text) : client.addFile(id, { content: await renderScene(scene), isLive }));
    }
    const publishedRecord = await client.requestOk('POST', `/records/${id}/publish`, {});
    if (replacement) {
        await replaceStoredOriginal(app, id, replacement);
    }
    return publishedRecord;
}

/** Tampers with a record as someone with access to the store could. */
async function replaceStoredOriginal(app, recordId, { position, scene }) {
    const { storageKey } = await app.get(DataSource).manager.findOneBy(Item, { recordId, position });
    await app.get(STORE).putObject(storageKey, await renderScene(scene));
}

/** Returns a JPEG of one of the drawings in samples/. */
export function renderScene(sceneName) {
    return sharp(path.join(import.meta.dirname, 'samples', `${sceneName}.svg`))
        .jpeg({ quality: 92 })
        .toBuffer();
}
