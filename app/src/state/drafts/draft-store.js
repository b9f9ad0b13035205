import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { indexById, readDraftRows, writeChangedDraftRows } from '../../storage/draft-rows.js';
import { selectDraftItems } from './draft-model.js';

/**
 * Loads one account's drafts from `storage` into a zustand store of `{ drafts, items }`, each keyed by id.
 *
 * Changes apply in memory at once and become durable on `save`. Entities are immutable, and an update of one that no
 * longer exists does nothing, so a late reply cannot restore what the user removed.
 */
export async function loadDraftStore({ storage, device }) {
    let savedState = await readDraftRows(storage);
    const store = createStore(() => linkItemsToDrafts(savedState));
    const saveMutex = new Mutex();

    const getDraft = (recordId) => store.getState().drafts[recordId];
    const getItem = (itemId) => store.getState().items[itemId];
    const listItems = (recordId) => selectDraftItems(store.getState(), recordId);
    const listAllItems = () => Object.values(store.getState().items);

    /** Adds or replaces `drafts` and `items`, and drops the entities with `droppedIds`, in one state change. */
    function applyChanges({ drafts = [], items = [], droppedIds = [] }) {
        store.setState((state) => ({
            drafts: mergeEntities(state.drafts, drafts, droppedIds),
            items: mergeEntities(state.items, items, droppedIds),
        }));
    }

    /** Writes every unsaved change. After a rejection, the next call writes them again. */
    function save() {
        return saveMutex.runExclusive(async () => {
            const state = store.getState();
            await writeChangedDraftRows(storage, savedState, state);
            savedState = state;
        });
    }

    /** For changes that must proceed on a full disk: replies that can be fetched again, and deletions. */
    function saveIfPossible() {
        return save().catch(() => {});
    }

    /** Deletes the files of `droppedItems`. Rows go first, because the next launch deletes a file that has no row. */
    async function deleteFiles(droppedItems) {
        await saveIfPossible();
        // A kill while an item moves to another draft under a new id leaves two rows that name one file.
        const isFileInUse = ({ fileName }) => fileName && listAllItems().some((item) => item.fileName === fileName);
        for (const { fileName, sourceUri } of droppedItems.filter((item) => !isFileInUse(item))) {
            if (fileName) {
                await device.files.deleteFile(fileName);
            } else if (sourceUri) {
                await device.files.deleteTemporaryFile(sourceUri);
            }
        }
        // On a full disk, only this second save has space.
        await saveIfPossible();
    }

    return {
        store,
        getDraft,
        getItem,
        listItems,
        listDrafts: () => Object.values(store.getState().drafts),
        listAllItems,
        applyChanges,
        save,
        saveIfPossible,
        deleteFiles,

        updateDraft(recordId, changes) {
            if (getDraft(recordId)) {
                applyChanges({ drafts: [{ ...getDraft(recordId), ...changes }] });
            }
        },

        updateItem(itemId, changes) {
            if (getItem(itemId)) {
                applyChanges({ items: [{ ...getItem(itemId), ...changes }] });
            }
        },

        /** Removes the draft, its items and their files from the phone. */
        async wipeDraft(recordId) {
            const items = listItems(recordId);
            applyChanges({ droppedIds: [recordId, ...items.map((item) => item.id)] });
            await deleteFiles(items);
        },
    };
}

function mergeEntities(entities, changedEntities, droppedIds) {
    const mergedEntities = { ...entities, ...indexById(changedEntities) };
    for (const id of droppedIds) {
        delete mergedEntities[id];
    }
    return mergedEntities;
}

/** Repairs the result of a save that a kill interrupted, so that every item is listed by exactly one draft. */
function linkItemsToDrafts({ drafts, items }) {
    const linkedItems = {};
    const linkedDrafts = Object.values(drafts).map((draft) => {
        const isListedElsewhere = ({ id, recordId }) => recordId !== draft.id && drafts[recordId]?.itemIds.includes(id);
        const ownItems = draft.itemIds.map((id) => items[id]).filter((item) => item && !isListedElsewhere(item));
        for (const item of ownItems) {
            linkedItems[item.id] = item.recordId === draft.id ? item : { ...item, recordId: draft.id };
        }
        return ownItems.length === draft.itemIds.length ? draft : { ...draft, itemIds: ownItems.map(({ id }) => id) };
    });
    return { drafts: indexById(linkedDrafts), items: linkedItems };
}
