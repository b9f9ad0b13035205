import { COLORS } from '@waxmark/core';

/** The camera is dark in both themes, so that its frame does not compete with the picture. */
export const CAMERA_COLORS = {
    background: COLORS.dark.page,
    control: COLORS.dark.line,
    foreground: COLORS.dark.onBanner,
    track: COLORS.dark.secondaryText,
    overlay: 'rgba(17, 19, 25, 0.72)',
    recording: '#D92D20',
};
