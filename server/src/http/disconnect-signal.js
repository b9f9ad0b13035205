/** Returns an AbortSignal that aborts if the client disconnects before `response` has been sent. */
export function createDisconnectSignal(response) {
    if (response.closed) {
        return AbortSignal.abort();
    }
    const controller = new AbortController();
    response.once('close', () => {
        if (!response.writableFinished) {
            controller.abort();
        }
    });
    return controller.signal;
}
