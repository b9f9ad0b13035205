import { ApiError, ServiceUnavailableError } from '../http/api-error.js';

// Each request holds buffers, a file descriptor and one of PostgreSQL's lock slots (6,400 by default).
export const MAX_UPLOADS_PER_SERVER = 512;
export const MAX_UPLOADS_PER_ACCOUNT = 128;

/** Limits the upload requests that run at the same time on this server. */
export class UploadLimiter {
    #totalCount = 0;
    #countsByOwner = new Map();

    async runRequest(ownerId, action) {
        if (this.#countsByOwner.get(ownerId) >= MAX_UPLOADS_PER_ACCOUNT) {
            throw new ApiError(429, 'too-many-uploads', 'Too many uploads are running at once.', { retryAfterSec: 5 });
        }
        if (this.#totalCount >= MAX_UPLOADS_PER_SERVER) {
            throw new ServiceUnavailableError('overloaded');
        }
        this.#changeCount(ownerId, 1);
        try {
            return await action();
        } finally {
            this.#changeCount(ownerId, -1);
        }
    }

    #changeCount(ownerId, delta) {
        this.#totalCount += delta;
        const ownerCount = (this.#countsByOwner.get(ownerId) ?? 0) + delta;
        if (ownerCount === 0) {
            this.#countsByOwner.delete(ownerId);
        } else {
            this.#countsByOwner.set(ownerId, ownerCount);
        }
    }
}
