import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SECOND_MS } from '@waxmark/core';
import { advanceSeconds, enterText, getButton, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { createTestPhone } from '@waxmark/test/app/test-phone.js';
import { AccessibilityInfo, RefreshControl } from 'react-native';

import { App } from './App.jsx';
import { REQUEST_TIMEOUT_MS } from './network/http-client.js';

async function renderApp(props) {
    render(<App {...props} />);
    await advanceSeconds(1);
}

async function pullToRefresh() {
    const topmostControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    act(() => void topmostControl.props.onRefresh());
    await advanceSeconds(1);
}

beforeEach(() => jest.useFakeTimers());

describe('Sign-in', () => {
    async function submitCredentials({ email, password }) {
        await enterText('E-mail', email);
        await enterText('Password', password);
        await pressButton('Sign in');
    }

    it('gives up on a slow server with the inline error, and keeps the form filled', async () => {
        const phone = await createTestPhone({ isSignedIn: false });
        await renderApp(phone.props);
        phone.server.setMode('slow');

        await submitCredentials(phone.credentials);
        expect(getButton('Sign in')).toBeBusy();
        await advanceSeconds(REQUEST_TIMEOUT_MS / SECOND_MS);

        expect(screen.getByRole('alert')).toHaveTextContent('Sign-in failed, try again');
        expect(screen.getByLabelText('Password')).toHaveDisplayValue(phone.credentials.password);
    });

    it('has the screen reader speak the error', async () => {
        const phone = await createTestPhone({ isSignedIn: false });
        await renderApp(phone.props);
        AccessibilityInfo.announceForAccessibility.mockClear();

        await submitCredentials({ ...phone.credentials, password: 'not the password' });

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sign-in failed, try again');
    });

    it('signs in from the keyboard’s return key', async () => {
        const phone = await createTestPhone({ isSignedIn: false });
        await renderApp(phone.props);
        await enterText('E-mail', phone.credentials.email);
        await enterText('Password', phone.credentials.password);

        fireEvent(screen.getByLabelText('Password'), 'submitEditing');
        await advanceSeconds(1);

        expect(screen.getByText('No records yet')).toBeOnTheScreen();
    });

    it('has no Google button in a build with no Google client', async () => {
        const phone = await createTestPhone({ isSignedIn: false });

        await renderApp({ ...phone.props, google: null });

        expect(getButton('Sign in')).toBeOnTheScreen();
        expect(screen.queryByText('Continue with Google')).toBeNull();
    });
});

describe('pull to refresh', () => {
    it('lists a record that was published on another phone', async () => {
        const phone = await createTestPhone();
        await renderApp(phone.props);
        await phone.publishRecord({ title: 'Pallet 4471' });

        await pullToRefresh();

        expect(getButton(/^Pallet 4471, Published/)).toBeOnTheScreen();
    });

    it('checks the open record again', async () => {
        const phone = await createTestPhone();
        const record = await phone.publishRecord({ title: 'Pallet 4471' });
        await renderApp(phone.props);
        await pressButton(/^Pallet 4471/);
        expect(screen.getByRole('status')).toHaveTextContent('SEALED');
        phone.server.tamperWithItem(record.id, 0);

        await pullToRefresh();

        expect(screen.getByRole('status')).toHaveTextContent('TAMPERED');
    });

    it('shows a new view receipt', async () => {
        const phone = await createTestPhone({ tier: 'pro' });
        const record = await phone.publishRecord({ title: 'Pallet 4471' });
        await renderApp(phone.props);
        await pressButton(/^Pallet 4471/);
        phone.server.addReceipt(record.id);

        await pullToRefresh();

        expect(screen.getByText('Opened 1 time')).toBeOnTheScreen();
    });
});

describe('Record Detail', () => {
    it('turns to TAMPERED when an export finds that the record has changed since the check', async () => {
        const phone = await createTestPhone();
        const record = await phone.publishRecord({ title: 'Pallet 4471' });
        await renderApp(phone.props);
        await pressButton(/^Pallet 4471/);
        phone.server.tamperWithItem(record.id, 0);

        await pressButton('Share PDF report');
        await advanceSeconds(1);

        expect(screen.getByRole('status')).toHaveTextContent('TAMPERED');
        expect(phone.device.sharing.shareDownload).not.toHaveBeenCalled();
    });

    it('opens the pressed item under its sealed number when an earlier item is withheld', async () => {
        const phone = await createTestPhone();
        const items = [{}, { text: 'Second item' }, { text: 'Third item' }];
        const record = await phone.publishRecord({ title: 'Pallet 4471', items });
        phone.server.tamperWithItem(record.id, 0);
        await renderApp(phone.props);
        await pressButton(/^Pallet 4471/);

        await pressButton(/^Item 2/);

        expect(screen.getByText('Item 2 of 3')).toBeOnTheScreen();
        expect(screen.getByText('Second item')).toBeOnTheScreen();
    });
});

describe('the error screen', () => {
    /** Renders the app with a list reply whose malformed row makes Records throw. */
    async function renderFailingApp() {
        jest.spyOn(console, 'error').mockImplementation(() => {});
        const phone = await createTestPhone();
        const body = JSON.stringify({ records: [{ id: 'malformed', title: '' }], nextCursor: null });
        phone.network.setInterceptor(async (request, forward) => {
            const reply = await forward(request);
            return request.url.includes('/records') ? { ...reply, body } : reply;
        });
        await renderApp(phone.props);
        return phone;
    }

    afterEach(() => console.error.mockRestore());

    it('replaces a screen that throws, and reports the error', async () => {
        const phone = await renderFailingApp();

        expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
        expect(phone.device.crashReports.reportError).toHaveBeenCalledWith(expect.any(Error));
    });

    it('returns to the app, still signed in, on Try again', async () => {
        const phone = await renderFailingApp();
        phone.network.setInterceptor(null);

        await pressButton('Try again');
        await advanceSeconds(1);

        expect(screen.getByText('No records yet')).toBeOnTheScreen();
    });
});
