import { convertToApiError } from '../http/api-error.filter.js';
import { createDisconnectSignal } from '../http/disconnect-signal.js';

const NDJSON_TYPE = 'application/x-ndjson';

// Notes can make a reply megabytes long, so the opens that share a pass also share one buffer.
const serializedReplies = new WeakMap();

/**
 * Runs `open({ signal, onProgress })`, which resolves with `{ reply, visit }`, and sends the outcome: as JSON, or as
 * progress lines and a last line if the client accepts NDJSON.
 */
export async function sendOpenResponse(request, response, open) {
    const contentType = request.accepts('application/json', NDJSON_TYPE) || 'application/json';
    const signal = createDisconnectSignal(response);
    const writeProgress = (progress) => {
        if (!response.headersSent) {
            // X-Accel-Buffering stops nginx from holding the progress lines back.
            response.status(200).type(contentType).set('X-Accel-Buffering', 'no');
        }
        if (!response.writableNeedDrain) {
            response.write(`${JSON.stringify({ progress })}\n`);
        }
    };

    try {
        const outcome = await open({ signal, onProgress: contentType === NDJSON_TYPE ? writeProgress : undefined });
        if (!response.headersSent) {
            response.status(200).type(contentType);
        }
        writeReply(response, outcome);
    } catch (error) {
        if (signal.aborted) {
            return;
        }
        if (!response.headersSent) {
            throw error;
        }
        writeErrorLine(request, response, convertToApiError(error));
    }
}

/** Writes `{ ...reply, visit }` as one line. */
function writeReply(response, { reply, visit }) {
    if (!serializedReplies.has(reply)) {
        const textWithoutClosingBrace = JSON.stringify(reply).slice(0, -1);
        serializedReplies.set(reply, Buffer.from(textWithoutClosingBrace));
    }
    response.write(serializedReplies.get(reply));
    response.end(`,"visit":${JSON.stringify(visit)}}\n`);
}

function writeErrorLine(request, response, error) {
    if (error.getStatus() >= 500) {
        request.log.error({ err: error.cause, code: error.code }, 'open failed after its first progress line');
    }
    response.end(`${JSON.stringify(error.getResponse())}\n`);
}
