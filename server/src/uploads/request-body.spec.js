import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import { MINUTE_MS } from '@waxmark/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createRequestTimeout } from '../http/request-timeout.js';
import { RequestBody } from './request-body.js';

let httpServer;
let clientRequest;
let request;

beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    httpServer = http.createServer().listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    clientRequest = http.request({ host: '127.0.0.1', port: httpServer.address().port, method: 'PATCH' });
    clientRequest.on('error', () => {}).flushHeaders();
    [request] = await once(httpServer, 'request');
    createRequestTimeout(httpServer)(request, null, () => {});
});

afterEach(() => {
    vi.useRealTimers();
    httpServer.close().closeAllConnections();
});

function readBody() {
    return text(new RequestBody(request, { maxBytes: 100, signal: new AbortController().signal }));
}

async function sendByte() {
    clientRequest.write('x');
    await once(request, 'data');
}

it('lets an upload that keeps sending run for 20 minutes', async () => {
    const body = readBody();
    for (let minute = 0; minute < 20; minute += 1) {
        await sendByte();
        vi.advanceTimersByTime(MINUTE_MS);
        expect(request.socket.destroyed).toBe(false);
    }
    clientRequest.end();
    expect(await body).toHaveLength(20);
});

it('closes an upload that is idle for 2 minutes, and keeps its bytes', async () => {
    const body = readBody();
    await sendByte();
    vi.advanceTimersByTime(2 * MINUTE_MS);
    expect(await body).toBe('x');
});

it('closes any other request whose body takes 5 minutes', () => {
    vi.advanceTimersByTime(5 * MINUTE_MS);
    expect(request.socket.destroyed).toBe(true);
});
