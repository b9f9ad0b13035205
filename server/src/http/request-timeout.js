import { MINUTE_MS } from '@waxmark/core';

const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

// Closes the connection of a client that has stopped reading. It is long because a publish sends nothing
// while it hashes.
const SOCKET_IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

const timersByRequest = new WeakMap();

/**
 * Replaces Node's `requestTimeout`, which applies to the whole server, with middleware that has the same effect and
 * that an upload can disable. Returns the middleware.
 */
export function createRequestTimeout(httpServer) {
    httpServer.requestTimeout = 0;
    httpServer.timeout = SOCKET_IDLE_TIMEOUT_MS;
    return (request, response, next) => {
        timersByRequest.set(request, setTimeout(() => closeIfIncomplete(request), REQUEST_TIMEOUT_MS).unref());
        request.once('close', () => disableRequestTimeout(request));
        next();
    };
}

export function disableRequestTimeout(request) {
    clearTimeout(timersByRequest.get(request));
}

/** Closes the connection of `request`, unless its whole body has arrived. */
export function closeIfIncomplete(request) {
    if (!request.complete) {
        request.socket.destroy();
    }
}
