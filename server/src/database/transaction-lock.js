/** Waits for the PostgreSQL advisory lock `name`, and holds it until the transaction of `manager` ends. */
export async function acquireTransactionLock(manager, name) {
    await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
