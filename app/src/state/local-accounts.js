import { createStore } from 'zustand/vanilla';

import { createAccountStorage } from '../storage/row-storage.js';
import { isItemRecording } from './drafts/draft-model.js';
import { openLocalDrafts } from './drafts/local-drafts.js';

const DELETION_ROW = 'deletion-requested';

/**
 * Returns the function that opens what an account keeps on the phone. An account stays open until the process ends:
 * a capture may still be saving after a 401, and a second copy in memory would overwrite the first one's rows.
 */
export function createLocalAccounts({ device, keyValueStore }) {
    const openAccounts = new Map();

    async function loadLocalAccount(user) {
        const storage = createAccountStorage(keyValueStore, user.id);
        const userStore = createStore(() => user);
        const getTier = () => userStore.getState().tier;
        const { draftStore, actions } = await openLocalDrafts({ accountId: user.id, storage, device, getTier });

        return {
            storage,
            userStore,
            getTier,
            draftStore,
            draftActions: actions,

            // If the reply to an account deletion is lost, the next call gets a 401. This flag makes that 401 wipe
            // the account's data where any other 401 keeps it.
            markDeletionRequested: () => storage.writeRows([[DELETION_ROW, true]]),
            clearDeletionRequest: () => storage.removeRows([DELETION_ROW]),
            isDeletionRequested: async () => (await storage.readRow(DELETION_ROW)) === true,

            waitUntilNotRecording: () =>
                waitForState(draftStore.store, ({ items }) => !Object.values(items).some(isItemRecording)),

            async wipe() {
                for (const draft of draftStore.listDrafts()) {
                    await draftStore.wipeDraft(draft.id);
                }
                await device.files.deleteDirectory(user.id);
                await device.files.deleteTemporaryFiles();
                await storage.removeAllRowsExcept(DELETION_ROW);
                await storage.removeRows([DELETION_ROW]);
                openAccounts.delete(user.id);
            },
        };
    }

    async function openLocalAccount(user) {
        if (!openAccounts.has(user.id)) {
            openAccounts.set(user.id, await loadLocalAccount(user));
        }
        const localAccount = openAccounts.get(user.id);
        localAccount.userStore.setState(user, true);
        return localAccount;
    }

    return { openLocalAccount };
}

function waitForState(store, isReached) {
    return new Promise((resolve) => {
        const unsubscribe = store.subscribe(checkState);
        function checkState() {
            if (isReached(store.getState())) {
                unsubscribe();
                resolve();
            }
        }
        checkState();
    });
}
