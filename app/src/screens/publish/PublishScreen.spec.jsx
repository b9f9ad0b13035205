import { fireEvent, screen } from '@testing-library/react-native';
import { advanceSeconds, enterText, getButton, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { waitForDelay } from '@waxmark/test/app/headless-app.js';
import { isCheckRequest, isPublishRequest } from '@waxmark/test/app/request-matchers.js';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

async function openSheet({ tier, isReduceMotionEnabled = false } = {}) {
    const phone = await openEditor({ tier, items: [{ isLive: true }, {}, { text: 'Keys left with the agent.' }] });
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduceMotionEnabled);
    notificationAsync.mockClear();
    await pressButton('Publish');
    return phone;
}

async function enableSwitch(label) {
    fireEvent(screen.getByLabelText(label), 'valueChange', true);
    await advanceSeconds();
}

async function sealTamperedRecord() {
    const phone = await openSheet();
    phone.network.interceptMatching(isCheckRequest, (request, forward) => {
        phone.server.tamperWithItem(phone.recordId, 0);
        return forward(request);
    });
    await pressButton('Seal record');
    await advanceSeconds(2);
}

describe('the Publish sheet', () => {
    it('counts the items under each label', async () => {
        await openSheet();

        expect(screen.getByLabelText('1 CAPTURED LIVE')).toBeOnTheScreen();
        expect(screen.getByLabelText('2 Attached')).toBeOnTheScreen();
    });

    it.each([
        { password: '', expected: 'The password needs at least 4 characters.' },
        { password: 'x'.repeat(65), expected: 'The password can have up to 64 characters.' },
    ])('publishes nothing, and says: $expected', async ({ password, expected }) => {
        const phone = await openSheet({ tier: 'pro' });
        await enableSwitch('Password');
        await enterText('Link password', password);

        await pressButton('Seal record');

        expect(screen.getByRole('alert')).toHaveTextContent(expected);
        expect((await phone.fetchRecord()).status).toBe('draft');
    });

    it('leaves out the spaces and invisible marks around a pasted password', async () => {
        const phone = await openSheet({ tier: 'pro' });
        await enableSwitch('Password');
        await enterText('Link password', '\u200E blue door ');

        await pressButton('Seal record');

        expect(phone.server.database.records.get(phone.recordId).password).toBe('blue door');
    });

    it('says why it waits when the connection drops', async () => {
        const phone = await openSheet();

        await phone.setOnline(false);

        expect(screen.getByRole('alert')).toHaveTextContent('Publishing needs a connection.');
        expect(getButton('Seal record')).toBeDisabled();
    });

    it('refuses to seal a draft that another phone has changed', async () => {
        const phone = await openSheet();
        phone.network.interceptMatching(isPublishRequest, async (request, forward) => {
            await phone.otherPhone.addItem(phone.recordId, { text: 'Added elsewhere' });
            return forward(request);
        });

        await pressButton('Seal record');

        expect(screen.getByRole('alert')).toHaveTextContent(/publish again/);
        expect((await phone.fetchRecord()).status).toBe('draft');
    });

    it('leads to the record if an earlier try published it with other options', async () => {
        const phone = await openSheet({ tier: 'pro' });
        phone.network.interceptMatching(isPublishRequest, (request, forward) => forward(request).then(() => null));
        await pressButton('Seal record');
        phone.network.setInterceptor(null);
        await enableSwitch('Permanent link');

        await pressButton('Seal record');

        expect(screen.getByRole('alert')).toHaveTextContent(/already published/);
        await pressButton('View record');
        await advanceSeconds(1);
        expect(screen.getByText(/^Link expires/)).toBeOnTheScreen();
    });

    it('ignores the back button while sealing, so that the link is not missed', async () => {
        const phone = await openSheet();
        phone.network.interceptMatching(isPublishRequest, (request, forward) =>
            waitForDelay(3000).then(() => forward(request)),
        );
        await pressButton('Seal record');

        await phone.pressHardwareBack();
        await advanceSeconds(4);

        expect(screen.getByText('SEALED')).toBeOnTheScreen();
    });
});

describe('the moment of sealing', () => {
    it('brings the stamp down, with one haptic on contact', async () => {
        await openSheet();

        await pressButton('Seal record');
        expect(screen.getByTestId('seal-stamp')).toHaveStyle({ opacity: 0 });
        await advanceSeconds(2);

        expect(notificationAsync.mock.calls).toEqual([['success']]);
    });

    it('shows the stamp at rest when motion is reduced', async () => {
        await openSheet({ isReduceMotionEnabled: true });

        await pressButton('Seal record');

        expect(screen.getByTestId('seal-stamp')).toHaveStyle({
            opacity: 1,
            transform: [{ scale: 1 }, { rotate: '0deg' }],
        });
    });

    it('warns, and does not celebrate, if the link fails the app’s own check', async () => {
        await sealTamperedRecord();

        expect(screen.getByText('Don’t share this link')).toBeOnTheScreen();
        expect(notificationAsync).not.toHaveBeenCalled();
    });

    it('does not offer to share a link that fails the app’s own check', async () => {
        await sealTamperedRecord();

        expect(screen.getByText('TAMPERED')).toBeOnTheScreen();
        expect(screen.queryByText('Share')).toBeNull();
    });

    it('does not say SEALED if the link could not be checked', async () => {
        const phone = await openSheet();
        phone.network.interceptMatching(isCheckRequest, () => null);

        await pressButton('Seal record');

        expect(screen.getByText('Published, not yet checked')).toBeOnTheScreen();
        expect(screen.queryByText(/sealed/i)).toBeNull();
    });
});
