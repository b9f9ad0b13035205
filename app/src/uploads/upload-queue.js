import { MINUTE_MS, SECOND_MS } from '@waxmark/core';

import { convertToAppError } from '../app-error.js';
import { isDraftEditable } from '../state/drafts/draft-model.js';
import { createCongestionGate } from './congestion-gate.js';
import { createFileUploader, VERIFICATION_PENDING } from './file-uploader.js';
import { createTaskLoop } from './task-loop.js';
import { createTransfers } from './transfers.js';

/**
 * Starts sending one account's drafts, until `signal` is aborted. Each kind of work has its own loop, so a claim
 * never waits for an upload in flight, nor for the backoff of anything else.
 */
export function startUploadQueue({ api, draftStore, draftSync, recordChecks, device, environmentStore, signal }) {
    const transfers = createTransfers();
    const congestionGate = createCongestionGate();
    const { runUrgentCall } = congestionGate;
    const fileUploader = createFileUploader({ api, draftStore, draftSync, device, transfers, congestionGate });

    function listClaimTasks() {
        return draftSync.listClaimTasks().map(({ key, run }) => ({ key, run: () => runUrgentCall(run) }));
    }

    function handleTaskError(key, error) {
        const appError = convertToAppError(error, device.crashReports);
        if (draftStore.getItem(key) && appError.code !== VERIFICATION_PENDING.code) {
            transfers.setError(key, appError);
        }
    }

    const loops = [
        // The short backoff lets a claim use a brief return of the signal within its 10 minutes.
        { listTasks: listClaimTasks, maxBackoffMs: 5 * SECOND_MS },
        { listTasks: draftSync.listEditTasks, maxBackoffMs: 30 * SECOND_MS },
        { listTasks: fileUploader.listUploadTasks, maxBackoffMs: 30 * SECOND_MS },
        // A check makes the server hash the whole record.
        { listTasks: recordChecks.listCheckTasks, maxBackoffMs: 15 * MINUTE_MS },
    ].map((options) =>
        createTaskLoop({
            ...options,
            isEnabled: () => environmentStore.getState().isOnline,
            onSuccess: transfers.clearError,
            onError: handleTaskError,
        }),
    );

    function resetBackoff() {
        loops.forEach((loop) => loop.resetBackoff());
    }

    /** Schedules a read of the draft from the server, which is repeated until it succeeds. */
    function requestRefresh(recordId) {
        draftSync.markDraftStale(recordId);
        resetBackoff();
    }

    function refreshAllDrafts() {
        for (const draft of draftStore.listDrafts()) {
            if (isDraftEditable(draft) && draft.isOnServer) {
                draftSync.markDraftStale(draft.id);
            }
        }
        resetBackoff();
    }

    const runPendingTasks = () => loops.forEach((loop) => loop.runPendingTasks());
    const unsubscribe = draftStore.store.subscribe(runPendingTasks);
    congestionGate.store.subscribe(runPendingTasks);
    signal.addEventListener('abort', () => {
        unsubscribe();
        congestionGate.stop();
        loops.forEach((loop) => loop.stop());
    });

    // While the app was closed, another phone may have changed a draft, or a publish request may have completed.
    refreshAllDrafts();

    return { transfers, runUrgentCall, resetBackoff, requestRefresh, refreshAllDrafts };
}
