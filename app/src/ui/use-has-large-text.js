import { useWindowDimensions } from 'react-native';

// The narrowest window, divided by the font scale, in which a label and a time fit beside a thumbnail.
const MIN_SCALED_WIDTH = 290;

/** Returns whether the user's text size is too large for text to share a row with other content. */
export function useHasLargeText() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_SCALED_WIDTH;
}
