import os from 'node:os';
import path from 'node:path';

import { Injectable } from '@nestjs/common';
import { MINUTE_MS, SECOND_MS } from '@waxmark/core';
import { Mutex } from 'async-mutex';
import workerpool from 'workerpool';

import { KeyedSemaphore } from '../keyed-semaphore.js';

const WORKER_COUNT = Math.min(Math.max(os.availableParallelism(), 2), 4);
const WORKER_HEAP_MEGABYTES = 256;
const IDENTIFY_TIMEOUT_MS = 20 * SECOND_MS;
const PREVIEW_TIMEOUT_MS = 2 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 2 * SECOND_MS;

// A progressive JPEG, an interlaced PNG and a lossless WebP are decoded whole, at up to 8 bytes per pixel.
const LARGE_PHOTO_PIXELS = 52_000_000;

/** Reads uploaded files in child processes, so that one that hangs or crashes a decoder cannot harm the server. */
@Injectable()
export class MediaInspectorService {
    #pool = workerpool.pool(path.join(import.meta.dirname, 'media-worker.js'), {
        workerType: 'process',
        maxWorkers: WORKER_COUNT,
        forkOpts: { serialization: 'advanced', execArgv: [`--max-old-space-size=${WORKER_HEAP_MEGABYTES}`] },
    });

    // One account's files always leave a worker for the other accounts.
    #ownerSemaphore = new KeyedSemaphore(WORKER_COUNT - 1);
    #largePhotoMutex = new Mutex();
    #shutdownController = new AbortController();

    /**
     * Returns `{ mimeType, durationSec, width, height, preview }`, or `{ failureReason }` if the file does not fit
     * `item`. Rejects if the file cannot be read.
     */
    inspectFile(filePath, item, ownerId) {
        return this.#ownerSemaphore.runExclusive(ownerId, async () => {
            const media = await this.#inspectOnce(filePath, item);
            // A decoder also fails on a read error, or when its process is killed. A second attempt rules both out.
            return media.failureReason === 'damaged-file' ? this.#inspectOnce(filePath, item) : media;
        });
    }

    async onApplicationShutdown() {
        this.#shutdownController.abort();
        // After a signal to the whole process group, the pool waits for exits that have already happened.
        await this.#pool.terminate(true, SHUTDOWN_TIMEOUT_MS).catch(() => {});
    }

    async #inspectOnce(filePath, item) {
        const { bytes, hash } = await this.#hashFile(filePath);
        if (bytes < item.bytes) {
            throw new Error(`The store returned bytes=${bytes} of an upload with bytes=${item.bytes}.`);
        }
        if (hash !== item.contentHash) {
            return { failureReason: 'hash-mismatch' };
        }
        return this.#decodeFile(filePath, item.kind).catch(() => {
            this.#shutdownController.signal.throwIfAborted();
            return { failureReason: 'damaged-file' };
        });
    }

    /** The pool replaces a process that was killed while idle only after a task has failed on it. */
    async #hashFile(filePath, retryCount = WORKER_COUNT) {
        try {
            return await this.#runTask('hashFile', [filePath]);
        } catch (error) {
            if (error instanceof workerpool.TerminateError && retryCount > 0) {
                return this.#hashFile(filePath, retryCount - 1);
            }
            throw error;
        }
    }

    async #decodeFile(filePath, kind) {
        const media = await this.#runTask('identifyMedia', [filePath, kind]).timeout(IDENTIFY_TIMEOUT_MS);
        if (media.failureReason || kind !== 'photo') {
            return media;
        }
        const createPreview = () =>
            this.#runTask('createPreview', [filePath, media.mimeType]).timeout(PREVIEW_TIMEOUT_MS);
        const isLarge = media.width * media.height > LARGE_PHOTO_PIXELS;
        return {
            ...media,
            preview: await (isLarge ? this.#largePhotoMutex.runExclusive(createPreview) : createPreview()),
        };
    }

    #runTask(name, parameters) {
        // A terminated pool would start a new process, which would keep the server from exiting.
        this.#shutdownController.signal.throwIfAborted();
        return this.#pool.exec(name, parameters);
    }
}
