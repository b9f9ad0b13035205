import { countCodePoints, TEXT_LIMITS } from '@waxmark/core';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '../../ui/Text.jsx';
import { createThemedStyles, MAX_FONT_SCALES, SHAPE, TEXT_VARIANTS, useColors } from '../../ui/theme.js';
import { useAnnouncement } from '../../ui/use-announcement.js';

const COUNTER_THRESHOLD = 60;

/** The draft's title, edited in place. It wraps, and the return key closes the keyboard. */
export function TitleField({ value, error, ...inputProps }) {
    const colors = useColors();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const length = countCodePoints(value.trim());
    const hasCounter = length >= COUNTER_THRESHOLD && (isFocused || Boolean(error));
    useAnnouncement(error);
    return (
        <View>
            <TextInput
                aria-label="Title"
                accessibilityHint={error}
                value={value}
                placeholder="Add a title"
                placeholderTextColor={colors.secondaryText}
                cursorColor={colors.brand}
                multiline
                scrollEnabled={false}
                submitBehavior="blurAndSubmit"
                enterKeyHint="done"
                maxFontSizeMultiplier={MAX_FONT_SCALES.title}
                style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid]}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                {...inputProps}
            />
            {(Boolean(error) || hasCounter) && (
                <View style={styles.helper}>
                    <Text variant="caption" color="error" role={error ? 'alert' : undefined} style={styles.error}>
                        {error}
                    </Text>
                    {hasCounter && (
                        <Text variant="caption" color="secondaryText">
                            {length} / {TEXT_LIMITS.title.max}
                        </Text>
                    )}
                </View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    input: {
        ...TEXT_VARIANTS.title,
        minHeight: SHAPE.touchTarget,
        paddingHorizontal: 0,
        paddingTop: 4,
        paddingBottom: 6,
        borderBottomWidth: 1,
        borderBottomColor: colors.outline,
        color: colors.text,
    },
    focused: { borderBottomColor: colors.brand, boxShadow: `0 1px 0 ${colors.brand}` },
    invalid: { borderBottomColor: colors.error, boxShadow: `0 1px 0 ${colors.error}` },
    helper: { flexDirection: 'row', gap: 12, marginTop: 8 },
    error: { flex: 1 },
}));
