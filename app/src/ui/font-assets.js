// Imported by weight: a package's index would put every weight of the family into the bundle.
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';

import { FONTS } from './theme.js';

export const FONT_ASSETS = {
    [FONTS.title]: Newsreader_600SemiBold,
    [FONTS.regular]: Inter_400Regular,
    [FONTS.semiBold]: Inter_600SemiBold,
    [FONTS.mono]: IBMPlexMono_500Medium,
};
