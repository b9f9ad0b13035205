import { View } from 'react-native';

import { Card } from './Card.jsx';
import { createThemedStyles } from './theme.js';

/** Outlines of rows that are loading. `label` is what a screen reader says instead. */
export function SkeletonRows({ label, rowCount }) {
    const styles = useStyles();
    return (
        <View accessible role="progressbar" aria-label={label} style={styles.rows}>
            {Array.from({ length: rowCount }, (_, index) => (
                <Card key={index} style={[styles.row, { opacity: 1 - index / rowCount }]}>
                    <View style={styles.thumbnail} />
                    <View style={styles.lines}>
                        <View style={[styles.line, styles.longLine]} />
                        <View style={styles.line} />
                    </View>
                </Card>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    rows: { gap: 10 },
    row: { flexDirection: 'row', alignItems: 'center', padding: 12 },
    thumbnail: { width: 64, height: 64, borderRadius: 10, backgroundColor: colors.line },
    lines: { flex: 1, gap: 12 },
    line: { width: '45%', height: 12, borderRadius: 6, backgroundColor: colors.line },
    longLine: { width: '75%' },
}));
