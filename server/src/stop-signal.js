import { SECOND_MS } from '@waxmark/core';

const SHUTDOWN_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Resolves on SIGINT or SIGTERM. A stalled client or database could delay the shutdown forever, so the process exits
 * SHUTDOWN_TIMEOUT_MS later at the latest. Like a kill, that loses nothing that was acknowledged.
 */
export async function waitForStopSignal() {
    // The handlers stay, because npm forwards a Ctrl-C that the terminal has also sent.
    await new Promise((resolve) => {
        process.on('SIGINT', resolve);
        process.on('SIGTERM', resolve);
    });
    setTimeout(() => {
        console.error(`Requests or jobs were still running after ${SHUTDOWN_TIMEOUT_MS} ms, and were aborted.`);
        process.exit(0);
    }, SHUTDOWN_TIMEOUT_MS).unref();
}
