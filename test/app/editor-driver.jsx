import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SECOND_MS } from '@waxmark/core';
import { AppState, BackHandler } from 'react-native';

import { App } from '../../app/src/App.jsx';
import { resetNativeState } from './native-mocks/native-state.js';
import { createTestPhone } from './test-phone.js';

/**
 * Renders the whole app on fake timers, with the Editor open on a draft that has `items` (see createOtherPhone).
 * `beforeOpen(phone, draft)` runs while Records is still on screen.
 * Returns the test phone with `recordId`, `fetchRecord`, `setAppState`, `setOnline`, `pressHardwareBack` and
 * `restartApp`, which opens the draft again.
 */
export async function openEditor({ tier = 'free', items = [], beforeOpen } = {}) {
    jest.useFakeTimers();
    const phone = await createTestPhone({ tier });
    const draft = await phone.otherPhone.createDraft({ items });
    const appStateListeners = collectListeners(AppState);
    const backListeners = collectListeners(BackHandler);
    resetNativeState(phone.device);
    AppState.currentState = 'active';

    render(<App {...phone.props} />);
    await advanceSeconds(1);
    await beforeOpen?.(phone, draft);
    fireEvent.press(screen.getByText(draft.title));
    await advanceSeconds();

    async function setAppState(appState) {
        AppState.currentState = appState;
        // No timer advances, because Android runs none in the background.
        await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
    }

    async function pressHardwareBack() {
        act(() => [...backListeners].reverse().some((listener) => listener()));
        await advanceSeconds();
    }

    async function setOnline(isOnline) {
        act(() => phone.device.setOnline(isOnline));
        await advanceSeconds();
    }

    async function restartApp() {
        screen.unmount();
        render(<App {...phone.props} />);
        await advanceSeconds(1);
        fireEvent.press(screen.getByText(draft.title));
        await advanceSeconds();
    }

    const fetchRecord = () => phone.otherPhone.sendRequest('GET', `/records/${draft.id}`);
    return { ...phone, recordId: draft.id, fetchRecord, setAppState, setOnline, pressHardwareBack, restartApp };
}

/** Advances the fake timers by `seconds`, and then lets the effects that this triggered finish. */
export async function advanceSeconds(seconds = 0) {
    await act(() => jest.advanceTimersByTimeAsync(seconds * SECOND_MS));
    await act(() => jest.advanceTimersByTimeAsync(10));
}

export function getButton(name) {
    return screen.getByRole('button', { name });
}

export async function pressButton(name) {
    fireEvent.press(getButton(name));
    await advanceSeconds();
}

export async function enterText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceSeconds();
}

function collectListeners(nativeModule) {
    const listeners = new Set();
    jest.spyOn(nativeModule, 'addEventListener').mockImplementation((_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
    return listeners;
}
