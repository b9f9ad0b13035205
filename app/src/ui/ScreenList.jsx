import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { Spinner } from './Spinner.jsx';
import { SHAPE, useColors } from './theme.js';

/** A FlatList that fills a Screen, with pull to refresh. `onRefresh` returns a promise. */
export function ScreenList({ onRefresh, isLoadingMore = false, footer, ...listProps }) {
    const colors = useColors();
    const [isRefreshing, setIsRefreshing] = useState(false);

    // Only a pull shows the indicator: on iOS, setting `refreshing` for a background refresh shifts the list.
    async function handleRefresh() {
        setIsRefreshing(true);
        await onRefresh();
        setIsRefreshing(false);
    }

    return (
        <FlatList
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    tintColor={colors.brand}
                    colors={[colors.brand]}
                    progressBackgroundColor={colors.card}
                    onRefresh={handleRefresh}
                />
            }
            ListFooterComponent={isLoadingMore ? <Spinner label="Loading more" style={styles.spinner} /> : footer}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: 10, paddingHorizontal: SHAPE.screenPadding, paddingBottom: 16 },
    spinner: { padding: 12 },
});
