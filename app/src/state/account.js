import { convertToAppError, guardActions } from '../app-error.js';
import { createApi } from '../network/api.js';
import { createDraftSync } from '../uploads/draft-sync.js';
import { startUploadQueue } from '../uploads/upload-queue.js';
import { createPurchases } from './purchases.js';
import { createPublishing } from './records/publishing.js';
import { createRecordActions } from './records/record-actions.js';
import { createRecordChecks } from './records/record-checks.js';
import { openRecordsCache } from './records/records-cache.js';

/** Connects `localAccount` to the server with `token`, and returns everything that the signed-in screens use. */
export async function connectAccount({ context, localAccount, token, onUserChange, onUnauthorized }) {
    const { apiUrl, device, billing, queryClient, environmentStore } = context;
    const { storage, userStore, getTier, draftStore } = localAccount;
    const accountId = userStore.getState().id;
    const abortController = new AbortController();
    const { signal } = abortController;

    const api = createApi({ apiUrl, device, token, signal, onUnauthorized });
    const recordsCache = await openRecordsCache({ accountId, api, queryClient, storage, signal });
    const dependencies = { api, device, draftStore, recordsCache, environmentStore };
    const draftSync = createDraftSync(dependencies);
    const recordChecks = createRecordChecks({ ...dependencies, draftSync, storage });
    const queue = startUploadQueue({ ...dependencies, draftSync, recordChecks, signal });
    const { publishDraft } = createPublishing({ ...dependencies, draftSync, recordChecks, queue, getTier });
    const { submitPendingProof, ...billingActions } = createPurchases({ api, billing, storage, device, setUser });

    function setUser(user) {
        if (!signal.aborted) {
            const hasTierChanged = user.tier !== getTier();
            userStore.setState(user, true);
            onUserChange(user);
            if (hasTierChanged) {
                // A change of tier moves the expiry of published links.
                queryClient.invalidateQueries({ queryKey: [accountId] });
            }
        }
    }

    /** Never rejects: the saved user stays in use until a later call succeeds. */
    async function refreshUser() {
        try {
            const wasDeletionRequested = await localAccount.isDeletionRequested();
            setUser((await api.getAccount()).user);
            if (wasDeletionRequested) {
                await localAccount.clearDeletionRequest();
            }
            await submitPendingProof();
        } catch (error) {
            convertToAppError(error, device.crashReports);
        }
    }

    async function retryItem(itemId) {
        await localAccount.draftActions.retryItem(itemId);
        queue.resetBackoff();
    }

    async function requestTicket(recordId, kind) {
        const [ticket] = await queue.runUrgentCall(() =>
            Promise.all([api.createTicket(kind), draftSync.createRecordIfAbsent(recordId)]),
        );
        return ticket;
    }

    const unsubscribe = environmentStore.subscribe((environment, previousEnvironment) => {
        const hasReconnected = environment.isOnline && !previousEnvironment.isOnline;
        const hasResumed = environment.isOnline && environment.isForeground && !previousEnvironment.isForeground;
        if (hasReconnected || hasResumed) {
            queue.resetBackoff();
            refreshUser();
            queryClient.invalidateQueries({ queryKey: [accountId] });
        }
    });
    signal.addEventListener('abort', unsubscribe);

    return {
        id: accountId,
        token,
        localAccount,
        api,
        draftStore,
        draftSync,
        queue,
        recordsCache,
        refreshUser,
        requestTicket,
        draftActions: guardActions({ ...localAccount.draftActions, retryItem, publishDraft }, device.crashReports),
        recordActions: guardActions(createRecordActions({ ...dependencies, recordChecks }), device.crashReports),
        billingActions: guardActions(billingActions, device.crashReports),
        disconnect: () => abortController.abort(),
    };
}
