/**
 * Combines concurrent calls with the same key into one statement, so that a burst on one row takes one connection and
 * a few round trips. A call starts a batch at once if none is running, and otherwise joins the next one.
 */
export class KeyedBatcher {
    #runBatch;
    #waitingCallsByKey = new Map();

    /** `runBatch(values)` resolves with one result per value, or with nothing. */
    constructor(runBatch) {
        this.#runBatch = runBatch;
    }

    /** Resolves with the result for `value`, from a batch that began after this call. */
    submitValue(key, value) {
        return new Promise((resolve, reject) => {
            const call = { value, resolve, reject };
            if (this.#waitingCallsByKey.has(key)) {
                this.#waitingCallsByKey.get(key).push(call);
            } else {
                this.#drainCalls(key, [call]);
            }
        });
    }

    async #drainCalls(key, waitingCalls) {
        this.#waitingCallsByKey.set(key, waitingCalls);
        while (waitingCalls.length > 0) {
            const calls = waitingCalls.splice(0);
            try {
                const results = await this.#runBatch(calls.map(({ value }) => value));
                calls.forEach((call, index) => call.resolve(results?.[index]));
            } catch (error) {
                calls.forEach((call) => call.reject(error));
            }
        }
        this.#waitingCallsByKey.delete(key);
    }
}
