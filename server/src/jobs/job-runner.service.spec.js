import { EventEmitter, once } from 'node:events';

import { startTestServer } from '@waxmark/test/support/test-server.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { waitUntil } from '@waxmark/test/support/wait-until.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { HEARTBEAT_INTERVAL_MS } from './job-lock.js';
import { JobRunnerService } from './job-runner.service.js';

describe('the job runner', () => {
    const server = useTestServer();

    function registerJob({ app }, name, run) {
        const jobRunner = app.get(JobRunnerService);
        jobRunner.registerJob(name, run);
        return () => jobRunner.runJob(name);
    }

    /** Returns a job whose first run lasts until `finishFirstRun` is called. */
    function createBlockingJob() {
        const events = new EventEmitter();
        const run = vi.fn().mockImplementationOnce(() => once(events, 'finish'));
        return { run, finishFirstRun: () => events.emit('finish') };
    }

    /** A server that waits for a job's lock repeats its query within one transaction. */
    async function hasLockWaiter() {
        const rows = await server.runQuery(
            `SELECT 1 FROM pg_stat_activity WHERE datname = current_database()
                AND query LIKE 'SELECT pg_try_advisory_xact_lock%' AND query_start > xact_start + interval '300 ms'`,
        );
        return rows.length > 0;
    }

    it('runs each job every minute', async () => {
        vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
        onTestFinished(() => vi.useRealTimers());
        const otherServer = await startTestServer({ installation: server.installation });
        onTestFinished(() => otherServer.close());
        const events = new EventEmitter();
        registerJob(otherServer, 'scheduled', () => events.emit('run', 'scheduled'));

        vi.advanceTimersByTime(60_000);

        expect(await once(events, 'run')).toEqual(['scheduled']);
    });

    it('runs a job on one server at a time', async () => {
        const otherServer = await startTestServer({ installation: server.installation });
        onTestFinished(() => otherServer.close());
        const { run, finishFirstRun } = createBlockingJob();

        const runs = [server, otherServer].map((eachServer) => registerJob(eachServer, 'exclusive', run)());
        await waitUntil(async () => run.mock.calls.length > 0 && (await hasLockWaiter()));
        const concurrentRunCount = run.mock.calls.length;
        finishFirstRun();
        await Promise.all(runs);

        expect(concurrentRunCount).toBe(1);
    });

    it('tells a job to stop when its lock is lost', async () => {
        vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
        onTestFinished(() => vi.useRealTimers());
        const run = vi.fn().mockImplementationOnce(({ signal }) => once(signal, 'abort'));
        const runPromise = registerJob(server, 'disconnected', run)();
        await waitUntil(() => run.mock.calls.length > 0);

        await server.runQuery(
            `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
             WHERE datname = current_database() AND state = 'idle in transaction'`,
        );
        vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
        await runPromise;

        expect(run).toHaveResolved();
    });

    it('answers all requests made during a run with one further run', async () => {
        const { run, finishFirstRun } = createBlockingJob();
        const runJob = registerJob(server, 'coalesced', run);
        runJob();
        await waitUntil(() => run.mock.calls.length > 0);

        const laterRuns = [runJob(), runJob(), runJob()];
        finishFirstRun();
        await Promise.all(laterRuns);

        expect(run).toHaveBeenCalledTimes(2);
    });

    it('logs a failed job and goes on to the next', async () => {
        const runNextJob = vi.fn();
        registerJob(server, 'failing', () => Promise.reject(new Error('failure')));
        registerJob(server, 'next', runNextJob);

        await server.advanceClock(0);

        expect(server.logLines.join('')).toContain('"job":"failing"');
        expect(runNextJob).toHaveBeenCalled();
    });

    it('keeps the database open at shutdown until the running job has finished', async () => {
        const otherServer = await startTestServer({ installation: server.installation });
        const run = vi.fn(async ({ signal }) => {
            await once(signal, 'abort');
            await otherServer.runQuery('SELECT pg_sleep(0.1)');
            return otherServer.runQuery('SELECT true AS "isFinished"');
        });
        registerJob(otherServer, 'long', run)();
        await waitUntil(() => run.mock.calls.length > 0);

        await otherServer.close();

        expect(run).toHaveResolvedWith([{ isFinished: true }]);
    });
});
