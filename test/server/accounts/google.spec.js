import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createLocalGoogle } from '@waxmark/dev/server/local-google.js';
import { describe, expect, it } from 'vitest';

import { createEmail, requestLogin, requestSignUp, signUp } from '../../support/accounts.js';
import { createFrozenClock } from '../../support/frozen-clock.js';
import { useTestServer } from '../../support/use-test-server.js';

const REFUSAL = { status: 401, body: { code: 'sign-in-failed', message: 'Sign-in failed, try again' } };

describe('sign-in with Google', () => {
    const server = useTestServer({ clock: createFrozenClock(), environment: { GOOGLE_CLIENT_IDS: 'ios, android' } });
    const signIdToken = (claims) => server.localGoogle.signIdToken({ email: createEmail(), ...claims });
    const sendIdToken = (idToken) => server.anonymous.request('POST', '/auth/google', { idToken });
    const logInWithClaims = async (claims) => sendIdToken(await signIdToken(claims));

    it('creates a Free account at the first sign-in', async () => {
        const { body } = await logInWithClaims({ email: 'Courier@Example.com', name: 'Van 7' });

        expect(body.user).toMatchObject({ email: 'courier@example.com', displayName: 'Van 7', tier: 'free' });
    });

    it('creates one account from parallel first sign-ins', async () => {
        const idToken = await signIdToken();

        const replies = await Promise.all(Array.from({ length: 5 }, () => sendIdToken(idToken)));

        expect(new Set(replies.map((reply) => reply.body.user.id)).size).toBe(1);
    });

    it('accepts a token for any of the client ids', async () => {
        expect((await logInWithClaims({ aud: 'android' })).status).toBe(200);
    });

    it('signs in without a name that cannot be stored', async () => {
        expect((await logInWithClaims({ name: 'a\0b' })).body.user.displayName).toBe('');
    });

    it.each([
        ['another issuer', { iss: 'https://accounts.example.com' }],
        ['another audience', { aud: 'another-app' }],
        ['no audience', { aud: undefined }],
        ['no expiry', { exp: undefined }],
        ['no subject', { sub: undefined }],
        ['an unverified address', { email_verified: false }],
    ])('refuses a token with %s', async (description, claims) => {
        expect(await logInWithClaims(claims)).toMatchObject(REFUSAL);
    });

    it('refuses an expired token', async () => {
        const idToken = await signIdToken();

        await server.advanceClock(3600);

        expect(await sendIdToken(idToken)).toMatchObject(REFUSAL);
    });

    it('refuses a token signed with another key', async () => {
        const keyFile = path.join(server.installation.directory, 'other-google-key.pem');
        const otherGoogle = createLocalGoogle({ keyFile, clientId: 'ios', clock: server.clock });

        expect(await sendIdToken(await otherGoogle.signIdToken({ email: createEmail() }))).toMatchObject(REFUSAL);
    });

    it('refuses an unsigned token', async () => {
        const [, payload] = (await signIdToken()).split('.');
        const header = Buffer.from('{"alg":"none"}').toString('base64url');

        expect(await sendIdToken(`${header}.${payload}.`)).toMatchObject(REFUSAL);
    });

    it.each(['', 'not a token', 'a.b.c'])('refuses the malformed token "%s"', async (idToken) => {
        expect(await sendIdToken(idToken)).toMatchObject(REFUSAL);
    });

    it('keeps the account when its address changes at Google', async () => {
        const sub = randomUUID();
        const { user } = (await logInWithClaims({ sub })).body;

        const { body } = await logInWithClaims({ sub, email: 'renamed@example.com' });

        expect(body.user).toMatchObject({ id: user.id, email: 'renamed@example.com' });
    });

    it('does not give the account to another Google account with the same address', async () => {
        const email = createEmail();
        await logInWithClaims({ email, sub: randomUUID() });

        const reply = await logInWithClaims({ email, sub: randomUUID() });

        expect(reply).toMatchObject({ status: 401, body: { code: 'other-google-account' } });
    });

    it('joins a verified e-mail account, whose password keeps working', async () => {
        const { user } = await signUp(server);

        const { body } = await logInWithClaims({ email: user.email });

        expect(body.user.id).toBe(user.id);
        expect((await requestLogin(server, user.email)).body.user.id).toBe(user.id);
    });

    it('discards an unverified sign-up for the same address', async () => {
        const confirmation = await requestSignUp(server);

        await logInWithClaims({ email: confirmation.email });

        expect((await server.anonymous.request('POST', '/auth/verify', confirmation)).status).toBe(400);
        expect((await requestLogin(server, confirmation.email)).status).toBe(401);
    });
});
