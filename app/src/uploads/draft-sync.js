import { Mutex } from 'async-mutex';

import { isDraftEditable } from '../state/drafts/draft-model.js';
import { createItemSync, hasUnsentChanges, STALE_DRAFT_CODES } from './item-sync.js';
import { createRecordSync } from './record-sync.js';

/**
 * Returns the small calls that keep drafts in sync with the server, as task lists and as functions to await.
 * They run one at a time, so that a read of a record never overlaps a write to it. File bytes never hold the mutex.
 */
export function createDraftSync({ api, draftStore, device, recordsCache }) {
    const recordSync = createRecordSync({ api, draftStore, device, recordsCache });
    const itemSync = createItemSync({ api, draftStore, recordSync });
    const mutex = new Mutex();
    const staleRecordIds = new Set();

    async function runCall(recordId, call) {
        // The server must not learn of an item that a kill could still erase from the phone.
        await draftStore.saveIfPossible();
        try {
            await mutex.runExclusive(() => call(recordId));
        } catch (error) {
            if (STALE_DRAFT_CODES.includes(error.code)) {
                await refreshDraft(recordId);
            }
            throw error;
        } finally {
            await draftStore.saveIfPossible();
        }
    }

    async function refreshDraft(recordId) {
        await runCall(recordId, recordSync.refreshDraft);
        staleRecordIds.delete(recordId);
    }

    function listItemTasks(isIncluded) {
        return draftStore
            .listDrafts()
            .filter(isDraftEditable)
            .flatMap((draft) => draftStore.listItems(draft.id).filter(hasUnsentChanges))
            .filter(isIncluded)
            .map((item) => ({ key: item.id, run: () => runCall(item.recordId, () => itemSync.sendItem(item)) }));
    }

    function listRecordTasks(isIncluded, call) {
        return draftStore
            .listDrafts()
            .filter((draft) => draft.publication === null && isIncluded(draft))
            .map(({ id }) => ({ key: id, run: () => runCall(id, call) }));
    }

    return {
        refreshDraft,
        markDraftStale: (recordId) => staleRecordIds.add(recordId),

        /** Claims and hashes of live captures, which have a deadline. */
        listClaimTasks: () => listItemTasks((item) => item.ticketId !== null),

        listEditTasks: () => [
            ...listRecordTasks((draft) => draft.isDiscarded, recordSync.sendDiscard),
            ...listRecordTasks((draft) => draft.removedItemIds.length > 0, recordSync.sendRemovals),
            ...listItemTasks((item) => item.ticketId === null),
            ...listRecordTasks(recordSync.isTitleDue, recordSync.sendTitle),
            ...listRecordTasks(recordSync.isOrderDue, recordSync.sendOrder),
            ...[...staleRecordIds].map((id) => ({ key: id, run: () => refreshDraft(id) })),
        ],

        async createRecordIfAbsent(recordId) {
            if (!draftStore.getDraft(recordId)?.isOnServer) {
                await runCall(recordId, recordSync.createRecordIfAbsent);
            }
        },

        /** Sends the removals, the title and the order now, without waiting for a backoff. */
        async sendRecordChanges(recordId) {
            await runCall(recordId, recordSync.sendRemovals);
            await runCall(recordId, recordSync.sendTitle);
            await runCall(recordId, recordSync.sendOrder);
        },
    };
}
