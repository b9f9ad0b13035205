import { once } from 'node:events';
import net from 'node:net';
import { gzipSync } from 'node:zlib';

import { SECOND_MS } from '@waxmark/core';
import { createPhoto } from '@waxmark/test/support/photos.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { downloadFile, requestOpen } from './link-api.js';

const JPEG_TYPE = 'Content-Type: image/jpeg';
const photo = await createPhoto();
const truncatedPhoto = photo.subarray(0, 100);

/** Returns the URL of a server that sends exactly `headers` and `body`, and then closes the connection. */
async function serveResponse({ status = '200 OK', headers, body }) {
    const head = [`HTTP/1.1 ${status}`, 'Connection: close', ...headers, '', ''].join('\r\n');
    const server = net.createServer((socket) =>
        socket.once('data', () => socket.end(Buffer.concat([Buffer.from(head), Buffer.from(body)]))),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close());
    return `http://127.0.0.1:${server.address().port}/`;
}

function buildGzipResponse(content) {
    const body = gzipSync(content);
    return { headers: [JPEG_TYPE, 'Content-Encoding: gzip', `Content-Length: ${body.length}`], body };
}

describe.each([
    ['an original', photo.length],
    ['a preview', null],
])('downloading %s through a proxy', (variantName, sealedBytes) => {
    async function downloadResponse(response) {
        const chunks = [];
        await downloadFile({ url: await serveResponse(response), sealedBytes, onChunk: (chunk) => chunks.push(chunk) });
        return Buffer.concat(chunks);
    }

    it.each([
        ['without its Content-Length', { headers: [JPEG_TYPE], body: photo }],
        ['compressed', buildGzipResponse(photo)],
    ])('gives a file that arrives %s', async (name, response) => {
        expect(await downloadResponse(response)).toEqual(photo);
    });

    it.each([
        ['a plain-text error page', { headers: ['Content-Type: text/plain', 'Content-Length: 7'], body: 'Blocked' }],
        ['a JSON error page', { headers: ['Content-Type: application/json', 'Content-Length: 2'], body: '{}' }],
        ['an HTML type in capitals', { headers: ['Content-Type: Text/HTML', 'Content-Length: 3'], body: '<p>' }],
        ['an empty body', { headers: [JPEG_TYPE, 'Content-Length: 0'], body: '' }],
        ['a partial response', { status: '206 OK', headers: [JPEG_TYPE, 'Content-Length: 100'], body: truncatedPhoto }],
        ['a body truncated without a Content-Length', { headers: [JPEG_TYPE], body: truncatedPhoto }],
        ['a body truncated and then compressed', buildGzipResponse(truncatedPhoto)],
    ])('fails on %s', async (name, response) => {
        await expect(downloadResponse(response)).rejects.toThrow();
    });
});

it('a long reply on a slow connection does not time out while its bytes keep arriving', async () => {
    const chunks = ['{"verdict"', ':', '"sealed"}\n'];
    const chunkDelayMs = 40 * SECOND_MS;
    async function* generateBody(signal) {
        for (const chunk of chunks) {
            await new Promise((resolve) => setTimeout(resolve, chunkDelayMs));
            signal.throwIfAborted();
            yield Buffer.from(chunk);
        }
    }
    const headers = { 'Content-Type': 'application/x-ndjson' };
    vi.useFakeTimers().stubGlobal('fetch', async (url, { signal }) => new Response(generateBody(signal), { headers }));
    onTestFinished(() => vi.useRealTimers().unstubAllGlobals());

    const [reply] = await Promise.all([
        requestOpen({ origin: 'https://records.test', slug: 'slug', credentials: {} }),
        vi.advanceTimersByTimeAsync(chunks.length * chunkDelayMs),
    ]);

    expect(reply).toEqual({ verdict: 'sealed' });
});
