import { MEGABYTE } from '@waxmark/core';

import { AppError } from '../app-error.js';
import { buildReplyChanges, isDraftEditable } from '../state/drafts/draft-model.js';
import { FILE_MISSING } from '../state/drafts/failures.js';

// A proxy that buffers requests drops a whole interrupted chunk, and a chunk needs as much free space on the phone.
// So the size halves after a failure and doubles after a success. Common proxies refuse requests over 100 MB.
const MIN_CHUNK_BYTES = MEGABYTE / 2;
const INITIAL_CHUNK_BYTES = 16 * MEGABYTE;
const MAX_CHUNK_BYTES = 64 * MEGABYTE;

export const VERIFICATION_PENDING = { code: 'verification-pending', message: 'The server is checking the file.' };

/** Returns the tasks that send files by tus. A task sends one chunk, so a new photo preempts a long video. */
export function createFileUploader({ api, draftStore, draftSync, device, transfers, congestionGate }) {
    // `{ itemId, offset }` from the reply to the last chunk. Any other attempt asks the server for its offset.
    let continuation = null;
    let chunkBytes = INITIAL_CHUNK_BYTES;

    const isPaused = () => congestionGate.store.getState().isPaused;
    const isCancelled = (item) => isPaused() || !draftStore.getItem(item.id);

    function hasUnsentBytes(item) {
        return (
            item.fileName !== null &&
            item.failure === null &&
            Boolean(item.server?.uploadUrl) &&
            ['pending', 'uploading'].includes(item.server.uploadState) &&
            isDraftEditable(draftStore.getDraft(item.recordId))
        );
    }

    async function sendChunk(item, offset) {
        const length = Math.min(chunkBytes, item.bytes - offset);
        const onProgress = (sentBytes) => transfers.setProgress(item.id, (offset + sentBytes) / item.bytes);
        const abortController = new AbortController();
        function abortIfCancelled() {
            if (isCancelled(item)) {
                abortController.abort();
            }
        }
        const unsubscribeFromDrafts = draftStore.store.subscribe(abortIfCancelled);
        const unsubscribeFromGate = congestionGate.store.subscribe(abortIfCancelled);
        transfers.setStatus(item.id, 'uploading');
        onProgress(0);
        try {
            const chunk = { fileName: item.fileName, offset, length, onProgress, abortController };
            const nextOffset = await api.sendUploadChunk(item.server.uploadUrl, chunk);
            chunkBytes = Math.min(Math.max(chunkBytes, length * 2), MAX_CHUNK_BYTES);
            return nextOffset;
        } catch (error) {
            chunkBytes = Math.max(Math.ceil(length / 2), MIN_CHUNK_BYTES);
            throw error;
        } finally {
            unsubscribeFromDrafts();
            unsubscribeFromGate();
        }
    }

    async function fetchOutcome(itemId) {
        transfers.setStatus(itemId, 'verifying');
        transfers.setProgress(itemId, 1);
        const serverItem = await api.getItem(itemId);
        if (!['done', 'failed'].includes(serverItem.uploadState)) {
            throw new AppError(VERIFICATION_PENDING);
        }
        const item = draftStore.getItem(itemId);
        if (item?.server) {
            draftStore.updateItem(itemId, buildReplyChanges(item, serverItem));
        }
        transfers.removeTransfer(itemId);
    }

    async function continueUpload(item) {
        const knownOffset = continuation?.itemId === item.id ? continuation.offset : null;
        continuation = null;
        let offset = knownOffset ?? (await api.getUploadOffset(item.server.uploadUrl));
        if (offset < item.bytes) {
            if ((await device.files.getSize(item.fileName)) !== item.bytes) {
                draftStore.updateItem(item.id, { failure: FILE_MISSING });
                return;
            }
            if (isCancelled(item)) {
                transfers.removeTransfer(item.id);
                return;
            }
            offset = await sendChunk(item, offset);
        }
        if (offset < item.bytes) {
            continuation = { itemId: item.id, offset };
        } else {
            await fetchOutcome(item.id);
        }
    }

    async function runUploadTask(item) {
        try {
            await continueUpload(item);
        } catch (error) {
            if (isCancelled(item)) {
                transfers.removeTransfer(item.id);
                return;
            }
            // The reply to a HEAD has no body, so its status is the only indication of a change made on another phone.
            if (error.status === 404 || error.status === 409) {
                await draftSync.refreshDraft(item.recordId);
            }
            throw error;
        }
        await draftStore.saveIfPossible();
    }

    function listUploadTasks() {
        if (isPaused()) {
            return [];
        }
        const items = draftStore.listAllItems().filter(hasUnsentBytes);
        const videos = items.filter((item) => item.kind === 'video');
        const smallFiles = items.filter((item) => item.kind !== 'video');
        return [...smallFiles, ...videos].map((item) => ({ key: item.id, run: () => runUploadTask(item) }));
    }

    return { listUploadTasks };
}
