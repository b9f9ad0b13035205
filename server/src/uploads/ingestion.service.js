import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';

import { Item } from '../database/schemas/item.schema.js';
import { Record } from '../database/schemas/record.schema.js';
import { LOGGER, STORE } from '../injection-tokens.js';
import { JobRunnerService } from '../jobs/job-runner.service.js';
import { MediaInspectorService } from '../media/media-inspector.service.js';
import { DeletionService } from '../services/deletion.service.js';
import { StoreHealthService } from '../services/store-health.service.js';
import { getUploadKeys } from '../storage/object-keys.js';
import { buildDoneColumns, findFailureReason } from './ingestion-result.js';
import { throwStorageUnavailable } from './storage-unavailable.js';
import { UploadLocksService } from './upload-locks.service.js';

const INGESTION_JOB = 'ingestion';

/**
 * Turns a complete upload into a `done` or `failed` item. The request that brings the last byte does this. If that is
 * interrupted, the ingestion job repeats it, so every step is idempotent.
 */
@Injectable()
@Dependencies(
    DataSource,
    STORE,
    StoreHealthService,
    UploadLocksService,
    MediaInspectorService,
    DeletionService,
    JobRunnerService,
    LOGGER,
)
export class IngestionService {
    constructor(dataSource, store, storeHealth, locks, mediaInspector, deletion, jobRunner, logger) {
        this.dataSource = dataSource;
        this.store = store;
        this.storeHealth = storeHealth;
        this.locks = locks;
        this.mediaInspector = mediaInspector;
        this.deletion = deletion;
        this.jobRunner = jobRunner;
        this.logger = logger;
    }

    onModuleInit() {
        this.jobRunner.registerJob(INGESTION_JOB, ({ signal }) => this.#resumeIngestions(signal));
    }

    onApplicationBootstrap() {
        this.jobRunner.runJob(INGESTION_JOB);
    }

    /** Must be called before bytes are stored, so that the job finds the item if this server crashes after the last. */
    async markUploading(item) {
        await this.dataSource.query(
            `WITH item AS (UPDATE items SET "uploadState" = 'uploading' WHERE "uploadId" = $1 RETURNING id)
             INSERT INTO ingestion_jobs SELECT id FROM item ON CONFLICT DO NOTHING`,
            [item.uploadId],
        );
    }

    /** Only a property of the file fails the item. Any other problem is thrown, and leaves the upload as it was. */
    async ingestIfComplete(item, offset, lock) {
        if (offset < item.bytes) {
            return;
        }
        const [owner] = await this.dataSource.query(
            `SELECT users.id, tier FROM records JOIN users ON users.id = "ownerId"
             WHERE records.id = $1 AND status = 'draft'`,
            [item.recordId],
        );
        if (!owner) {
            return;
        }
        const columns = await this.store
            .withUploadFile(getUploadKeys(item), (filePath) => this.#ingestFile(filePath, item, owner, lock))
            .catch(throwStorageUnavailable);
        await this.#saveResult(item, columns);
    }

    async #ingestFile(filePath, item, owner, lock) {
        const media = await this.mediaInspector.inspectFile(filePath, item, owner.id);
        await this.storeHealth.assertHealthy();
        lock.assertHeld();
        const failureReason = findFailureReason(item, media, owner.tier);
        if (failureReason) {
            return { uploadState: 'failed', failureReason };
        }
        const keys = getUploadKeys(item);
        if (media.preview) {
            await this.store.putObject(keys.previewKey, media.preview.content);
        }
        await this.store.commitUpload(keys, filePath);
        return buildDoneColumns(item, media);
    }

    async #saveResult(item, columns) {
        const isDiscarded = await this.dataSource.transaction(async (manager) => {
            await manager.findOne(Record, { where: { id: item.recordId }, lock: { mode: 'pessimistic_write' } });
            await manager.update(Item, { uploadId: item.uploadId, uploadState: In(['pending', 'uploading']) }, columns);
            await deleteIngestionJob(manager, item);
            if (await manager.existsBy(Item, { uploadId: item.uploadId, uploadState: 'done' })) {
                return false;
            }
            await this.deletion.discardUpload(manager, item);
            return true;
        });
        if (isDiscarded) {
            this.deletion.startPurge();
        }
    }

    async #resumeIngestions(signal) {
        const uploads = await this.dataSource.query(
            'SELECT "uploadId" FROM ingestion_jobs JOIN items ON id = "itemId"',
        );
        for (const { uploadId } of uploads) {
            if (signal.aborted) {
                return;
            }
            await this.storeHealth.assertHealthy();
            await this.locks
                .runIfUnlocked(uploadId, (lock) => this.#resumeIngestion(uploadId, lock))
                .catch((error) => this.logger.error({ err: error, uploadId }, 'ingestion failed'));
        }
    }

    async #resumeIngestion(uploadId, lock) {
        const item = await this.dataSource.manager.findOneBy(Item, { uploadId, uploadState: 'uploading' });
        if (item) {
            await this.ingestIfComplete(item, await this.store.getUploadOffset(getUploadKeys(item)), lock);
            await deleteIngestionJob(this.dataSource.manager, item);
        }
    }
}

function deleteIngestionJob(manager, item) {
    return manager.query('DELETE FROM ingestion_jobs WHERE "itemId" = $1', [item.id]);
}
