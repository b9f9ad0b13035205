import { Dependencies, Injectable } from '@nestjs/common';
import { HASH_MISSING, HASH_UNREADABLE, MEGABYTE } from '@waxmark/core';

import { LOGGER, SETTINGS } from '../injection-tokens.js';
import { StoreHealthService } from '../services/store-health.service.js';
import { HashingPool } from './hashing-pool.js';

const MAX_SMALL_PASS_BYTES = 128 * MEGABYTE;
const MAX_SMALL_PASS_COUNT = 256;
export const MAX_LARGE_PASS_COUNT = 32;

/** Hashes stored objects. Large passes have their own lower-priority threads, so that small ones never wait for them. */
@Injectable()
@Dependencies(SETTINGS, LOGGER, StoreHealthService)
export class ObjectHasherService {
    constructor(settings, logger, storeHealth) {
        this.logger = logger;
        this.storeHealth = storeHealth;
        const storeSettings = settings.store;
        this.smallPassPool = new HashingPool({
            storeSettings,
            logger,
            maxPassCount: MAX_SMALL_PASS_COUNT,
            niceIncrement: 0,
        });
        this.largePassPool = new HashingPool({
            storeSettings,
            logger,
            maxPassCount: MAX_LARGE_PASS_COUNT,
            niceIncrement: 10,
        });
    }

    async onApplicationShutdown() {
        await Promise.all([this.smallPassPool.stopThreads(), this.largePassPool.stopThreads()]);
    }

    /**
     * Reads every byte of `objects` (`[{ key, bytes }]`, where `bytes` is only a scheduling hint), and returns
     * `[{ hash, version, bytes }]` in the same order. `hash` is hex, HASH_MISSING or HASH_UNREADABLE. With
     * `includeCrc32`, each result also has the object's `crc32`.
     *
     * `onProgress` receives `[{ hashedBytes, isDone }]` when the pass has been admitted, and then periodically.
     * Rejects with the reason of `signal` if that aborts, and with a 503 under overload.
     */
    async hashObjects(objects, { onProgress, ...options } = {}) {
        const results = await this.#runPassOnHealthyStore(objects, { onProgress, ...options });
        if (!results.some(({ hash }) => hash === HASH_MISSING)) {
            return results;
        }
        // A disk can be unmounted and mounted again between two health checks, so an absence has to be seen twice.
        const missingObjects = objects.filter((object, index) => results[index].hash === HASH_MISSING);
        const secondResults = await this.#runPassOnHealthyStore(missingObjects, options);
        return objects.map((object, index) => secondResults[missingObjects.indexOf(object)] ?? results[index]);
    }

    /** A store without its marker may be the wrong one or half restored, so every result is then HASH_UNREADABLE. */
    async #runPassOnHealthyStore(objects, options) {
        if (objects.length === 0) {
            return [];
        }
        const unreadableResults = objects.map(() => ({ hash: HASH_UNREADABLE }));
        if (!(await this.storeHealth.isHealthy())) {
            return unreadableResults;
        }
        const totalBytes = objects.reduce((sum, { bytes }) => sum + bytes, 0);
        const pool = totalBytes > MAX_SMALL_PASS_BYTES ? this.largePassPool : this.smallPassPool;
        const results = await pool.runPass(objects, options);

        const errorCodes = [...new Set(results.map(({ errorCode }) => errorCode).filter(Boolean))];
        if (errorCodes.length > 0) {
            this.logger.error({ errorCodes }, 'stored objects could not be read');
        }
        return (await this.storeHealth.isHealthy()) ? results : unreadableResults;
    }
}
