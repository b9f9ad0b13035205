import { createHmac, randomInt } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { KeyringService } from '../cryptography/keyring.service.js';
import { MailCode } from '../database/schemas/mail-code.schema.js';
import { ApiError, DEFAULT_RETRY_AFTER_SEC } from '../http/api-error.js';
import { CLOCK } from '../injection-tokens.js';
import { MailerService } from '../mail/mailer.service.js';
import { MAIL_CODE_LIFETIME_MS, MAX_MAIL_CODE_ATTEMPTS, RATE_LIMITS } from './auth-limits.js';
import { RateLimitsService } from './rate-limits.service.js';

/** The same for a wrong, expired, exhausted or absent code, so that a reply does not reveal who has an account. */
export class WrongCodeError extends ApiError {
    constructor() {
        super(400, 'wrong-code', 'This code is wrong or no longer works. Check it, or ask for a new one.');
    }
}

/** Issues and checks the six-digit codes. An address has at most one code per `purpose` (`sign-up` or `reset`). */
@Injectable()
@Dependencies(DataSource, MailerService, RateLimitsService, KeyringService, CLOCK)
export class MailCodesService {
    constructor(dataSource, mailer, rateLimits, keyring, clock) {
        this.dataSource = dataSource;
        this.mailer = mailer;
        this.rateLimits = rateLimits;
        this.keyring = keyring;
        this.clock = clock;
    }

    /** Mails `createMessage(code)` to `email`, then stores the code with the `passwordHash` and `displayName` given. */
    async issueCode({ email, purpose, network, createMessage, passwordHash = null, displayName = null }) {
        await this.rateLimits.consumeQuota(RATE_LIMITS.mailsPerNetwork, network);
        await this.rateLimits.consumeQuota(RATE_LIMITS.mailsPerEmail, email);

        const code = String(randomInt(1_000_000)).padStart(6, '0');
        try {
            await this.mailer.sendMail(email, createMessage(code));
        } catch (error) {
            await this.rateLimits.refundQuota(RATE_LIMITS.mailsPerNetwork, network);
            await this.rateLimits.refundQuota(RATE_LIMITS.mailsPerEmail, email);
            throw new ApiError(
                503,
                'mail-unavailable',
                'The e-mail could not be sent. Check the address, and try again in a moment.',
                { retryAfterSec: DEFAULT_RETRY_AFTER_SEC, cause: error },
            );
        }

        // Stored after sending, so that a failed mail leaves the previous code valid.
        const expiresAt = new Date(this.clock.now().getTime() + MAIL_CODE_LIFETIME_MS);
        const codeHash = this.#hashCode({ email, purpose, code });
        await this.dataSource.manager.upsert(
            MailCode,
            { email, purpose, codeHash, attemptCount: 0, passwordHash, displayName, expiresAt },
            ['email', 'purpose'],
        );
    }

    /** Uses one attempt, and returns the stored row if `code` matches. Throws WrongCodeError otherwise. */
    async checkCode({ email, purpose, code, network }) {
        await this.rateLimits.consumeQuota(RATE_LIMITS.signInsPerNetwork, network);
        // The attempt is counted before the comparison, in one statement, so that parallel guesses gain nothing.
        const [[mailCode]] = await this.dataSource.query(
            `UPDATE mail_codes SET "attemptCount" = "attemptCount" + 1
             WHERE email = $1 AND purpose = $2 AND "attemptCount" < $3 AND "expiresAt" > $4
             RETURNING *`,
            [email, purpose, MAX_MAIL_CODE_ATTEMPTS, this.clock.now()],
        );
        if (!mailCode) {
            throw new WrongCodeError();
        }
        await this.rateLimits.consumeQuota(RATE_LIMITS.codeAttemptsPerEmail, email);
        if (mailCode.codeHash !== this.#hashCode({ email, purpose, code })) {
            throw new WrongCodeError();
        }
        return mailCode;
    }

    /** Deletes a checked code in the transaction of `manager`. Throws WrongCodeError if another request used it. */
    async consumeCode(manager, { email, purpose, codeHash }) {
        const { affected } = await manager.delete(MailCode, { email, purpose, codeHash });
        if (affected === 0) {
            throw new WrongCodeError();
        }
    }

    /** Keyed, because an unkeyed hash of one of a million codes could be reversed by whoever reads the database. */
    #hashCode({ email, purpose, code }) {
        const secret = this.keyring.deriveSecret('mail-codes');
        return createHmac('sha256', secret).update(`${purpose}:${code}:${email}`).digest('hex');
    }
}
