import { StyleSheet, View } from 'react-native';

import { Text } from './Text.jsx';
import { useColors } from './theme.js';
import { TONES } from './tones.js';

export function Badge({ label, tone }) {
    const colors = useColors();
    const { foreground, background } = TONES[tone];
    return (
        <View style={[styles.badge, { backgroundColor: colors[background] }]}>
            <Text variant="badge" color={foreground}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignSelf: 'flex-start', paddingHorizontal: 8, paddingVertical: 3, borderRadius: 999 },
});
