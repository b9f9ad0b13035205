import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The phone build's settings. Expo fixes each value when it builds the app; .env.example explains them. */
export const SETTINGS = {
    apiUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    googleClientId: Platform.select({
        ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
    hasFirebase: Constants.expoConfig.extra.hasFirebase[Platform.OS],
};
