import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@waxmark/core';
import { StyleSheet, View } from 'react-native';

import { useDraftActions, useSession } from '../../state/index.js';
import { useDialogs } from '../../ui/DialogHost.jsx';
import { Header } from '../../ui/Header.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { Text } from '../../ui/Text.jsx';
import { useHasLargeText } from '../../ui/use-has-large-text.js';

export function EditorHeader({ draft }) {
    const navigation = useNavigation();
    const { limits } = useSession();
    const { discardDraft } = useDraftActions();
    const { showAlert, showConfirmation } = useDialogs();
    const hasLargeText = useHasLargeText();
    const itemCount = draft.itemIds.length;

    async function confirmDiscard() {
        const contents = itemCount === 0 ? 'The draft' : `The draft and its ${formatCount(itemCount, 'item')}`;
        const isConfirmed = await showConfirmation({
            title: 'Discard this draft?',
            message: `${contents} will be deleted. This can’t be undone.`,
            confirmLabel: 'Discard draft',
            cancelLabel: 'Keep it',
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        try {
            await discardDraft(draft.id);
            navigation.goBack();
        } catch (error) {
            await showAlert({ title: 'The draft wasn’t discarded', message: error.message });
        }
    }

    const trailing = (
        <View style={styles.trailing}>
            <Text
                variant="label"
                color={itemCount >= limits.maxItems ? 'warning' : 'secondaryText'}
                maxFontSizeMultiplier={1.7}
            >
                {itemCount} of {limits.maxItems} items
            </Text>
            <IconButton
                icon={faTrashCan}
                label="Discard draft"
                size={17}
                color="secondaryText"
                onPress={confirmDiscard}
            />
        </View>
    );
    return <Header title={hasLargeText ? undefined : 'Draft'} trailing={trailing} />;
}

const styles = StyleSheet.create({
    trailing: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -13 },
});
