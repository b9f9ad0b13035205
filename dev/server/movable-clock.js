/** The system time plus an offset that only grows. */
export function createMovableClock() {
    let offsetMs = 0;
    return {
        now: () => new Date(Date.now() + offsetMs),
        advanceTime(durationMs) {
            offsetMs += durationMs;
        },
    };
}
