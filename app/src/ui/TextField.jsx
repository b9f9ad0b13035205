import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles, FONTS, SHAPE, useColors } from './theme.js';
import { useAnnouncement } from './use-announcement.js';

/** A labelled TextInput with its `error` or `hint` below it. `leading` and `trailing` are elements inside the border. */
export function TextField({
    label,
    isLabelHidden = false,
    hint,
    error,
    isPassword = false,
    leading,
    trailing,
    style,
    inputStyle,
    onBlur,
    ...inputProps
}) {
    const colors = useColors();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const passwordProps = isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false };
    const helperText = error ?? hint;
    useAnnouncement(error);

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.field, style]}>
            {!isLabelHidden && (
                <Text variant="label" aria-hidden>
                    {label}
                </Text>
            )}
            <View style={[styles.border, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
                {leading}
                <TextInput
                    aria-label={label}
                    accessibilityHint={helperText}
                    placeholderTextColor={colors.secondaryText}
                    cursorColor={colors.brand}
                    style={[styles.input, inputStyle]}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    {...passwordProps}
                    {...inputProps}
                />
                {isPassword && (
                    <IconButton
                        icon={isRevealed ? faEyeSlash : faEye}
                        label={isRevealed ? 'Hide characters' : 'Show characters'}
                        color="secondaryText"
                        size={18}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
                {trailing}
            </View>
            {Boolean(helperText) && (
                <Text variant="caption" color={error ? 'error' : 'secondaryText'} role={error ? 'alert' : undefined}>
                    {helperText}
                </Text>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    field: { gap: 6 },
    border: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 4,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: SHAPE.buttonRadius,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        minHeight: 48,
        padding: 12,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: colors.text,
    },
}));
