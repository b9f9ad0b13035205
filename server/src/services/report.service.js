import { Dependencies, Injectable } from '@nestjs/common';
import { buildLink, MINUTE_MS, SECOND_MS } from '@waxmark/core';
import { Semaphore } from 'async-mutex';
import { Piscina } from 'piscina';

import { fitPicture } from '../exports/report/pictures.js';
import { ServiceUnavailableError } from '../http/api-error.js';
import { LOGGER, SETTINGS } from '../injection-tokens.js';
import { LinkUnavailableError } from '../links/link-state.js';
import { RecordCheckService } from './record-check.service.js';
import { SealMismatchError, VerifiedObjectsService } from './verified-objects.service.js';

// Each report holds up to 20 MB, a few times over.
const MAX_PENDING_REPORTS = 8;

// Half of libuv's thread pool, which also serves file reads.
const MAX_CONCURRENT_PICTURES = 2;

const RENDER_THREAD_COUNT = 2;

// On Node 20, terminating a thread during an import can abort the process. Given with each task, and not to the pool,
// this module is imported only within a task. No task is aborted, and a shutdown waits for those that are running.
const RENDER_TASK = {
    filename: new URL('../exports/report/render-report.js', import.meta.url).href,
    name: 'renderReport',
};

@Injectable()
@Dependencies(SETTINGS, LOGGER, RecordCheckService, VerifiedObjectsService)
export class ReportService {
    #pendingCount = 0;
    #pictureSemaphore = new Semaphore(MAX_CONCURRENT_PICTURES);
    #renderSemaphore = new Semaphore(RENDER_THREAD_COUNT);
    #renderPool = new Piscina({
        minThreads: 0,
        maxThreads: RENDER_THREAD_COUNT,
        idleTimeout: 5 * MINUTE_MS,
        closeTimeout: 10 * SECOND_MS,
        // The workers load no decorators, so they do not need the parent's loader hooks.
        execArgv: [],
    });

    constructor(settings, logger, recordCheck, verifiedObjects) {
        this.settings = settings;
        this.recordCheck = recordCheck;
        this.verifiedObjects = verifiedObjects;
        this.#renderPool.on('error', (error) => logger.error({ err: error }, 'report worker failed'));
    }

    /** Checks a record afresh and returns `{ pdf, sealHash }`. Only a sealed record gets a report. */
    async createReport(recordId, signal) {
        if (this.#pendingCount >= MAX_PENDING_REPORTS) {
            throw new ServiceUnavailableError('overloaded');
        }
        this.#pendingCount += 1;
        try {
            return await this.#renderCheck(await this.#checkRecord(recordId, signal), signal);
        } finally {
            this.#pendingCount -= 1;
        }
    }

    onApplicationShutdown() {
        return this.#renderPool.close();
    }

    async #checkRecord(recordId, signal) {
        const check = await this.recordCheck.checkStoredRecord(recordId, { signal });
        if (!check) {
            throw new LinkUnavailableError();
        }
        if (check.verdict === 'unverifiable') {
            throw new ServiceUnavailableError('storage-unavailable');
        }
        if (check.verdict !== 'sealed') {
            throw new SealMismatchError();
        }
        return check;
    }

    async #renderCheck({ sealed, record, items: rows, checkedAt }, signal) {
        const photos = sealed.items.filter((item) => item.kind === 'photo');
        const loadPicture = async ({ position, preview }) => {
            signal.throwIfAborted();
            const content = await this.verifiedObjects.readObject(rows[position].previewKey, preview.hash);
            return [position, await fitPicture(content, photos.length)];
        };
        const pictures = await Promise.all(
            photos.map((photo) => this.#pictureSemaphore.runExclusive(() => loadPicture(photo))),
        );
        const report = {
            sealed,
            items: sealed.items.map((item) => ({ ...item, text: rows[item.position].text })),
            pictures: new Map(pictures),
            link: buildLink(this.settings.publicUrl, record.slug),
            checkedAt,
            branding: record.branding,
        };
        const pdf = await this.#renderSemaphore.runExclusive(() => {
            signal.throwIfAborted();
            return this.#renderPool.run(report, RENDER_TASK);
        });
        return { pdf, sealHash: sealed.sealHash };
    }
}
