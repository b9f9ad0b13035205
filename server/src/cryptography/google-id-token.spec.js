import { errors } from 'jose';
import { describe, expect, it, vi } from 'vitest';

import { verifyGoogleIdToken } from './google-id-token.js';

const ID_TOKEN = ['{"alg":"RS256"}', '{"aud":"ios"}', 'signature']
    .map((part) => Buffer.from(part).toString('base64url'))
    .join('.');

describe('verifying a Google ID token', () => {
    it('refuses it without loading Google’s keys when it is for another app', async () => {
        const keys = vi.fn();

        expect(await verifyGoogleIdToken(ID_TOKEN, { keys, clientIds: ['android'] })).toBeNull();
        expect(keys).not.toHaveBeenCalled();
    });

    it('refuses it when its key is not one of Google’s', async () => {
        const keys = vi.fn().mockRejectedValue(new errors.JWKSNoMatchingKey());

        expect(await verifyGoogleIdToken(ID_TOKEN, { keys, clientIds: ['ios'] })).toBeNull();
    });

    it('does not report it as invalid when Google’s keys cannot be loaded', async () => {
        const keys = vi.fn().mockRejectedValue(new errors.JWKSTimeout());

        await expect(verifyGoogleIdToken(ID_TOKEN, { keys, clientIds: ['ios'] })).rejects.toThrow(errors.JWKSTimeout);
    });
});
