import { View } from 'react-native';

import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { CAMERA_COLORS } from './camera-colors.js';

export function StatusPill({ icon, label, role = 'status', isOnCamera = false, isRecording = false }) {
    const styles = useStyles();
    const color = isOnCamera || isRecording ? 'onBanner' : 'brand';
    return (
        <View style={[styles.pill, isOnCamera && styles.onCamera, isRecording && styles.recording]}>
            <Icon icon={icon} size={12} color={color} />
            <Text variant="badge" color={color} role={role} maxFontSizeMultiplier={1.4} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    pill: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 7,
        paddingHorizontal: 12,
        paddingVertical: 7,
        borderRadius: 999,
        backgroundColor: colors.brandTint,
    },
    onCamera: { backgroundColor: CAMERA_COLORS.control },
    recording: { backgroundColor: CAMERA_COLORS.recording },
    label: { flexShrink: 1, fontSize: 13, fontVariant: ['tabular-nums'] },
}));
