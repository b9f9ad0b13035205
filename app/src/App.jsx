import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from './navigation/RootNavigator.jsx';
import { ErrorBoundary } from './screens/error/ErrorBoundary.jsx';
import { ServicesProvider } from './state/index.js';
import { FONT_ASSETS } from './ui/font-assets.js';

// The splash screen stays until the first screen is ready, so that a signed-in user never sees Sign-in flash.
SplashScreen.preventAutoHideAsync();

/** `google` and `billing` are null in a build that has no Google client or no store. */
export function App({ apiUrl, device, google, billing }) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

    function handleRenderError(error) {
        device.crashReports.reportError(error);
        SplashScreen.hide();
    }

    return (
        <SafeAreaProvider>
            <StatusBar style="auto" />
            <ErrorBoundary onError={handleRenderError}>
                <ServicesProvider apiUrl={apiUrl} device={device} google={google} billing={billing}>
                    {(areFontsLoaded || fontError !== null) && <RootNavigator onReady={SplashScreen.hide} />}
                </ServicesProvider>
            </ErrorBoundary>
        </SafeAreaProvider>
    );
}
