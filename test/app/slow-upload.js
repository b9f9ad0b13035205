import { SECOND_MS } from '@waxmark/core';

import { waitForDelay } from './headless-app.js';

const PROGRESS_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Forwards an upload `request` over `durationMs`, with progress events. The connection drops after `cutFraction` of
 * its body, or when the request is aborted. The server then keeps what arrived, and the result is null.
 */
export async function forwardUploadSlowly(request, forward, { durationMs, cutFraction = 1 }) {
    let sentFraction = 0;
    while (sentFraction < cutFraction && !request.signal.aborted) {
        await waitForDelay(Math.min(PROGRESS_INTERVAL_MS, durationMs));
        if (!request.signal.aborted) {
            sentFraction = Math.min(cutFraction, sentFraction + PROGRESS_INTERVAL_MS / durationMs);
            request.onProgress(Math.floor(request.body.length * sentFraction));
        }
    }
    const reply = await forward({ ...request, body: request.body.subarray(0, request.body.length * sentFraction) });
    return sentFraction === 1 ? reply : null;
}
