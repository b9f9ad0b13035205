import { StyleSheet, View } from 'react-native';

import { formatLocalDateTime } from '../../ui/format-dates.js';
import { Text } from '../../ui/Text.jsx';

export function ReceiptRow({ receipt }) {
    return (
        <View accessible role="group" style={styles.row}>
            <Text style={styles.visitor}>
                {[receipt.userAgentFamily, receipt.countryName].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="caption" color="secondaryText">
                {formatLocalDateTime(receipt.openedAt)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        paddingHorizontal: 16,
        paddingVertical: 14,
    },
    visitor: { flexShrink: 1 },
});
