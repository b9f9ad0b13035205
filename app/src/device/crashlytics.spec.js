// Runs Firebase's own JavaScript, with its global error handler, over a mock of its native modules.
import { waitFor } from '@testing-library/react-native';

const USER_TEXT = 'Flat 4B';

const reactNativeHandler = jest.fn();
const nativeCrashlytics = {
    getConstants: () => ({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    logPromise: jest.fn(async () => {}),
    setAttribute: jest.fn(async () => {}),
    recordErrorPromise: jest.fn(async () => {}),
};
const FIREBASE_MODULES = {
    NativeRNFBTurboCrashlytics: nativeCrashlytics,
    NativeRNFBTurboApp: {
        getConstants: () => ({
            NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
            FIREBASE_RAW_JSON: '{}',
        }),
        addListener() {},
        removeListeners() {},
    },
};

function startWithNativeModules(nativeModules) {
    jest.clearAllMocks();
    jest.resetModules();
    ErrorUtils.setGlobalHandler(reactNativeHandler);
    Object.assign(require('react-native').NativeModules, nativeModules);
    return require('./crashlytics.js').startCrashlytics();
}

async function throwFatalError(thrownValue) {
    startWithNativeModules(FIREBASE_MODULES);
    await ErrorUtils.getGlobalHandler()(thrownValue, true);
}

describe('Crashlytics', () => {
    it('records a non-fatal error', async () => {
        startWithNativeModules(FIREBASE_MODULES)(new Error('GET /records 500'));
        await waitFor(() => expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalled());
        expect(nativeCrashlytics.recordErrorPromise.mock.lastCall[0].message).toBe('GET /records 500');
    });

    it('records where a fatal error was thrown', async () => {
        await throwFatalError(new TypeError(USER_TEXT));
        const [{ frames }] = nativeCrashlytics.recordErrorPromise.mock.lastCall;
        expect(frames[0].file).toContain('crashlytics.spec.js');
    });

    it.each([
        ['error', new TypeError(USER_TEXT)],
        ['string', USER_TEXT],
    ])('keeps the text of a fatal %s out of the report and the native crash', async (description, thrownValue) => {
        await throwFatalError(thrownValue);
        const [{ message, stack }] = reactNativeHandler.mock.lastCall;
        const reports = [nativeCrashlytics.recordErrorPromise.mock.calls, nativeCrashlytics.logPromise.mock.calls];
        expect(JSON.stringify([reports, message, stack])).not.toContain(USER_TEXT);
    });

    it('lets the app start when Firebase is not available', () => {
        expect(startWithNativeModules({ NativeRNFBTurboApp: null, NativeRNFBTurboCrashlytics: null })).toBeNull();
    });
});
