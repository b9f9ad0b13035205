import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { hashPassword, verifyPassword } from '../cryptography/passwords.js';
import { User } from '../database/schemas/user.schema.js';
import { CLOCK } from '../injection-tokens.js';
import { KeyedSemaphore } from '../keyed-semaphore.js';
import {
    createAccountExistsMessage,
    createNoAccountMessage,
    createResetMessage,
    createSignUpMessage,
} from '../mail/messages.js';
import { RATE_LIMITS } from './auth-limits.js';
import { MailCodesService, WrongCodeError } from './mail-codes.service.js';
import { RateLimitsService } from './rate-limits.service.js';
import { SessionsService } from './sessions.service.js';
import { SignInError } from './sign-in-error.js';
import { insertUser, lockEmail } from './users.js';

/**
 * Sign-in, sign-up and password reset by e-mail address. An address with an account and one without take the same
 * steps and get the same replies: only the mail differs. `network` is the result of getClientNetwork.
 */
@Injectable()
@Dependencies(DataSource, MailCodesService, SessionsService, RateLimitsService, CLOCK)
export class EmailAuthService {
    #loginSemaphore = new KeyedSemaphore(1);

    constructor(dataSource, mailCodes, sessions, rateLimits, clock) {
        this.dataSource = dataSource;
        this.mailCodes = mailCodes;
        this.sessions = sessions;
        this.rateLimits = rateLimits;
        this.clock = clock;
    }

    /** Returns `{ token, user }`. */
    async logIn({ email, password }, network) {
        await this.rateLimits.consumeQuota(RATE_LIMITS.signInsPerNetwork, network);
        // An attempt counts as wrong until it is verified, so parallel correct ones would exceed the rate limit.
        const passwordHash = await this.#loginSemaphore.runExclusive(`${network} ${email}`, () =>
            this.#verifyCredentials({ email, password }, network),
        );

        return this.dataSource.transaction(async (manager) => {
            await lockEmail(manager, email);
            // Read again: a reset that committed during the comparison must also end this sign-in.
            const user = await manager.findOneBy(User, { email, passwordHash });
            if (!user) {
                throw new SignInError();
            }
            return { user, token: await this.sessions.createSession(manager, user.id) };
        });
    }

    async requestSignUp({ email, password, displayName = '' }, network) {
        // Before the password is hashed, so that a refused request costs little.
        await this.rateLimits.consumeQuota(RATE_LIMITS.signInsPerNetwork, network);
        const passwordHash = await hashPassword(password);
        const hasAccount = await this.dataSource.manager.existsBy(User, { email });
        const createMessage = hasAccount ? createAccountExistsMessage : createSignUpMessage;
        await this.mailCodes.issueCode({
            email,
            purpose: 'sign-up',
            network,
            createMessage,
            passwordHash,
            displayName,
        });
    }

    /** Creates the account, and returns `{ token, user }`. */
    async confirmSignUp({ email, code, password }, network) {
        const mailCode = await this.mailCodes.checkCode({ email, purpose: 'sign-up', code, network });
        const { passwordHash, displayName } = mailCode;
        // Without this, the address's owner could confirm a sign-up that an attacker made with another password.
        if (!(await verifyPassword(passwordHash, password))) {
            throw new WrongCodeError();
        }
        return this.dataSource.transaction(async (manager) => {
            await lockEmail(manager, email);
            await this.mailCodes.consumeCode(manager, mailCode);
            if (await manager.existsBy(User, { email })) {
                throw new WrongCodeError();
            }
            const user = await insertUser(manager, { email, displayName, passwordHash, createdAt: this.clock.now() });
            return { user, token: await this.sessions.createSession(manager, user.id) };
        });
    }

    async requestReset({ email }, network) {
        await this.rateLimits.consumeQuota(RATE_LIMITS.signInsPerNetwork, network);
        const hasAccount = await this.dataSource.manager.existsBy(User, { email });
        const createMessage = hasAccount ? createResetMessage : createNoAccountMessage;
        await this.mailCodes.issueCode({ email, purpose: 'reset', network, createMessage });
    }

    /** Sets the password, revokes every session and resets the rate limits of `email`. Returns `{ token, user }`. */
    async confirmReset({ email, code, password }, network) {
        const mailCode = await this.mailCodes.checkCode({ email, purpose: 'reset', code, network });
        const passwordHash = await hashPassword(password);
        return this.dataSource.transaction(async (manager) => {
            await lockEmail(manager, email);
            await this.mailCodes.consumeCode(manager, mailCode);
            const user = await manager.findOneBy(User, { email });
            if (!user) {
                throw new WrongCodeError();
            }
            await manager.update(User, user.id, { passwordHash });
            await this.sessions.revokeAllSessions(manager, user.id);
            await this.rateLimits.deleteCounters(manager, [email]);
            return { user, token: await this.sessions.createSession(manager, user.id) };
        });
    }

    /** Returns the account's password hash if `password` matches it. Counts a failure and throws otherwise. */
    async #verifyCredentials({ email, password }, network) {
        await this.rateLimits.consumeQuota(RATE_LIMITS.loginsPerEmailAndNetwork, email, network);
        await this.rateLimits.consumeQuota(RATE_LIMITS.loginsPerEmail, email);

        const passwordHash = (await this.dataSource.manager.findOneBy(User, { email }))?.passwordHash;
        if (!(await isPasswordCorrect(passwordHash, password))) {
            throw new SignInError();
        }
        await this.rateLimits.refundQuota(RATE_LIMITS.loginsPerEmailAndNetwork, email, network);
        await this.rateLimits.refundQuota(RATE_LIMITS.loginsPerEmail, email);
        return passwordHash;
    }
}

/** Runs Argon2 once even without a `passwordHash`, so that response time does not reveal who has an account. */
async function isPasswordCorrect(passwordHash, password) {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    return verifyPassword(passwordHash, password);
}
