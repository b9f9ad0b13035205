import './page.css';

import { App } from '@waxmark/app/src/App.jsx';
import { COLORS } from '@waxmark/core';
import { use, useLayoutEffect } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { localBilling } from './billing.js';
import { getDevValue, useDevValue } from './dev-state.js';
import { DevControls } from './DevControls.jsx';
import { createBrowserDevice } from './device.js';
import { createLocalGoogle } from './google.jsx';

const MIN_FRAMED_WINDOW_WIDTH = 760;

// A test sets its own server's address for each page.
const apiUrl = getDevValue('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
const google = createLocalGoogle({ apiUrl });
const devicePromise = createBrowserDevice({ apiUrl });

/** The app with the browser's stand-ins. A wide window shows it in a phone frame, beside the dev controls. */
export function BrowserApp() {
    const device = use(devicePromise);
    const billing = useDevValue('billingOutcome') === 'unavailable' ? null : localBilling;
    const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
    const colors = COLORS[useColorScheme()];

    useLayoutEffect(() => {
        const { classList, style } = document.documentElement;
        classList.toggle('framed', isFramed);
        Object.entries(colors).forEach(([name, color]) => style.setProperty(`--${name}`, color));
    }, [isFramed, colors]);

    return (
        <>
            <App apiUrl={apiUrl} device={device} google={google} billing={billing} />
            {isFramed && <DevControls apiUrl={apiUrl} />}
        </>
    );
}
