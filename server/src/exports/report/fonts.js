import { createRequire } from 'node:module';

import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

export const FONT_FILES = {
    body: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    title: require.resolve('@expo-google-fonts/newsreader/600SemiBold/Newsreader_600SemiBold.ttf'),
    mono: require.resolve('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf'),
};

const FONTS = Object.fromEntries(Object.entries(FONT_FILES).map(([name, file]) => [name, openSync(file)]));

// Control, format and private-use characters have no visible form that a reader could rely on.
const UNPRINTABLE_CHARACTER = /[\p{C}\p{Default_Ignorable_Code_Point}]/u;

export function canPrintText(text, fontName) {
    return Array.from(text).every(
        (character) =>
            !UNPRINTABLE_CHARACTER.test(character) && FONTS[fontName].hasGlyphForCodePoint(character.codePointAt(0)),
    );
}

/** Returns `text` with each character that the font cannot print replaced by its code point, as in `[U+1F4E6]`. */
export function markUnprintable(text, fontName) {
    const normalizedText = text
        .normalize('NFC')
        .replace(/\r\n?|[\u2028\u2029]/g, '\n')
        .replaceAll('\t', '    ');
    return normalizedText.replace(/[^\n -~]/gu, (character) =>
        canPrintText(character, fontName)
            ? character
            : `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`,
    );
}
