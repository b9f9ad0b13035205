import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxmark/core';

export const MAIL_CODE_LIFETIME_MS = 15 * MINUTE_MS;
export const MAX_MAIL_CODE_ATTEMPTS = 5;

/** Arguments of RateLimitsService.consumeQuota. A network can be an office of 600 who all sign up at once. */
export const RATE_LIMITS = {
    signInsPerNetwork: { name: 'sign-ins-per-network', maxCount: 6000, windowMs: 10 * MINUTE_MS },
    // The strict limit is per network, so that an attacker's failed attempts cannot lock the account's owner out.
    loginsPerEmailAndNetwork: { name: 'logins-per-email-and-network', maxCount: 10, windowMs: 15 * MINUTE_MS },
    loginsPerEmail: { name: 'logins-per-email', maxCount: 200, windowMs: HOUR_MS },
    mailsPerNetwork: { name: 'mails-per-network', maxCount: 2000, windowMs: HOUR_MS },
    mailsPerEmail: { name: 'mails-per-email', maxCount: 10, windowMs: HOUR_MS },
    // Each new code brings new attempts, so their total needs a limit of its own.
    codeAttemptsPerEmail: { name: 'code-attempts-per-email', maxCount: 50, windowMs: DAY_MS },
    purchasesPerUser: { name: 'purchases-per-user', maxCount: 60, windowMs: HOUR_MS },
};
