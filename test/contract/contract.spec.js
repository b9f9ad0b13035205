import { afterAll, beforeAll, beforeEach, describe } from 'vitest';

import { defineAccountTests } from './account-tests.js';
import { BACKENDS } from './backends.js';
import { createContractClient } from './contract-client.js';
import { defineItemTests } from './item-tests.js';
import { defineRecordTests } from './record-tests.js';

describe.each(BACKENDS)('%s', (name, startBackend) => {
    let backend;

    beforeAll(async () => {
        backend = await startBackend();
    });
    afterAll(() => backend?.close());

    // Each test gets a new Free account with one empty draft.
    beforeEach(async (context) => {
        const client = createContractClient(backend, (await backend.createSession('free')).token);
        const { id: recordId } = await client.createRecord({ title: 'Move-out, Flat 4B' });
        Object.assign(context, { backend, client, recordId });
    });

    describe('accounts', defineAccountTests);
    describe('items', defineItemTests);
    describe('records', defineRecordTests);
});
