import { Pressable } from 'react-native';

import { createThemedStyles } from './theme.js';

/** Dims what is behind a sheet or a dialog. Screen readers skip it and use the overlay's own button to close. */
export function Scrim({ onPress }) {
    const styles = useStyles();
    return <Pressable aria-hidden accessible={false} tabIndex={-1} style={styles.scrim} onPress={onPress} />;
}

const useStyles = createThemedStyles((colors) => ({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
