// Runs once for iOS and once for Android.
import '@waxmark/test/app/device-mocks.js';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createTestPhone } from '@waxmark/test/app/test-phone.js';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppRegistry, Platform } from 'react-native';

import buildAppConfig from './app.config.js';
// Loaded ahead, so that compiling the screens does not count against a test's timeout.
import './src/App.jsx';

jest.mock('expo-constants', () => ({ ...jest.requireActual('expo-constants'), __esModule: true, default: {} }));

let PhoneApp;
let credentials;

beforeEach(async () => {
    jest.useFakeTimers();
    // Only the memory server and AsyncStorage are taken from it: the entry point creates the real device.
    const phone = await createTestPhone({ isSignedIn: false });
    credentials = phone.credentials;
    PhoneApp ??= loadEntryPoint(phone.apiUrl);
});

afterEach(() => {
    jest.clearAllTimers();
});

/** Returns the component that index.js registers. */
function loadEntryPoint(apiUrl) {
    process.env.EXPO_PUBLIC_API_URL = `${apiUrl}/`;
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client-id';
    process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client-id';
    Constants.expoConfig = buildAppConfig({ projectRoot: '/project-without-firebase' });
    const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
    require('./index.js');
    const [, getComponent] = registerSpy.mock.lastCall;
    return getComponent();
}

async function signIn() {
    fireEvent.changeText(await screen.findByLabelText('E-mail'), credentials.email);
    fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await screen.findByText('No records yet');
}

describe('the phone’s entry point', () => {
    it('starts Google sign-in with the client id of its platform', async () => {
        openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
        render(<PhoneApp />);
        fireEvent.press(await screen.findByRole('button', { name: /Google/ }));
        await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
        expect(openAuthSessionAsync.mock.lastCall[0]).toContain(`client_id=${Platform.OS}-client-id`);
    });

    it('keeps the user signed in after a restart', async () => {
        render(<PhoneApp />);
        await signIn();
        screen.unmount();

        render(<PhoneApp />);
        expect(await screen.findByText('No records yet')).toBeOnTheScreen();
    });
});
