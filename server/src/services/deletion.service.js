import { Dependencies, Injectable } from '@nestjs/common';
import { Not } from 'typeorm';

import { DiscardedUpload } from '../database/schemas/discarded-upload.schema.js';
import { Record } from '../database/schemas/record.schema.js';
import { CLOCK } from '../injection-tokens.js';
import { JobRunnerService } from '../jobs/job-runner.service.js';
import { PURGE_JOB } from './purge.service.js';

/** Records deletions in the caller's transaction. PurgeService removes only what is recorded here. */
@Injectable()
@Dependencies(CLOCK, JobRunnerService)
export class DeletionService {
    constructor(clock, jobRunner) {
        this.clock = clock;
        this.jobRunner = jobRunner;
    }

    /** Marks the records that match `where` as deleted, queues their purges, and returns their count. */
    async deleteRecords(manager, where) {
        const now = this.clock.now();
        const { raw: records } = await manager.update(
            Record,
            { ...where, status: Not('deleted') },
            { status: 'deleted', deletedAt: now },
            { returning: ['id'] },
        );
        await manager.query(
            `INSERT INTO purge_jobs ("recordId", "dueAt", state) SELECT unnest($1::uuid[]), $2, 'queued'`,
            [records.map((record) => record.id), now],
        );
        return records.length;
    }

    /** Queues the purge of the objects that belong to the current `uploadId` of `item`. */
    async discardUpload(manager, { uploadId, recordId }) {
        await manager.upsert(DiscardedUpload, { uploadId, recordId, dueAt: this.clock.now() }, ['uploadId']);
    }

    /** Starts the purge without waiting for it. Call it after the transaction has committed. */
    startPurge() {
        this.jobRunner.runJob(PURGE_JOB);
    }
}
