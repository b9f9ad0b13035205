import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';

/** Readable while the phone is locked, when iOS wakes the app for an upload, and never restored to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** iOS keeps keychain items when the app is uninstalled, but not files. A token counts only while this one exists. */
const INSTALLATION_MARKER = new File(Paths.document, 'installation-marker');

export const tokenStore = {
    async loadToken() {
        return INSTALLATION_MARKER.exists ? SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS) : null;
    },
    async saveToken(token) {
        await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
        if (!INSTALLATION_MARKER.exists) {
            INSTALLATION_MARKER.create();
        }
    },
    clearToken() {
        return SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    },
};
