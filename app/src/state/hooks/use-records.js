import { useInfiniteQuery } from '@tanstack/react-query';
import { matchesSearch } from '@waxmark/core';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { isDraftEditable } from '../drafts/draft-model.js';
import { buildRecordRows } from '../records/record-rows.js';
import { flattenRecordPages } from '../records/records-cache.js';
import { useAccount, usePlatform } from './session-hooks.js';
import { createStableSelector } from './stable-selector.js';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the server's records whose title has `typedSearchText`, page by page, merged with the local drafts. */
export function useRecords(typedSearchText = '') {
    const { api, draftStore, queue, recordsCache, refreshUser } = useAccount();
    const { device } = usePlatform();
    const searchText = useDebouncedValue(typedSearchText.trim(), SEARCH_DEBOUNCE_MS);
    const query = useInfiniteQuery(recordsCache.buildListOptions(searchText));

    // Until the server has answered a search, and when it cannot, the records already on the phone are searched.
    const serverRecords = useMemo(
        () =>
            query.data
                ? flattenRecordPages(query.data)
                : recordsCache.listCachedRecords().filter((record) => matchesSearch(record.title, searchText)),
        [query.data, recordsCache, searchText],
    );
    const selectRows = useMemo(
        () =>
            createStableSelector((draftState) =>
                buildRecordRows({ serverRecords, draftState, searchText, api, device }),
            ),
        [serverRecords, searchText, api, device],
    );
    const records = useStore(draftStore.store, selectRows);

    useEffect(() => {
        for (const record of serverRecords) {
            if (record.status !== 'draft' && isDraftEditable(draftStore.getDraft(record.id))) {
                queue.requestRefresh(record.id);
            }
        }
    }, [serverRecords, draftStore, queue]);

    async function refresh() {
        recordsCache.dropLaterPages(searchText);
        queue.refreshAllDrafts();
        await Promise.all([query.refetch(), refreshUser()]);
    }

    const hasServerReply = query.data !== undefined && !query.data.pages[0].isSnapshot;
    return {
        records,
        isLoading: records.length === 0 && !hasServerReply && !query.isError,
        error: query.error,
        refresh,
        loadMore: () => loadNextPage(query),
        isLoadingMore: query.isFetchingNextPage,
    };
}

export async function loadNextPage(query) {
    if (query.hasNextPage) {
        await query.fetchNextPage({ cancelRefetch: false });
    }
}

function useDebouncedValue(value, delayMs) {
    const [debouncedValue, setDebouncedValue] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setDebouncedValue(value), delayMs);
        return () => clearTimeout(timer);
    }, [value, delayMs]);
    return debouncedValue;
}
