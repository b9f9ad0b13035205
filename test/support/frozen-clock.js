/** A clock for startTestServer that moves only when advanced, so that a test can set the time exactly to a boundary. */
export function createFrozenClock() {
    let timeMs = Date.now();
    return {
        now: () => new Date(timeMs),
        advanceTime(durationMs) {
            timeMs += durationMs;
        },
    };
}
