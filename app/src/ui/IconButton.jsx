import { StyleSheet } from 'react-native';

import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** `label` is the button's name for screen readers. */
export function IconButton({ icon, label, color = 'text', size = 20, isDisabled = false, style, ...touchableProps }) {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            style={[styles.button, isDisabled && styles.disabled, style]}
            {...touchableProps}
        >
            <Icon icon={icon} size={size} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    disabled: { opacity: 0.35 },
});
