import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowsUpDown } from '@fortawesome/free-solid-svg-icons/faArrowsUpDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { KIND_NAMES } from '@waxmark/core';
import { useCallback, useMemo, useState } from 'react';

import { useDraftActions } from '../../state/index.js';
import { useDialogs } from '../../ui/DialogHost.jsx';

/**
 * Returns `rowActions`, whose identity is stable so that memoized rows do not re-render, and `move`, which is
 * `{ fromIndex, finishMove(toIndex), cancelMove() }` after "Move to…" has been chosen, and otherwise null.
 */
export function useItemActions({ id: recordId, itemIds }) {
    const navigation = useNavigation();
    const { moveItem, removeItem, retryItem } = useDraftActions();
    const { showActionSheet, showAlert, showConfirmation } = useDialogs();
    const [movingItemId, setMovingItemId] = useState(null);

    const showFailure = useCallback(
        (error) => showAlert({ title: 'That change wasn’t saved', message: error.message }),
        [showAlert],
    );

    const rowActions = useMemo(() => {
        function openItem(item, index) {
            if (item.kind === 'note') {
                navigation.navigate('Note', { recordId, itemId: item.id });
            } else {
                navigation.navigate('DraftItem', { recordId, index });
            }
        }

        async function confirmRemoval(item) {
            if (await showConfirmation(buildRemovalDialogProps(item))) {
                await removeItem(item.id).catch(showFailure);
            }
        }

        async function openMenu(item, index, isLast) {
            const handlers = {
                up: () => moveItem(item.id, index - 1).catch(showFailure),
                down: () => moveItem(item.id, index + 1).catch(showFailure),
                move: () => setMovingItemId(item.id),
                remove: () => confirmRemoval(item),
            };
            const actionId = await showActionSheet(buildMenu(item, index, isLast));
            await handlers[actionId]?.();
        }

        return { openItem, openMenu, confirmRemoval, retryUpload: (item) => retryItem(item.id).catch(showFailure) };
    }, [navigation, recordId, moveItem, removeItem, retryItem, showActionSheet, showConfirmation, showFailure]);

    function finishMove(toIndex) {
        setMovingItemId(null);
        moveItem(movingItemId, toIndex).catch(showFailure);
    }

    const fromIndex = itemIds.indexOf(movingItemId);
    const move = fromIndex === -1 ? null : { fromIndex, finishMove, cancelMove: () => setMovingItemId(null) };
    return { rowActions, move };
}

function buildMenu(item, index, isLast) {
    const isFirst = index === 0;
    return {
        title: `Item ${index + 1} · ${KIND_NAMES[item.kind]}`,
        actions: [
            { id: 'up', label: 'Move up', icon: faArrowUp, isDisabled: isFirst },
            { id: 'down', label: 'Move down', icon: faArrowDown, isDisabled: isLast },
            { id: 'move', label: 'Move to…', icon: faArrowsUpDown, isDisabled: isFirst && isLast },
            { id: 'remove', label: 'Remove', icon: faTrashCan, isDestructive: true },
        ],
    };
}

function buildRemovalDialogProps(item) {
    const isFromLibrary = item.kind !== 'note' && item.origin === 'attached' && !item.downgradeMessage;
    return {
        title: `Remove this ${KIND_NAMES[item.kind].toLowerCase()}?`,
        message: isFromLibrary
            ? 'It leaves this record. The original in your library isn’t touched.'
            : 'This is the only copy, and it can’t be brought back.',
        confirmLabel: 'Remove',
        cancelLabel: 'Keep it',
        isDestructive: true,
    };
}
