import { buildReplyChanges } from '../state/drafts/draft-model.js';
import { CONTENT_MISMATCH } from '../state/drafts/failures.js';

/** Refusals that mean that the phone's copy of the draft is out of date. */
export const STALE_DRAFT_CODES = ['not-found', 'record-published', 'items-changed'];

/** Returns whether `item` has a claim, a hash, a text or a retry to send. A recording claims before it has a hash. */
export function hasUnsentChanges(item) {
    const isClaimDue = item.server === null && item.ticketId !== null && item.kind !== 'photo';
    return item.failure === null && (isClaimDue || item.hasUnsentContent || item.isRetryRequested);
}

/** Returns the function that sends everything about an item except its bytes. It is safe to repeat. */
export function createItemSync({ api, draftStore, recordSync }) {
    function requestChange(item) {
        if (item.server === null) {
            const { id, recordId, kind, ticketId } = item;
            return api.createItem({ id, recordId, kind, ticketId: ticketId ?? undefined, ...describeContent(item) });
        }
        return item.hasUnsentContent ? api.updateItem(item.id, describeContent(item)) : api.retryItem(item.id);
    }

    function applyReply(serverItem) {
        const item = draftStore.getItem(serverItem.id);
        if (item) {
            draftStore.updateItem(item.id, { ...buildReplyChanges(item, serverItem), isRetryRequested: false });
        }
    }

    async function handleRefusal(item, { code, message }) {
        // Items that the user has removed may be what still fills the limit on the server.
        if (draftStore.getDraft(item.recordId)?.removedItemIds.length > 0) {
            await recordSync.sendRemovals(item.recordId);
        } else {
            draftStore.updateItem(item.id, { failure: { code, message, canRetry: true }, isRetryRequested: false });
        }
    }

    async function sendItem({ id, recordId }) {
        await recordSync.createRecordIfAbsent(recordId);
        const item = draftStore.getItem(id);
        if (item?.recordId !== recordId || !hasUnsentChanges(item)) {
            return;
        }
        try {
            const serverItem = await requestChange(item);
            applyReply(serverItem);
            // Without this failure, the same content would be sent again without end.
            if (item.server !== null && serverItem.contentHash !== item.contentHash) {
                draftStore.updateItem(id, { failure: CONTENT_MISMATCH });
            }
        } catch (error) {
            if (!error.isRefusal || STALE_DRAFT_CODES.includes(error.code)) {
                throw error;
            }
            await handleRefusal(item, error);
        }
    }

    return { sendItem };
}

function describeContent({ kind, text, contentHash, bytes, mimeType }) {
    if (kind === 'note') {
        return { text };
    }
    return contentHash === null ? {} : { contentHash, bytes, mimeType };
}
