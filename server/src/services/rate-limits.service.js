import { createHmac } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { formatCount, HOUR_MS, MINUTE_MS, SECOND_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { KeyringService } from '../cryptography/keyring.service.js';
import { KeyedBatcher } from '../database/keyed-batcher.js';
import { ApiError } from '../http/api-error.js';
import { CLOCK } from '../injection-tokens.js';

/** Fixed-window counters that all servers share. Subjects and scopes are stored as HMACs, never as addresses. */
@Injectable()
@Dependencies(DataSource, KeyringService, CLOCK)
export class RateLimitsService {
    #secret;
    #useBatcher = new KeyedBatcher((uses) => this.#addUses(uses));

    constructor(dataSource, keyring, clock) {
        this.dataSource = dataSource;
        this.keyring = keyring;
        this.clock = clock;
    }

    onApplicationBootstrap() {
        this.#secret = this.keyring.deriveSecret('rate-limits');
    }

    /**
     * Counts one use by `subject`, and throws a 429 if that exceeds `maxCount` within `windowMs` of the first use.
     * Each `scope` of a subject has its own counter.
     */
    async consumeQuota({ name, maxCount, windowMs }, subject, scope = '') {
        const key = [this.#hashValue(subject), name, this.#hashValue(scope)];
        const { useCount, remainingMs } = await this.#useBatcher.submitValue(key.join(), { key, windowMs });
        if (useCount > maxCount) {
            throw createRateLimitError(remainingMs);
        }
    }

    /** Subtracts one use. Counting first and refunding on success keeps parallel failures within the limit. */
    async refundQuota({ name, maxCount }, subject, scope = '') {
        await this.dataSource.query(
            `UPDATE rate_limits SET "useCount" = LEAST("useCount", $4) - 1
             WHERE "subjectHash" = $1 AND name = $2 AND "scopeHash" = $3 AND "useCount" > 0`,
            [this.#hashValue(subject), name, this.#hashValue(scope), maxCount],
        );
    }

    /** Deletes every counter of each of `subjects`, in the transaction of `manager`. */
    async deleteCounters(manager, subjects) {
        const subjectHashes = subjects.map((subject) => this.#hashValue(subject));
        await manager.query('DELETE FROM rate_limits WHERE "subjectHash" = ANY($1)', [subjectHashes]);
    }

    /** Adds concurrent `uses` of one counter in one statement, and returns `{ useCount, remainingMs }` for each. */
    async #addUses(uses) {
        const [{ key, windowMs }] = uses;
        const now = this.clock.now();
        const [{ useCount, expiresAt }] = await this.dataSource.query(
            `INSERT INTO rate_limits AS counter ("subjectHash", name, "scopeHash", "useCount", "expiresAt")
             VALUES ($1, $2, $3, $4, $5)
             ON CONFLICT ("subjectHash", name, "scopeHash") DO UPDATE SET
                "useCount" = CASE WHEN counter."expiresAt" > $6 THEN counter."useCount" + $4 ELSE $4 END,
                "expiresAt" = CASE WHEN counter."expiresAt" > $6 THEN counter."expiresAt" ELSE $5 END
             RETURNING "useCount", "expiresAt"`,
            [...key, uses.length, new Date(now.getTime() + windowMs), now],
        );
        const previousCount = useCount - uses.length;
        return uses.map((use, index) => ({ useCount: previousCount + index + 1, remainingMs: expiresAt - now }));
    }

    #hashValue(value) {
        return createHmac('sha256', this.#secret).update(value).digest('hex');
    }
}

function createRateLimitError(remainingMs) {
    const remainingTime =
        remainingMs > HOUR_MS
            ? formatCount(Math.ceil(remainingMs / HOUR_MS), 'hour')
            : formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute');
    return new ApiError(429, 'rate-limited', `Too many tries. Try again in ${remainingTime}.`, {
        retryAfterSec: Math.ceil(remainingMs / SECOND_MS),
    });
}
