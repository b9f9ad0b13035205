import { SIGN_IN_FAILED_MESSAGE } from '@waxmark/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { convertToAppError } from '../app-error.js';
import { createApi } from '../network/api.js';
import { createSavedSession } from '../storage/saved-session.js';
import { connectAccount } from './account.js';
import { createLocalAccounts } from './local-accounts.js';

export const SIGN_IN_FAILED = { code: 'sign-in-failed', message: SIGN_IN_FAILED_MESSAGE };

/** Owns who is signed in. `account` stays in the store after sign-out, for screens that have yet to unmount. */
export function createSession(context) {
    const { apiUrl, device, queryClient, environmentStore } = context;
    const store = createStore(() => ({ status: 'loading', user: null, account: null, signInError: null }));
    const savedSession = createSavedSession(context);
    const { openLocalAccount } = createLocalAccounts(context);
    const transitionMutex = new Mutex();
    const reportError = (error) => device.crashReports.reportError(error);

    async function connect({ token, user }) {
        const account = await connectAccount({
            context,
            localAccount: await openLocalAccount(user),
            token,
            onUserChange(changedUser) {
                store.setState({ user: changedUser });
                runIfSignedIn(token, () => savedSession.saveUser({ token, user: changedUser })).catch(reportError);
            },
            async onUnauthorized() {
                account.disconnect();
                // Showing Sign-in unmounts the recorder, which would discard a recording in progress.
                await account.localAccount.waitUntilNotRecording();
                await runIfSignedIn(token, handleUnauthorized).catch(reportError);
            },
        });
        store.setState({ status: 'signed-in', user, account, signInError: null });
        account.refreshUser();
    }

    /** Runs `transition(account)` unless the session of `token` has ended by the time that the mutex is acquired. */
    function runIfSignedIn(token, transition) {
        return transitionMutex.runExclusive(async () => {
            const { status, account } = store.getState();
            if (status === 'signed-in' && account.token === token) {
                await transition(account);
            }
        });
    }

    async function endSession(account, { shouldWipe = false, signInError = null } = {}) {
        account.disconnect();
        try {
            // The token goes last: after a kill in between, its 401 at the next launch completes the wipe.
            if (shouldWipe) {
                await account.localAccount.wipe();
            }
            await savedSession.clear();
            await device.sharing.deleteDownloads();
        } finally {
            store.setState({ status: 'signed-out', signInError });
            queryClient.clear();
        }
    }

    async function handleUnauthorized(account) {
        const shouldWipe = await account.localAccount.isDeletionRequested();
        await endSession(account, { shouldWipe, signInError: shouldWipe ? null : SIGN_IN_FAILED.message });
    }

    async function fetchUser(token) {
        const onUnauthorized = () => savedSession.clear().catch(reportError);
        return (await createApi({ apiUrl, device, token, onUnauthorized }).getAccount()).user;
    }

    async function restoreSession() {
        try {
            const saved = await savedSession.load();
            if (!saved) {
                store.setState({ status: 'signed-out' });
                return;
            }
            const { token } = saved;
            await connect({ token, user: saved.user ?? (await fetchUser(token)) });
        } catch (error) {
            convertToAppError(error, device.crashReports);
            store.setState({ status: 'signed-out', signInError: SIGN_IN_FAILED.message });
        }
    }

    async function signOut(account) {
        await endSession(account, { shouldWipe: await hasDeletionSucceeded(account) });
        // Signing out works offline. The token is then gone from the phone, and expires on the server.
        createApi({ apiUrl, device, token: account.token })
            .signOut()
            .catch(() => {});
    }

    async function deleteAccount(account) {
        const { localAccount } = account;
        const wasRequestedBefore = await localAccount.isDeletionRequested();
        if (environmentStore.getState().isOnline) {
            // A full disk must not prevent the deletion.
            await localAccount.markDeletionRequested().catch(() => {});
        }
        try {
            await account.api.deleteAccount();
        } catch (error) {
            if ((error.status === 401 || error.isRefusal) && !wasRequestedBefore) {
                await localAccount.clearDeletionRequest();
            }
            if (error.status !== 401 || !wasRequestedBefore) {
                throw error;
            }
        }
        await endSession(account, { shouldWipe: true });
    }

    const runForCurrentAccount = (transition) => runIfSignedIn(store.getState().account?.token, transition);

    return {
        store,
        restore: () => transitionMutex.runExclusive(restoreSession),
        signOut: () => runForCurrentAccount(signOut),
        deleteAccount: () => runForCurrentAccount(deleteAccount),

        /** Starts the session in a sign-in reply. */
        begin: ({ token, user }) =>
            transitionMutex.runExclusive(async () => {
                store.getState().account?.disconnect();
                await savedSession.save({ token, user });
                await connect({ token, user });
            }),

        /** Stops all calls and timers, and keeps the saved session. */
        close: () =>
            transitionMutex.runExclusive(() => {
                store.getState().account?.disconnect();
                queryClient.clear();
            }),
    };
}

/** Returns whether a deletion of the account was requested here and took effect, although its reply was lost. */
async function hasDeletionSucceeded({ api, localAccount }) {
    if (!(await localAccount.isDeletionRequested())) {
        return false;
    }
    try {
        await api.getAccount();
        return false;
    } catch (error) {
        return error.status === 401;
    }
}
