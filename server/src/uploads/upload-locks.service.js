import { setTimeout } from 'node:timers/promises';

import { Dependencies, Injectable } from '@nestjs/common';
import { SECOND_MS } from '@waxmark/core';

import { ServiceUnavailableError } from '../http/api-error.js';
import { SETTINGS } from '../injection-tokens.js';
import { LockConnection } from './lock-connection.js';

const ACQUIRE_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_INTERVAL_MS = 50;

/**
 * Gives one caller on one server access to an upload's objects. An action receives `{ releaseSignal, assertHeld }`.
 * `releaseSignal` aborts when another caller waits for the lock or the lock is lost. `assertHeld` throws if it is lost.
 */
@Injectable()
@Dependencies(SETTINGS)
export class UploadLocksService {
    #connection = null;
    #isShutDown = false;

    // Advisory locks are reentrant within a session, so this map excludes the callers on this server.
    #releaseControllers = new Map();

    constructor(settings) {
        this.databaseUrl = settings.databaseUrl;
    }

    /** Asks the current holder, if any, to release the lock. Returns the result of `action`. */
    async runExclusive(uploadId, action) {
        const timeoutSignal = AbortSignal.timeout(ACQUIRE_TIMEOUT_MS);
        while (!timeoutSignal.aborted) {
            const lock = await this.#tryAcquire(uploadId);
            if (lock) {
                return runAndRelease(lock, action);
            }
            await this.#getConnection().requestRelease(uploadId);
            await setTimeout(RETRY_INTERVAL_MS);
        }
        throw new ServiceUnavailableError('upload-busy');
    }

    /** Skips `action` if the lock has a holder. */
    async runIfUnlocked(uploadId, action) {
        const lock = await this.#tryAcquire(uploadId);
        if (lock) {
            await runAndRelease(lock, action);
        }
    }

    async onApplicationShutdown() {
        this.#isShutDown = true;
        await this.#connection?.close();
    }

    async #tryAcquire(uploadId) {
        if (this.#releaseControllers.has(uploadId)) {
            return null;
        }
        const connection = this.#getConnection();
        const releaseController = new AbortController();
        this.#releaseControllers.set(uploadId, releaseController);
        let isLocked = false;
        try {
            isLocked = await connection.tryLock(uploadId);
        } finally {
            if (!isLocked) {
                this.#releaseControllers.delete(uploadId);
            }
        }
        return isLocked ? this.#createLock(uploadId, connection, releaseController.signal) : null;
    }

    #createLock(uploadId, connection, releaseSignal) {
        return {
            releaseSignal,
            assertHeld: () => {
                if (connection.isClosed) {
                    throw new ServiceUnavailableError('database-unavailable');
                }
            },
            release: async () => {
                await connection.unlock(uploadId);
                this.#releaseControllers.delete(uploadId);
            },
        };
    }

    #getConnection() {
        if (this.#isShutDown) {
            throw new ServiceUnavailableError('database-unavailable');
        }
        this.#connection ??= new LockConnection(this.databaseUrl, {
            onReleaseRequest: (uploadId) => this.#releaseControllers.get(uploadId)?.abort(),
            onClose: () => {
                this.#connection = null;
                this.#releaseControllers.forEach((controller) => controller.abort());
            },
        });
        return this.#connection;
    }
}

async function runAndRelease(lock, action) {
    try {
        return await action(lock);
    } finally {
        await lock.release();
    }
}
