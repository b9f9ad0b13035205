import { DirectoryStore } from './directory-store.js';

/** Returns the store for `settings.store`. docs/storage.md lists the methods that every store has. */
export async function createStore(storeSettings) {
    return new DirectoryStore(storeSettings.directory);
}
