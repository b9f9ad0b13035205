import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A row of a ListCard that runs an action. */
export function ListRow({
    icon,
    label,
    hint,
    trailingIcon,
    isDestructive = false,
    isBusy = false,
    isDisabled = false,
    ...touchableProps
}) {
    return (
        <Touchable
            aria-label={label}
            accessibilityHint={hint}
            aria-busy={isBusy}
            disabled={isBusy || isDisabled}
            style={[styles.row, isDisabled && styles.disabled]}
            {...touchableProps}
        >
            <Icon icon={icon} color={isDestructive ? 'error' : 'brand'} />
            <View style={styles.labels}>
                <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>
                {Boolean(hint) && (
                    <Text variant="caption" color="secondaryText">
                        {hint}
                    </Text>
                )}
            </View>
            {isBusy ? <Spinner /> : trailingIcon && <Icon icon={trailingIcon} size={14} color="secondaryText" />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 54,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
    labels: { flex: 1 },
    disabled: { opacity: 0.45 },
});
