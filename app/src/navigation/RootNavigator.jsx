import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen.jsx';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen.jsx';
import { SignInScreen } from '../screens/auth/SignInScreen.jsx';
import { EDITOR_ROUTES } from '../screens/editor-routes.js';
import { PaywallScreen } from '../screens/paywall/PaywallScreen.jsx';
import { ReceiptsScreen } from '../screens/record-detail/ReceiptsScreen.jsx';
import { RecordDetailScreen } from '../screens/record-detail/RecordDetailScreen.jsx';
import { useSession } from '../state/index.js';
import { DialogHost } from '../ui/DialogHost.jsx';
import { TabNavigator } from './TabNavigator.jsx';
import { UploadWakeLock } from './UploadWakeLock.jsx';
import { useNavigationTheme } from './use-navigation-theme.js';

const SIGNED_OUT_ROUTES = [
    { name: 'SignIn', component: SignInScreen, options: { animationTypeForReplace: 'pop' } },
    { name: 'CreateAccount', component: CreateAccountScreen },
    { name: 'ResetPassword', component: ResetPasswordScreen },
];

const SIGNED_IN_ROUTES = [
    { name: 'Tabs', component: TabNavigator },
    { name: 'RecordDetail', component: RecordDetailScreen },
    { name: 'Receipts', component: ReceiptsScreen },
    { name: 'Paywall', component: PaywallScreen, options: { presentation: 'fullScreenModal' } },
    ...EDITOR_ROUTES,
];

const Stack = createNativeStackNavigator();

export function RootNavigator({ onReady }) {
    const { status } = useSession();
    const theme = useNavigationTheme();
    if (status === 'loading') {
        return null;
    }
    const routes = status === 'signed-in' ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES;
    return (
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={onReady}>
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
