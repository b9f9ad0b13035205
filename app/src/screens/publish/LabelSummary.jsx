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
            <Text variant="title">{count}</Text>
            <OriginLabel origin={origin} />
        </View>
    );
}

const styles = StyleSheet.create({
    counts: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 12 },
    count: { flexGrow: 1, maxWidth: '100%' },
});
