import { findDraftViolation, formatCount } from '@waxmark/core';

import { isItemDone, isItemFailed, isWaitingForOtherDevice, selectDraftItems } from './draft-model.js';
import { getDowngradeMessage, getItemOrigin } from './item-view.js';

/** Returns why the draft `recordId` cannot be published yet (`blocker`), and what the Publish sheet summarizes. */
export function selectPublishReadiness(state, { recordId, tier, isOnline }) {
    const items = selectDraftItems(state, recordId);
    return {
        blocker: findBlocker({ title: state.drafts[recordId]?.title, items, tier, isOnline }),
        downgrades: items
            .map((item, position) => ({ position, message: getDowngradeMessage(item) }))
            .filter(({ message }) => message !== null),
        itemCount: items.length,
        liveCount: items.filter((item) => getItemOrigin(item) === 'live').length,
    };
}

function findBlocker({ title, items, tier, isOnline }) {
    if (items.length === 0) {
        return { code: 'no-items', message: 'Add at least one item to publish.' };
    }
    const failedIndex = items.findIndex(isItemFailed);
    if (failedIndex >= 0) {
        const { failure, isFromOtherDevice } = items[failedIndex];
        const actionText = failure?.canRetry === false || isFromOtherDevice ? 'Remove' : 'Retry or remove';
        return { code: 'item-failed', message: `${actionText} item ${failedIndex + 1} to publish.` };
    }
    const violation = findDraftViolation(
        items.map((item) => item.server ?? item),
        tier,
    );
    if (violation) {
        return violation;
    }
    if (!isOnline) {
        return { code: 'offline', message: 'Publishing needs a connection.' };
    }
    const remoteIndex = items.findIndex(isWaitingForOtherDevice);
    if (remoteIndex >= 0) {
        const message = `Item ${remoteIndex + 1} is still on another phone. Open the app there, or remove the item.`;
        return { code: 'uploads-incomplete', message };
    }
    const waitingCount = items.filter((item) => !isItemDone(item)).length;
    if (waitingCount > 0) {
        const message = `Waiting for ${formatCount(waitingCount, 'upload')}. Keep the app open.`;
        return { code: 'uploads-incomplete', message };
    }
    return title ? null : { code: 'title-required', message: 'Add a title to publish.' };
}
