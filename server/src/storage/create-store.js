import { DirectoryStore } from './directory-store.js';

/** Returns the store for `settings.store`. docs/storage.md lists the methods that every store has. */
export async function createStore(storeSettings) {
    if (storeSettings.type === 'directory') {
        return new DirectoryStore(storeSettings.directory);
    }
    // Imported on demand, because every hashing worker would otherwise load the AWS SDK.
    const { S3Store } = await import('./s3-store.js');
    return new S3Store(storeSettings);
}
