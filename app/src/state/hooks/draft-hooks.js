import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@waxmark/core';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import {
    hasLocalContent,
    isDraftEditable,
    isItemDone,
    isItemWaiting,
    isWaitingForOtherDevice,
    selectDraftItems,
} from '../drafts/draft-model.js';
import { DRAFT_NOT_FOUND, DRAFT_PUBLISHED } from '../drafts/failures.js';
import { buildItemView } from '../drafts/item-view.js';
import { selectPublishReadiness } from '../drafts/publish-readiness.js';
import { useAccount, useIsOnline, usePlatform, useTier } from './session-hooks.js';
import { createStableSelector } from './stable-selector.js';

const OTHER_DEVICE_POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useDraftActions() {
    return useAccount().draftActions;
}

/**
 * Returns `{ draft, error, refresh }`, and reads the server's copy on mount. `draft` is
 * `{ id, title, itemIds }`, or null once the record is published or gone, which `error` then says.
 */
export function useDraft(recordId) {
    const { id: accountId, draftStore, draftSync, recordsCache } = useAccount();
    const selectDraft = useMemo(
        () =>
            createStableSelector(({ drafts: { [recordId]: draft } }) =>
                isDraftEditable(draft) ? { id: draft.id, title: draft.title, itemIds: draft.itemIds } : null,
            ),
        [recordId],
    );
    const draft = useStore(draftStore.store, selectDraft);
    const shouldPoll = useStore(draftStore.store, (state) =>
        selectDraftItems(state, recordId).some(isWaitingForOtherDevice),
    );
    const query = useQuery({
        queryKey: [accountId, 'draft', recordId],
        async queryFn() {
            if (draftStore.getDraft(recordId)?.isOnServer !== false) {
                await draftSync.refreshDraft(recordId);
            }
            return null;
        },
        refetchInterval: shouldPoll && OTHER_DEVICE_POLL_INTERVAL_MS,
    });

    if (draft || query.isPending) {
        return { draft, error: null, refresh: query.refetch };
    }
    const isPublished = Boolean(recordsCache.findCachedRecord(recordId)?.url);
    const error = isPublished ? DRAFT_PUBLISHED : (query.error ?? DRAFT_NOT_FOUND);
    return { draft, error, refresh: query.refetch };
}

/** Returns the result of buildItemView, or null once the item is gone. */
export function useDraftItem(itemId) {
    const { api, draftStore, queue } = useAccount();
    const { device } = usePlatform();
    const tier = useTier();
    const isOnline = useIsOnline();
    const item = useStore(draftStore.store, (state) => state.items[itemId]);
    const transfer = useStore(queue.transfers.statusStore, (transfers) => transfers[itemId]);
    return useMemo(
        () => (item ? buildItemView(item, { transfer, tier, isOnline, api, device }) : null),
        [item, transfer, tier, isOnline, api, device],
    );
}

/** Returns the draft's `unsavedNote` as it was when the caller mounted, or null. */
export function useUnsavedNote(recordId) {
    const draft = useAccount().draftStore.getDraft(recordId);
    const [unsavedNote] = useState(isDraftEditable(draft) ? draft.unsavedNote : null);
    return unsavedNote;
}

/** Returns the uploaded fraction of the item's file, from 0 to 1. */
export function useUploadProgress(itemId) {
    return useStore(useAccount().queue.transfers.progressStore, (fractions) => fractions[itemId] ?? 0);
}

/** Returns the result of selectPublishReadiness. */
export function usePublishReadiness(recordId) {
    const tier = useTier();
    const isOnline = useIsOnline();
    const selectReadiness = useMemo(
        () => createStableSelector((state) => selectPublishReadiness(state, { recordId, tier, isOnline })),
        [recordId, tier, isOnline],
    );
    return useStore(useAccount().draftStore.store, selectReadiness);
}

/** Returns how many items exist only on this phone so far. */
export function useWaitingUploadCount() {
    return useStore(useAccount().draftStore.store, (state) => selectUnsentItems(state).length);
}

/** Returns whether the queue has an item to send. A failed item waits for the user, so it does not count. */
export function useHasQueuedUploads() {
    return useStore(useAccount().draftStore.store, (state) => selectUnsentItems(state).some(isItemWaiting));
}

function selectUnsentItems(state) {
    const drafts = Object.values(state.drafts).filter(isDraftEditable);
    const items = drafts.flatMap((draft) => selectDraftItems(state, draft.id));
    return items.filter((item) => hasLocalContent(item) && !isItemDone(item));
}
