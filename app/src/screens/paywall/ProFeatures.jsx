import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faInfinity } from '@fortawesome/free-solid-svg-icons/faInfinity';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faVideo } from '@fortawesome/free-solid-svg-icons/faVideo';
import { formatBytes, formatDurationInWords, LIMITS } from '@waxmark/core';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';

const { maxVideoSec, maxVoiceSec, maxItems, maxBytesPerItem } = LIMITS.pro;

const FEATURES = [
    { icon: faVideo, label: `Video walkthroughs up to ${formatDurationInWords(maxVideoSec)}` },
    { icon: faInfinity, label: 'Permanent links' },
    { icon: faLock, label: 'Password-protected links' },
    { icon: faEye, label: 'View receipts for every open' },
    { icon: faMicrophone, label: `Voice notes up to ${formatDurationInWords(maxVoiceSec)}` },
    { icon: faLayerGroup, label: `${maxItems} items a record, ${formatBytes(maxBytesPerItem)} each` },
    { icon: faEyeSlash, label: 'No Waxmark branding' },
];

export function ProFeatures({ isCompact }) {
    return (
        <View role="list" style={[styles.list, isCompact && styles.compactList]}>
            {FEATURES.map(({ icon, label }) => (
                <View key={label} role="listitem" style={styles.feature}>
                    <Icon icon={icon} size={16} color="onBanner" style={styles.icon} />
                    <Text color="onBanner" style={[styles.label, isCompact && styles.compactLabel]}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: 16, paddingVertical: 2 },
    compactList: { gap: 6 },
    feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    icon: { opacity: 0.75 },
    label: { flex: 1, fontSize: 15, lineHeight: 20 },
    compactLabel: { fontSize: 14 },
});
