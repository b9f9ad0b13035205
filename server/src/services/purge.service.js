import { Dependencies, Injectable } from '@nestjs/common';
import { HOUR_MS } from '@waxmark/core';
import { DataSource, IsNull, LessThanOrEqual, Not } from 'typeorm';

import { DiscardedUpload } from '../database/schemas/discarded-upload.schema.js';
import { Item } from '../database/schemas/item.schema.js';
import { PurgeJob } from '../database/schemas/purge-job.schema.js';
import { Record } from '../database/schemas/record.schema.js';
import { CLOCK, LOGGER, STORE } from '../injection-tokens.js';
import { JobRunnerService } from '../jobs/job-runner.service.js';
import { getUploadKeys } from '../storage/object-keys.js';
import { UploadLocksService } from '../uploads/upload-locks.service.js';
import { StoreHealthService } from './store-health.service.js';

export const PURGE_JOB = 'purge';

/** Removes the objects of deleted records and discarded uploads, then their rows. A failure is retried hourly. */
@Injectable()
@Dependencies(DataSource, CLOCK, STORE, StoreHealthService, UploadLocksService, JobRunnerService, LOGGER)
export class PurgeService {
    constructor(dataSource, clock, store, storeHealth, locks, jobRunner, logger) {
        this.manager = dataSource.manager;
        this.clock = clock;
        this.store = store;
        this.storeHealth = storeHealth;
        this.locks = locks;
        this.jobRunner = jobRunner;
        this.logger = logger;
    }

    onModuleInit() {
        this.jobRunner.registerJob(PURGE_JOB, async ({ signal }) => {
            await this.#processDueRows(DiscardedUpload, signal, (upload) => this.#purgeDiscardedUpload(upload));
            await this.#processDueRows(PurgeJob, signal, (job) => this.#purgeRecord(job));
        });
    }

    onApplicationBootstrap() {
        this.jobRunner.runJob(PURGE_JOB);
    }

    async #processDueRows(schema, signal, processRow) {
        const where = { dueAt: LessThanOrEqual(this.clock.now()) };
        for (const row of await this.manager.find(schema, { where, order: { dueAt: 'ASC' } })) {
            if (signal.aborted) {
                return;
            }
            await processRow(row);
        }
    }

    async #purgeDiscardedUpload({ recordId, uploadId }) {
        try {
            await this.#deleteObjects({ recordId, uploadId });
            await this.manager.delete(DiscardedUpload, { uploadId });
        } catch (error) {
            this.logger.error({ err: error, uploadId }, 'purge failed');
            await this.manager.update(DiscardedUpload, { uploadId }, { dueAt: this.#getRetryTime() });
        }
    }

    async #purgeRecord({ recordId, attempts }) {
        try {
            const items = await this.manager.findBy(Item, { recordId, uploadId: Not(IsNull()) });
            for (const item of items) {
                await this.#deleteObjects(item);
            }
            await this.#deleteUsedTickets(recordId);
            // Cascades to the items, the receipts and the purge job.
            await this.manager.delete(Record, { id: recordId });
        } catch (error) {
            this.logger.error({ err: error, recordId }, 'purge failed');
            const columns = { state: 'failed', attempts: attempts + 1, dueAt: this.#getRetryTime() };
            await this.manager.update(PurgeJob, { recordId }, columns);
        }
    }

    /** A removed item's ticket names no record, so this deletes the owner's used tickets that no other record has. */
    async #deleteUsedTickets(recordId) {
        await this.manager.query(
            `DELETE FROM capture_tickets
             WHERE "ownerId" = (SELECT "ownerId" FROM records WHERE id = $1) AND "usedByItemId" IS NOT NULL
                AND NOT EXISTS (SELECT FROM items WHERE items.id = "usedByItemId" AND "recordId" <> $1)`,
            [recordId],
        );
    }

    /** The lock stops a running upload. A later one reads its item under the lock, and finds it deleted. */
    #deleteObjects(upload) {
        return this.locks.runExclusive(upload.uploadId, async () => {
            await this.storeHealth.assertHealthy();
            await this.store.deleteUpload(getUploadKeys(upload));
            // On a disk that was unmounted in between, every object would have looked already deleted.
            await this.storeHealth.assertHealthy();
        });
    }

    #getRetryTime() {
        return new Date(this.clock.now().getTime() + HOUR_MS);
    }
}
