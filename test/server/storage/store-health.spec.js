import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MARKER_KEY } from '@waxmark/server/src/storage/object-keys.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createPhoto } from '../../support/photos.js';
import { createTestInstallation, startTestServer } from '../../support/test-server.js';
import { describeEachStore } from '../../support/test-stores.js';
import { createPendingItem, getItem, getOffset, resumeUpload, sendHead } from '../../support/uploads.js';
import { useStoreServer, runWithoutMarker } from './use-store-server.js';

const photo = await createPhoto();

async function getHealthStatus(server) {
    return (await server.anonymous.request('GET', '/health')).status;
}

describeEachStore('a storage fault', ({ createInstallation }) => {
    const server = useStoreServer(createInstallation);

    function failOnceWithFullDisk(methodName) {
        const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
        vi.spyOn(server.store, methodName).mockRejectedValueOnce(error);
    }

    it('shows in /health only while the marker is absent', async () => {
        expect(await runWithoutMarker(server, () => getHealthStatus(server))).toBe(503);
        expect(await getHealthStatus(server)).toBe(200);
    });

    it('includes the marker of another installation', async () => {
        await runWithoutMarker(server, async () => {
            await server.objects.writeObject(MARKER_KEY, 'another marker');
            expect(await getHealthStatus(server)).toBe(503);
        });
    });

    it('lets nothing be written while the marker is absent', async () => {
        const item = await createPendingItem(server.user, photo, 'photo');
        await runWithoutMarker(server, async () => {
            expect((await sendHead(server.user, item)).status).toBe(503);
            expect((await server.user.sendChunk(item, photo)).status).toBe(503);
        });
        expect(await server.listRecordKeys(item.recordId)).toEqual([]);
    });

    it.each(['getUploadOffset', 'appendUpload', 'withUploadFile', 'putObject', 'commitUpload'])(
        'in %s is a 503, after which the upload resumes without loss',
        async (methodName) => {
            const { user } = server;
            const item = await createPendingItem(user, photo, 'photo');
            await user.sendChunk(item, photo.subarray(0, 100));
            failOnceWithFullDisk(methodName);

            const response = await user.sendChunk(item, photo.subarray(100), 100);
            expect([response.status, response.headers.has('Retry-After')]).toEqual([503, true]);
            expect(await getOffset(user, item)).toBeGreaterThanOrEqual(100);
            expect(await resumeUpload(user, item, photo)).toMatchObject({ uploadState: 'done' });
        },
    );

    it('after the last byte needs no further request', async () => {
        const item = await createPendingItem(server.user, photo, 'photo');
        failOnceWithFullDisk('putObject');
        expect((await server.user.sendChunk(item, photo)).status).toBe(503);
        await server.advanceClock(60);
        expect(await getItem(server.user, item)).toMatchObject({ uploadState: 'done' });
    });
});

describe('starting a server', () => {
    const server = useStoreServer();

    it('on the wrong directory leaves it unhealthy, and writes nothing there', async () => {
        const { installation } = server;
        const MEDIA_DIR = path.join(installation.directory, 'not-mounted');
        const otherServer = await startTestServer({ installation, environment: { MEDIA_DIR } });
        onTestFinished(() => otherServer.close());
        expect(await getHealthStatus(otherServer)).toBe(503);
        expect(existsSync(MEDIA_DIR)).toBe(false);
    });

    it('with a new database leaves the marker of an existing store in place', async () => {
        const otherServer = await startTestServer({ environment: { MEDIA_DIR: server.store.directory } });
        await otherServer.close();
        expect(await getHealthStatus(server)).toBe(200);
    });

    it('for the first time names MEDIA_DIR if it cannot be written', async () => {
        const installation = await createTestInstallation();
        onTestFinished(() => installation.remove());
        await writeFile(installation.environment.MEDIA_DIR, 'a file, not a directory');
        await expect(startTestServer({ installation })).rejects.toThrow(/store can't be written.*MEDIA_DIR/);
    });
});
