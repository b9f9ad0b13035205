import { describe, expect, it } from 'vitest';

import {
    ACCOUNT_PASSWORD,
    createEmail,
    listMails,
    readMailCode,
    requestLogin,
    requestSignUp,
    signUp,
} from '../../support/accounts.js';
import { useTestServer } from '../../support/use-test-server.js';

describe('sign-up', () => {
    const server = useTestServer();
    const sendRegistration = (body) => server.anonymous.request('POST', '/auth/register', body);
    const sendConfirmation = (body) => server.anonymous.request('POST', '/auth/verify', body);

    it('creates a Free account once the mailed code is entered', async () => {
        const confirmation = await requestSignUp(server, { displayName: 'Flat 4B' });

        const { body } = await sendConfirmation(confirmation);

        expect(body).toEqual({
            token: expect.any(String),
            user: {
                id: expect.any(String),
                displayName: 'Flat 4B',
                email: confirmation.email,
                tier: 'free',
                proExpiresAt: null,
                createdAt: expect.any(String),
            },
        });
    });

    it('does not sign in an address that is not verified', async () => {
        const { email } = await requestSignUp(server);

        expect((await requestLogin(server, email)).status).toBe(401);
    });

    it('ignores the case of an address and the spaces around it', async () => {
        await sendRegistration({ email: ' Tenant@Example.COM ', password: ACCOUNT_PASSWORD });
        const code = readMailCode(server, 'tenant@example.com');

        const { body } = await sendConfirmation({ email: 'TENANT@example.com\n', code, password: ACCOUNT_PASSWORD });

        expect(body.user.email).toBe('tenant@example.com');
    });

    it('replies alike whether or not the address has an account', async () => {
        const { user } = await signUp(server);

        const takenReply = await sendRegistration({ email: user.email, password: ACCOUNT_PASSWORD });
        const unusedReply = await sendRegistration({ email: createEmail(), password: ACCOUNT_PASSWORD });

        expect(takenReply).toMatchObject({ status: 202, body: '' });
        expect(unusedReply).toMatchObject({ status: 202, body: '' });
    });

    it('tells the owner of an existing account, and sends no code', async () => {
        const { user } = await signUp(server);

        const { code } = await requestSignUp(server, { email: user.email });

        expect(code).toBeUndefined();
        expect(listMails(server, user.email)[0].subject).toBe('You already have a Waxmark account');
    });

    it('leaves the password of an existing account unchanged', async () => {
        const { user } = await signUp(server);

        await sendRegistration({ email: user.email, password: 'another password' });

        expect((await requestLogin(server, user.email, 'another password')).status).toBe(401);
        expect((await requestLogin(server, user.email)).status).toBe(200);
    });

    it('never activates the password of an attacker who signed up with the same address', async () => {
        const { email, password } = await requestSignUp(server);
        const { code } = await requestSignUp(server, { email, password: 'the attacker’s password' });

        await sendConfirmation({ email, code, password });

        expect((await requestLogin(server, email, 'the attacker’s password')).status).toBe(401);
    });

    it('creates one account from parallel confirmations', async () => {
        const confirmation = await requestSignUp(server);

        const replies = await Promise.all(Array.from({ length: 4 }, () => sendConfirmation(confirmation)));

        expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400, 400, 400]);
    });

    it('keeps the requester’s text out of the mail', async () => {
        const { email } = await requestSignUp(server, { displayName: 'Visit prize.example' });

        expect(JSON.stringify(listMails(server, email))).not.toContain('prize.example');
    });

    it.each([
        ['a short password', { password: 'short' }, 'password'],
        ['an address with a second header line', { email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
        ['two addresses', { email: 'a@example.com,b@example.com' }, 'email'],
        ['a name with a NUL', { displayName: 'a\0b' }, 'displayName'],
    ])('refuses %s, and names the field', async (description, fields, field) => {
        const reply = await sendRegistration({ email: createEmail(), password: ACCOUNT_PASSWORD, ...fields });

        expect(reply).toMatchObject({ status: 400, body: { code: 'invalid-input', field } });
    });
});
