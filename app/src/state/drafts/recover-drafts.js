import { ATTACHING_INTERRUPTED, RECORDING_INTERRUPTED } from './failures.js';
import { buildFileBaseName } from './item-files.js';

/** Reconciles the rows with the files after a launch. It must complete before anything else stores a file. */
export async function reconcileFiles({ accountId, draftStore, device }) {
    const unlinkedFileNames = new Set(await device.files.listFiles(accountId));
    for (const item of draftStore.listAllItems()) {
        if (item.stage === 'recording') {
            draftStore.updateItem(item.id, { failure: RECORDING_INTERRUPTED });
        }
        if (item.stage === 'preparing' && item.ticketId && !item.fileName) {
            // The kill may have come between moving the captured file and saving its name.
            const baseName = buildFileBaseName(accountId, item.id);
            const fileName = [...unlinkedFileNames].find((name) => name.startsWith(baseName));
            if (fileName) {
                draftStore.updateItem(item.id, { fileName, sourceUri: null });
            }
        }
        unlinkedFileNames.delete(draftStore.getItem(item.id).fileName);
    }
    // These belong to removed items, or are half-prepared attachments that may still hold a location.
    for (const fileName of unlinkedFileNames) {
        await device.files.deleteFile(fileName);
    }
    await draftStore.saveIfPossible();
}

/** Finishes the items that were `preparing` at a kill. Captures go first, because their hashes have a deadline. */
export async function resumePreparation({ draftStore, itemFiles }) {
    const items = draftStore.listAllItems().filter((item) => item.stage === 'preparing' && !item.failure);
    for (const capture of items.filter((item) => item.ticketId)) {
        await itemFiles.prepareCapture(capture.id);
    }
    for (const attachment of items.filter((item) => !item.ticketId)) {
        await itemFiles
            .prepareItem(attachment.id)
            .catch(() => draftStore.updateItem(attachment.id, { failure: ATTACHING_INTERRUPTED }));
    }
    await draftStore.saveIfPossible();
}
