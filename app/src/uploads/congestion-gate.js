import { SECOND_MS } from '@waxmark/core';
import { createStore } from 'zustand/vanilla';

const SLOW_CALL_THRESHOLD_MS = 3 * SECOND_MS;

/** Longer than a request's timeout plus a claim's backoff, so that uploads do not resume between two attempts. */
const PAUSE_DURATION_MS = 25 * SECOND_MS;

/**
 * Pauses uploads for the calls of live capture, which have deadlines. On a weak signal an upload fills the modem's
 * buffer, and every request behind it times out. `store` has `isPaused`.
 */
export function createCongestionGate() {
    const store = createStore(() => ({ isPaused: false }));
    let resumeTimer = null;

    function pauseUploads() {
        clearTimeout(resumeTimer);
        resumeTimer = setTimeout(() => store.setState({ isPaused: false }), PAUSE_DURATION_MS);
        store.setState({ isPaused: true });
    }

    /** Returns the result of `call()`. A slow call starts a pause, and a successful one extends a current pause. */
    async function runUrgentCall(call) {
        const slowCallTimer = setTimeout(pauseUploads, SLOW_CALL_THRESHOLD_MS);
        try {
            const result = await call();
            if (store.getState().isPaused) {
                pauseUploads();
            }
            return result;
        } finally {
            clearTimeout(slowCallTimer);
        }
    }

    return { store, runUrgentCall, stop: () => clearTimeout(resumeTimer) };
}
