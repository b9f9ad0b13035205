import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { DialogHost, useDialogs } from './DialogHost.jsx';

const DIALOG_PROPS = { title: 'Delete this record?', message: 'This can’t be undone.', confirmLabel: 'Delete record' };

const Stack = createNativeStackNavigator();

function HostedScreen({ children }) {
    return (
        <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Hosted">
                    {() => (
                        <DialogHost>
                            <Text>Screen content</Text>
                            {children}
                        </DialogHost>
                    )}
                </Stack.Screen>
            </Stack.Navigator>
        </NavigationContainer>
    );
}

/** Opens a confirmation, and returns `{ dialogs, resultPromise }`. The promise resolves with the user's choice. */
function openConfirmation() {
    const dialogs = renderHook(useDialogs, { wrapper: HostedScreen }).result.current;
    let resultPromise;
    act(() => {
        resultPromise = dialogs.showConfirmation(DIALOG_PROPS);
    });
    return { dialogs, resultPromise };
}

describe('a dialog', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.restoreAllMocks());

    it('hides the screen behind it from screen readers until it closes', () => {
        openConfirmation();
        expect(screen.queryByText('Screen content')).toBeNull();

        fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

        expect(screen.getByText('Screen content')).toBeOnTheScreen();
    });

    it('is cancelled by the Android back button, which then does not leave the screen', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
        const { resultPromise } = openConfirmation();
        // Android calls the newest listener first, and stops at one that returns true.
        const [, newestListener] = addBackListener.mock.lastCall;

        act(() => expect(newestListener()).toBe(true));

        await expect(resultPromise).resolves.toBe(false);
    });

    it('stays open when an alert arrives, and the alert follows it', async () => {
        const { dialogs, resultPromise } = openConfirmation();

        act(() => void dialogs.showAlert({ title: 'Upload failed', message: 'Try again.' }));
        fireEvent.press(screen.getByRole('button', { name: 'Delete record' }));

        await expect(resultPromise).resolves.toBe(true);
        expect(screen.getByText('Upload failed')).toBeOnTheScreen();
    });
});
