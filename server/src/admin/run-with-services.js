import { SchedulerRegistry } from '@nestjs/schedule';
import { SECOND_MS } from '@waxmark/core';
import pg from 'pg';

import { createServer } from '../create-server.js';
import { DatabaseUnreachableError } from '../database/data-source.js';
import { JOB_INTERVAL_NAME } from '../jobs/job-runner.service.js';
import { OperatorError } from '../operator-error.js';
import { loadEnvironment, parseSettings } from '../settings.js';

const UNDEFINED_TABLE = '42P01';

/** Calls `runCommand` with the server's Nest application, which neither listens nor runs scheduled jobs. */
export async function runWithServices(runCommand) {
    const settings = parseSettings(loadEnvironment());
    const app = await createServer({
        settings,
        // A command adds no stand-in, so it is safe on a database of either role.
        databaseRole: await readDatabaseRole(settings.databaseUrl),
        clock: { now: () => new Date() },
        googleKeys: null,
        purchaseChecker: null,
        logDestination: process.stderr,
    });
    // Without a purchase checker, the jobs would downgrade subscribers whose renewal is due.
    app.get(SchedulerRegistry).deleteInterval(JOB_INTERVAL_NAME);
    try {
        return await runCommand(app);
    } finally {
        await app.close();
    }
}

async function readDatabaseRole(databaseUrl) {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10 * SECOND_MS });
    try {
        await client.connect();
        const { rows } = await client.query('SELECT role FROM installation');
        return rows[0].role;
    } catch (error) {
        if (error.code === UNDEFINED_TABLE) {
            throw new OperatorError('DATABASE_URL names a database on which no Waxmark server has started yet.');
        }
        throw new DatabaseUnreachableError(error);
    } finally {
        await client.end();
    }
}
