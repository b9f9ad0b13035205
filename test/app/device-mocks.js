// Jest mocks for the libraries under app/src/device/. Import this module before the code under test.
// expo-file-system, NetInfo and expo-auth-session run their own JavaScript, over a mock of their native side.
import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'com.example.waxmark' }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

jest.mock('expo-crypto', () => {
    const crypto = require('node:crypto');
    return {
        CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
        CryptoEncoding: { BASE64: 'base64' },
        digest: async (algorithm, bytes) => new Uint8Array(crypto.hash(algorithm, bytes, 'buffer')).buffer,
        digestStringAsync: async (algorithm, text, options) => crypto.hash(algorithm, text, options?.encoding ?? 'hex'),
        getRandomValues: crypto.randomFillSync,
        randomUUID: crypto.randomUUID,
    };
});

jest.mock('expo-secure-store', () => {
    const items = new Map();
    return {
        getItemAsync: async (key) => items.get(key) ?? null,
        setItemAsync: async (key, value) => void items.set(key, value),
        deleteItemAsync: async (key) => void items.delete(key),
    };
});

jest.mock('react-native-blob-util', () => ({
    fs: { hash: jest.fn() },
    ios: { excludeFromBackupKey: jest.fn(async () => {}) },
}));

NativeModules.RNCNetInfo = {
    addListener() {},
    removeListeners() {},
    configure() {},
    getCurrentState: jest.fn(),
};

beforeEach(() => {
    jest.clearAllMocks();
    [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
    setAvailableDiskSpace(Number.MAX_SAFE_INTEGER);
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
    globalThis.fetch = jest.fn(async () => ({ status: 200 }));
});

export function setAvailableDiskSpace(byteCount) {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

/** Returns a new File in the cache, where a camera or a picker would leave it. */
export function createCacheFile(content, { directoryName = 'Camera', extension = '.jpg' } = {}) {
    const file = new File(new Directory(Paths.cache, directoryName), `${randomUUID()}${extension}`);
    file.create({ intermediates: true });
    file.write(typeof content === 'string' ? content : new Uint8Array(content));
    return file;
}

/** Returns the URIs of all files under `directory`. */
export function listFileUris(directory) {
    return directory.list().flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : [entry.uri]));
}

export function readContent(uri) {
    return Buffer.from(new File(uri).bytesSync());
}
