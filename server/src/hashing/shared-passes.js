/**
 * Lets concurrent callers share the work of `runPass(key, { signal, onProgress })`. Each key has at most one running
 * pass. A caller never joins it: callers that arrive while it runs all share the next one, so every result comes from
 * a pass that began after its caller arrived.
 */
export class SharedPasses {
    #runPass;
    #queuesByKey = new Map();

    constructor(runPass) {
        this.#runPass = runPass;
    }

    /**
     * Resolves with the result of a fresh pass over `key`. A pass is aborted when the `signal` of all its callers is.
     * `onProgress` receives the progress of the caller's pass, and `onWait` that of the pass that it waits behind.
     */
    async joinNextPass(key, { signal, onProgress, onWait } = {}) {
        signal?.throwIfAborted();
        const queue = this.#queuesByKey.get(key) ?? { runningPass: null, nextPass: createPass() };
        const pass = queue.nextPass;
        const caller = { onProgress, onWait };
        const pendingResult = new Promise((resolve, reject) => Object.assign(caller, { resolve, reject }));
        const leavePass = () => {
            pass.callers.delete(caller);
            caller.reject(signal.reason);
            if (pass === queue.runningPass && pass.callers.size === 0) {
                pass.abortController.abort();
            }
        };

        pass.callers.add(caller);
        signal?.addEventListener('abort', leavePass);
        if (queue.runningPass === null) {
            this.#drainQueue(key, queue);
        }
        try {
            return await pendingResult;
        } finally {
            signal?.removeEventListener('abort', leavePass);
        }
    }

    async #drainQueue(key, queue) {
        this.#queuesByKey.set(key, queue);
        while (queue.nextPass.callers.size > 0) {
            const { callers, abortController } = queue.nextPass;
            queue.runningPass = queue.nextPass;
            queue.nextPass = createPass();
            const onProgress = (progress) => {
                callers.forEach((caller) => caller.onProgress?.(progress));
                queue.nextPass.callers.forEach((caller) => caller.onWait?.(progress));
            };
            try {
                const result = await this.#runPass(key, { signal: abortController.signal, onProgress });
                callers.forEach((caller) => caller.resolve(result));
            } catch (error) {
                callers.forEach((caller) => caller.reject(error));
            }
        }
        this.#queuesByKey.delete(key);
    }
}

function createPass() {
    return { callers: new Set(), abortController: new AbortController() };
}
