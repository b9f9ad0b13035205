import { once } from 'node:events';

import { startTestServer } from '@waxmark/test/support/test-server.js';
import { describe, expect, it, onTestFinished } from 'vitest';

import { ReportService } from './report.service.js';

/** Requests the server's first report, and resolves to `{ completion }` as soon as its thread has been created. */
async function startFirstReport(server, signal) {
    const owner = await server.createUser();
    // A record without files starts no hashing thread.
    const record = await owner.publishRecord({ items: [{ text: 'Note' }] });
    const completion = Promise.allSettled([server.app.get(ReportService).createReport(record.id, signal)]);
    await once(process, 'worker');
    return { completion };
}

// Terminating a thread while it imports its modules can abort the whole process on Node 20.
describe('a report thread that is still loading', () => {
    it('is not terminated when the client disconnects', async () => {
        const server = await startTestServer();
        onTestFinished(() => server.close());
        const controller = new AbortController();
        const { completion } = await startFirstReport(server, controller.signal);

        controller.abort();

        expect(await completion).toMatchObject([{ status: 'fulfilled' }]);
    });

    it('is not terminated when the server stops', async () => {
        const server = await startTestServer();
        const { completion } = await startFirstReport(server, new AbortController().signal);

        await server.close();

        expect(await completion).toMatchObject([{ status: 'fulfilled' }]);
    });
});
