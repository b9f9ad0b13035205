import { Catch } from '@nestjs/common';

import { isConnectionError } from '../database/connection-errors.js';
import { SignInError } from '../services/sign-in-error.js';
import { ApiError, NotFoundError, ServiceUnavailableError } from './api-error.js';

// Violated by a request whose account was deleted after its token had been checked.
const USER_FOREIGN_KEY = /_(ownerId|userId)_fkey$/;

/** Sends every error as `{ code, message }`. */
@Catch()
export class ApiErrorFilter {
    catch(exception, host) {
        const request = host.switchToHttp().getRequest();
        const response = host.switchToHttp().getResponse();
        if (response.destroyed && isDisconnectError(exception)) {
            return;
        }
        const error = convertToApiError(exception);
        if (error.getStatus() >= 500) {
            request.log.error({ err: error.cause, code: error.code }, 'request failed');
        }
        if (response.headersSent) {
            // Resetting the connection is the only way left to tell the client that the body is incomplete.
            response.destroy();
            return;
        }
        if (error.retryAfterSec !== undefined) {
            response.set('Retry-After', String(error.retryAfterSec));
        }
        response.status(error.getStatus()).type('json').json(error.getResponse());
    }
}

/** A client disconnect is not a failure: media players close the connection whenever they seek. */
function isDisconnectError(exception) {
    return exception.name === 'AbortError' || exception.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

export function convertToApiError(exception) {
    if (exception instanceof ApiError) {
        return exception;
    }
    if (isConnectionError(exception)) {
        return new ServiceUnavailableError('database-unavailable', exception);
    }
    if (USER_FOREIGN_KEY.test(exception.constraint)) {
        return new SignInError('unauthorized');
    }
    // Nest, Express and its body parser all set `status` on the errors that they raise for a bad request.
    if (exception.status === 404) {
        return new NotFoundError('address');
    }
    if (exception.status === 413) {
        return new ApiError(413, 'body-too-large', 'The request is too large.');
    }
    if (exception.status >= 400 && exception.status < 500) {
        return new ApiError(exception.status, 'invalid-request', 'The request could not be read.');
    }
    return new ApiError(500, 'internal-error', 'Something went wrong on the server. Try again.', { cause: exception });
}
