import { finished, Transform } from 'node:stream';

import { MINUTE_MS } from '@waxmark/core';

import { closeIfIncomplete, disableRequestTimeout } from '../http/request-timeout.js';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * The first `maxBytes` of a request's body. Unlike the request, it ends without an error when the connection drops,
 * so that a store keeps what has arrived. Destroying it leaves the connection open for an error reply.
 */
export class RequestBody extends Transform {
    #remainingBytes;
    isTooLong = false;

    /** Closes the connection if `signal` aborts, or IDLE_TIMEOUT_MS elapses, before the whole body has arrived. */
    constructor(request, { maxBytes, signal }) {
        super();
        this.#remainingBytes = maxBytes;

        disableRequestTimeout(request);
        const closeConnection = () => closeIfIncomplete(request);
        const idleTimer = setTimeout(closeConnection, IDLE_TIMEOUT_MS);
        signal.addEventListener('abort', closeConnection);
        request.on('data', () => idleTimer.refresh());
        request.pipe(this, { end: false });
        finished(request, () => {
            request.unpipe(this);
            this.end();
        });
        this.once('close', () => {
            clearTimeout(idleTimer);
            signal.removeEventListener('abort', closeConnection);
            // Many clients read the reply only after they have sent the whole body.
            request.unpipe(this).resume();
        });
        if (signal.aborted) {
            closeConnection();
        }
    }

    _transform(chunk, encoding, callback) {
        this.#remainingBytes -= chunk.length;
        this.isTooLong = this.#remainingBytes < 0;
        this.push(this.isTooLong ? null : chunk);
        callback();
    }
}
