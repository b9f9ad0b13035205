import { createDraftEditing } from './draft-editing.js';
import { loadDraftStore } from './draft-store.js';
import { createItemFiles } from './item-files.js';
import { createMediaActions } from './media-actions.js';
import { reconcileFiles, resumePreparation } from './recover-drafts.js';

/** Loads one account's drafts, and returns `{ draftStore, actions }` with every action that needs no connection. */
export async function openLocalDrafts({ accountId, storage, device, getTier }) {
    const draftStore = await loadDraftStore({ storage, device });
    const editing = createDraftEditing({ draftStore, device, getTier });
    const itemFiles = createItemFiles({ accountId, draftStore, device, getTier });

    await reconcileFiles({ accountId, draftStore, device });
    // Not awaited: hashing a long video must not delay the first screen.
    resumePreparation({ draftStore, itemFiles });

    async function retryItem(itemId) {
        const item = draftStore.getItem(itemId);
        if (!item || item.failure?.canRetry === false) {
            return;
        }
        draftStore.updateItem(itemId, { failure: null, isRetryRequested: item.server?.uploadState === 'failed' });
        if (item.failure && item.stage === 'preparing') {
            await itemFiles.prepareCapture(itemId);
        }
        await draftStore.saveIfPossible();
    }

    const { createDraft, setTitle, addNote, editNote, setUnsavedNote, moveItem, removeItem, discardDraft } = editing;
    return {
        draftStore,
        actions: {
            createDraft,
            setTitle,
            addNote,
            editNote,
            setUnsavedNote,
            moveItem,
            removeItem,
            retryItem,
            discardDraft,
            discardDraftIfEmpty: editing.discardDraftIfEmpty,
            ...createMediaActions({ draftStore, editing, itemFiles, device, getTier }),
        },
    };
}
