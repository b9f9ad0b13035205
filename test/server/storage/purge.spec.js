import { randomUUID } from 'node:crypto';

import { MediaInspectorService } from '@waxmark/server/src/media/media-inspector.service.js';
import { DeletionService } from '@waxmark/server/src/services/deletion.service.js';
import { StoreAuditService } from '@waxmark/server/src/services/store-audit.service.js';
import { getUploadKeys } from '@waxmark/server/src/storage/object-keys.js';
import { DataSource } from 'typeorm';
import { expect, it, vi } from 'vitest';

import { describeFile } from '../../support/api-client.js';
import { createPhoto } from '../../support/photos.js';
import { describeEachStore } from '../../support/test-stores.js';
import { createPendingItem, startSlowUpload } from '../../support/uploads.js';
import { useStoreServer, runWithoutMarker } from './use-store-server.js';

const HOUR_SEC = 3600;
const photo = await createPhoto();

describeEachStore('the purge', ({ createInstallation }) => {
    const server = useStoreServer(createInstallation);

    /** The draft has three objects: an original, its preview and a partial upload. */
    async function createDraftWithFiles() {
        const partialItem = await createPendingItem(server.user, photo, 'photo');
        await server.user.sendChunk(partialItem, photo.subarray(0, 100));
        const doneItem = await server.user.addFile(partialItem.recordId, { isLive: true });
        expect(await server.listRecordKeys(doneItem.recordId)).toHaveLength(3);
        return { recordId: doneItem.recordId, partialItem, doneItem };
    }

    async function deleteAndRunJobs(url) {
        await server.user.requestOk('DELETE', url);
        await server.advanceClock(1);
    }

    async function findTablesContaining(value) {
        const tables = await server.runQuery(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
        const queries = tables.map(
            ({ tablename }) => `SELECT '${tablename}' AS name FROM ${tablename} AS t WHERE strpos(t::text, $1) > 0`,
        );
        return (await server.runQuery(queries.join(' UNION '), [value])).map((row) => row.name);
    }

    async function getPurgeJob(recordId) {
        return (await server.runQuery('SELECT state, attempts FROM purge_jobs WHERE "recordId" = $1', [recordId]))[0];
    }

    it('removes the originals, previews, partial uploads and rows of a deleted record at once', async () => {
        const { recordId, doneItem } = await createDraftWithFiles();
        await server.user.requestOk('DELETE', `/records/${recordId}`);
        await expect.poll(() => findTablesContaining(recordId)).toEqual([]);
        expect(await findTablesContaining(doneItem.id)).toEqual([]);
        expect(await server.listRecordKeys(recordId)).toEqual([]);
    });

    it('removes the ticket of a recording that never finished', async () => {
        const { id: recordId } = await server.user.createDraft();
        const { id: ticketId } = await server.user.createTicket('voice');
        await server.user.requestOk('POST', '/items', { recordId, kind: 'voice', ticketId });
        await deleteAndRunJobs(`/records/${recordId}`);
        expect(await findTablesContaining(ticketId)).toEqual([]);
    });

    it('removes the ticket of an item that was removed before its record', async () => {
        const { recordId, doneItem } = await createDraftWithFiles();
        await deleteAndRunJobs(`/items/${doneItem.id}`);
        await deleteAndRunJobs(`/records/${recordId}`);
        expect(await findTablesContaining(doneItem.id)).toEqual([]);
    });

    it('keeps the ticket that an open camera holds', async () => {
        const { recordId: deletedRecordId } = await createDraftWithFiles();
        const { id: recordId } = await server.user.createDraft();
        const { id: ticketId } = await server.user.createTicket();
        await deleteAndRunJobs(`/records/${deletedRecordId}`);
        const body = { recordId, kind: 'photo', ticketId, ...describeFile(photo) };
        expect((await server.user.requestOk('POST', '/items', body)).origin).toBe('live');
    });

    it('outlives a deleted account', async () => {
        const { id } = await server.user.publishRecord();
        await runWithoutMarker(server, () => deleteAndRunJobs('/me'));
        await server.advanceClock(HOUR_SEC);
        expect(await server.listRecordKeys(id)).toEqual([]);
        expect(await findTablesContaining(id)).toEqual([]);
    });

    it('removes the objects of removed draft items only', async () => {
        const { recordId, partialItem, doneItem } = await createDraftWithFiles();
        await deleteAndRunJobs(`/items/${partialItem.id}`);
        expect(await server.listRecordKeys(recordId)).toHaveLength(2);
        await deleteAndRunJobs(`/items/${doneItem.id}`);
        expect(await server.listRecordKeys(recordId)).toEqual([]);
    });

    it('leaves a record with the same file sealed', async () => {
        const items = [{ content: photo }];
        const deletedRecord = await server.user.publishRecord({ items });
        const keptRecord = await server.user.publishRecord({ items });
        await deleteAndRunJobs(`/records/${deletedRecord.id}`);
        expect((await server.anonymous.openLink(keptRecord.slug)).body.verdict).toBe('sealed');
    });

    it('is not queued for every record when a condition is undefined', async () => {
        await server.user.createDraft();
        const deletion = server.app
            .get(DeletionService)
            .deleteRecords(server.app.get(DataSource).manager, { slug: undefined });
        await expect(deletion).rejects.toThrow(/undefined/i);
    });

    it('keeps an item that is added again under the id of a removed one', async () => {
        const { user } = server;
        const { id, recordId } = await createPendingItem(user, photo, 'photo');
        await runWithoutMarker(server, () => deleteAndRunJobs(`/items/${id}`));
        const item = await user.requestOk('POST', '/items', { id, recordId, kind: 'photo', ...describeFile(photo) });
        await user.sendChunk(item, photo);
        await server.advanceClock(HOUR_SEC);
        expect(await server.listRecordKeys(recordId)).toHaveLength(2);
    });

    it('is retried every hour until it succeeds', async () => {
        const { recordId } = await createDraftWithFiles();
        const deleteUpload = vi.spyOn(server.store, 'deleteUpload').mockRejectedValue(new Error('read-only store'));
        await deleteAndRunJobs(`/records/${recordId}`);
        await server.advanceClock(HOUR_SEC - 300);
        expect(await getPurgeJob(recordId)).toEqual({ state: 'failed', attempts: 1 });
        await server.advanceClock(300);
        expect(await getPurgeJob(recordId)).toEqual({ state: 'failed', attempts: 2 });

        deleteUpload.mockRestore();
        await server.advanceClock(HOUR_SEC);
        expect(await server.listRecordKeys(recordId)).toEqual([]);
    });

    it('is retried for a removed item', async () => {
        const { recordId, doneItem } = await createDraftWithFiles();
        await runWithoutMarker(server, () => deleteAndRunJobs(`/items/${doneItem.id}`));
        await server.advanceClock(HOUR_SEC);
        expect(await server.listRecordKeys(recordId)).toHaveLength(1);
    });

    it('deletes neither objects nor rows while the store is unhealthy', async () => {
        const { recordId } = await createDraftWithFiles();
        await runWithoutMarker(server, () => deleteAndRunJobs(`/records/${recordId}`));
        expect(await server.listRecordKeys(recordId)).toHaveLength(3);
        expect(await findTablesContaining(recordId)).toContain('items');
    });

    it('stops a running upload, and leaves nothing of it', async () => {
        const item = await createPendingItem(server.user, photo, 'photo');
        const { result } = await startSlowUpload(server.user, item, photo.subarray(0, 100));
        await deleteAndRunJobs(`/records/${item.recordId}`);
        expect(await result).toBe('closed');
        expect(await server.listRecordKeys(item.recordId)).toEqual([]);
    });

    it.each([
        ['record', (item) => `/records/${item.recordId}`],
        ['item', (item) => `/items/${item.id}`],
    ])('leaves nothing when the %s is deleted during ingestion', async (name, getPath) => {
        const item = await createPendingItem(server.user, photo, 'photo');
        const inspector = server.app.get(MediaInspectorService);
        vi.spyOn(inspector, 'inspectFile').mockImplementationOnce(async (...parameters) => {
            await server.user.requestOk('DELETE', getPath(item));
            return inspector.inspectFile(...parameters);
        });
        expect((await server.user.sendChunk(item, photo)).status).toBe(204);
        await server.advanceClock(1);
        expect(await server.listRecordKeys(item.recordId)).toEqual([]);
    });

    it('never removes an object that no row knows, which the audit reports', async () => {
        const { recordId } = await createDraftWithFiles();
        const unknownKeys = ['notes.txt', getUploadKeys({ recordId, uploadId: randomUUID() }).storageKey];
        await Promise.all(unknownKeys.map((key) => server.objects.writeObject(key, 'from a newer backup')));
        await createDraftWithFiles();

        await deleteAndRunJobs(`/records/${recordId}`);
        await server.advanceClock(48 * HOUR_SEC);
        expect(await server.app.get(StoreAuditService).findUnknownObjects()).toEqual(unknownKeys);
    });
});
