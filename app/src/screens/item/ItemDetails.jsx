import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { describeAttachedTime, formatBytes, formatUtcDateTime } from '@waxmark/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Divider } from '../../ui/Card.jsx';
import { formatLocalDateTime } from '../../ui/format-dates.js';
import { Icon } from '../../ui/Icon.jsx';
import { describeCaptureTime, describeKind } from '../../ui/items/item-text.js';
import { OriginLabel } from '../../ui/items/OriginLabel.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Text } from '../../ui/Text.jsx';
import { Touchable } from '../../ui/Touchable.jsx';

const MAX_WINDOW_FRACTION = 0.42;

/** The item's label and time, which are always visible, and an expandable list of its other fields. */
export function ItemDetails({ item }) {
    const { height } = useWindowDimensions();
    const [isExpanded, setIsExpanded] = useState(false);
    return (
        <ScrollView alwaysBounceVertical={false} style={[styles.panel, { maxHeight: height * MAX_WINDOW_FRACTION }]}>
            <View style={styles.summary}>
                <View>
                    <OriginLabel origin={item.origin} />
                </View>
                <Touchable aria-expanded={isExpanded} style={styles.toggle} onPress={() => setIsExpanded(!isExpanded)}>
                    <Text variant="label" color="brand">
                        Details
                    </Text>
                    <Icon icon={isExpanded ? faChevronDown : faChevronUp} size={12} color="brand" />
                </Touchable>
            </View>
            {item.origin === 'live' && <Text variant="mono">{describeCaptureTime(item)}</Text>}
            {item.origin === 'attached' && (
                <Text variant="caption" color="secondaryText">
                    {describeAttachedTime(item.kind)}.
                </Text>
            )}
            {Boolean(item.downgradeMessage) && (
                <Notice tone="warning" message={item.downgradeMessage} style={styles.section} />
            )}
            {isExpanded && (
                <View style={styles.section}>
                    <Divider />
                    {listDetailFields(item).map(({ label, value, variant }) => (
                        <View key={label}>
                            <Text variant="overline" color="secondaryText">
                                {label}
                            </Text>
                            <Text variant={variant} selectable>
                                {value}
                            </Text>
                        </View>
                    ))}
                </View>
            )}
        </ScrollView>
    );
}

function listDetailFields(item) {
    const isLive = item.origin === 'live';
    const fileParts = [
        describeKind(item),
        item.bytes && formatBytes(item.bytes),
        item.width && `${item.width} × ${item.height}`,
    ];
    const fields = [
        { label: 'Contents', variant: 'caption', value: fileParts.filter(Boolean).join(' · ') },
        { label: 'In your time zone', variant: 'caption', value: isLive && formatLocalDateTime(item.serverCapturedAt) },
        { label: 'Item’s fingerprint', variant: 'mono', value: item.contentHash },
        {
            label: 'Fingerprint received',
            variant: 'mono',
            value: isLive && item.hashReceivedAt && formatUtcDateTime(item.hashReceivedAt),
        },
    ];
    return fields.filter((field) => field.value);
}

const styles = StyleSheet.create({
    panel: { marginTop: -8 },
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
    },
    toggle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    section: { gap: 10, marginTop: 12 },
});
