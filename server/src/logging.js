import { randomUUID } from 'node:crypto';

import pino from 'pino';

export function createLogger(level, destination) {
    return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs one line per request. It holds the route pattern and not the URL, which can contain a slug or a token. */
export function createRequestLogger(logger) {
    return (request, response, next) => {
        const startTime = performance.now();
        const requestId = randomUUID();
        request.log = logger.child({ requestId });
        response.setHeader('X-Request-Id', requestId);
        response.once('close', () => {
            const entry = {
                method: request.method,
                route: request.route?.path ?? null,
                status: response.statusCode,
                responseTime: Math.round(performance.now() - startTime),
            };
            request.log.info(entry, response.writableFinished ? 'request completed' : 'request aborted');
        });
        next();
    };
}

/** Omits `error.message`, because the messages of PostgreSQL, SMTP servers and parsers quote their input. */
function serializeError(error) {
    return {
        type: error?.constructor?.name,
        code: error?.code,
        constraint: error?.constraint,
        stack: error?.stack?.replace(error.message, '').match(/(?<=^ {4})at .+$/gm),
        cause: error?.cause && serializeError(error.cause),
    };
}
