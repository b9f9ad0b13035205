import { hash, randomBytes } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { Session } from '../database/schemas/session.schema.js';
import { CLOCK } from '../injection-tokens.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

@Injectable()
@Dependencies(DataSource, CLOCK)
export class SessionsService {
    constructor(dataSource, clock) {
        this.dataSource = dataSource;
        this.clock = clock;
    }

    /** Returns a new bearer token for `userId`. Only its hash is stored. */
    async createSession(userId, lifetimeMs = SESSION_LIFETIME_MS) {
        const token = randomBytes(32).toString('base64url');
        const expiresAt = new Date(this.clock.now().getTime() + lifetimeMs);
        await this.dataSource.manager.insert(Session, { tokenHash: hash('sha256', token), userId, expiresAt });
        return token;
    }

    async findUserByToken(token) {
        const [user] = await this.dataSource.query(
            `SELECT users.* FROM sessions JOIN users ON users.id = sessions."userId"
             WHERE "tokenHash" = $1 AND "expiresAt" > $2`,
            [hash('sha256', token), this.clock.now()],
        );
        return user ?? null;
    }
}
