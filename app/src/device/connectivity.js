import NetInfo from '@react-native-community/netinfo';
import { SECOND_MS } from '@waxmark/core';
import { AppState } from 'react-native';

/** On a weak signal, the probe competes with an upload. */
const PROBE_TIMEOUT_MS = 45 * SECOND_MS;

/** Online means that the server at `apiUrl` answers. By default NetInfo would ask Google. */
export function createConnectivity(apiUrl) {
    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        // An unhealthy server still answers, and its calls then report their own errors.
        reachabilityTest: async () => true,
        reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
        useNativeReachability: false,
    });

    /** Calls `listener(isOnline)` with the current state and on each change. Returns a function that unsubscribes. */
    function subscribe(listener) {
        let wasOnline = null;
        const removeNetInfoListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
            // Both are null while unknown, which must not hold up a capture.
            const isOnline = isConnected !== false && isInternetReachable !== false;
            if (isOnline !== wasOnline) {
                wasOnline = isOnline;
                listener(isOnline);
            }
        });
        // iOS sends no network events to an app in the background.
        const appStateSubscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                NetInfo.refresh();
            }
        });
        return () => {
            removeNetInfoListener();
            appStateSubscription.remove();
        };
    }

    return { subscribe };
}
