import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `appState` (`active` or `background`). */
export function useAppStateListener(appState, listener) {
    const handleChange = useEffectEvent((newState) => {
        if (newState === appState) {
            listener();
        }
    });
    useEffect(() => {
        const subscription = AppState.addEventListener('change', handleChange);
        return () => subscription.remove();
    }, []);
}
