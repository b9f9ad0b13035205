import { StorageFullError } from '../device/device-errors.js';

/**
 * Returns JSON rows under `prefix` in `keyValueStore` (AsyncStorage). Android cannot read back a row over 2 MB, so
 * callers store one row per entity and never an unbounded list.
 */
function createRowStorage(keyValueStore, prefix) {
    const buildKey = (name) => `${prefix}${name}`;

    async function listKeys(namePrefix) {
        return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(buildKey(namePrefix)));
    }

    async function removeKeys(keys) {
        if (keys.length > 0) {
            await keyValueStore.multiRemove(keys).catch(throwStorageFull);
        }
    }

    return {
        /** Returns the row's value, or null. */
        async readRow(name) {
            return JSON.parse(await keyValueStore.getItem(buildKey(name)));
        },

        /** Returns the values of all rows whose name starts with `namePrefix`. */
        async readRows(namePrefix) {
            const keys = await listKeys(namePrefix);
            const entries = keys.length > 0 ? await keyValueStore.multiGet(keys) : [];
            return entries.map(([, json]) => JSON.parse(json));
        },

        /** `rows` is an array of `[name, value]`. */
        async writeRows(rows) {
            if (rows.length > 0) {
                const entries = rows.map(([name, value]) => [buildKey(name), JSON.stringify(value)]);
                await keyValueStore.multiSet(entries).catch(throwStorageFull);
            }
        },

        removeRows: (names) => removeKeys(names.map(buildKey)),
        removeAllRows: async () => removeKeys(await listKeys('')),
    };
}

// AsyncStorage has no error codes, and lack of space is the one cause of a failed write that a user can remove.
function throwStorageFull(cause) {
    throw new StorageFullError({ cause });
}

export function createAccountStorage(keyValueStore, accountId) {
    return createRowStorage(keyValueStore, `waxmark/accounts/${accountId}/`);
}

export function createSessionStorage(keyValueStore) {
    return createRowStorage(keyValueStore, 'waxmark/session/');
}
