import { SECOND_MS } from '@waxmark/core';

import { waitForDelay } from '../headless-app.js';
import { isUploadRequest } from '../request-matchers.js';
import { forwardUploadSlowly } from '../slow-upload.js';

/** At this speed, a simulated video of 100 KB takes longer than a ticket lasts. */
const UPLOAD_BYTES_PER_SECOND = 128;

/** Each is `[probability, (request, forward) => reply]`. */
const FAULTS = [
    // The request is dropped.
    [0.08, () => null],
    // The reply is lost.
    [0.08, (request, forward) => forward(request).then(() => null)],
    // The connection hangs until the app times out.
    [0.02, () => new Promise(() => {})],
    // A proxy fails, or a captive portal answers.
    [0.02, () => ({ status: 502, headers: {}, body: '<h1>Bad Gateway</h1>' })],
    [0.01, () => ({ status: 404, headers: {}, body: '<h1>Not Found</h1>' })],
    [0.01, () => ({ status: 200, headers: {}, body: '<h1>Sign in to this Wi-Fi</h1>' })],
];

/** Returns an interceptor for the fake network that adds latency, limits the upload speed and injects FAULTS. */
export function createUnreliableInterceptor(random) {
    function forwardOverWeakSignal(request, forward) {
        if (!isUploadRequest(request)) {
            return forward(request);
        }
        return forwardUploadSlowly(request, forward, {
            durationMs: (request.body.length / UPLOAD_BYTES_PER_SECOND) * SECOND_MS,
            cutFraction: random.drawChance(0.25) ? random.drawFraction() : 1,
        });
    }

    return async function interceptRequest(request, forward) {
        const [, applyFault] = FAULTS.find(([probability]) => random.drawChance(probability)) ?? [];
        const forwardRequest = () => forwardOverWeakSignal(request, forward);
        await waitForDelay(random.drawInteger(SECOND_MS));
        const reply = await (applyFault ? applyFault(request, forwardRequest) : forwardRequest());
        await waitForDelay(random.drawInteger(SECOND_MS));
        return reply;
    };
}
