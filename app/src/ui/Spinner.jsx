import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from './theme.js';

/** Without a `label` the spinner is decorative, and screen readers skip it. */
export function Spinner({ label, color = 'brand', size = 'small', style }) {
    const colors = useColors();
    const accessibilityProps = label && { accessible: true, role: 'progressbar', 'aria-label': label };
    return (
        <View style={[styles.container, style]} {...accessibilityProps}>
            {/* ActivityIndicator does not translate `aria-*` props for its native view, as View does. */}
            <View aria-hidden>
                <ActivityIndicator color={colors[color]} size={size} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', justifyContent: 'center' },
});
