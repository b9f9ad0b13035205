import { ApiError, ServiceUnavailableError } from '../http/api-error.js';

/** A rejection handler that turns a store's error into a 503, so that the client repeats the request. */
export function throwStorageUnavailable(error) {
    throw error instanceof ApiError ? error : new ServiceUnavailableError('storage-unavailable', error);
}
