import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { formatDurationInWords, SECOND_MS, TICKET_LIFETIME_MS } from '@waxmark/core';
import { memo } from 'react';
import { View } from 'react-native';

import { useDraftItem, useIsOnline, useUploadProgress } from '../../state/index.js';
import { IconButton } from '../../ui/IconButton.jsx';
import { ItemRow } from '../../ui/items/ItemRow.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { ProgressBar } from '../../ui/ProgressBar.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { MoveTarget } from './MoveTarget.jsx';

const STATUS_TEXTS = {
    recording: 'Recording…',
    preparing: 'Preparing…',
    waiting: 'Waiting to upload',
    verifying: 'Checking…',
    done: 'Uploaded',
    failed: 'Upload failed',
};

const UNCLAIMED_TEXT = `Reconnect within ${formatDurationInWords(TICKET_LIFETIME_MS / SECOND_MS)} of the capture, with the app open, to keep its time.`;

/** Subscribes to its own item and progress, so that an upload re-renders this row alone. */
export const DraftItemRow = memo(function DraftItemRow({ itemId, index, isLast, actions, move }) {
    const styles = useStyles();
    const item = useDraftItem(itemId);
    const progress = useUploadProgress(itemId);
    const isOnline = useIsOnline();
    if (!item) {
        return null;
    }
    const hasFailed = item.status === 'failed';
    const needsAction = hasFailed || item.canRetry;
    const isSelected = move?.fromIndex === index;
    const moveHere = move && !isSelected ? () => move.finishMove(index) : null;

    const menuButton = (
        <IconButton
            icon={faEllipsisVertical}
            label={`Options for item ${index + 1}`}
            size={18}
            color="secondaryText"
            style={styles.menuButton}
            onPress={() => actions.openMenu(item, index, isLast)}
        />
    );

    const notices = (needsAction || Boolean(item.downgradeMessage)) && (
        <View style={styles.notices}>
            {Boolean(item.downgradeMessage) && <Notice tone="warning" message={item.downgradeMessage} />}
            {needsAction && (
                <Notice
                    tone={hasFailed ? 'error' : 'warning'}
                    message={item.statusMessage}
                    actionLabel={item.canRetry ? 'Retry' : 'Remove'}
                    onAction={() => (item.canRetry ? actions.retryUpload(item) : actions.confirmRemoval(item))}
                />
            )}
        </View>
    );

    return (
        <ItemRow
            item={item}
            index={index}
            status={describeStatus(item, { progress, isOnline })}
            trailing={
                moveHere ? <MoveTarget fromIndex={move.fromIndex} toIndex={index} onPress={moveHere} /> : menuButton
            }
            footer={notices}
            style={[styles.row, isSelected && styles.selected]}
            onPress={moveHere ?? (() => actions.openItem(item, index))}
        >
            {item.status === 'uploading' && (
                <ProgressBar fraction={progress} label={`Upload of item ${index + 1}`} style={styles.progressBar} />
            )}
        </ItemRow>
    );
});

function describeStatus({ origin, status, statusMessage, canRetry, source, text }, { progress, isOnline }) {
    if (status === 'uploading') {
        return `Uploading ${Math.round(progress * 100)}%`;
    }
    if (status !== 'waiting' || canRetry) {
        return STATUS_TEXTS[status];
    }
    const isOnThisPhone = Boolean(source ?? text);
    if (!isOnline && isOnThisPhone) {
        return origin === 'pending' ? UNCLAIMED_TEXT : 'Saved on this phone';
    }
    return statusMessage ?? STATUS_TEXTS.waiting;
}

const useStyles = createThemedStyles((colors) => ({
    row: { marginBottom: 10 },
    menuButton: { alignSelf: 'stretch' },
    // Drawn in the row's padding, so that the rows below do not shift as each upload starts and ends.
    progressBar: { position: 'absolute', left: 0, right: 0, bottom: -6, height: 4 },
    notices: { gap: 8, paddingHorizontal: 10, paddingBottom: 10 },
    selected: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
}));
