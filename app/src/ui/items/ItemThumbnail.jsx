import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon.jsx';
import { createThemedStyles } from '../theme.js';
import { KIND_ICONS } from './kind-icons.js';

const FADE_DURATION_MS = 120;

/** The icon of `kind`, covered by the picture at `source` once that has loaded. */
export function ItemThumbnail({ kind, source, size = 64 }) {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
            <Icon icon={KIND_ICONS[kind]} size={size * 0.34} color="brand" />
            {source && (
                <Image
                    source={source}
                    cachePolicy="memory"
                    transition={FADE_DURATION_MS}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 10,
        backgroundColor: colors.brandTint,
        overflow: 'hidden',
    },
}));
