import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useColors, useThemeName } from '../ui/theme.js';

/** Returns the app's theme in React Navigation's format, which colours the tab bar and the screen transitions. */
export function useNavigationTheme() {
    const themeName = useThemeName();
    const colors = useColors();
    return useMemo(
        () => ({
            dark: themeName === 'dark',
            fonts: DefaultTheme.fonts,
            colors: {
                primary: colors.brand,
                background: colors.page,
                card: colors.card,
                text: colors.text,
                border: colors.line,
                notification: colors.error,
            },
        }),
        [themeName, colors],
    );
}
