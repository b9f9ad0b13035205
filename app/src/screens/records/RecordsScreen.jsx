import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDraftActions, useIsOnline, useRecords } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { LoadErrorNotice } from '../../ui/LoadError.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { ScreenList } from '../../ui/ScreenList.jsx';
import { Text } from '../../ui/Text.jsx';
import { useAction } from '../../ui/use-action.js';
import { EmptyRecords } from './EmptyRecords.jsx';
import { RecordRow } from './RecordRow.jsx';
import { SearchField } from './SearchField.jsx';

const OFFLINE_MESSAGE = 'You’re offline. Drafts are kept on this phone and upload later.';

export function RecordsScreen({ navigation }) {
    const [searchText, setSearchText] = useState('');
    const { records, isLoading, error, refresh, loadMore, isLoadingMore } = useRecords(searchText);
    const { createDraft } = useDraftActions();
    const isOnline = useIsOnline();
    const creation = useAction(async () => navigation.navigate('Editor', { recordId: await createDraft() }));
    const listRef = useRef(null);
    useScrollToTop(listRef);

    const openRecord = useCallback(
        ({ id, status }) => navigation.navigate(status === 'draft' ? 'Editor' : 'RecordDetail', { recordId: id }),
        [navigation],
    );

    const hasRecords = records.length > 0;
    const header = (
        <View style={styles.header}>
            <Text variant="display" role="heading">
                Records
            </Text>
            <SearchField value={searchText} hasRecords={hasRecords} onChangeText={setSearchText} />
            {!isOnline && <Notice tone="warning" message={OFFLINE_MESSAGE} />}
        </View>
    );
    // Errors are in the fixed footer, so that one from loading a later page is visible at the end of the list.
    const footer = (
        <>
            {isOnline && hasRecords && error && <LoadErrorNotice message={error.message} onRetry={refresh} />}
            {creation.isError && <Notice tone="error" message={creation.error.message} />}
            <Button label="New Record" icon={faPlus} isBusy={creation.isPending} onPress={() => creation.mutate()} />
        </>
    );

    return (
        <Screen isScrollable={false} footer={footer}>
            <ScreenList
                ref={listRef}
                data={records}
                renderItem={({ item }) => <RecordRow record={item} onOpen={openRecord} />}
                keyboardDismissMode="on-drag"
                isLoadingMore={isLoadingMore}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <EmptyRecords searchText={searchText} isLoading={isLoading} error={error} onRetry={refresh} />
                }
                onEndReached={() => loadMore()}
                onRefresh={refresh}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: 12, paddingTop: 24, paddingBottom: 4 },
});
