import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createServices } from './services.js';

export const ServicesContext = createContext(null);

/** Runs the session and the upload queue for as long as it is mounted. Its props are read once. */
export function ServicesProvider({ apiUrl, device, google, billing, children }) {
    const [services] = useState(() =>
        createServices({ platform: { apiUrl, device, google, billing }, keyValueStore: AsyncStorage }),
    );

    useEffect(() => services.start(), [services]);

    useEffect(() => {
        // iOS is `inactive` under a permission dialog or Control Centre, where the app is still on screen.
        const subscription = AppState.addEventListener('change', (appState) =>
            services.environmentStore.setState({ isForeground: appState !== 'background' }),
        );
        return () => subscription.remove();
    }, [services]);

    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
    );
}
