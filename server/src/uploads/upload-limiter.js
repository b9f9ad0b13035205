import { ApiError, DEFAULT_RETRY_AFTER_SEC, ServiceUnavailableError } from '../http/api-error.js';
import { KeyedCounter } from '../keyed-counter.js';

// Each request holds buffers, a file descriptor and one of PostgreSQL's lock slots (6,400 by default).
export const MAX_UPLOADS_PER_SERVER = 512;
export const MAX_UPLOADS_PER_ACCOUNT = 128;

/** Limits the upload requests that run at the same time on this server. */
export class UploadLimiter {
    #counter = new KeyedCounter();

    async runRequest(ownerId, action) {
        if (this.#counter.getCount(ownerId) >= MAX_UPLOADS_PER_ACCOUNT) {
            throw new ApiError(429, 'too-many-uploads', 'Too many uploads are running at once.', {
                retryAfterSec: DEFAULT_RETRY_AFTER_SEC,
            });
        }
        if (this.#counter.totalCount >= MAX_UPLOADS_PER_SERVER) {
            throw new ServiceUnavailableError('overloaded');
        }
        this.#counter.changeCount(ownerId, 1);
        try {
            return await action();
        } finally {
            this.#counter.changeCount(ownerId, -1);
        }
    }
}
