// The HTTP calls behind a link, for the viewer and the terminal verifier.
import { buildLink, MINUTE_MS } from '@waxmark/core';

import { isDownloadComplete, isFileType, TRAILING_BYTE_COUNT } from './download-checks.js';

const NDJSON_TYPE = 'application/x-ndjson';

/** The server reports progress several times a second, so a connection that is idle for this long has failed. */
const IDLE_TIMEOUT_MS = MINUTE_MS;

/** The server answered a file's URL with an error status, as it does once the URL has expired or the file changed. */
export class FileRefusedError extends Error {
    constructor(status) {
        super(`The file request returned status ${status}.`);
    }
}

export async function fetchTrustedKeys(origin) {
    const { response, body } = await fetchJson(`${origin}/.well-known/waxmark-keys.json`);
    if (!Array.isArray(body?.keys)) {
        throw new Error(`The key request returned status ${response.status} and no keys.`);
    }
    return body.keys;
}

/**
 * Opens a link with `credentials` (`{ password?, visit? }`). Returns the reply, which has a `verdict`, or a refusal
 * `{ code, attemptsLeft, retryAfterSec }`. Rejects on any other response, including one that was cut short.
 */
export async function requestOpen({ origin, slug, credentials, onProgress }) {
    const { response, body } = await fetchJson(`${buildLink(origin, slug)}/open`, {
        method: 'POST',
        headers: { Accept: NDJSON_TYPE, 'Content-Type': 'application/json' },
        body: JSON.stringify(credentials),
        // Following a redirect could send the password to another host.
        redirect: 'error',
        onLine: ({ progress }) => progress && onProgress?.(progress),
    });
    if (response.ok && body?.verdict) {
        return body;
    }
    if (!body?.code) {
        throw new Error(`The open returned status ${response.status} with neither a verdict nor an error code.`);
    }
    const retryAfterSec = Number(response.headers.get('Retry-After'));
    return { code: body.code, attemptsLeft: body.attemptsLeft, retryAfterSec };
}

/**
 * Passes the whole file at `url` to `onChunk`. Rejects if the download failed, so that a partial body or a network's
 * sign-in page is never hashed as if it were the file. `sealedBytes` is the file's sealed size, or null for a preview.
 */
export async function downloadFile({ url, sealedBytes, onChunk, signal }) {
    const response = await requestFile(url, { signal });
    let receivedBytes = 0;
    let trailingBytes = [];
    await readChunks(response, (chunk) => {
        receivedBytes += chunk.length;
        trailingBytes = [...trailingBytes, ...chunk.subarray(-TRAILING_BYTE_COUNT)].slice(-TRAILING_BYTE_COUNT);
        onChunk(chunk);
    });
    const getHeader = (name) => response.headers.get(name);
    if (!isDownloadComplete({ status: response.status, getHeader, receivedBytes, trailingBytes, sealedBytes })) {
        throw new Error(`The download is incomplete: status=${response.status}, receivedBytes=${receivedBytes}.`);
    }
}

/** Rejects unless `url` still serves its file. */
export async function probeFile(url) {
    const response = await requestFile(url, { headers: { Range: 'bytes=0-0' } });
    await response.body.cancel();
}

async function requestFile(url, options) {
    const response = await fetch(url, { ...options, redirect: 'error' });
    if (!response.ok) {
        await response.body?.cancel();
        throw new FileRefusedError(response.status);
    }
    const contentType = response.headers.get('Content-Type');
    if (!isFileType(contentType)) {
        await response.body?.cancel();
        throw new Error(`The file request returned Content-Type ${contentType}.`);
    }
    return response;
}

/** Returns `{ response, body }`. For NDJSON, each parsed line goes to `onLine`, and `body` is the last one. */
async function fetchJson(url, { onLine, ...options } = {}) {
    const controller = new AbortController();
    const startTimeout = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    let timeoutId = startTimeout();
    try {
        const response = await fetch(url, { ...options, signal: controller.signal });
        if (!response.headers.get('Content-Type')?.startsWith(NDJSON_TYPE)) {
            return { response, body: await response.json() };
        }
        let body = null;
        await readLines(response, {
            onChunk() {
                clearTimeout(timeoutId);
                timeoutId = startTimeout();
            },
            onLine(line) {
                body = JSON.parse(line);
                onLine(body);
            },
        });
        return { response, body };
    } finally {
        clearTimeout(timeoutId);
    }
}

async function readLines(response, { onChunk, onLine }) {
    const decoder = new TextDecoder();
    let partialLine = '';
    await readChunks(response, (chunk) => {
        onChunk();
        const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
        partialLine = lines.pop();
        lines.filter(Boolean).forEach(onLine);
    });
    if (partialLine) {
        onLine(partialLine);
    }
}

/** Safari cannot iterate a ReadableStream with `for await`. */
async function readChunks(response, onChunk) {
    const reader = response.body.getReader();
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
        onChunk(next.value);
    }
}
