import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '..', '..');
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'app');

export const PLATFORMS = ['ios', 'android'];

export const BUILD_ENVIRONMENT = {
    APPLICATION_ID: 'com.example.waxmark',
    EXPO_PUBLIC_API_URL: 'https://waxmark.example',
};
