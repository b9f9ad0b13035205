import { createSessionStorage } from './row-storage.js';

const USER_ROW = 'user';

/** Keeps the token in the secure store, and a copy of its user in `keyValueStore` so that the app opens offline. */
export function createSavedSession({ device, keyValueStore }) {
    const storage = createSessionStorage(keyValueStore);

    // The two stores are not written atomically. `tokenHash` stops one account's user from pairing with another's token.
    async function saveUser({ token, user }) {
        const row = { user, tokenHash: await device.hashText(token) };
        // Sign-in must work on a full disk: publishing or discarding a draft is what frees space.
        await storage.writeRows([[USER_ROW, row]]).catch(() => {});
    }

    return {
        saveUser,

        /** Returns `{ token, user }`, or null if there is no token. `user` is null if none was saved for the token. */
        async load() {
            const [token, row] = await Promise.all([device.tokenStore.loadToken(), storage.readRow(USER_ROW)]);
            if (!token) {
                // A kill during `clear` can leave the row behind.
                await storage.removeRows(row ? [USER_ROW] : []);
                return null;
            }
            return { token, user: row?.tokenHash === (await device.hashText(token)) ? row.user : null };
        },

        async save({ token, user }) {
            await saveUser({ token, user });
            await device.tokenStore.saveToken(token);
        },

        async clear() {
            await device.tokenStore.clearToken();
            await storage.removeRows([USER_ROW]);
        },
    };
}
