import { View } from 'react-native';

import { createThemedStyles, SHAPE } from './theme.js';

export function Card({ isPadded = true, style, ...viewProps }) {
    const styles = useStyles();
    return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

export function Divider({ style }) {
    const styles = useStyles();
    return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: SHAPE.cardRadius,
        backgroundColor: colors.card,
        overflow: 'hidden',
    },
    padded: { padding: 16, gap: 12 },
    divider: { height: 1, backgroundColor: colors.line },
}));
