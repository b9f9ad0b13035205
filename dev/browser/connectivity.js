import { SECOND_MS } from '@waxmark/core';

import { getDevValue, subscribeToDevValues } from './dev-state.js';

/** Online means that the server answers. navigator.onLine alone is false on a machine that has only loopback. */
export function createBrowserConnectivity(apiUrl) {
    async function probeServer() {
        if (getDevValue('isOffline')) {
            return false;
        }
        try {
            await fetch(`${apiUrl}/health`, { method: 'HEAD', cache: 'no-store' });
            return true;
        } catch {
            return false;
        }
    }

    function subscribe(listener) {
        const subscription = new AbortController();
        let isOnline = null;
        let latestProbe = null;

        async function refreshState() {
            const probe = probeServer();
            latestProbe = probe;
            const isReachable = await probe;
            if (probe === latestProbe && isReachable !== isOnline && !subscription.signal.aborted) {
                isOnline = isReachable;
                listener(isOnline);
            }
        }

        window.addEventListener('online', refreshState, { signal: subscription.signal });
        window.addEventListener('offline', refreshState, { signal: subscription.signal });
        const unsubscribeFromControls = subscribeToDevValues((name) => name === 'isOffline' && refreshState());
        const timer = setInterval(() => {
            // No browser event announces a restarted server, or any change while navigator.onLine stays false.
            if (isOnline === false || !navigator.onLine) {
                latestProbe.then(refreshState);
            }
        }, SECOND_MS);
        refreshState();

        return () => {
            subscription.abort();
            unsubscribeFromControls();
            clearInterval(timer);
        };
    }

    return { subscribe };
}
