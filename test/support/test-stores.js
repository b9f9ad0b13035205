import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { createStore } from '@waxmark/server/src/storage/create-store.js';
import { MARKER_KEY } from '@waxmark/server/src/storage/object-keys.js';
import { createS3Client } from '@waxmark/server/src/storage/s3-client.js';
import { describe } from 'vitest';

import { createTestInstallation } from './test-server.js';

const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env;

/**
 * Defines a suite once for each store. `defineSuite` receives `{ createInstallation }`, which is like
 * createTestInstallation, but its result also has `storeSettings` and `objects` (see createObjectAccess).
 */
export function describeEachStore(name, defineSuite) {
    describe(`${name}, in a directory`, () => defineSuite({ createInstallation: createDirectoryInstallation }));
    describeS3Store(name, defineSuite);
}

export function describeS3Store(name, defineSuite) {
    const suiteName = `${name}, on S3${TEST_S3_ENDPOINT ? '' : ' (skipped: TEST_S3_ENDPOINT is not set)'}`;
    describe.runIf(TEST_S3_ENDPOINT)(suiteName, () => defineSuite({ createInstallation: createS3Installation }));
}

export async function createDirectoryInstallation() {
    const installation = await createTestInstallation();
    const storeSettings = { type: 'directory', directory: installation.environment.MEDIA_DIR };
    const deleteObject = (key) => rm(path.join(storeSettings.directory, key));
    return {
        ...installation,
        storeSettings,
        objects: createObjectAccess(await createStore(storeSettings), deleteObject),
    };
}

async function createS3Installation() {
    const installation = await createTestInstallation();
    const bucket = `waxmark-test-${randomBytes(8).toString('hex')}`;
    const storeSettings = {
        type: 's3',
        endpoint: TEST_S3_ENDPOINT,
        region: 'us-east-1',
        bucket,
        accessKey: TEST_S3_ACCESS_KEY,
        secretKey: TEST_S3_SECRET_KEY,
    };
    const client = createS3Client(storeSettings);
    await client.createBucket({ Bucket: bucket });
    const store = await createStore(storeSettings);
    const deleteObject = (key) => client.deleteObject({ Bucket: bucket, Key: key });
    return {
        ...installation,
        environment: {
            ...installation.environment,
            MEDIA_DIR: undefined,
            S3_ENDPOINT: TEST_S3_ENDPOINT,
            S3_BUCKET: bucket,
            S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
            S3_SECRET_KEY: TEST_S3_SECRET_KEY,
        },
        storeSettings,
        objects: createObjectAccess(store, deleteObject),
        async remove() {
            for await (const key of store.listObjects()) {
                await deleteObject(key);
            }
            await client.deleteBucket({ Bucket: bucket });
            client.destroy();
            store.close();
            await installation.remove();
        },
    };
}

/** Reads and changes objects directly, not through the server. `listKeys` omits the store marker. */
function createObjectAccess(store, deleteObject) {
    return {
        listKeys: async () =>
            (await Readable.from(store.listObjects()).toArray()).filter((key) => key !== MARKER_KEY).sort(),
        readObject: async (key) => buffer((await store.openObject(key)).stream),
        writeObject: (key, content) => store.putObject(key, Buffer.from(content)),
        deleteObject,
    };
}
