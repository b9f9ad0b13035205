import { SECOND_MS } from '@waxmark/core';

import { AppError } from '../app-error.js';

const UNREACHABLE = { code: 'unreachable', message: 'Can’t reach the server. Check your connection and try again.' };
const SERVER_FAILURE = { code: 'server-failure', message: 'The server had a problem. Try again in a moment.' };

// These 4xx statuses are about the session or the timing, so the same request can succeed later.
const TRANSIENT_STATUSES = [401, 408, 423, 429];

/** A failed call. `response` is `{ status, headers, data }`, and undefined if no reply arrived. */
export class RequestError extends AppError {
    constructor(response) {
        // A proxy or a captive portal can also answer 404. Only the API's own error body counts as its decision.
        const isFromApi = typeof response?.data?.code === 'string' && typeof response.data.message === 'string';
        const genericFailure = response ? SERVER_FAILURE : UNREACHABLE;
        super(isFromApi ? response.data : genericFailure);
        this.name = 'RequestError';
        this.status = response?.status ?? null;
        this.retryAfterMs = Number(response?.headers['retry-after']) * SECOND_MS || 0;
        this.isFromApi = isFromApi;
        /** True if the API decided against the request, so that repeating it gives the same result. */
        this.isRefusal = isFromApi && this.status < 500 && !TRANSIENT_STATUSES.includes(this.status);
    }
}

/** A `catch` handler for a deletion: `not-found` means that an earlier attempt succeeded. */
export function ignoreNotFound(error) {
    if (error.code !== 'not-found') {
        throw error;
    }
}
