import { listFileUris, readContent } from '@waxmark/test/app/device-mocks.js';
import { Paths } from 'expo-file-system';

import { tokenStore } from './token-store.js';

describe('tokenStore', () => {
    beforeEach(() => tokenStore.saveToken('secret-token'));

    it('loads the token that was saved last', async () => {
        await tokenStore.saveToken('newer-token');
        expect(await tokenStore.loadToken()).toBe('newer-token');
    });

    it('has no token after sign-out', async () => {
        await tokenStore.clearToken();
        expect(await tokenStore.loadToken()).toBeNull();
    });

    it('starts a reinstalled app signed out, although the keychain survives', async () => {
        Paths.document.list().forEach((entry) => entry.delete());
        expect(await tokenStore.loadToken()).toBeNull();
    });

    it('writes the token to no file', () => {
        expect(listFileUris(Paths.document).map(readContent).join('')).toBe('');
    });
});
