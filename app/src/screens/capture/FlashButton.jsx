import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { Touchable } from '../../ui/Touchable.jsx';

/** `name` is `Flash` or `Light`, and `mode` is `off`, `auto` or `on`. */
export function FlashButton({ name, mode, onPress }) {
    return (
        <Touchable
            aria-label={`${name}: ${mode}`}
            style={[styles.button, mode === 'off' && styles.off]}
            onPress={onPress}
        >
            <Icon icon={faBolt} size={16} color="onBanner" />
            <Text variant="overline" color="onBanner" maxFontSizeMultiplier={1.2} style={styles.mode}>
                {mode}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', gap: 1 },
    off: { opacity: 0.7 },
    mode: { fontSize: 10, lineHeight: 13 },
});
