import { ignoreNotFound } from '../network/request-error.js';
import { buildDraft, isDraftEditable, isItemOnServer } from '../state/drafts/draft-model.js';
import { mergeMissingRecord, mergePublishedRecord, mergeServerDraft } from '../state/drafts/merge-server-record.js';

/** Returns the calls that keep a draft's record in sync with the server. Each is safe to repeat. */
export function createRecordSync({ api, draftStore, device, recordsCache }) {
    function acknowledgeTitle(recordId, serverTitle) {
        const draft = draftStore.getDraft(recordId);
        draftStore.updateDraft(recordId, { hasUnsentTitle: draft?.title !== serverTitle });
    }

    async function createRecordIfAbsent(recordId) {
        const draft = draftStore.getDraft(recordId);
        if (isDraftEditable(draft) && !draft.isOnServer) {
            const record = await api.createRecord({ id: recordId, title: draft.title });
            draftStore.updateDraft(recordId, { isOnServer: true, createdAt: record.createdAt });
            acknowledgeTitle(recordId, record.title);
        }
    }

    function isTitleDue(draft) {
        return isDraftEditable(draft) && draft.hasUnsentTitle;
    }

    async function sendTitle(recordId) {
        await createRecordIfAbsent(recordId);
        const draft = draftStore.getDraft(recordId);
        if (isTitleDue(draft)) {
            await api.updateRecord(recordId, { title: draft.title });
            acknowledgeTitle(recordId, draft.title);
        }
    }

    async function sendRemovals(recordId) {
        for (const itemId of draftStore.getDraft(recordId)?.removedItemIds ?? []) {
            await api.deleteItem(itemId).catch(ignoreNotFound);
            const draft = draftStore.getDraft(recordId);
            if (draft) {
                draftStore.updateDraft(recordId, {
                    removedItemIds: draft.removedItemIds.filter((id) => id !== itemId),
                    deletedItemIds: [...draft.deletedItemIds, itemId],
                });
            }
        }
    }

    /** The server takes only an order that names all its items, so it waits until the server has every one. */
    function isOrderDue(draft) {
        return isDraftEditable(draft) && draft.hasUnsentOrder && draftStore.listItems(draft.id).every(isItemOnServer);
    }

    async function sendOrder(recordId) {
        await createRecordIfAbsent(recordId);
        await sendRemovals(recordId);
        const draft = draftStore.getDraft(recordId);
        if (isOrderDue(draft)) {
            await api.updateRecord(recordId, { itemIds: draft.itemIds });
            const hasChangedSince = draftStore.getDraft(recordId)?.itemIds !== draft.itemIds;
            draftStore.updateDraft(recordId, { hasUnsentOrder: hasChangedSince });
        }
    }

    /** A discard can be days old. It must not delete a record that was published meanwhile, on another phone. */
    async function sendDiscard(recordId) {
        const { isDiscardedOnlyIfEmpty, removedItemIds } = draftStore.getDraft(recordId);
        const record = await api.getRecord(recordId).catch(ignoreNotFound);
        const hasUnseenItems = record?.items.some((item) => !removedItemIds.includes(item.id));
        if (record && (record.status !== 'draft' || (isDiscardedOnlyIfEmpty && hasUnseenItems))) {
            await recordsCache.putRecord(record);
        } else {
            if (record) {
                await api.deleteRecord(recordId).catch(ignoreNotFound);
            }
            await recordsCache.removeRecord(recordId);
        }
        await draftStore.wipeDraft(recordId);
    }

    function mergeRecord(draft, record) {
        const items = draftStore.listItems(draft.id);
        if (!record) {
            return draft.isOnServer ? mergeMissingRecord({ draft, items }) : {};
        }
        if (record.status === 'draft') {
            return mergeServerDraft({ draft, items, record });
        }
        const publication = { url: record.url, sealHash: null };
        return mergePublishedRecord({
            draft,
            items,
            sealedItems: record.items,
            publication,
            createId: device.createId,
        });
    }

    /** Reads the record and merges it into the phone's copy, which is created if the draft was made elsewhere. */
    async function refreshDraft(recordId) {
        const record = await api.getRecord(recordId).catch(ignoreNotFound);
        if (!record) {
            await recordsCache.removeRecord(recordId);
        } else if (record.status !== 'draft') {
            await recordsCache.putRecord(record);
        }
        const draft = draftStore.getDraft(recordId);
        if (isDraftEditable(draft)) {
            draftStore.applyChanges(mergeRecord(draft, record));
        } else if (!draft && record?.status === 'draft') {
            draftStore.applyChanges(mergeRecord(buildDraft({ id: recordId }), record));
        }
    }

    return {
        createRecordIfAbsent,
        isTitleDue,
        sendTitle,
        sendRemovals,
        isOrderDue,
        sendOrder,
        sendDiscard,
        refreshDraft,
    };
}
