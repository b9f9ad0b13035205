import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { decideVerdict, describeProblem } from '@waxmark/core';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { useColors } from '../../ui/theme.js';
import { TONES } from '../../ui/tones.js';

/** Takes the place of an item that has a `{ code, position }` problem. It shows neither its content nor its label. */
export function WithheldItem({ problem }) {
    const colors = useColors();
    const { foreground, background } = decideVerdict([problem]) === 'tampered' ? TONES.error : TONES.warning;
    return (
        <Card accessible style={styles.card}>
            <Icon
                icon={faEyeSlash}
                size={24}
                color={foreground}
                style={[styles.icon, { backgroundColor: colors[background] }]}
            />
            <View style={styles.content}>
                <Text variant="label" color={foreground}>
                    {describeProblem(problem)}
                </Text>
                <Text variant="caption" color="secondaryText">
                    It is not shown.
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
    icon: { padding: 22, borderRadius: 10 },
    content: { flex: 1 },
});
