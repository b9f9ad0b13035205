import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createAuthActions } from './auth-actions.js';
import { createSession } from './session.js';

/**
 * Returns everything beneath the screens, without React. `platform` is `{ apiUrl, device, google, billing }`, and
 * `keyValueStore` is AsyncStorage. Nothing runs until `start`, which returns the function that stops it.
 */
export function createServices({ platform, keyValueStore }) {
    const environmentStore = createStore(() => ({ isOnline: true, isForeground: true }));
    const queryClient = new QueryClient({
        defaultOptions: {
            // A read fails at once when offline, so that its screen can say so. account.js repeats it on reconnection.
            queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
        },
    });
    const session = createSession({ ...platform, keyValueStore, queryClient, environmentStore });

    function start() {
        const unsubscribe = platform.device.connectivity.subscribe((isOnline) =>
            environmentStore.setState({ isOnline }),
        );
        session.restore();
        return function stop() {
            unsubscribe();
            session.close();
        };
    }

    return {
        platform,
        queryClient,
        environmentStore,
        sessionStore: session.store,
        authActions: createAuthActions(platform, session),
        start,
    };
}
