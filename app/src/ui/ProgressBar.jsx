import { View } from 'react-native';

import { createThemedStyles } from './theme.js';

/** `fraction` runs from 0 to 1, and `label` is the bar's name for screen readers. */
export function ProgressBar({ fraction, label, style }) {
    const styles = useStyles();
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    track: { height: 5, borderRadius: 3, backgroundColor: colors.line, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: 3, backgroundColor: colors.brand },
}));
