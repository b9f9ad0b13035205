import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@waxmark/core';
import { User } from '@waxmark/server/src/database/schemas/user.schema.js';
import { NotFoundError } from '@waxmark/server/src/http/api-error.js';
import { CLOCK } from '@waxmark/server/src/injection-tokens.js';
import { SessionsService } from '@waxmark/server/src/services/sessions.service.js';
import { TiersService } from '@waxmark/server/src/services/tiers.service.js';
import { insertUser } from '@waxmark/server/src/services/users.js';
import { DataSource } from 'typeorm';

const SESSION_LIFETIME_MS = 1000 * 365 * DAY_MS;

/** Returns `{ token, user }` for a new user. Neither the token nor Pro lapses when the clock moves. */
export async function createDevUser(app, { tier, email = `${randomUUID()}@example.com`, displayName, passwordHash }) {
    const { manager } = app.get(DataSource);
    const { id } = await insertUser(manager, { email, displayName, passwordHash, createdAt: app.get(CLOCK).now() });
    return {
        token: await app.get(SessionsService).createSession(manager, id, SESSION_LIFETIME_MS),
        user: await setUserTier(app, id, tier),
    };
}

export async function setUserTier(app, userId, tier) {
    if (!(await app.get(DataSource).manager.existsBy(User, { id: userId }))) {
        throw new NotFoundError('user');
    }
    const tiers = app.get(TiersService);
    return tier === 'pro' ? tiers.grantPro(userId, null) : tiers.revokePro(userId);
}
