import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { MINUTE_MS } from '@waxmark/core';
import { Mutex } from 'async-mutex';
import { DataSource } from 'typeorm';

import { LOGGER } from '../injection-tokens.js';

export const JOB_INTERVAL_NAME = 'jobs';

/**
 * Runs each registered job every minute, on one server at a time. A job selects the work that is due and records what
 * it has done, so a run that follows another server's run finds nothing to repeat.
 */
@Injectable()
@Dependencies(DataSource, LOGGER)
export class JobRunnerService {
    #jobs = new Map();
    #shutdownController = new AbortController();

    constructor(dataSource, logger) {
        this.dataSource = dataSource;
        this.logger = logger;
    }

    /** `run` receives `{ signal }`, which aborts at shutdown so that a long job can stop between units of work. */
    registerJob(name, run) {
        this.#jobs.set(name, { name, run, mutex: new Mutex(), queuedRun: null });
    }

    /** Resolves after a run of the job that began after this call. Never rejects: a failure is logged. */
    runJob(name) {
        const job = this.#jobs.get(name);
        job.queuedRun ??= job.mutex.runExclusive(() => {
            job.queuedRun = null;
            return this.#runWithLock(job);
        });
        return job.queuedRun;
    }

    /** Runs the jobs in order of registration, and one by one, because each running job holds a pooled connection. */
    @Interval(JOB_INTERVAL_NAME, MINUTE_MS)
    async runDueJobs() {
        for (const name of this.#jobs.keys()) {
            await this.runJob(name);
        }
    }

    async beforeApplicationShutdown() {
        this.#shutdownController.abort();
        await Promise.all([...this.#jobs.values()].map((job) => job.mutex.waitForUnlock()));
    }

    async #runWithLock({ name, run }) {
        const { signal } = this.#shutdownController;
        if (signal.aborted) {
            return;
        }
        try {
            // The transaction only holds the lock, which PostgreSQL also releases if this server is killed.
            await this.dataSource.transaction(async (manager) => {
                await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`job:${name}`]);
                await run({ signal });
            });
        } catch (error) {
            this.logger.error({ err: error, job: name }, 'job failed');
        }
    }
}
