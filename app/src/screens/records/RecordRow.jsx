import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { formatCount } from '@waxmark/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge.jsx';
import { Card } from '../../ui/Card.jsx';
import { describeLinkExpiry, formatLocalDate } from '../../ui/format-dates.js';
import { Icon } from '../../ui/Icon.jsx';
import { ItemThumbnail } from '../../ui/items/ItemThumbnail.jsx';
import { Text } from '../../ui/Text.jsx';
import { Touchable } from '../../ui/Touchable.jsx';
import { useHasLargeText } from '../../ui/use-has-large-text.js';

const STATUS_BADGES = {
    draft: { label: 'Draft', tone: 'neutral' },
    published: { label: 'Published', tone: 'info' },
    expired: { label: 'Expired', tone: 'warning' },
};

export const RecordRow = memo(function RecordRow({ record, onOpen }) {
    const hasLargeText = useHasLargeText();
    const title = record.title || 'Untitled record';
    const badge = STATUS_BADGES[record.status];
    const summary = `${formatCount(record.itemCount, 'item')} · ${formatLocalDate(record.createdAt)}`;
    const detail = record.status === 'draft' ? describeDraft(record) : { text: describeLinkExpiry(record) };
    const nameParts = [title, badge.label, summary, detail.text, record.hasPassword && 'Password protected'];
    return (
        <Touchable aria-label={nameParts.filter(Boolean).join(', ')} onPress={() => onOpen(record)}>
            <Card style={[styles.card, !hasLargeText && styles.row]}>
                <ItemThumbnail kind={record.thumbnailSource ? 'photo' : 'note'} source={record.thumbnailSource} />
                <View style={styles.content}>
                    <Text variant="bodyStrong" color={record.title ? 'text' : 'secondaryText'} numberOfLines={3}>
                        {title}
                    </Text>
                    <View style={styles.summary}>
                        <Badge {...badge} />
                        {record.hasPassword && <Icon icon={faLock} size={12} color="brand" />}
                        <Text variant="caption" color="secondaryText" style={styles.summaryText}>
                            {summary}
                        </Text>
                    </View>
                    <Text variant="caption" color={detail.color ?? 'secondaryText'}>
                        {detail.text}
                    </Text>
                </View>
            </Card>
        </Touchable>
    );
});

function describeDraft({ itemCount, waitingCount, failedCount }) {
    if (failedCount > 0) {
        return { text: `${formatCount(failedCount, 'upload')} failed`, color: 'error' };
    }
    if (waitingCount > 0) {
        return { text: `${formatCount(waitingCount, 'item')} left to upload`, color: 'warning' };
    }
    return { text: itemCount === 0 ? 'Nothing added yet' : 'Uploaded, not sealed yet' };
}

const styles = StyleSheet.create({
    card: { padding: 12 },
    row: { flexDirection: 'row', alignItems: 'center' },
    content: { flexShrink: 1, gap: 3 },
    summaryText: { maxWidth: '100%' },
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 3 },
});
