import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';

const SNAPSHOT_ROW = 'records';

/** About 100 KB, which keeps the row far below Android's limit. */
const SNAPSHOT_RECORD_COUNT = 150;

/** The snapshot renders before any refetch, so a malformed one would crash every launch. It parses as empty. */
const snapshotSchema = z
    .array(
        z.looseObject({
            id: z.string(),
            title: z.string(),
            status: z.enum(['draft', 'published', 'expired']),
            itemCount: z.int(),
            createdAt: z.iso.datetime(),
            expiresAt: z.iso.datetime().nullable(),
            thumbnailUrl: z.string().nullable(),
        }),
    )
    .catch([]);

/** Returns the records of all `pages` of an infinite query's `data`, which may be undefined. */
export function flattenRecordPages(data) {
    return data?.pages.flatMap((page) => page.records) ?? [];
}

/** Owns the react-query entries of the records list, and its snapshot in `storage` for opening offline. */
export async function openRecordsCache({ accountId, api, queryClient, storage, signal }) {
    const listsKey = [accountId, 'records'];
    const buildListKey = (searchText) => [...listsKey, searchText];
    const listCachedRecords = () => flattenRecordPages(queryClient.getQueryData(buildListKey('')));

    async function saveSnapshot() {
        if (!signal.aborted) {
            // On a full disk, no snapshot is better than one that still names a deleted record.
            await storage
                .writeRows([[SNAPSHOT_ROW, listCachedRecords().slice(0, SNAPSHOT_RECORD_COUNT)]])
                .catch(() => storage.removeRows([SNAPSHOT_ROW]))
                .catch(() => {});
        }
    }

    /** Applies `updateRecords(records, isFirstUnfilteredPage)` to each cached page. */
    async function updatePages(updateRecords) {
        // A reply in flight predates this change and would undo it.
        const wasFetching = queryClient.isFetching({ queryKey: listsKey }) > 0;
        await queryClient.cancelQueries({ queryKey: listsKey });
        for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: listsKey })) {
            const pages = data?.pages.map((page, index) => ({
                ...page,
                records: updateRecords(page.records, index === 0 && queryKey.at(-1) === ''),
            }));
            queryClient.setQueryData(queryKey, data && { ...data, pages });
        }
        if (wasFetching) {
            queryClient.invalidateQueries({ queryKey: listsKey });
        }
        await saveSnapshot();
    }

    const snapshot = snapshotSchema.parse(await storage.readRow(SNAPSHOT_ROW));
    queryClient.setQueryDefaults(buildListKey(''), { gcTime: Infinity });
    queryClient.setQueryData(buildListKey(''), {
        pages: [{ records: snapshot, nextCursor: null, isSnapshot: true }],
        pageParams: [null],
    });
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
        const isFetchResult = type === 'updated' && action.type === 'success' && !action.manual;
        if (isFetchResult && query.queryHash === hashKey(buildListKey(''))) {
            saveSnapshot();
        }
    });
    signal.addEventListener('abort', unsubscribe);

    return {
        listCachedRecords,
        findCachedRecord: (recordId) => listCachedRecords().find((record) => record.id === recordId),

        buildListOptions: (searchText) => ({
            queryKey: buildListKey(searchText),
            initialPageParam: null,
            getNextPageParam: (page) => page.nextCursor,
            queryFn: ({ pageParam }) => api.listRecords({ q: searchText || undefined, cursor: pageParam ?? undefined }),
        }),

        /** Keeps only the first page, because a refetch reads every cached page again, one after another. */
        dropLaterPages(searchText) {
            queryClient.setQueryData(
                buildListKey(searchText),
                (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
            );
        },

        /** Replaces the record in every cached list, or adds it to the unfiltered one. */
        putRecord(fullRecord) {
            const record = { ...fullRecord, items: undefined };
            return updatePages((records, isFirstUnfilteredPage) =>
                isFirstUnfilteredPage && !listCachedRecords().some(({ id }) => id === record.id)
                    ? [record, ...records]
                    : records.map((cachedRecord) => (cachedRecord.id === record.id ? record : cachedRecord)),
            );
        },

        removeRecord: (recordId) => updatePages((records) => records.filter((record) => record.id !== recordId)),
    };
}
