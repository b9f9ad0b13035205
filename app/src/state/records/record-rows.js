import { matchesSearch } from '@waxmark/core';

import { isDraftEditable, isItemFailed, isItemWaiting, selectDraftItems } from '../drafts/draft-model.js';
import { getItemSources } from '../drafts/item-view.js';

/** Returns the rows of the Records list, newest first: `serverRecords` merged with the drafts in `draftState`. */
export function buildRecordRows({ serverRecords, draftState, searchText, api, device }) {
    const serverRows = serverRecords
        .filter((record) => record.status !== 'draft' || !draftState.drafts[record.id])
        .map((record) => ({
            ...record,
            thumbnailSource: api.buildOwnerSource(record.thumbnailUrl),
            waitingCount: 0,
            failedCount: 0,
        }));
    const localRows = Object.values(draftState.drafts)
        .filter((draft) => isDraftEditable(draft) && matchesSearch(draft.title, searchText))
        .map((draft) => buildLocalRow(draft, selectDraftItems(draftState, draft.id), { api, device }));

    const rowsById = new Map([...localRows, ...serverRows].map((row) => [row.id, row]));
    return [...rowsById.values()].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function buildLocalRow({ id, title, createdAt }, items, context) {
    const firstPhoto = items.find((item) => item.kind === 'photo');
    return {
        id,
        title,
        createdAt,
        status: 'draft',
        itemCount: items.length,
        expiresAt: null,
        permanent: false,
        hasPassword: false,
        thumbnailSource: firstPhoto ? getItemSources(firstPhoto, context).thumbnailSource : null,
        waitingCount: items.filter(isItemWaiting).length,
        failedCount: items.filter(isItemFailed).length,
    };
}
