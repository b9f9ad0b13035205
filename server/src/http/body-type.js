import { ApiError } from './api-error.js';

/**
 * Middleware that refuses a body of the wrong type. Express would skip it, and a call whose fields are all optional
 * would then run without them: a link would be published without its password.
 */
export function checkBodyType(request, response, next) {
    const hasBody = request.get('Transfer-Encoding') !== undefined || Number(request.get('Content-Length')) > 0;
    const expectedType = request.path.startsWith('/uploads/') ? 'application/offset+octet-stream' : 'application/json';
    if (hasBody && !request.is(expectedType)) {
        throw new ApiError(415, 'unsupported-content-type', `The request’s Content-Type must be ${expectedType}.`);
    }
    next();
}
