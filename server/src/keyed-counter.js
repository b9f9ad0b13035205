/** Counts per key and in total, and keeps no state for a key whose count is 0. */
export class KeyedCounter {
    #countsByKey = new Map();
    totalCount = 0;

    getCount(key) {
        return this.#countsByKey.get(key) ?? 0;
    }

    changeCount(key, delta) {
        this.totalCount += delta;
        const count = this.getCount(key) + delta;
        if (count === 0) {
            this.#countsByKey.delete(key);
        } else {
            this.#countsByKey.set(key, count);
        }
    }
}
