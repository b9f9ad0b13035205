import { Linking, StyleSheet, View } from 'react-native';

import { formatLocalDateTime } from '../../ui/format-dates.js';
import { Text } from '../../ui/Text.jsx';
import { Touchable } from '../../ui/Touchable.jsx';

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

/** DB-IP's licence (CC BY 4.0) requires this link wherever a country from its database is shown. */
export function CountryCredit({ receipts }) {
    if (!receipts.some((receipt) => receipt.countryName)) {
        return null;
    }
    return (
        <Touchable role="link" style={styles.credit} onPress={() => Linking.openURL('https://db-ip.com')}>
            <Text variant="footnote" color="secondaryText" style={styles.creditLabel}>
                IP Geolocation by DB-IP
            </Text>
        </Touchable>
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
    credit: { alignSelf: 'center', justifyContent: 'center', marginVertical: -10 },
    creditLabel: { textDecorationLine: 'underline' },
});
