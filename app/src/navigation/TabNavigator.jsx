import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordsScreen } from '../screens/records/RecordsScreen.jsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

const TAB_BAR_HEIGHT = 60;

// The tab bar's height is fixed, and this is the largest label that fits it.
const MAX_LABEL_FONT_SCALE = 1.3;

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
    const insets = useSafeAreaInsets();
    return (
        <Tabs.Navigator
            screenOptions={{
                headerShown: false,
                tabBarLabelPosition: 'below-icon',
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
            }}
        >
            <Tabs.Screen name="Records" component={RecordsScreen} options={buildTabOptions('Records', faLayerGroup)} />
            <Tabs.Screen name="Settings" component={SettingsScreen} options={buildTabOptions('Settings', faGear)} />
        </Tabs.Navigator>
    );
}

function buildTabOptions(label, icon) {
    const getColor = (isFocused) => (isFocused ? 'brand' : 'secondaryText');
    return {
        tabBarAccessibilityLabel: label,
        tabBarIcon: ({ focused }) => <Icon icon={icon} size={20} color={getColor(focused)} />,
        tabBarLabel: ({ focused }) => (
            <Text variant="badge" color={getColor(focused)} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                {label}
            </Text>
        ),
    };
}
