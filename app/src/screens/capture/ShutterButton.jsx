import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../ui/Spinner.jsx';
import { Touchable } from '../../ui/Touchable.jsx';
import { CAMERA_COLORS } from './camera-colors.js';

const LABELS = { photo: 'Take photo', record: 'Start recording', stop: 'Stop recording' };

/** `action` is `photo`, `record` or `stop`. */
export function ShutterButton({ action, isBusy, isDisabled, onPress }) {
    return (
        <Touchable
            aria-label={LABELS[action]}
            aria-busy={isBusy}
            disabled={isBusy || isDisabled}
            style={[styles.ring, isDisabled && styles.disabled]}
            onPress={onPress}
        >
            {isBusy ? <Spinner color="onBanner" /> : <View style={styles[action]} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    ring: {
        width: 78,
        height: 78,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 4,
        borderColor: CAMERA_COLORS.foreground,
        borderRadius: 39,
    },
    disabled: { opacity: 0.3 },
    photo: { width: 62, height: 62, borderRadius: 31, backgroundColor: CAMERA_COLORS.foreground },
    record: { width: 62, height: 62, borderRadius: 31, backgroundColor: CAMERA_COLORS.recording },
    stop: { width: 30, height: 30, borderRadius: 7, backgroundColor: CAMERA_COLORS.recording },
});
