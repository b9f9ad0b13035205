import axios from 'axios';

import { startHeadlessApp } from './headless-app.js';

/**
 * Starts the app on `phone` as a process that can be killed between any two steps. A step is the start or the end of
 * a call to the disk or the network. After a kill no call starts or returns, so no cleanup code runs.
 * `delayStep` may return a promise that delays a step.
 */
export function startKillableApp(phone, { delayStep } = {}) {
    const { device, keyValueStore, network } = phone;
    const killController = new AbortController();
    const killed = new Promise((resolve) => killController.signal.addEventListener('abort', resolve));
    let remainingStepCount = Infinity;

    async function advanceStep() {
        await delayStep?.();
        remainingStepCount -= 1;
        if (remainingStepCount < 0) {
            killController.abort();
        }
        if (killController.signal.aborted) {
            await new Promise(() => {});
        }
    }

    function wrapCall(call) {
        return async (...parameters) => {
            await advanceStep();
            return call(...parameters).finally(advanceStep);
        };
    }

    function wrapCalls(object) {
        return Object.fromEntries(Object.entries(object).map(([name, call]) => [name, wrapCall(call)]));
    }

    /** On iOS, the rows of a batch reach the disk one by one, and not in the order given. */
    function wrapBatch(call) {
        return async (entries) => {
            for (const entry of [...entries].reverse()) {
                await wrapCall(call)([entry]);
            }
        };
    }

    /** A kill closes the upload's connection. */
    function sendChunk({ signal, ...chunk }) {
        return device.uploader.sendChunk({ ...chunk, signal: AbortSignal.any([signal, killController.signal]) });
    }

    const { getAllKeys, getItem, multiGet, multiSet, multiRemove } = keyValueStore;
    axios.defaults.adapter = wrapCall(network.sendAxiosRequest);
    const app = startHeadlessApp({
        props: {
            ...phone.props,
            device: {
                ...device,
                files: { ...wrapCalls(device.files), getUri: device.files.getUri },
                tokenStore: wrapCalls(device.tokenStore),
                uploader: wrapCalls({ sendChunk }),
                hashFile: wrapCall(device.hashFile),
            },
        },
        keyValueStore: {
            ...wrapCalls({ getAllKeys, getItem, multiGet }),
            multiSet: wrapBatch(multiSet),
            multiRemove: wrapBatch(multiRemove),
        },
    });

    return Object.assign(app, {
        killed,
        kill: () => killController.abort(),
        isKilled: () => killController.signal.aborted,
        killAfterSteps(stepCount) {
            remainingStepCount = stepCount;
        },
        /** Resolves with true if `promise` fulfils before the app is killed, and with false at the kill. */
        completeUnlessKilled: (promise) => Promise.race([killed.then(() => false), promise.then(() => true)]),
    });
}
