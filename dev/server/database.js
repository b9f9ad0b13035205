import { DatabaseUnreachableError } from '@waxmark/server';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/waxmark_dev';

const UNDEFINED_DATABASE = '3D000';
// CREATE DATABASE reports either SQLSTATE when another process creates the same database first.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

/** Returns `databaseUrl` with its database name replaced. */
export function replaceDatabaseName(databaseUrl, databaseName) {
    // Not `new URL`, which rejects the host-less form that Unix sockets use (postgres://user@/name?host=/directory).
    return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export async function runQuery(databaseUrl, sql) {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
    try {
        await client.connect();
    } catch (error) {
        throw error.code === UNDEFINED_DATABASE ? error : new DatabaseUnreachableError(error);
    }
    try {
        return await client.query(sql);
    } finally {
        await client.end();
    }
}

export async function createDatabaseIfAbsent(databaseUrl) {
    try {
        await runQuery(databaseUrl, 'SELECT 1');
    } catch (error) {
        if (error.code !== UNDEFINED_DATABASE) {
            throw error;
        }
        await createDatabase(databaseUrl);
    }
}

export async function dropDatabase(databaseUrl) {
    const sql = `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`;
    await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

async function createDatabase(databaseUrl) {
    const sql = `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`;
    try {
        await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
    } catch (error) {
        if (!DUPLICATE_DATABASE_CODES.includes(error.code)) {
            throw error;
        }
    }
}

export function getDatabaseName(databaseUrl) {
    return new pg.Client(databaseUrl).database;
}

function getDatabaseIdentifier(databaseUrl) {
    return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}
