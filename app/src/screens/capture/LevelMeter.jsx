import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme.js';

const BAR_COUNT = 40;
const BAR_HEIGHT = { min: 4, max: 52 };
const NOISE_FLOOR_DBFS = -55;

export const SILENT_LEVELS = Array(BAR_COUNT).fill(0);

/** Returns `levels` shifted by one bar, ending in `dbfs` mapped to the range 0 to 1. */
export function appendLevel(levels, dbfs) {
    return [...levels.slice(1), Math.min(Math.max(1 - dbfs / NOISE_FLOOR_DBFS, 0), 1)];
}

/** The microphone's recent `levels`, oldest first. */
export function LevelMeter({ levels, isActive }) {
    const styles = useStyles();
    return (
        <View
            accessible
            role="meter"
            aria-label="Microphone level"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(levels.at(-1) * 100)}
            style={styles.meter}
        >
            {levels.map((level, index) => (
                <View
                    key={index}
                    style={[
                        styles.bar,
                        isActive && styles.activeBar,
                        { height: Math.max(level * BAR_HEIGHT.max, BAR_HEIGHT.min) },
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    meter: { height: BAR_HEIGHT.max, flexDirection: 'row', alignItems: 'center', gap: 4 },
    bar: { width: 3, borderRadius: 2, backgroundColor: colors.line },
    activeBar: { backgroundColor: colors.brand },
}));
