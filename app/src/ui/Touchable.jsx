import { Pressable, StyleSheet } from 'react-native';

import { SHAPE } from './theme.js';

/** A Pressable with a role, the minimum touch target and a pressed state. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: SHAPE.touchTarget, minHeight: SHAPE.touchTarget },
    pressed: { opacity: 0.65 },
});
