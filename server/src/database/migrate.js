import { MigrationExecutor } from 'typeorm';

import { OperatorError } from '../operator-error.js';
import { acquireTransactionLock } from './transaction-lock.js';

/**
 * Runs pending migrations, and marks a new database with `role` (`development` or `production`). A database with the
 * other role is refused and left unchanged, so that test logins and the movable clock never reach real records.
 */
export async function migrateDatabase(dataSource, role) {
    await dataSource.transaction(async (manager) => {
        // Servers that start together would otherwise run the same migration twice.
        await acquireTransactionLock(manager, 'migrations');
        await new MigrationExecutor(dataSource, manager.queryRunner).executePendingMigrations();

        await manager.query('INSERT INTO installation (role) VALUES ($1) ON CONFLICT DO NOTHING', [role]);
        const [installation] = await manager.query('SELECT role FROM installation');
        if (installation.role !== role) {
            throw new OperatorError(
                `DATABASE_URL names a ${installation.role} database, which a ${role} server must not use.`,
            );
        }
    });
}
