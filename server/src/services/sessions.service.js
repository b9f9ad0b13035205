import { hash, randomBytes } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { Session } from '../database/schemas/session.schema.js';
import { CLOCK } from '../injection-tokens.js';

/** A session expires after this long without use. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Use extends a session at most this often, so that most requests write nothing. */
const EXTENSION_INTERVAL_MS = DAY_MS;

@Injectable()
@Dependencies(DataSource, CLOCK)
export class SessionsService {
    constructor(dataSource, clock) {
        this.dataSource = dataSource;
        this.clock = clock;
    }

    /** Returns a new bearer token for `userId`. Only its hash is stored. */
    async createSession(manager, userId, lifetimeMs = SESSION_LIFETIME_MS) {
        const token = randomBytes(32).toString('base64url');
        const expiresAt = new Date(this.clock.now().getTime() + lifetimeMs);
        await manager.insert(Session, { tokenHash: hashToken(token), userId, expiresAt });
        return token;
    }

    /** Returns the user of `token` and extends the session, or returns null if it is unknown, revoked or expired. */
    async resumeSession(token) {
        const now = this.clock.now();
        const tokenHash = hashToken(token);
        const [row] = await this.dataSource.query(
            `SELECT users.*, sessions."expiresAt" FROM sessions JOIN users ON users.id = sessions."userId"
             WHERE "tokenHash" = $1 AND "expiresAt" > $2`,
            [tokenHash, now],
        );
        if (!row) {
            return null;
        }
        const { expiresAt, ...user } = row;
        const extendedExpiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
        if (extendedExpiresAt - expiresAt >= EXTENSION_INTERVAL_MS) {
            await this.dataSource.manager.update(Session, { tokenHash }, { expiresAt: extendedExpiresAt });
        }
        return user;
    }

    async revokeSession(token) {
        await this.dataSource.manager.delete(Session, { tokenHash: hashToken(token) });
    }

    async revokeAllSessions(manager, userId) {
        await manager.delete(Session, { userId });
    }
}

function hashToken(token) {
    return hash('sha256', token);
}
