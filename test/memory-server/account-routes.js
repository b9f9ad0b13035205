import { randomInt } from 'node:crypto';

import { LIMITS, SIGN_IN_FAILED_MESSAGE } from '@waxmark/core';
import { codeConfirmationSchema, forgotPasswordSchema, loginSchema, registrationSchema } from '@waxmark/core/inputs';

import { parseInput, Refusal } from './refusal.js';
import { buildSessionReply, buildUserReply } from './replies.js';

/** An ID token is accepted if it is this prefix followed by an e-mail address. */
export const GOOGLE_TOKEN_PREFIX = 'google:';

/** A proof of purchase is accepted if it starts with this prefix. */
export const PROOF_PREFIX = 'purchase:';

function refuseSignIn() {
    throw new Refusal(401, 'sign-in-failed', SIGN_IN_FAILED_MESSAGE);
}

function sendCode(database, { email, displayName }) {
    database.mails.unshift({ to: email, displayName, code: String(randomInt(1_000_000)).padStart(6, '0') });
    return { status: 202 };
}

function confirmCode({ database, body }) {
    const { email, code, password } = parseInput(codeConfirmationSchema, body);
    const mail = database.mails.find(({ to }) => to === email);
    if (mail?.code !== code || mail.isUsed) {
        throw new Refusal(400, 'wrong-code', 'This code is wrong or no longer works. Check it, or ask for a new one.');
    }
    mail.isUsed = true;
    const user = database.findUserByEmail(email) ?? database.createUser({ email, displayName: mail.displayName });
    user.password = password;
    return { body: buildSessionReply(database, user) };
}

export const PUBLIC_ACCOUNT_ROUTES = {
    'POST /auth/register': ({ database, body }) => sendCode(database, parseInput(registrationSchema, body)),
    'POST /auth/forgot': ({ database, body }) => sendCode(database, parseInput(forgotPasswordSchema, body)),
    'POST /auth/verify': confirmCode,
    'POST /auth/reset': confirmCode,

    'POST /auth/login'({ database, body }) {
        const { email, password } = parseInput(loginSchema, body);
        const user = database.findUserByEmail(email);
        return user?.password === password ? { body: buildSessionReply(database, user) } : refuseSignIn();
    },

    'POST /auth/google'({ database, body }) {
        if (!body.idToken.startsWith(GOOGLE_TOKEN_PREFIX)) {
            refuseSignIn();
        }
        const email = body.idToken.slice(GOOGLE_TOKEN_PREFIX.length);
        return { body: buildSessionReply(database, database.findUserByEmail(email) ?? database.createUser({ email })) };
    },
};

export const ACCOUNT_ROUTES = {
    'GET /me': ({ user }) => ({ body: { user: buildUserReply(user), limits: LIMITS[user.tier] } }),

    'POST /auth/logout'({ database, token }) {
        database.userIdsByToken.delete(token);
        return { status: 204 };
    },

    'DELETE /me'({ database, user }) {
        database.listRecords(user).forEach((record) => database.records.delete(record.id));
        database.users.delete(user.id);
        return { status: 204 };
    },

    'POST /billing/purchases'({ database, user, body }) {
        if (!body.proof.startsWith(PROOF_PREFIX)) {
            throw new Refusal(400, 'purchase-invalid', 'The store did not confirm this purchase.');
        }
        database.setTier(user.id, 'pro');
        return { body: { user: buildUserReply(user) } };
    },
};
