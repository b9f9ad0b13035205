import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { MINUTE_MS } from '@waxmark/core';
import { Mutex } from 'async-mutex';
import { DataSource } from 'typeorm';

import { LOGGER } from '../injection-tokens.js';
import { runWithJobLock } from './job-lock.js';

export const JOB_INTERVAL_NAME = 'jobs';

/**
 * Runs each registered job every minute, on one server at a time. A job selects the work that is due and records what
 * it has done, so a run that follows another server's run finds nothing to repeat.
 */
@Injectable()
@Dependencies(DataSource, LOGGER)
export class JobRunnerService {
    #jobs = new Map();
    #isShutDown = false;

    constructor(dataSource, logger) {
        this.dataSource = dataSource;
        this.logger = logger;
    }

    /** `run` receives `{ signal }`, which aborts at shutdown or if the lock is lost, so that a long job can stop early. */
    registerJob(name, run) {
        this.#jobs.set(name, { name, run, mutex: new Mutex(), queuedRun: null, abortController: null });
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
        this.#isShutDown = true;
        this.#jobs.forEach((job) => job.abortController?.abort());
        await Promise.all([...this.#jobs.values()].map((job) => job.mutex.waitForUnlock()));
    }

    async #runWithLock(job) {
        if (this.#isShutDown) {
            return;
        }
        job.abortController = new AbortController();
        try {
            await runWithJobLock(this.dataSource, job);
        } catch (error) {
            this.logger.error({ err: error, job: job.name }, 'job failed');
        }
    }
}
