/** Resolves on SIGINT or SIGTERM. The handlers stay, because npm forwards a Ctrl-C that the terminal has also sent. */
export function waitForStopSignal() {
    return new Promise((resolve) => {
        process.on('SIGINT', resolve);
        process.on('SIGTERM', resolve);
    });
}
