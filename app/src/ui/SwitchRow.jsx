import { StyleSheet, Switch, View } from 'react-native';

import { Text } from './Text.jsx';
import { SHAPE, useColors } from './theme.js';

export function SwitchRow({ label, hint, value, onValueChange }) {
    const colors = useColors();
    return (
        <View style={styles.row}>
            <View style={styles.labels}>
                <Text variant="bodyStrong">{label}</Text>
                {Boolean(hint) && (
                    <Text variant="caption" color="secondaryText">
                        {hint}
                    </Text>
                )}
            </View>
            <Switch
                accessibilityLabel={label}
                value={value}

                hitSlop={12}
                trackColor={{ false: colors.outline, true: colors.brand }}
                ios_backgroundColor={colors.outline}
                thumbColor={colors.onBanner}
                onValueChange={onValueChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: SHAPE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 12 },
    labels: { flex: 1 },
});
