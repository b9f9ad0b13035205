import { randomUUID } from 'node:crypto';

import { User } from '../database/schemas/user.schema.js';
import { acquireTransactionLock } from '../database/transaction-lock.js';
import { SignInError } from './sign-in-error.js';

/** Inserts a Free user and returns its row. `authUid` is given for a Google account. */
export async function insertUser(manager, { email, displayName = '', passwordHash = null, authUid, createdAt }) {
    const id = randomUUID();
    await manager.insert(User, {
        id,
        authUid: authUid ?? `email:${id}`,
        displayName,
        email,
        passwordHash,
        tier: 'free',
        createdAt,
    });
    return manager.findOneBy(User, { id });
}

/** Returns the user's row, locked FOR UPDATE. Throws a 401 if the account was deleted during the request. */
export async function lockUser(manager, id) {
    const user = await manager.findOne(User, { where: { id }, lock: { mode: 'pessimistic_write' } });
    if (!user) {
        throw new SignInError('unauthorized');
    }
    return user;
}

/** Serializes sign-ins, resets and deletions for `email`. A row lock cannot, because the row may not exist yet. */
export async function lockEmail(manager, email) {
    await acquireTransactionLock(manager, `email:${email}`);
}
