import '@waxmark/test/app/device-mocks.js';

import { SECOND_MS } from '@waxmark/core';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from './connectivity.js';

const NO_NETWORK = { type: 'none', isConnected: false };

let states;
let unsubscribe;

async function subscribe() {
    states = [];
    unsubscribe = createConnectivity('https://waxmark.example').subscribe((isOnline) => states.push(isOnline));
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
    jest.useFakeTimers();
});

afterEach(() => {
    unsubscribe();
    jest.clearAllTimers();
});

describe('connectivity', () => {
    it('asks only the app’s own server', async () => {
        await subscribe();
        expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set(['https://waxmark.example/health']));
    });

    it('goes offline at once when the network drops', async () => {
        await subscribe();
        DeviceEventEmitter.emit('netInfo.networkStatusDidChange', NO_NETWORK);
        expect(states).toEqual([true, false]);
    });

    it('is offline until the server answers, on a network that the system calls connected', async () => {
        fetch.mockRejectedValue(new TypeError('Network request failed'));
        await subscribe();
        expect(states.at(-1)).toBe(false);

        fetch.mockResolvedValue({ status: 200 });
        await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
        expect(states.at(-1)).toBe(true);
    });

    it('is online when the server answers, although Android finds no internet', async () => {
        const localNetwork = { type: 'wifi', isConnected: true, isInternetReachable: false };
        NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(localNetwork);
        await subscribe();
        expect(states.at(-1)).toBe(true);

        DeviceEventEmitter.emit('netInfo.networkStatusDidChange', localNetwork);
        await jest.advanceTimersByTimeAsync(0);
        expect(states.at(-1)).toBe(true);
    });

    it('notices a change that happened while the app was in the background', async () => {
        await subscribe();
        NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(NO_NETWORK);
        const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
        handleAppStateChange('active');
        await jest.advanceTimersByTimeAsync(0);
        expect(states).toEqual([true, false]);
    });
});
