// Replaces the libraries whose native side is absent under Jest. createTestPhone fills in AsyncStorage.
jest.mock('@react-native-async-storage/async-storage', () => ({ __esModule: true, default: {} }));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => jest.requireActual('./native-mocks/expo-audio.js'));
jest.mock('expo-camera', () => jest.requireActual('./native-mocks/expo-camera.js'));
jest.mock('expo-video', () => jest.requireActual('./native-mocks/expo-video.js'));
