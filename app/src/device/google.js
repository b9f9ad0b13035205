import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google.js';
import { randomUUID } from 'expo-crypto';

/** Returns the `google` that App takes. It does not use the provider's hook, which swallows a failed exchange. */
export function createGoogle({ clientId }) {
    const redirectUri = `${applicationId}:/oauthredirect`;

    /** Returns Google's ID token, or null if the user cancels. */
    async function requestIdToken() {
        const nonce = randomUUID();
        const request = new AuthRequest({
            clientId,
            redirectUri,
            scopes: ['openid', 'email', 'profile'],
            prompt: Prompt.SelectAccount,
            extraParams: { nonce },
        });
        const result = await request.promptAsync(discovery);
        if (result.type === 'error' && result.error.code !== 'access_denied') {
            throw result.error;
        }
        if (result.type !== 'success') {
            return null;
        }
        const { idToken } = await exchangeCodeAsync(
            { clientId, redirectUri, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
            discovery,
        );
        if (decodeClaims(idToken).nonce !== nonce) {
            throw new Error('The ID token’s nonce does not match the request’s.');
        }
        return idToken;
    }

    return { requestIdToken };
}

/** Does not check the signature, which the server does. */
function decodeClaims(idToken) {
    const base64 = idToken.split('.')[1].replaceAll('-', '+').replaceAll('_', '/');
    return JSON.parse(atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '=')));
}
