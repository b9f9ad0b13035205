import { Text as NativeText } from 'react-native';

import { MAX_FONT_SCALES, TEXT_VARIANTS, useColors } from './theme.js';

/** `variant` is a key of TEXT_VARIANTS and `color` is the name of a theme colour. */
export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...textProps }) {
    const colors = useColors();
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            style={[TEXT_VARIANTS[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
            {...textProps}
        />
    );
}
