import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { useAnnouncement } from '../../ui/use-announcement.js';
import { CAMERA_COLORS } from './camera-colors.js';

/** Covers the preview with the reason why nothing can be captured. `children` are its buttons. */
export function CameraMessage({ icon, title, message, children }) {
    useAnnouncement(title);
    return (
        <ScrollView alwaysBounceVertical={false} style={styles.overlay} contentContainerStyle={styles.content}>
            <Icon icon={icon} size={32} color="onBanner" />
            <Text variant="title" color="onBanner" role="alert" isCentered style={styles.title}>
                {title}
            </Text>
            <Text color="onBanner" isCentered style={styles.message}>
                {message}
            </Text>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, backgroundColor: CAMERA_COLORS.overlay },
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 28 },
    title: { marginTop: 16 },
    message: { marginTop: 8, marginBottom: 24 },
});
