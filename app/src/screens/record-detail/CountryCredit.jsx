import { Linking, StyleSheet } from 'react-native';

import { Text } from '../../ui/Text.jsx';
import { Touchable } from '../../ui/Touchable.jsx';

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
    credit: { alignSelf: 'center', justifyContent: 'center', marginVertical: -10 },
    creditLabel: { textDecorationLine: 'underline' },
});
