import { Semaphore } from 'async-mutex';

/** Runs at most `maxConcurrency` actions for each key, and keeps no state for an idle key. */
export class KeyedSemaphore {
    #semaphores = new Map();

    constructor(maxConcurrency) {
        this.maxConcurrency = maxConcurrency;
    }

    async runExclusive(key, action) {
        const semaphore = this.#semaphores.get(key) ?? new Semaphore(this.maxConcurrency);
        this.#semaphores.set(key, semaphore);
        try {
            return await semaphore.runExclusive(action);
        } finally {
            if (semaphore.getValue() === this.maxConcurrency) {
                this.#semaphores.delete(key);
            }
        }
    }
}
