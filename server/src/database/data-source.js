import path from 'node:path';

import { SECOND_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { OperatorError } from '../operator-error.js';
import { POOL_TIMEOUT_OPTIONS } from './connection-timeouts.js';
import { migrateDatabase } from './migrate.js';

/** Connects to PostgreSQL, runs pending migrations, and returns the DataSource. See migrateDatabase for `role`. */
export async function openDatabase({ databaseUrl, role, logger }) {
    const options = {
        type: 'postgres',
        url: databaseUrl,
        parseInt8: true,
        installExtensions: false,
        poolSize: 10,
        connectTimeoutMS: 10 * SECOND_MS,
        poolErrorHandler: (error) => logger.warn({ err: error }, 'idle database connection failed'),
    };
    // A migration can take any time, so it runs on a connection without timeouts.
    const migrationDataSource = await connectDataSource({
        ...options,
        migrations: [path.join(import.meta.dirname, 'migrations', '*.js')],
    });
    await migrateDatabase(migrationDataSource, role).finally(() => migrationDataSource.destroy());

    return connectDataSource({
        ...options,
        entities: [path.join(import.meta.dirname, 'schemas', '*.schema.js')],
        extra: POOL_TIMEOUT_OPTIONS,
    });
}

async function connectDataSource(options) {
    try {
        return await new DataSource(options).initialize();
    } catch (error) {
        throw new DatabaseUnreachableError(error);
    }
}

export class DatabaseUnreachableError extends OperatorError {
    constructor(cause) {
        super(
            `PostgreSQL can't be reached (${cause.message || cause.code}). Start it, and set DATABASE_URL to its ` +
                'address, as in postgres://USER:PASSWORD@127.0.0.1:5432/waxmark',
        );
    }
}
