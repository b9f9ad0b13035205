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
import { USER_AGENTS } from '../support/user-agents.js';

async function startRealBackend() {
    const server = await startTestServer();
    return {
        url: server.url,
        createSession: server.createUser,
        createProof: createLocalProof,
        readMailCode: (email) => readMailCode(server, email),
        advanceClock: (durationMs) => server.advanceClock(durationMs / SECOND_MS),
        openLink: ({ slug }) => server.anonymous.openLink(slug, {}, { 'User-Agent': USER_AGENTS.safari }),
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
        readMailCode: server.readMailCode,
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
