import { createHmac } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { formatCount, MINUTE_MS, SECOND_MS } from '@waxmark/core';
import { Semaphore } from 'async-mutex';
import { DataSource } from 'typeorm';

import { KeyringService } from '../cryptography/keyring.service.js';
import { verifyPassword } from '../cryptography/passwords.js';
import { acquireTransactionLock } from '../database/transaction-lock.js';
import { ApiError } from '../http/api-error.js';
import { CLOCK, LOGGER } from '../injection-tokens.js';
import { KeyedSemaphore } from '../keyed-semaphore.js';
import { ReceiptsService } from './receipts.service.js';

const MAX_FAILURE_COUNT = 5;

/** The time after the latest wrong password at which the count, and with it any lock-out, expires. */
const FAILURE_LIFETIME_MS = 15 * MINUTE_MS;

// Each verification holds a database connection, a libuv thread and 19 MiB.
const MAX_CONCURRENT_VERIFICATIONS = 2;

@Injectable()
@Dependencies(DataSource, KeyringService, ReceiptsService, CLOCK, LOGGER)
export class LinkPasswordsService {
    #secret;
    #networkSemaphore = new KeyedSemaphore(1);
    #verificationSemaphore = new Semaphore(MAX_CONCURRENT_VERIFICATIONS);

    constructor(dataSource, keyring, receipts, clock, logger) {
        this.dataSource = dataSource;
        this.keyring = keyring;
        this.receipts = receipts;
        this.clock = clock;
        this.logger = logger;
    }

    onApplicationBootstrap() {
        this.#secret = this.keyring.deriveSecret('link-password-networks');
    }

    /** Resolves if `password` (empty if none was sent) opens `record` for `viewer`. Throws a 401 or a 429 otherwise. */
    async assertPassword(record, viewer, password) {
        const networkHash = createHmac('sha256', this.#secret).update(record.id).update(viewer.network).digest('hex');
        if (!password) {
            this.#assertNotLocked(await this.#loadFailures(this.dataSource.manager, record.id, networkHash));
            throw new ApiError(401, 'password-required', 'This record needs a password.');
        }
        // Attempts queue in memory, so that those that wait hold no database connection.
        const failures = await this.#networkSemaphore.runExclusive(networkHash, () =>
            this.#verificationSemaphore.runExclusive(() =>
                this.dataSource.transaction((manager) => this.#verifyAttempt(manager, record, networkHash, password)),
            ),
        );
        if (failures === null) {
            return;
        }
        await this.receipts.addReceipt(record.id, viewer, { passwordOk: false });
        this.#assertNotLocked(failures);
        throw new ApiError(401, 'wrong-password', 'That password is not right.', {
            details: { attemptsLeft: MAX_FAILURE_COUNT - failures.failureCount },
        });
    }

    /** Returns null for the right password, and the updated `{ failureCount, expiresAt }` for a wrong one. */
    async #verifyAttempt(manager, record, networkHash, password) {
        // Serializes one network's attempts across servers.
        await acquireTransactionLock(manager, networkHash);
        const earlierFailures = await this.#loadFailures(manager, record.id, networkHash);
        this.#assertNotLocked(earlierFailures);
        if (await this.#matchesPassword(record, password)) {
            return null;
        }
        const failureCount = earlierFailures.failureCount + 1;
        const expiresAt = new Date(this.clock.now().getTime() + FAILURE_LIFETIME_MS);
        await manager.query(
            `INSERT INTO link_password_failures ("recordId", "networkHash", "failureCount", "expiresAt")
             SELECT id, $2, $3, $4 FROM records WHERE id = $1 FOR KEY SHARE
             ON CONFLICT ("recordId", "networkHash") DO UPDATE SET "failureCount" = $3, "expiresAt" = $4`,
            [record.id, networkHash, failureCount, expiresAt],
        );
        return { failureCount, expiresAt };
    }

    /** A damaged hash matches no password, so the record stays locked. */
    async #matchesPassword(record, password) {
        try {
            return await verifyPassword(record.passwordHash, password);
        } catch (error) {
            this.logger.error({ err: error, recordId: record.id }, 'passwordHash could not be verified');
            return false;
        }
    }

    async #loadFailures(manager, recordId, networkHash) {
        const [failures = { failureCount: 0 }] = await manager.query(
            `SELECT "failureCount", "expiresAt" FROM link_password_failures
             WHERE "recordId" = $1 AND "networkHash" = $2 AND "expiresAt" > $3`,
            [recordId, networkHash, this.clock.now()],
        );
        return failures;
    }

    #assertNotLocked({ failureCount, expiresAt }) {
        if (failureCount < MAX_FAILURE_COUNT) {
            return;
        }
        const remainingMs = Math.max(expiresAt - this.clock.now(), SECOND_MS);
        const remainingTime = formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute');
        throw new ApiError(429, 'locked', `Too many wrong passwords. Try again in ${remainingTime}.`, {
            retryAfterSec: Math.ceil(remainingMs / SECOND_MS),
        });
    }
}
