import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@waxmark/core';
import { useId } from 'react';

import { useAccount, useIsOnline, useTier } from './session-hooks.js';
import { loadNextPage } from './use-records.js';

/** The media addresses in a check's reply last an hour. */
const RECHECK_INTERVAL_MS = 55 * MINUTE_MS;

export function useRecordActions() {
    return useAccount().recordActions;
}

/** Returns `{ record, error, refresh }`. Until the server answers, `record` is the list's copy. */
export function useRecord(recordId) {
    const { id: accountId, api, recordsCache } = useAccount();
    const query = useQuery({
        queryKey: [accountId, 'record', recordId],
        async queryFn() {
            try {
                return await api.getRecord(recordId);
            } catch (error) {
                if (error.code === 'not-found') {
                    await recordsCache.removeRecord(recordId);
                }
                throw error;
            }
        },
    });
    const isDeleted = query.error?.code === 'not-found';
    const record = isDeleted ? null : (query.data ?? recordsCache.findCachedRecord(recordId) ?? null);
    return { record, error: query.error, refresh: query.refetch };
}

/** Returns `{ isChecking, error, result, recheck }`. `result` only ever comes from this caller's latest check. */
export function useRecordCheck(recordId) {
    const { checkRecord } = useRecordActions();
    const isOnline = useIsOnline();
    const query = useQuery({
        // The id keeps callers from sharing a verdict. The key is outside the account's, whose queries all refetch
        // when the app resumes: a check is costly, and would interrupt playback.
        queryKey: ['check', recordId, useId()],
        queryFn: () => checkRecord(recordId),
        // A check that failed offline is disabled until the connection returns, which runs it again.
        enabled: ({ state }) => isOnline || state.status !== 'error',
        refetchInterval: RECHECK_INTERVAL_MS,
    });
    return {
        isChecking: query.isFetching,
        error: query.isFetching ? null : query.error,
        result: query.isFetching || query.isError ? null : (query.data ?? null),
        recheck: query.refetch,
    };
}

/** Returns the record's opens, or with `passwordOk: false` its wrong passwords, newest first. Idle without Pro. */
export function useReceipts(recordId, { passwordOk }) {
    const { id: accountId, api } = useAccount();
    const query = useInfiniteQuery({
        queryKey: [accountId, 'receipts', recordId, passwordOk],
        queryFn: ({ pageParam }) => api.listReceipts(recordId, { passwordOk, cursor: pageParam ?? undefined }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        enabled: useTier() === 'pro',
    });
    const pages = query.data?.pages ?? [];
    return {
        receipts: pages.flatMap((page) => page.receipts),
        openCount: pages[0]?.openCount ?? 0,
        wrongPasswordCount: pages[0]?.wrongPasswordCount ?? 0,
        isLoading: query.isLoading,
        error: query.error,
        loadMore: () => loadNextPage(query),
        isLoadingMore: query.isFetchingNextPage,
        refresh: query.refetch,
    };
}
