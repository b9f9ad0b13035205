import { Mutex } from 'async-mutex';

/** One mutex per key, kept only while it is in use. */
export class KeyedMutex {
    #entriesByKey = new Map();

    async runExclusive(key, action) {
        const entry = this.#entriesByKey.get(key) ?? { mutex: new Mutex(), referenceCount: 0 };
        this.#entriesByKey.set(key, entry);
        entry.referenceCount += 1;
        try {
            return await entry.mutex.runExclusive(action);
        } finally {
            entry.referenceCount -= 1;
            if (entry.referenceCount === 0) {
                this.#entriesByKey.delete(key);
            }
        }
    }
}
