import { once } from 'node:events';
import os from 'node:os';

import { Piscina } from 'piscina';

import { ServiceUnavailableError } from '../http/api-error.js';
import { PassState } from './pass-state.js';

// Beyond 16 threads, storage and not SHA-256 limits a pass, while each thread still costs memory.
const THREAD_COUNT = Math.min(os.availableParallelism(), 16);
const PROGRESS_INTERVAL_MS = 200;

/** Worker threads that hash stored objects. All but the first start on demand. */
export class HashingPool {
    #threads;
    #maxPassCount;
    #passCount = 0;
    #loadedThreadIds = new Set();

    /** `niceIncrement` lowers the threads' scheduling priority. */
    constructor({ storeSettings, logger, maxPassCount, niceIncrement }) {
        this.#maxPassCount = maxPassCount;
        this.#threads = new Piscina({
            filename: new URL('./hash-worker.js', import.meta.url).href,
            workerData: { storeSettings },
            minThreads: 1,
            maxThreads: THREAD_COUNT,
            idleTimeout: Infinity,
            niceIncrement,
            // The workers load no decorators, so they do not need the parent's loader hooks.
            execArgv: [],
            // An idle worker's event loop has to keep running, to notice that an S3 server closed a connection.
            atomics: 'disabled',
            recordTiming: false,
        });
        this.#threads.on('message', ({ loadedThreadId }) => this.#loadedThreadIds.add(loadedThreadId));
        this.#threads.on('error', (error) => logger.error({ err: error }, 'hashing worker failed'));
    }

    /** Returns one result per entry of `objects`; see ObjectHasherService. Throws a 503 above `maxPassCount`. */
    async runPass(objects, { signal, onProgress, includeCrc32 }) {
        signal?.throwIfAborted();
        if (this.#passCount >= this.#maxPassCount) {
            throw new ServiceUnavailableError('overloaded');
        }
        // Largest first, so that the threads finish at about the same time.
        const keys = [
            ...new Set(objects.toSorted((first, second) => second.bytes - first.bytes).map(({ key }) => key)),
        ];
        const indexByKey = new Map(keys.map((key, index) => [key, index]));
        const indexes = objects.map(({ key }) => indexByKey.get(key));

        const state = PassState.create(keys.length);
        const abortPass = () => state.abortPass();
        const reportProgress = () => onProgress?.(indexes.map((index) => state.getProgress(index)));
        const progressTimer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
        signal?.addEventListener('abort', abortPass);
        this.#passCount += 1;
        try {
            const pendingResults = this.#runTasks({ keys, state, includeCrc32 });
            reportProgress();
            const results = await pendingResults;
            signal?.throwIfAborted();
            return indexes.map((index) => results[index]);
        } finally {
            this.#passCount -= 1;
            signal?.removeEventListener('abort', abortPass);
            clearInterval(progressTimer);
            abortPass();
        }
    }

    /** Waits for threads that are still importing their modules: terminating one can abort the process on Node 20. */
    async stopThreads() {
        const loadingThreads = this.#threads.threads.filter(({ threadId }) => !this.#loadedThreadIds.has(threadId));
        // Piscina unreferences idle threads, so the process could otherwise exit during the wait.
        loadingThreads.forEach((thread) => thread.ref());
        await Promise.allSettled(loadingThreads.map((thread) => once(thread, 'message')));
        await this.#threads.destroy();
    }

    /** Keeps at most one task per thread in the pool's FIFO queue, which schedules concurrent passes round-robin. */
    async #runTasks({ keys, state, includeCrc32 }) {
        const task = { keys, stateArrays: state.arrays, includeCrc32 };
        const results = [];
        const runTaskLoop = async () => {
            do {
                for (const { index, result } of await this.#threads.run(task)) {
                    results[index] = result;
                }
            } while (state.hasUnclaimedObjects());
        };
        await Promise.all(Array.from({ length: Math.min(THREAD_COUNT, keys.length) }, runTaskLoop));
        return results;
    }
}
