import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { verifyGoogleIdToken } from '../cryptography/google-id-token.js';
import { MailCode } from '../database/schemas/mail-code.schema.js';
import { User } from '../database/schemas/user.schema.js';
import { ApiError, ServiceUnavailableError } from '../http/api-error.js';
import { CLOCK, GOOGLE_KEYS, SETTINGS } from '../injection-tokens.js';
import { RATE_LIMITS } from './auth-limits.js';
import { RateLimitsService } from './rate-limits.service.js';
import { SessionsService } from './sessions.service.js';
import { SignInError } from './sign-in-error.js';
import { insertUser, lockEmail } from './users.js';

const AUTH_UID_PREFIX = 'google:';

@Injectable()
@Dependencies(DataSource, SessionsService, RateLimitsService, GOOGLE_KEYS, SETTINGS, CLOCK)
export class GoogleAuthService {
    constructor(dataSource, sessions, rateLimits, googleKeys, settings, clock) {
        this.dataSource = dataSource;
        this.sessions = sessions;
        this.rateLimits = rateLimits;
        this.googleKeys = googleKeys;
        this.settings = settings;
        this.clock = clock;
    }

    /** Returns `{ token, user }` for the Google account of `idToken`, and creates the user at its first sign-in. */
    async logIn({ idToken }, network) {
        await this.rateLimits.consumeQuota(RATE_LIMITS.signInsPerNetwork, network);
        const { sub, email, name } = await this.#requireClaims(idToken);
        const authUid = `${AUTH_UID_PREFIX}${sub}`;

        return this.dataSource.transaction(async (manager) => {
            await lockEmail(manager, email);
            const knownUser = await manager.findOneBy(User, { authUid });
            const emailOwner = await manager.findOneBy(User, { email });
            if (!knownUser && !emailOwner) {
                await manager.delete(MailCode, { email, purpose: 'sign-up' });
                await insertUser(manager, { authUid, email, displayName: name, createdAt: this.clock.now() });
            } else if (!knownUser) {
                await linkGoogleAccount(manager, emailOwner, { authUid, name });
            } else if (!emailOwner && !knownUser.passwordHash) {
                // The address changed at Google. Its next holder must not be able to reset this account's password.
                await manager.update(User, knownUser.id, { email });
            }
            const user = await manager.findOneBy(User, { authUid });
            return { user, token: await this.sessions.createSession(manager, user.id) };
        });
    }

    async #requireClaims(idToken) {
        let claims;
        try {
            claims = await verifyGoogleIdToken(idToken, {
                keys: this.googleKeys,
                clientIds: this.settings.googleClientIds,
                now: this.clock.now(),
            });
        } catch (error) {
            throw new ServiceUnavailableError('google-unavailable', error);
        }
        if (!claims) {
            throw new SignInError();
        }
        return claims;
    }
}

/** Both sides have verified the address: a user row exists only once it is verified. */
async function linkGoogleAccount(manager, user, { authUid, name }) {
    if (user.authUid.startsWith(AUTH_UID_PREFIX)) {
        throw new ApiError(
            401,
            'other-google-account',
            'This address is joined to another Google account. Sign in with that one, or with your password.',
        );
    }
    await manager.update(User, user.id, { authUid, displayName: user.displayName || name });
}
