import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** Returns whether a screen must use its compact layout to show its main action without scrolling. */
export function useIsShortWindow() {
    return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
