import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles, SHAPE } from './theme.js';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
    primary: { container: 'primary', content: 'onBrand' },
    secondary: { container: 'secondary', content: 'text' },
    destructive: { container: 'destructive', content: 'onBanner' },
    text: { container: 'text', content: 'brand' },
    destructiveText: { container: 'text', content: 'error' },
};

/** `icon` is a Font Awesome icon, and `leading` is any other element to show before the label. */
export function Button({
    label,
    variant = 'primary',
    icon,
    leading,
    isBusy = false,
    isDisabled = false,
    style,
    ...touchableProps
}) {
    const styles = useStyles();
    const { container, content } = VARIANTS[variant];
    const contentColor = isDisabled ? 'secondaryText' : content;
    const idleLeading = icon ? <Icon icon={icon} size={16} color={contentColor} /> : leading;
    return (
        <Touchable
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            style={[styles.button, styles[container], isDisabled && container !== 'text' && styles.disabled, style]}
            {...touchableProps}
        >
            {isBusy ? <Spinner color={contentColor} /> : idleLeading}
            <Text variant="bodyStrong" color={contentColor} isCentered style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    button: {
        minHeight: 52,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: SHAPE.buttonRadius,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    primary: { backgroundColor: colors.brand },
    secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
    destructive: { backgroundColor: colors.tampered },
    text: { minHeight: SHAPE.touchTarget, paddingHorizontal: 0 },
    disabled: { backgroundColor: colors.line, borderColor: colors.line },
    label: { flexShrink: 1 },
}));
