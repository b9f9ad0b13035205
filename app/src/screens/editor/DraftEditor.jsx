import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { EmptyState } from '../../ui/EmptyState.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { SHAPE } from '../../ui/theme.js';
import { AddItemBar } from './AddItemBar.jsx';
import { DraftItemRow } from './DraftItemRow.jsx';
import { EditorHeader } from './EditorHeader.jsx';
import { PublishButton } from './PublishButton.jsx';
import { TitleField } from './TitleField.jsx';
import { useIsKeyboardVisible } from './use-is-keyboard-visible.js';
import { useItemActions } from './use-item-actions.js';
import { useScrollToNewItem } from './use-scroll-to-new-item.js';
import { useTitleInput } from './use-title-input.js';

export function DraftEditor({ draft }) {
    const listRef = useRef(null);
    const titleRef = useRef(null);
    const isOnline = useIsOnline();
    const isKeyboardVisible = useIsKeyboardVisible();
    const title = useTitleInput(draft);
    const { rowActions, move } = useItemActions(draft);
    const { listProps, endScroll } = useScrollToNewItem(listRef, draft.itemIds.length);

    function requestTitle() {
        title.requireTitle();
        endScroll();
        listRef.current.scrollToOffset({ offset: 0 });
        titleRef.current.focus();
    }

    function renderRow({ item: itemId, index }) {
        return (
            <DraftItemRow
                itemId={itemId}
                index={index}
                isLast={index === draft.itemIds.length - 1}
                actions={rowActions}
                move={move}
            />
        );
    }

    const footer = move ? (
        <>
            <Text variant="caption" color="secondaryText" role="status" isCentered>
                Choose a new place for item {move.fromIndex + 1}
            </Text>
            <Button label="Cancel" variant="secondary" onPress={move.cancelMove} />
        </>
    ) : (
        <>
            <AddItemBar recordId={draft.id} itemCount={draft.itemIds.length} />
            <PublishButton recordId={draft.id} isTitleValid={title.isPublishable} onInvalidTitle={requestTitle} />
        </>
    );

    return (
        <Screen
            header={<EditorHeader draft={draft} />}
            footer={!isKeyboardVisible && footer}
            hasFooterPanel={!isKeyboardVisible}
            isScrollable={false}
        >
            <FlatList
                ref={listRef}
                testID="draft-items"
                data={draft.itemIds}
                keyExtractor={(itemId) => itemId}
                renderItem={renderRow}
                windowSize={7}
                // Android's default detaches off-screen views, and a detached title field cannot take the focus.
                removeClippedSubviews={false}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    <View style={styles.listHeader}>
                        <TitleField
                            ref={titleRef}
                            value={title.text}
                            error={title.error}
                            onChangeText={title.changeTitle}
                        />
                        {!isOnline && (
                            <Notice
                                icon={faCloud}
                                message="You’re offline. This draft is safe on your phone, and will upload later."
                            />
                        )}
                    </View>
                }
                ListEmptyComponent={
                    <EmptyState
                        icon={faCamera}
                        title="Start with a photo"
                        message="What you capture here gets the server’s time. Notes and library files are marked as attached."
                    />
                }
                {...listProps}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: SHAPE.screenPadding, paddingBottom: 6 },
    listHeader: { gap: 12, marginBottom: 14 },
});
