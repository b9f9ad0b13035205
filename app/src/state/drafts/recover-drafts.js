import { buildItem, isDraftEditable } from './draft-model.js';
import { ATTACHING_INTERRUPTED, FILE_MISSING, RECORDING_INTERRUPTED } from './failures.js';
import { parseCaptureFileName } from './file-names.js';

/** Reconciles the rows with the files after a launch. It must complete before anything else stores a file. */
export async function reconcileFiles({ accountId, draftStore, device }) {
    const fileNames = await device.files.listFiles(accountId);
    for (const capture of fileNames.map(parseCaptureFileName).filter(Boolean)) {
        restoreCapture(draftStore, capture);
    }
    for (const item of draftStore.listAllItems().filter(({ stage }) => stage === 'recording')) {
        draftStore.updateItem(item.id, { failure: RECORDING_INTERRUPTED });
    }
    // The other files belong to removed items, or are half-prepared attachments that may still hold a location.
    const linkedFileNames = new Set(draftStore.listAllItems().map((item) => item.fileName));
    for (const fileName of fileNames.filter((name) => !linkedFileNames.has(name))) {
        await device.files.deleteFile(fileName);
    }
    await draftStore.saveIfPossible();
}

/** Links a captured file whose name was not saved to its item, which is created if its row was not saved either. */
function restoreCapture(draftStore, capture) {
    const { id, recordId, fileName } = capture;
    const item = draftStore.getItem(id);
    const draft = draftStore.getDraft(recordId);
    if (item?.fileName === null) {
        draftStore.updateItem(id, { fileName, sourceUri: null, stage: 'preparing' });
    } else if (!item && isDraftEditable(draft) && ![...draft.removedItemIds, ...draft.deletedItemIds].includes(id)) {
        draftStore.applyChanges({
            drafts: [{ ...draft, itemIds: [...draft.itemIds, id], hasUnsentOrder: true }],
            items: [buildItem({ ...capture, stage: 'preparing' })],
        });
    }
}

/** Finishes the items that were `preparing` at a kill. Captures go first, because their hashes have a deadline. */
export async function resumePreparation({ draftStore, itemFiles }) {
    const items = draftStore.listAllItems().filter((item) => item.stage === 'preparing' && !item.failure);
    for (const capture of items.filter((item) => item.ticketId)) {
        await itemFiles.prepareCapture(capture.id);
        const item = draftStore.getItem(capture.id);
        if (item?.fileName === null && item.failure?.code === 'unexpected') {
            // The system emptied the cache before the file could be moved out of it.
            draftStore.updateItem(item.id, { failure: FILE_MISSING });
        }
    }
    for (const attachment of items.filter((item) => !item.ticketId)) {
        await itemFiles
            .prepareItem(attachment.id)
            .catch(() => draftStore.updateItem(attachment.id, { failure: ATTACHING_INTERRUPTED }));
    }
    await draftStore.saveIfPossible();
}
