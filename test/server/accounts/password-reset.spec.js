import { describe, expect, it } from 'vitest';

import { createEmail, listMails, requestLogin, requestReset, requestSignUp, signUp } from '../../support/accounts.js';
import { ApiClient } from '../../support/api-client.js';
import { useTestServer } from '../../support/use-test-server.js';

describe('password reset', () => {
    const server = useTestServer();

    async function resetPassword(email, password) {
        const confirmation = await requestReset(server, email, password);
        return new ApiClient(server.url, await server.anonymous.requestOk('POST', '/auth/reset', confirmation));
    }

    it('replaces the password', async () => {
        const { user } = await signUp(server);

        await resetPassword(user.email, 'my new password');

        expect((await requestLogin(server, user.email)).status).toBe(401);
        expect((await requestLogin(server, user.email, 'my new password')).body.user.id).toBe(user.id);
    });

    it('ends every other sign-in', async () => {
        const otherDevice = await signUp(server);

        const thisDevice = await resetPassword(otherDevice.user.email);

        expect((await otherDevice.request('GET', '/me')).status).toBe(401);
        expect((await thisDevice.request('GET', '/me')).status).toBe(200);
    });

    it('changes nothing until the code is entered', async () => {
        const client = await signUp(server);

        await requestReset(server, client.user.email);

        expect((await client.request('GET', '/me')).status).toBe(200);
        expect((await requestLogin(server, client.user.email)).status).toBe(200);
    });

    it('lifts the lock-out that the forgotten password caused', async () => {
        const { user } = await signUp(server);
        await Promise.all(Array.from({ length: 11 }, () => requestLogin(server, user.email, 'forgotten')));

        await resetPassword(user.email, 'my new password');

        expect((await requestLogin(server, user.email, 'my new password')).status).toBe(200);
    });

    it('tells an address without an account by mail only', async () => {
        const email = createEmail();

        const reply = await server.anonymous.request('POST', '/auth/forgot', { email });

        expect(reply).toMatchObject({ status: 202, body: '' });
        expect(listMails(server, email)).toMatchObject([{ subject: 'No Waxmark account uses this address' }]);
    });

    it('does not accept a sign-up code', async () => {
        const reply = await server.anonymous.request('POST', '/auth/reset', await requestSignUp(server));

        expect(reply.body.code).toBe('wrong-code');
    });
});
