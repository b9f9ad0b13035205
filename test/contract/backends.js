// The two implementations of the API that the contract suite runs against, each on a real socket.
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { writeFile } from 'node:fs/promises';

import { SECOND_MS } from '@waxmark/core';

import { PROOF_PREFIX } from '../memory-server/account-routes.js';
import { createMemoryServer } from '../memory-server/memory-server.js';
import { buildSessionReply } from '../memory-server/replies.js';
import { createLocalProof, readMailCode } from '../support/accounts.js';
import { findFreePort, startTestServer } from '../support/test-server.js';

const SAFARI_USER_AGENT =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.4 Mobile/15E148 Safari/604.1';

async function startRealBackend() {
    const server = await startTestServer();
    return {
        url: server.url,
        createSession: server.createUser,
        createProof: createLocalProof,
        getMailedCode: (email) => readMailCode(server, email),
        advanceClock: (durationMs) => server.advanceClock(durationMs / SECOND_MS),
        openLink: ({ slug }) => server.anonymous.openLink(slug, {}, { 'User-Agent': SAFARI_USER_AGENT }),
        damageFile: async (item) => writeFile((await server.getStoredPaths(item.id)).original, 'changed'),
        close: () => server.close(),
    };
}

async function startMemoryBackend() {
    const port = await findFreePort();
    const server = createMemoryServer({ origin: `http://127.0.0.1:${port}` });
    const listener = http.createServer(async (request, response) => {
        const { method, url, headers } = request;
        const content = await buffer(request);
        const body = headers['content-type'] === 'application/json' ? JSON.parse(content) : content;
        const reply = await server.handleRequest({ method, url, headers, body });
        response.writeHead(reply.status, reply.headers).end(reply.body);
    });
    await once(listener.listen(port, '127.0.0.1'), 'listening');
    return {
        url: server.origin,
        createSession: (tier) => buildSessionReply(server.database, server.database.createUser({ tier })),
        createProof: () => PROOF_PREFIX,
        getMailedCode: server.getMailedCode,
        advanceClock: server.advanceClock,
        openLink: ({ id }) => server.addReceipt(id),
        damageFile: (item) => server.tamperWithItem(item.recordId, item.position),
        close: () => once(listener.close(), 'close'),
    };
}

export const BACKENDS = [
    ['the real server', startRealBackend],
    ['the memory server', startMemoryBackend],
];
