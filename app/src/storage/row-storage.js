import { StorageFullError } from '../device/device-errors.js';

// On iOS, AsyncStorage writes a value over 1,024 characters atomically to its own file. When a value shrinks to that
// length or less, it deletes the file first and then writes its manifest, so a kill or a full disk would lose the row.
const MIN_ROW_LENGTH = 1025;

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
            // On iOS, a kill during a removal can leave a key without its value.
            return entries.map(([, json]) => JSON.parse(json)).filter((value) => value !== null);
        },

        /** `rows` is an array of `[name, value]`. */
        async writeRows(rows) {
            if (rows.length > 0) {
                const entries = rows.map(([name, value]) => [
                    buildKey(name),
                    JSON.stringify(value).padEnd(MIN_ROW_LENGTH),
                ]);
                await keyValueStore.multiSet(entries).catch(throwStorageFull);
            }
        },

        removeRows: (names) => removeKeys(names.map(buildKey)),
        removeAllRowsExcept: async (name) => removeKeys((await listKeys('')).filter((key) => key !== buildKey(name))),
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
