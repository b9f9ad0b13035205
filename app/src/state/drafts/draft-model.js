// The shapes of a draft and an item as the phone stores them.

export function buildDraft(fields) {
    return {
        title: '',
        // From the device clock until the server's value replaces it. It only orders the list.
        createdAt: new Date().toISOString(),
        itemIds: [],
        // Items that the user removed and the server may still have.
        removedItemIds: [],
        // Removals that the server has confirmed. A delayed request can still create such an item afterwards.
        deletedItemIds: [],
        // `{ itemId, text }` while the Note screen has unsaved text. `itemId` is absent for a new note.
        unsavedNote: null,
        isOnServer: false,
        hasUnsentTitle: false,
        hasUnsentOrder: false,
        isDiscarded: false,
        // True if the app discarded the draft by itself, which must not delete what another phone has added to it.
        isDiscardedOnlyIfEmpty: false,
        // `{ url, sealHash }` from publishing until the record has checked as sealed. `sealHash` is the one that this
        // phone computed, or null if it learned of the publishing by reading the record.
        publication: null,
        ...fields,
    };
}

export function buildItem(fields) {
    return {
        // `recording`, then `preparing` (its file is being stored and hashed), then `ready`.
        stage: 'ready',
        text: null,
        ticketId: null,
        // The file in the system's cache, until it is stored as `fileName`.
        sourceUri: null,
        // `{ width, height }` from the picker, with which a photo too large to decode is refused.
        sourceSize: null,
        fileName: null,
        mimeType: null,
        bytes: null,
        durationSec: null,
        contentHash: null,
        // True until the server has acknowledged `contentHash`.
        hasUnsentContent: false,
        isFromOtherDevice: false,
        isRetryRequested: false,
        // `{ code, message, canRetry }` for a failure that the server has no row for.
        failure: null,
        // The server's latest reply for this item, without its text.
        server: null,
        ...fields,
    };
}

/** Returns the fields to change on `item` after the server replied with `serverItem`. */
export function buildReplyChanges(item, serverItem) {
    return {
        server: { ...serverItem, text: null },
        hasUnsentContent: item.hasUnsentContent && serverItem.contentHash !== item.contentHash,
    };
}

/** Returns whether this phone holds the content of `item`, so that dropping the item could lose evidence. */
export function hasLocalContent(item) {
    return !item.isFromOtherDevice && item.failure?.canRetry !== false;
}

export function isItemOnServer(item) {
    return item.server !== null;
}

export function isItemRecording(item) {
    return item.stage === 'recording' && hasLocalContent(item);
}

export function isItemFailed(item) {
    return item.failure !== null || (item.server?.uploadState === 'failed' && !item.isRetryRequested);
}

export function isItemDone(item) {
    return item.server?.uploadState === 'done' && item.stage === 'ready' && !item.hasUnsentContent && !item.failure;
}

export function isItemWaiting(item) {
    return !isItemDone(item) && !isItemFailed(item);
}

export function isWaitingForOtherDevice(item) {
    return item.isFromOtherDevice && !isItemDone(item);
}

/** `draft` may be undefined. */
export function isDraftEditable(draft) {
    return draft !== undefined && !draft.isDiscarded && draft.publication === null;
}

/** Returns the items of the draft `recordId` in order, or an empty array if `state` has no such draft. */
export function selectDraftItems(state, recordId) {
    return state.drafts[recordId]?.itemIds.map((itemId) => state.items[itemId]) ?? [];
}
