import { COLORS } from '@waxmark/core';
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

export { SHAPE } from '@waxmark/core';

// `outline` bounds fields and switches, and has the 3:1 contrast with `card` that WCAG 1.4.11 requires.
const PALETTES = {
    light: { ...COLORS.light, outline: '#96938A', heroPanel: COLORS.light.brand, scrim: 'rgba(17, 19, 25, 0.55)' },
    dark: { ...COLORS.dark, outline: '#666B7E', heroPanel: COLORS.dark.brandTint, scrim: 'rgba(0, 0, 0, 0.7)' },
};

/** Each weight is a family of its own, because Android does not select a run-time font by `fontWeight`. */
export const FONTS = {
    title: 'Newsreader_600SemiBold',
    regular: 'Inter_400Regular',
    semiBold: 'Inter_600SemiBold',
    mono: 'IBMPlexMono_500Medium',
};

export const TEXT_VARIANTS = {
    display: { fontFamily: FONTS.title, fontSize: 36, lineHeight: 44, letterSpacing: -0.4 },
    title: { fontFamily: FONTS.title, fontSize: 27, lineHeight: 34, letterSpacing: -0.2 },
    heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
    bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
    footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
    label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
    badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
    overline: {
        fontFamily: FONTS.semiBold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
    mono: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 19 },
};

// Titles start large, so they scale less than body text, as in the platforms' own type scales.
export const MAX_FONT_SCALES = { display: 1.4, title: 1.6 };

// One listener serves the whole app. useColorScheme would add one for every Text and Icon on screen.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

/** Returns `light` or `dark`. */
export function useThemeName() {
    return useAppearance(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
}

export function useColors() {
    return PALETTES[useThemeName()];
}

/** Returns a hook that gives the style sheet `buildStyles(colors)` for the current theme. */
export function createThemedStyles(buildStyles) {
    const styleSheets = {
        light: StyleSheet.create(buildStyles(PALETTES.light)),
        dark: StyleSheet.create(buildStyles(PALETTES.dark)),
    };
    return function useStyles() {
        return styleSheets[useThemeName()];
    };
}
