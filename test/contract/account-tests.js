import { LIMITS } from '@waxmark/core';
import { expect, it } from 'vitest';

import { ACCOUNT_PASSWORD, createEmail, createWrongCode } from '../support/accounts.js';
import { createContractClient } from './contract-client.js';
import { expectRefusal } from './expect-refusal.js';

async function requestSignUp(backend) {
    const anonymous = createContractClient(backend);
    const credentials = { email: createEmail(), password: ACCOUNT_PASSWORD };
    await anonymous.register({ ...credentials, displayName: 'Sam' });
    return { anonymous, credentials, code: backend.readMailCode(credentials.email) };
}

export function defineAccountTests() {
    it('a mailed code creates a Free account', async ({ backend }) => {
        const { anonymous, credentials, code } = await requestSignUp(backend);

        const { token, user } = await anonymous.verifyEmail({ ...credentials, code });

        expect(user).toEqual({
            id: expect.any(String),
            displayName: 'Sam',
            email: credentials.email,
            tier: 'free',
            proExpiresAt: null,
            createdAt: expect.any(String),
        });
        expect(await createContractClient(backend, token).getAccount()).toEqual({ user, limits: LIMITS.free });
    });

    it('a wrong code is refused', async ({ backend }) => {
        const { anonymous, credentials, code } = await requestSignUp(backend);

        await expectRefusal(anonymous.verifyEmail({ ...credentials, code: createWrongCode(code) }), 400, 'wrong-code');
    });

    it('after a reset only the new password signs in', async ({ backend }) => {
        const { anonymous, credentials, code } = await requestSignUp(backend);
        await anonymous.verifyEmail({ ...credentials, code });
        const newCredentials = { email: credentials.email, password: 'a brand new password' };

        await anonymous.requestPasswordReset({ email: credentials.email });
        await anonymous.resetPassword({ ...newCredentials, code: backend.readMailCode(credentials.email) });

        await expectRefusal(anonymous.signInWithPassword(credentials), 401, 'sign-in-failed');
        expect(await anonymous.signInWithPassword(newCredentials)).toHaveProperty('token');
    });

    it('a forged Google token is refused', async ({ backend }) => {
        await expectRefusal(createContractClient(backend).signInWithGoogle('forged'), 401, 'sign-in-failed');
    });

    it.for(['signOut', 'deleteAccount'])('%s ends the session', async (callName, { client }) => {
        await client[callName]();

        await expectRefusal(client.getAccount(), 401, 'unauthorized');
    });

    it('a confirmed purchase gives Pro', async ({ backend, client }) => {
        const { user } = await client.submitPurchase(backend.createProof());

        expect(user).toMatchObject({ tier: 'pro', proExpiresAt: expect.any(String) });
    });

    it('a forged purchase is refused', async ({ client }) => {
        await expectRefusal(client.submitPurchase('forged'), 400, 'purchase-invalid');
    });

    it('another account’s record and item are not found', async ({ backend, client, recordId }) => {
        const note = await client.addNote(recordId);
        const otherClient = createContractClient(backend, (await backend.createSession('pro')).token);

        await expectRefusal(otherClient.getRecord(recordId), 404, 'not-found');
        await expectRefusal(otherClient.createRecord({ id: recordId }), 404, 'not-found');
        await expectRefusal(otherClient.addNote(recordId), 404, 'not-found');
        await expectRefusal(otherClient.deleteItem(note.id), 404, 'not-found');
    });
}
