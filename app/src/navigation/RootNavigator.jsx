import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSession } from '../state/index.js';
import { DialogHost } from '../ui/DialogHost.jsx';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes.js';
import { UploadWakeLock } from './UploadWakeLock.jsx';
import { useNavigationTheme } from './use-navigation-theme.js';

const Stack = createNativeStackNavigator();

export function RootNavigator({ onReady }) {
    const { status } = useSession();
    const theme = useNavigationTheme();
    if (status === 'loading') {
        return null;
    }
    const routes = status === 'signed-in' ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES;
    return (
        <NavigationContainer theme={theme} onReady={onReady}>
            <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
                {routes.map((route) => (
                    <Stack.Screen key={route.name} {...route} />
                ))}
            </Stack.Navigator>
            {status === 'signed-in' && <UploadWakeLock />}
        </NavigationContainer>
    );
}

function renderScreenLayout({ children }) {
    return <DialogHost>{children}</DialogHost>;
}
