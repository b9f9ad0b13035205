/**
 * Returns the original and the preview of the row `item`, if it has them, as `objects` for hashObjects. A preview's size
 * is not recorded, and is negligible for scheduling and progress.
 */
export function listStoredObjects(item) {
    return [
        { itemId: item.id, key: item.storageKey, bytes: item.bytes ?? 0, expectedHash: item.contentHash },
        { itemId: item.id, key: item.previewKey, bytes: 0, expectedHash: item.previewHash },
    ].filter(({ key }) => key !== null);
}
