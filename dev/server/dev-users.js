import { randomUUID } from 'node:crypto';

import { User } from '@waxmark/server/src/database/schemas/user.schema.js';
import { NotFoundError } from '@waxmark/server/src/http/api-error.js';
import { CLOCK } from '@waxmark/server/src/injection-tokens.js';
import { TiersService } from '@waxmark/server/src/services/tiers.service.js';
import { insertUser } from '@waxmark/server/src/services/users.js';
import { DataSource } from 'typeorm';

/** Returns a new user. Its Pro does not lapse when the clock moves. */
export async function createDevUser(app, { tier, email = `${randomUUID()}@example.com`, displayName, passwordHash }) {
    const { manager } = app.get(DataSource);
    const { id } = await insertUser(manager, { email, displayName, passwordHash, createdAt: app.get(CLOCK).now() });
    return setUserTier(app, id, tier);
}

export async function setUserTier(app, userId, tier) {
    if (!(await app.get(DataSource).manager.existsBy(User, { id: userId }))) {
        throw new NotFoundError('user');
    }
    const tiers = app.get(TiersService);
    return tier === 'pro' ? tiers.grantPro(userId, null) : tiers.revokePro(userId);
}
