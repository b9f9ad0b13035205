import { Readable } from 'node:stream';

import { S3 } from '@aws-sdk/client-s3';
import { SECOND_MS } from '@waxmark/core';

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;

/** Every value is given, so that the SDK never looks for credentials or an endpoint anywhere else. */
export function createS3Client({ endpoint, region, accessKey, secretKey }) {
    // Each media download holds a socket, so with the default limit of 50, slow viewers would block every other call.
    const agentOptions = { maxSockets: Infinity };
    return new S3({
        endpoint,
        region,
        credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
        defaultsMode: 'standard',
        forcePathStyle: true,
        maxAttempts: 2,
        // Several S3-compatible stores do not support the trailing checksums that the SDK sends by default.
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
        requestHandler: {
            connectionTimeout: CONNECTION_TIMEOUT_MS,
            requestTimeout: RESPONSE_TIMEOUT_MS,
            throwOnRequestTimeout: true,
            httpAgent: agentOptions,
            httpsAgent: agentOptions,
        },
    });
}

/**
 * Returns a stream of the response `body` that fails if the store stops sending. Unlike a socket timeout, it does not
 * count the time in which the consumer is not reading.
 */
export function addReadTimeout(body) {
    const stream = Readable.from(readWithTimeout(body), { objectMode: false });
    return stream.once('close', () => body.destroy());
}

async function* readWithTimeout(body) {
    const abortBody = () => body.destroy(new Error(`The store sent no data for ${RESPONSE_TIMEOUT_MS} ms.`));
    let timer = setTimeout(abortBody, RESPONSE_TIMEOUT_MS);
    try {
        for await (const chunk of body) {
            clearTimeout(timer);
            yield chunk;
            timer = setTimeout(abortBody, RESPONSE_TIMEOUT_MS);
        }
    } finally {
        clearTimeout(timer);
    }
}
