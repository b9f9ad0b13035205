import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@waxmark/core';
import { StyleSheet } from 'react-native';

import { useSession } from '../../state/index.js';
import { ListCard } from '../../ui/ListCard.jsx';
import { ListRow } from '../../ui/ListRow.jsx';
import { Section } from '../../ui/Section.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { Text } from '../../ui/Text.jsx';
import { CountryCredit } from './CountryCredit.jsx';
import { ReceiptRow } from './ReceiptRow.jsx';

const LATEST_RECEIPT_COUNT = 3;

/** The latest opens of a link, leading to the full lists. `receiptsQuery` is what useReceipts returns. */
export function ReceiptsSummary({ recordId, receiptsQuery }) {
    const navigation = useNavigation();
    const { tier } = useSession();

    if (tier === 'free' || receiptsQuery.isLoading || receiptsQuery.error) {
        return (
            <Section title="View receipts">
                <ListCard>
                    <UnavailableReceipts tier={tier} receiptsQuery={receiptsQuery} />
                </ListCard>
            </Section>
        );
    }

    const { openCount, wrongPasswordCount } = receiptsQuery;
    const latestReceipts = receiptsQuery.receipts.slice(0, LATEST_RECEIPT_COUNT);
    return (
        <Section
            title={openCount === 0 ? 'Not opened yet' : `Opened ${formatCount(openCount, 'time')}`}
            trailing={<CountryCredit receipts={latestReceipts} />}
        >
            <ListCard>
                {openCount === 0 && (
                    <Text variant="caption" color="secondaryText" style={styles.placeholder}>
                        Each open of the link will be listed here.
                    </Text>
                )}
                {latestReceipts.map((receipt) => (
                    <ReceiptRow key={receipt.id} receipt={receipt} />
                ))}
                {openCount > LATEST_RECEIPT_COUNT && (
                    <ListRow
                        icon={faEye}
                        label={`See all ${openCount} opens`}
                        trailingIcon={faChevronRight}
                        onPress={() => navigation.navigate('Receipts', { recordId, passwordOk: true })}
                    />
                )}
                {wrongPasswordCount > 0 && (
                    <ListRow
                        icon={faLock}
                        label={formatCount(wrongPasswordCount, 'wrong password')}
                        trailingIcon={faChevronRight}
                        onPress={() => navigation.navigate('Receipts', { recordId, passwordOk: false })}
                    />
                )}
            </ListCard>
        </Section>
    );
}

function UnavailableReceipts({ tier, receiptsQuery }) {
    const navigation = useNavigation();
    if (tier === 'free') {
        return (
            <ListRow
                icon={faEye}
                label="See when it was opened"
                hint="Pro lists every open, even past ones"
                trailingIcon={faChevronRight}
                onPress={() => navigation.navigate('Paywall')}
            />
        );
    }
    if (receiptsQuery.error) {
        return (
            <ListRow
                icon={faRotateRight}
                label="Load receipts again"
                hint="They couldn’t be loaded just now"
                onPress={() => receiptsQuery.refresh()}
            />
        );
    }
    return <Spinner label="Loading receipts" style={styles.placeholder} />;
}

const styles = StyleSheet.create({
    placeholder: { padding: 16 },
});
