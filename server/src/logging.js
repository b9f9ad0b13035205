import { randomUUID } from 'node:crypto';

import pino from 'pino';
import pinoHttp from 'pino-http';

export function createLogger(level, destination) {
    return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs one line per request. It holds the route pattern and not the URL, which can contain a slug or a token. */
export function createRequestLogger(logger) {
    const buildEntry = (request, response, { responseTime }) => ({
        method: request.method,
        route: request.route?.path ?? null,
        status: response.statusCode,
        responseTime,
    });
    return pinoHttp({
        logger,
        quietReqLogger: true,
        quietResLogger: true,
        wrapSerializers: false,
        serializers: { err: serializeError },
        customAttributeKeys: { reqId: 'requestId' },
        genReqId: assignRequestId,
        customSuccessObject: buildEntry,
        customErrorObject: (request, response, error, entry) => buildEntry(request, response, entry),
    });
}

function assignRequestId(request, response) {
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    return requestId;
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
