import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faInfinity } from '@fortawesome/free-solid-svg-icons/faInfinity';
import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@waxmark/core';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon.jsx';
import { ListCard } from '../../ui/ListCard.jsx';
import { ListRow } from '../../ui/ListRow.jsx';
import { Text } from '../../ui/Text.jsx';
import { formatExpectedExpiry } from './format-expected-expiry.js';

export function FreeLinkTerms() {
    const navigation = useNavigation();
    return (
        <ListCard>
            <View style={styles.expiry}>
                <Icon icon={faCalendarDay} color="brand" />
                <View style={styles.labels}>
                    <Text variant="bodyStrong">Link expires {formatExpectedExpiry('free')}</Text>
                    <Text variant="caption" color="secondaryText">
                        That’s {LIMITS.free.linkDays} days. You keep the record.
                    </Text>
                </View>
            </View>
            <ListRow
                icon={faInfinity}
                label="See Pro"
                hint="Permanent links and passwords"
                trailingIcon={faChevronRight}
                onPress={() => navigation.navigate('Paywall')}
            />
        </ListCard>
    );
}

const styles = StyleSheet.create({
    expiry: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 16, paddingVertical: 12 },
    labels: { flex: 1 },
});
