import { useNavigation } from '@react-navigation/native';
import { formatCount, formatUtcDateTime } from '@waxmark/core';
import { StyleSheet, View } from 'react-native';

import { useReceipts, useRecordCheck, useSession } from '../../state/index.js';
import { Card } from '../../ui/Card.jsx';
import { ItemRow } from '../../ui/items/ItemRow.jsx';
import { LinkCard } from '../../ui/LinkCard.jsx';
import { ScreenList } from '../../ui/ScreenList.jsx';
import { Section } from '../../ui/Section.jsx';
import { SkeletonRows } from '../../ui/SkeletonRows.jsx';
import { Text } from '../../ui/Text.jsx';
import { CheckNotice } from './CheckNotice.jsx';
import { ExpiredLinkCard } from './ExpiredLinkCard.jsx';
import { ExportButtons } from './ExportButtons.jsx';
import { ReceiptsSummary } from './ReceiptsSummary.jsx';
import { RecoverFilesNotice } from './RecoverFilesNotice.jsx';
import { WithheldItem } from './WithheldItem.jsx';

const MAX_SKELETON_ROW_COUNT = 3;

/** A published or expired `record` with a fresh check of it. Items come only from that check. */
export function RecordContents({ record, onRefresh }) {
    const navigation = useNavigation();
    const { tier } = useSession();
    const check = useRecordCheck(record.id);
    const receiptsQuery = useReceipts(record.id, { passwordOk: true });
    const { result, isChecking } = check;
    const verdict = isChecking ? 'checking' : (result?.verdict ?? 'unverifiable');
    const items = result?.items ?? [];

    // The record's row can be altered on the server, so the sealed documents take precedence once they are verified.
    const { title, sealHash, sealedAt } = result?.sealed ?? record;

    function openItem(item) {
        const intactItems = items.filter(({ problem }) => problem === null);
        navigation.navigate('Item', {
            items: intactItems,
            index: intactItems.indexOf(item),
            sealedItemCount: items.length,
        });
    }

    function renderItem({ item }) {
        if (item.problem) {
            return <WithheldItem problem={{ code: item.problem, position: item.position }} />;
        }
        return <ItemRow item={item} index={item.position} onPress={() => openItem(item)} />;
    }

    const header = (
        <View style={styles.header}>
            <View>
                <Text variant="title" role="heading">
                    {title}
                </Text>
                <Text variant="caption" color="secondaryText">
                    Seal time: {formatUtcDateTime(sealedAt)}
                </Text>
            </View>
            <CheckNotice verdict={verdict} check={check} />
            {verdict === 'tampered' && result.hasLocalFiles && <RecoverFilesNotice recordId={record.id} />}
            {record.status === 'expired' ? (
                <ExpiredLinkCard record={record} verdict={verdict} sealHash={sealHash} />
            ) : (
                <LinkCard
                    {...record}
                    url={result?.url ?? record.url}
                    title={title}
                    verdict={verdict}
                    sealHash={sealHash}
                />
            )}
            {(isChecking || verdict === 'sealed') && (
                <ExportButtons recordId={record.id} isDisabled={isChecking} onSealBroken={check.recheck} />
            )}
            <ReceiptsSummary recordId={record.id} receiptsQuery={receiptsQuery} />
            <Section title={formatCount(result?.sealed ? items.length : record.itemCount, 'item')} />
        </View>
    );

    return (
        <ScreenList
            data={items}
            keyExtractor={(item) => String(item.position)}
            renderItem={renderItem}
            ListHeaderComponent={header}
            ListEmptyComponent={<UncheckedItems verdict={verdict} itemCount={record.itemCount} />}
            onRefresh={() => Promise.all([onRefresh(), check.recheck(), tier === 'pro' && receiptsQuery.refresh()])}
        />
    );
}

function UncheckedItems({ verdict, itemCount }) {
    if (verdict === 'checking') {
        return <SkeletonRows label="Checking the items" rowCount={Math.min(itemCount, MAX_SKELETON_ROW_COUNT)} />;
    }
    return (
        <Card>
            <Text variant="caption" color="secondaryText">
                {verdict === 'tampered'
                    ? 'No item is shown, because the seal itself can’t be trusted.'
                    : 'The items appear once the record has been checked.'}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { gap: 16 },
});
