/** A write failed because the device has no free space. `message` is shown to the user. */
export class StorageFullError extends Error {
    constructor(options) {
        super('This phone is out of storage. Free up some space, then try again. Your drafts are safe.', options);
        this.name = 'StorageFullError';
        this.code = 'storage-full';
    }
}
