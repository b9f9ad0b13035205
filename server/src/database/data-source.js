import path from 'node:path';

import { SECOND_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { StartupError } from '../startup-error.js';
import { migrateDatabase } from './migrate.js';
import { CaptureTicket } from './schemas/capture-ticket.schema.js';
import { Item } from './schemas/item.schema.js';
import { PurgeJob } from './schemas/purge-job.schema.js';
import { Record } from './schemas/record.schema.js';
import { Session } from './schemas/session.schema.js';
import { User } from './schemas/user.schema.js';
import { ViewReceipt } from './schemas/view-receipt.schema.js';

/** Connects to PostgreSQL, runs pending migrations, and returns the DataSource. See migrateDatabase for `role`. */
export async function openDatabase({ databaseUrl, role, logger }) {
    const dataSource = new DataSource({
        type: 'postgres',
        url: databaseUrl,
        entities: [CaptureTicket, Item, PurgeJob, Record, Session, User, ViewReceipt],
        migrations: [path.join(import.meta.dirname, 'migrations', '*.js')],
        parseInt8: true,
        installExtensions: false,
        poolSize: 10,
        connectTimeoutMS: 10 * SECOND_MS,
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
