import { LIMITS } from '@waxmark/core';
import { useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ServicesContext } from '../ServicesProvider.jsx';

export function useServices() {
    return useContext(ServicesContext);
}

/** Returns `{ apiUrl, device, google, billing }`, as the entry point passed them to App. */
export function usePlatform() {
    return useServices().platform;
}

export function useIsOnline() {
    return useStore(useServices().environmentStore, (environment) => environment.isOnline);
}

/** Returns `{ status, user, tier, limits, signInError }`. `status` is `loading`, `signed-out` or `signed-in`. */
export function useSession() {
    return useStore(useServices().sessionStore, useShallow(selectSession));
}

function selectSession({ status, user, signInError }) {
    const tier = user?.tier ?? 'free';
    return { status, user, tier, limits: LIMITS[tier], signInError };
}

export function useTier() {
    return useStore(useServices().sessionStore, (session) => selectSession(session).tier);
}

export function useAuthActions() {
    return useServices().authActions;
}

/** Returns the result of connectAccount. Only for hooks of signed-in screens. */
export function useAccount() {
    return useStore(useServices().sessionStore, (session) => session.account);
}
