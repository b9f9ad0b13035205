import { convertToAppError } from '../../app-error.js';
import { FileRefusedError } from '../../capture/file-refused-error.js';
import { prepareAttachment } from '../../capture/prepare-attachment.js';
import { processCapturedFile } from '../../capture/process-captured-file.js';
import { buildFileBaseName } from './file-names.js';

/** Returns the steps that take a `preparing` item's file from the cache to the app's documents, and hash it. */
export function createItemFiles({ accountId, draftStore, device, getTier }) {
    async function storeFile(item) {
        const { id, ticketId, sourceUri, sourceSize } = item;
        const baseName = buildFileBaseName(accountId, item);
        const file = ticketId
            ? { fileName: await device.files.adoptFile(sourceUri, baseName) }
            : await prepareAttachment(device, { asset: { uri: sourceUri, ...sourceSize }, tier: getTier(), baseName });
        if (draftStore.getItem(id)) {
            draftStore.updateItem(id, { ...file, sourceUri: null });
        } else {
            await device.files.deleteFile(file.fileName);
        }
    }

    async function hashStoredFile({ id, kind, ticketId, fileName }) {
        const description = ticketId ? await processCapturedFile(device, { fileName, kind }) : {};
        const contentHash = await device.hashFile(fileName);
        draftStore.updateItem(id, { ...description, contentHash, hasUnsentContent: true, stage: 'ready' });
    }

    /** Continues from the item's last completed step. The user may remove the item during any of them. */
    async function prepareItem(itemId) {
        const item = draftStore.getItem(itemId);
        if (item?.fileName === null) {
            await storeFile(item);
            // The next launch deletes an attachment that no row names, so the row is durable before the hash is sent.
            await (item.ticketId ? draftStore.saveIfPossible() : draftStore.save());
        }
        if (draftStore.getItem(itemId)) {
            await hashStoredFile(draftStore.getItem(itemId));
            await draftStore.saveIfPossible();
        }
    }

    /** Like prepareItem, but a failure stays on the item: a capture cannot be picked again from the library. */
    async function prepareCapture(itemId) {
        try {
            await prepareItem(itemId);
        } catch (error) {
            if (draftStore.getItem(itemId)) {
                const { code, message } = convertToAppError(error, device.crashReports);
                const canRetry = !(error instanceof FileRefusedError);
                draftStore.updateItem(itemId, { failure: { code, message, canRetry } });
                await draftStore.saveIfPossible();
            }
        }
    }

    return { prepareItem, prepareCapture };
}
