import { HttpException } from '@nestjs/common';

export const DEFAULT_RETRY_AFTER_SEC = 5;

/**
 * A refusal, sent as `{ code, message, ...details }`. `message` is a sentence for the user, and `retryAfterSec` sets
 * the Retry-After header. `cause` is logged for a 5xx status.
 */
export class ApiError extends HttpException {
    constructor(status, code, message, { details, retryAfterSec, cause } = {}) {
        super({ code, message, ...details }, status, { cause });
        this.code = code;
        this.retryAfterSec = retryAfterSec;
    }
}

/** Also the reply for another user's resource, so that its existence is not revealed. */
export class NotFoundError extends ApiError {
    constructor(resourceName) {
        super(404, 'not-found', `This ${resourceName} was not found.`);
    }
}

/** A temporary failure of a dependency, or overload. The client can repeat the request. */
export class ServiceUnavailableError extends ApiError {
    constructor(code, cause) {
        super(503, code, 'The service is not available just now. Try again in a moment.', {
            retryAfterSec: DEFAULT_RETRY_AFTER_SEC,
            cause,
        });
    }
}
