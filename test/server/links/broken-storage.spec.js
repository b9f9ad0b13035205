import { mkdir, readFile, rename, rm, symlink, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { HashingPool } from '@waxmark/server/src/hashing/hashing-pool.js';
import { MARKER_KEY } from '@waxmark/server/src/storage/object-keys.js';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { wrapNextPass } from '../../support/hashing-passes.js';
import { useTestServer } from '../../support/use-test-server.js';
import { waitUntil } from '../../support/wait-until.js';
import { flipBit, openRecord } from './link-helpers.js';

const server = useTestServer();
let owner;

beforeAll(async () => {
    owner = await server.createUser();
});

/** Runs `action` while the store's directory is an empty mount point. */
async function runWithUnmountedDisk(action) {
    const { directory } = server.settings.store;
    await rename(directory, `${directory}-unmounted`);
    await mkdir(directory);
    try {
        return await action();
    } finally {
        await rename(`${directory}-unmounted`, directory);
    }
}

/** Runs `action` after `changeMarker(markerFile)`, and restores the marker. */
async function runWithChangedMarker(changeMarker, action) {
    const markerFile = path.join(server.settings.store.directory, MARKER_KEY);
    const marker = await readFile(markerFile);
    await changeMarker(markerFile);
    try {
        return await action();
    } finally {
        await writeFile(markerFile, marker);
    }
}

/** A symbolic link to itself fails with ELOOP. Unlike a permission change, that also applies to root. */
async function makeUnreadable(file) {
    await rm(file);
    await symlink(file, file);
}

it('a disk that is not mounted is unverifiable, and the record is sealed again once it is back', async () => {
    const record = await owner.publishRecord();

    const reply = await runWithUnmountedDisk(() => openRecord(server, record));

    expect(reply).toMatchObject({ verdict: 'unverifiable', downloads: null });
    expect((await openRecord(server, record)).verdict).toBe('sealed');
});

it('a disk that is unmounted only while the files are read leaves the record sealed', async () => {
    const record = await owner.publishRecord();
    const { runPass } = HashingPool.prototype;
    const spy = vi.spyOn(HashingPool.prototype, 'runPass').mockImplementationOnce(function (objects, options) {
        return runWithUnmountedDisk(() => runPass.call(this, objects, options));
    });
    onTestFinished(() => spy.mockRestore());

    expect((await openRecord(server, record)).verdict).toBe('sealed');
});

it('a half-restored store, which has no marker yet, is unverifiable', async () => {
    const record = await owner.publishRecord();
    await truncate((await server.getStoredPaths(record.items[0].id)).original, 100);

    const reply = await runWithChangedMarker(rm, () => openRecord(server, record));

    expect(reply.verdict).toBe('unverifiable');
});

it('a store with another installation’s marker is unverifiable, even though the files match', async () => {
    const record = await owner.publishRecord();

    const reply = await runWithChangedMarker(
        (markerFile) => writeFile(markerFile, 'another-marker'),
        () => openRecord(server, record),
    );

    expect(reply.verdict).toBe('unverifiable');
});

it.each(['original', 'preview'])('a read error on the %s is unverifiable', async (objectName) => {
    const record = await owner.publishRecord();

    await makeUnreadable((await server.getStoredPaths(record.items[1].id))[objectName]);

    expect(await openRecord(server, record)).toMatchObject({
        verdict: 'unverifiable',
        problems: [{ code: 'unreadable', position: 1 }],
        downloads: null,
    });
});

it('a read error on one file does not hide a change to another', async () => {
    const record = await owner.publishRecord();

    await makeUnreadable((await server.getStoredPaths(record.items[0].id)).original);
    await flipBit((await server.getStoredPaths(record.items[1].id)).original);

    expect((await openRecord(server, record)).verdict).toBe('tampered');
});

it('a record that is deleted and purged during the pass is unavailable, not tampered', async () => {
    const record = await owner.publishRecord();
    wrapNextPass(server, async (runPass) => {
        await owner.requestOk('DELETE', `/records/${record.id}`);
        await waitUntil(
            async () => (await server.runQuery('SELECT FROM records WHERE id = $1', [record.id])).length === 0,
        );
        return runPass();
    });

    expect(await server.anonymous.openLink(record.slug)).toMatchObject({ status: 404, body: { code: 'unavailable' } });
});

it('a media address asks the client to retry while the disk is not mounted', async () => {
    const { items } = await openRecord(server, await owner.publishRecord());

    const { status, headers } = await runWithUnmountedDisk(() => server.anonymous.request('GET', items[0].url));

    expect(status).toBe(503);
    expect(headers.has('Retry-After')).toBe(true);
});
