import { createStore } from 'zustand/vanilla';

/** Progress is rounded to this many steps, which bounds the redraws of a row however often the system reports. */
const PROGRESS_STEP_COUNT = 200;

/**
 * Holds what is known only while the app runs, by item id. `statusStore` has `{ status }` or `{ error }`, and
 * `progressStore` a fraction. They are separate from the drafts, so that a progress event reaches one row.
 */
export function createTransfers() {
    const statusStore = createStore(() => ({}));
    const progressStore = createStore(() => ({}));

    return {
        statusStore,
        progressStore,

        setStatus(itemId, status) {
            if (statusStore.getState()[itemId]?.status !== status) {
                statusStore.setState({ [itemId]: { status } });
            }
        },

        setError(itemId, error) {
            statusStore.setState({ [itemId]: { error } });
        },

        setProgress(itemId, fraction) {
            const progress = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
            if (progressStore.getState()[itemId] !== progress) {
                progressStore.setState({ [itemId]: progress });
            }
        },

        clearError(itemId) {
            if (statusStore.getState()[itemId]?.error) {
                removeEntry(statusStore, itemId);
            }
        },

        removeTransfer(itemId) {
            removeEntry(statusStore, itemId);
            removeEntry(progressStore, itemId);
        },
    };
}

function removeEntry(store, key) {
    const entries = { ...store.getState() };
    delete entries[key];
    store.setState(entries, true);
}
