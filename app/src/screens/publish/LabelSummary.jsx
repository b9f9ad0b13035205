import { ORIGIN_LABELS } from '@waxmark/core';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card.jsx';
import { OriginLabel } from '../../ui/items/OriginLabel.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Text } from '../../ui/Text.jsx';
import { groupMessages } from '../editor/group-messages.js';

/** How many items will be sealed under each label, and which ones lost the live label. */
export function LabelSummary({ itemCount, liveCount, downgrades }) {
    const warnings = groupMessages(
        'Item',
        downgrades.map(({ position, message }) => ({ index: position, message })),
    );
    return (
        <>
            <Card style={styles.counts}>
                <LabelCount origin="live" count={liveCount} />
                <LabelCount origin="attached" count={itemCount - liveCount} />
            </Card>
            {warnings.map((warning) => (
                <Notice key={warning} tone="warning" message={warning} />
            ))}
        </>
    );
}

function LabelCount({ origin, count }) {
    return (
        <View accessible role="group" aria-label={`${count} ${ORIGIN_LABELS[origin]}`} style={styles.count}>
            <OriginLabel origin={origin} />
            <Text variant="heading">{count}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10, maxWidth: '100%' },
});
