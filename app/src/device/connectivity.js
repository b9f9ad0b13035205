import NetInfo from '@react-native-community/netinfo';
import { SECOND_MS } from '@waxmark/core';
import { AppState } from 'react-native';

/** On a weak signal, the probe competes with an upload. */
const PROBE_TIMEOUT_MS = 45 * SECOND_MS;

/** Online means that the server at `apiUrl` answers. By default NetInfo would ask Google. */
export function createConnectivity(apiUrl) {
    const stateSetters = new Set();

    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
        useNativeReachability: false,
        // Any status counts: an unhealthy server's calls report their own errors.
        async reachabilityTest() {
            // NetInfo still forwards Android's `isInternetReachable: false`, and does not update it after a probe.
            stateSetters.forEach((setOnline) => setOnline(true));
            return true;
        },
    });

    /** Calls `listener(isOnline)` with the current state and on each change. Returns a function that unsubscribes. */
    function subscribe(listener) {
        let wasOnline = null;
        function setOnline(isOnline) {
            if (isOnline !== wasOnline) {
                wasOnline = isOnline;
                listener(isOnline);
            }
        }

        stateSetters.add(setOnline);
        const removeNetInfoListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
            // Both are null while unknown, which must not block a capture.
            setOnline(isConnected !== false && isInternetReachable !== false);
        });
        // iOS sends no network events to an app in the background.
        const appStateSubscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                NetInfo.refresh();
            }
        });
        return () => {
            stateSetters.delete(setOnline);
            removeNetInfoListener();
            appStateSubscription.remove();
        };
    }

    return { subscribe };
}
