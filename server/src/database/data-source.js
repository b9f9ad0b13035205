import path from 'node:path';

import { SECOND_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { StartupError } from '../startup-error.js';
import { migrateDatabase } from './migrate.js';

/** Connects to PostgreSQL, runs pending migrations, and returns the DataSource. See migrateDatabase for `role`. */
export async function openDatabase({ databaseUrl, role, logger }) {
    const dataSource = new DataSource({
        type: 'postgres',
        url: databaseUrl,
        entities: [path.join(import.meta.dirname, 'schemas', '*.schema.js')],
        migrations: [path.join(import.meta.dirname, 'migrations', '*.js')],
        parseInt8: true,
        installExtensions: false,
        poolSize: 10,
        connectTimeoutMS: 10 * SECOND_MS,
        // Without TCP keep-alive, a query on a connection that vanished without a reset would wait forever.
        extra: { keepAlive: true, keepAliveInitialDelayMillis: 10 * SECOND_MS },
        poolErrorHandler: (error) => logger.warn({ err: error }, 'idle database connection failed'),
    });
    try {
        await dataSource.initialize();
    } catch (error) {
        throw new DatabaseUnreachableError(error);
    }
    try {
        await migrateDatabase(dataSource, role);
    } catch (error) {
        await dataSource.destroy();
        throw error;
    }
    return dataSource;
}

export class DatabaseUnreachableError extends StartupError {
    constructor(cause) {
        super(
            `PostgreSQL can't be reached (${cause.message || cause.code}). Start it, and set DATABASE_URL to its ` +
                'address, as in postgres://USER:PASSWORD@127.0.0.1:5432/waxmark',
        );
    }
}
