import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { SHAPE, useColors } from './theme.js';
import { TONES } from './tones.js';
import { Touchable } from './Touchable.jsx';
import { useAnnouncement } from './use-announcement.js';

const TONE_ICONS = { info: faCircleInfo, warning: faTriangleExclamation, error: faCircleExclamation };

/** An inline message with an optional action. `tone` is `info`, `warning` or `error`. */
export function Notice({ tone = 'info', icon = TONE_ICONS[tone], message, actionLabel, onAction, style }) {
    const colors = useColors();
    const { foreground, background } = TONES[tone];
    const isAlert = tone !== 'info';
    useAnnouncement(isAlert ? message : null);
    return (
        <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
            <Icon icon={icon} size={16} color={foreground} style={styles.icon} />
            <View style={styles.content}>
                <Text variant="caption" color={foreground} role={isAlert ? 'alert' : undefined}>
                    {message}
                </Text>
                {Boolean(actionLabel) && (
                    <Touchable style={styles.action} onPress={onAction}>
                        <Text variant="label" color={foreground} style={styles.actionLabel}>
                            {actionLabel}
                        </Text>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: 10, paddingHorizontal: 14, borderRadius: SHAPE.buttonRadius },
    icon: { marginTop: 14 },
    content: { flex: 1, paddingVertical: 12 },
    action: { alignSelf: 'flex-start', justifyContent: 'center', marginTop: -4, marginBottom: -12 },
    actionLabel: { textDecorationLine: 'underline' },
});
