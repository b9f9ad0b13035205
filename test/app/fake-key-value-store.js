/** Android's CursorWindow cannot hold a larger row, so AsyncStorage can write one but never read it back. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

/** Returns the part of AsyncStorage that the app uses, on the disk of the fake `device`. */
export function createFakeKeyValueStore(device) {
    const rows = new Map();

    function readRow(key) {
        if (Buffer.byteLength(rows.get(key) ?? '') > MAX_ROW_BYTES) {
            throw new Error('Row too big to fit into CursorWindow');
        }
        return rows.get(key) ?? null;
    }

    return {
        rows,
        getAllKeys: async () => [...rows.keys()],
        getItem: async (key) => readRow(key),
        multiGet: async (keys) => keys.map((key) => [key, readRow(key)]),
        multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
        async multiSet(entries) {
            if (device.state.isDiskFull) {
                throw new Error('database or disk is full (code 13 SQLITE_FULL)');
            }
            entries.forEach(([key, value]) => rows.set(key, value));
        },
    };
}
