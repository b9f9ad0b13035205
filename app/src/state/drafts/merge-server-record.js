// Merges the server's copy of a record into the phone's. Unsent local edits win, and content that this phone holds is
// never dropped just because the server's copy lacks it.
import { buildDraft, buildItem, buildReplyChanges, hasLocalContent, isItemOnServer } from './draft-model.js';
import { REMOVED_ON_SERVER } from './failures.js';

/** Returns the changes (see applyChanges) that merge the server's draft `record` into `draft` and its `items`. */
export function mergeServerDraft({ draft, items, record }) {
    const recreatedItemIds = record.items.map(({ id }) => id).filter((id) => draft.deletedItemIds.includes(id));
    const removedItemIds = [...new Set([...draft.removedItemIds, ...recreatedItemIds])];
    const serverItems = record.items.filter(({ id }) => !removedItemIds.includes(id));
    const serverItemIds = serverItems.map(({ id }) => id);
    const localItems = new Map(items.map((item) => [item.id, item]));
    const removal = markRemovedOnServer(items.filter((item) => !serverItemIds.includes(item.id)));

    const keptItems = items.filter((item) => !removal.droppedIds.includes(item.id));
    const itemIds = [
        ...(draft.hasUnsentOrder ? keptItems.map(({ id }) => id) : applyServerOrder(keptItems, serverItemIds)),
        ...serverItemIds.filter((id) => !localItems.has(id)),
    ];

    const mergedDraft = {
        ...draft,
        itemIds,
        removedItemIds,
        isOnServer: true,
        createdAt: record.createdAt,
        title: draft.hasUnsentTitle ? draft.title : record.title,
        hasUnsentOrder: itemIds.some((id, index) => id !== serverItemIds[index]),
    };
    const mergedItems = serverItems.map((serverItem) => mergeItem(localItems.get(serverItem.id), serverItem));
    return { drafts: [mergedDraft], items: [...mergedItems, ...removal.items], droppedIds: removal.droppedIds };
}

/** Returns the changes for a `draft` that the server no longer has. It stays while this phone holds any content. */
export function mergeMissingRecord({ draft, items }) {
    if (!items.some(hasLocalContent) && !draft.unsavedNote) {
        return { droppedIds: [draft.id, ...draft.itemIds] };
    }
    const removal = markRemovedOnServer(items);
    const itemIds = draft.itemIds.filter((id) => !removal.droppedIds.includes(id));
    const { id, title, createdAt, unsavedNote } = draft;
    return { ...removal, drafts: [buildDraft({ id, title, createdAt, unsavedNote, itemIds, hasUnsentOrder: true })] };
}

/**
 * Returns the changes for a `draft` that was published with `sealedItems` (`{ id, contentHash }`). Local content that
 * is not among them moves to a new draft.
 */
export function mergePublishedRecord({ draft, items, sealedItems, publication, createId }) {
    const sealedHashes = new Map(sealedItems.map(({ id, contentHash }) => [id, contentHash]));
    const unsealedItems = items.filter((item) => sealedHashes.get(item.id) !== item.contentHash);

    const newDraftId = createId();
    const movedItems = unsealedItems.filter(hasLocalContent).map((item) => ({
        ...markUnsent(item),
        // The id of a note that was edited too late belongs to the published record.
        id: sealedHashes.has(item.id) ? createId() : item.id,
        recordId: newDraftId,
        failure: item.failure?.code === REMOVED_ON_SERVER.code ? null : item.failure,
    }));
    const movedItemIds = movedItems.map(({ id }) => id);
    const unsealedItemIds = unsealedItems.map(({ id }) => id);

    const drafts = [{ ...draft, publication, itemIds: draft.itemIds.filter((id) => !unsealedItemIds.includes(id)) }];
    if (movedItems.length > 0) {
        drafts.unshift(buildDraft({ id: newDraftId, title: draft.title, itemIds: movedItemIds, hasUnsentOrder: true }));
    }
    return { drafts, items: movedItems, droppedIds: unsealedItemIds.filter((id) => !movedItemIds.includes(id)) };
}

function mergeItem(localItem, serverItem) {
    const { id, recordId, kind, text, contentHash, bytes } = serverItem;
    const item = localItem ?? buildItem({ id, recordId, kind, isFromOtherDevice: true });
    const usesServerContent = item.isFromOtherDevice || (kind === 'note' && !item.hasUnsentContent);
    const mergedItem = {
        ...item,
        ...(usesServerContent && { text, contentHash, bytes }),
        ...buildReplyChanges(item, serverItem),
    };
    // Keeping the identity of an unchanged item avoids a redraw and a row write.
    return JSON.stringify(mergedItem) === JSON.stringify(localItem) ? localItem : mergedItem;
}

/** Returns `{ items, droppedIds }` for those of `absentItems` that the server once had. */
function markRemovedOnServer(absentItems) {
    const removedItems = absentItems.filter(isItemOnServer);
    return {
        items: removedItems
            .filter(hasLocalContent)
            .map((item) => ({ ...markUnsent(item), failure: REMOVED_ON_SERVER })),
        droppedIds: removedItems.filter((item) => !hasLocalContent(item)).map(({ id }) => id),
    };
}

function markUnsent(item) {
    return { ...item, server: null, hasUnsentContent: item.contentHash !== null, isRetryRequested: false };
}

/** Returns the ids of `items` with the acknowledged ones in the server's order. The others keep their indexes. */
function applyServerOrder(items, serverItemIds) {
    const acknowledgedIds = new Set(items.filter(isItemOnServer).map(({ id }) => id));
    const orderedIds = serverItemIds.filter((id) => acknowledgedIds.has(id));
    const movableIds = new Set(orderedIds);
    return items.map(({ id }) => (movableIds.has(id) ? orderedIds.shift() : id));
}
