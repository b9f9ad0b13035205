import { findItemCountViolation } from '@waxmark/core';
import { draftTitleSchema, noteSchema } from '@waxmark/core/inputs';

import { AppError } from '../../app-error.js';
import { buildDraft, buildItem, isDraftEditable, isItemOnServer } from './draft-model.js';
import { DRAFT_NOT_FOUND, DRAFT_PUBLISHED } from './failures.js';

/** Far above a note's limit, and low enough that no paste takes the draft's row past Android's 2 MB. */
const MAX_UNSAVED_NOTE_LENGTH = 100_000;

/** Returns the draft `recordId`, or throws if it is published or gone. */
export function getEditableDraft(draftStore, recordId) {
    const draft = draftStore.getDraft(recordId);
    if (!isDraftEditable(draft)) {
        throw new AppError(draft?.publication ? DRAFT_PUBLISHED : DRAFT_NOT_FOUND);
    }
    return draft;
}

/** Returns the user's edits of a draft. They change only the phone's copy; the upload queue sends them. */
export function createDraftEditing({ draftStore, device, getTier }) {
    async function createDraft() {
        const draft = buildDraft({ id: device.createId() });
        draftStore.applyChanges({ drafts: [draft] });
        try {
            await draftStore.save();
        } catch (error) {
            await draftStore.wipeDraft(draft.id);
            throw error;
        }
        return draft.id;
    }

    async function setTitle(recordId, typedTitle) {
        const title = parseInput(draftTitleSchema, typedTitle);
        if (title !== getEditableDraft(draftStore, recordId).title) {
            draftStore.updateDraft(recordId, { title, hasUnsentTitle: true });
        }
        await draftStore.save();
    }

    /** Appends an item in memory and returns its id. The caller saves. */
    function appendItem(recordId, fields) {
        const draft = getEditableDraft(draftStore, recordId);
        const violation = findItemCountViolation(draft.itemIds.length + 1, getTier());
        if (violation) {
            throw new AppError(violation);
        }
        const item = buildItem({ ...fields, id: device.createId(), recordId });
        // The server appends in order of arrival, and this item may arrive before one that is still unsent.
        const hasUnsentOrder = draft.hasUnsentOrder || !draftStore.listItems(recordId).every(isItemOnServer);
        const itemIds = [...draft.itemIds, item.id];
        draftStore.applyChanges({ drafts: [{ ...draft, itemIds, hasUnsentOrder }], items: [item] });
        return item.id;
    }

    /** Appends an item durably and returns its id. If it cannot be saved, the draft is left as it was. */
    async function addItem(recordId, fields) {
        const itemId = appendItem(recordId, fields);
        try {
            await draftStore.save();
        } catch (error) {
            await removeItem(itemId);
            throw error;
        }
        return itemId;
    }

    async function buildNoteContent(typedText) {
        const text = parseInput(noteSchema, typedText);
        return { text, contentHash: await device.hashText(text), hasUnsentContent: true };
    }

    async function addNote(recordId, text) {
        return addItem(recordId, { kind: 'note', ...(await buildNoteContent(text)) });
    }

    async function editNote(itemId, text) {
        const content = await buildNoteContent(text);
        getEditableDraft(draftStore, draftStore.getItem(itemId)?.recordId);
        draftStore.updateItem(itemId, { ...content, isFromOtherDevice: false, failure: null });
        await draftStore.save();
    }

    /** Stores the Note screen's `{ itemId, text }` on the phone alone, so that it survives a kill. Null clears it. */
    async function setUnsavedNote(recordId, note) {
        const unsavedNote = note && { ...note, text: note.text.slice(0, MAX_UNSAVED_NOTE_LENGTH) };
        draftStore.updateDraft(recordId, { unsavedNote });
        await draftStore.saveIfPossible();
    }

    async function moveItem(itemId, toIndex) {
        const draft = getEditableDraft(draftStore, draftStore.getItem(itemId)?.recordId);
        const itemIds = draft.itemIds.filter((id) => id !== itemId);
        itemIds.splice(Math.max(0, toIndex), 0, itemId);
        draftStore.updateDraft(draft.id, { itemIds, hasUnsentOrder: true });
        await draftStore.save();
    }

    async function removeItem(itemId) {
        const item = draftStore.getItem(itemId);
        if (!item) {
            return;
        }
        const draft = getEditableDraft(draftStore, item.recordId);
        // `item.server` does not decide this: the reply to the item's creation may be in flight or lost.
        const mayBeOnServer = item.ticketId !== null || item.stage === 'ready';
        const removedItemIds = mayBeOnServer ? [...draft.removedItemIds, itemId] : draft.removedItemIds;
        draftStore.applyChanges({
            drafts: [{ ...draft, itemIds: draft.itemIds.filter((id) => id !== itemId), removedItemIds }],
            droppedIds: [itemId],
        });
        await draftStore.deleteFiles([item]);
    }

    /** Only the draft's id stays on the phone, until the server has deleted its copy. */
    async function discardDraft(recordId) {
        const { itemIds } = getEditableDraft(draftStore, recordId);
        const items = draftStore.listItems(recordId);
        draftStore.applyChanges({ drafts: [buildDraft({ id: recordId, isDiscarded: true })], droppedIds: itemIds });
        await draftStore.deleteFiles(items);
    }

    async function discardDraftIfEmpty(recordId) {
        const draft = draftStore.getDraft(recordId);
        if (isDraftEditable(draft) && draft.title === '' && draft.itemIds.length === 0 && !draft.unsavedNote) {
            draftStore.updateDraft(recordId, { isDiscarded: true, isDiscardedOnlyIfEmpty: true });
            await draftStore.saveIfPossible();
        }
    }

    return {
        createDraft,
        setTitle,
        appendItem,
        addItem,
        addNote,
        editNote,
        setUnsavedNote,
        moveItem,
        removeItem,
        discardDraft,
        discardDraftIfEmpty,
    };
}

function parseInput(schema, input) {
    const result = schema.safeParse(input);
    if (!result.success) {
        throw new AppError({ code: 'invalid-input', message: result.error.issues[0].message });
    }
    return result.data;
}
