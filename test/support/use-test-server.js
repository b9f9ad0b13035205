import { afterAll, beforeAll } from 'vitest';

import { startTestServer } from './test-server.js';

/** Runs one test server for the enclosing suite. The returned object is populated before the first test. */
export function useTestServer(options) {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await startTestServer(options));
    });
    afterAll(() => server.close?.());
    return server;
}
