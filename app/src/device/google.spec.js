import '@waxmark/test/app/device-mocks.js';

import { hash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createGoogle } from './google.js';

const google = createGoogle({ clientId: 'client-id' });

function getAuthorizationParams() {
    return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

function buildIdToken(nonce) {
    return `header.${Buffer.from(JSON.stringify({ name: 'Zoë ~~~ ???', nonce })).toString('base64url')}.signature`;
}

function mockRedirect(params) {
    openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
        const query = new URLSearchParams({ state: getAuthorizationParams().state, ...params });
        return { type: 'success', url: `${redirectUri}?${query}` };
    });
}

function mockTokenReply(buildBody) {
    fetch.mockImplementation(async () => ({ headers: new Map(), json: async () => buildBody() }));
}

beforeEach(() => {
    mockRedirect({ code: 'authorization-code' });
    mockTokenReply(() => ({ access_token: 'access', id_token: buildIdToken(getAuthorizationParams().nonce) }));
});

describe('Google sign-in', () => {
    it('gives the ID token of the chosen account', async () => {
        expect(await google.requestIdToken()).toBe(buildIdToken(getAuthorizationParams().nonce));
    });

    it('asks for no more than the address and the name, and returns to the app', async () => {
        await google.requestIdToken();
        expect(getAuthorizationParams()).toMatchObject({
            client_id: 'client-id',
            scope: 'openid email profile',
            redirect_uri: 'com.example.waxmark:/oauthredirect',
        });
    });

    it('exchanges the code with the verifier of its PKCE challenge', async () => {
        await google.requestIdToken();
        const exchange = new URLSearchParams(fetch.mock.lastCall[1].body);
        expect(exchange.get('code')).toBe('authorization-code');
        expect(hash('sha256', exchange.get('code_verifier'), 'base64url')).toBe(
            getAuthorizationParams().code_challenge,
        );
    });

    it('gives null when the user closes the browser', async () => {
        openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
        expect(await google.requestIdToken()).toBeNull();
    });

    it('gives null when the user declines', async () => {
        mockRedirect({ error: 'access_denied' });
        expect(await google.requestIdToken()).toBeNull();
    });

    it('fails on a redirect that belongs to another request', async () => {
        mockRedirect({ code: 'authorization-code', state: 'another-state' });
        await expect(google.requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
    });

    it('fails when the exchange is refused', async () => {
        mockTokenReply(() => ({ error: 'invalid_grant' }));
        await expect(google.requestIdToken()).rejects.toMatchObject({ code: 'invalid_grant' });
    });

    it('fails on a token that belongs to another request', async () => {
        mockTokenReply(() => ({ access_token: 'access', id_token: buildIdToken('another-nonce') }));
        await expect(google.requestIdToken()).rejects.toThrow('nonce');
    });
});
