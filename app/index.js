import { registerRootComponent } from 'expo';

import { App } from './src/App.jsx';
import { billing } from './src/device/billing.js';
import { createDevice } from './src/device/create-device.js';
import { createGoogle } from './src/device/google.js';
import { SETTINGS } from './src/settings.js';

const device = createDevice(SETTINGS);
const google = SETTINGS.googleClientId ? createGoogle({ clientId: SETTINGS.googleClientId }) : null;

function PhoneApp() {
    return <App apiUrl={SETTINGS.apiUrl} device={device} google={google} billing={billing} />;
}

registerRootComponent(PhoneApp);
