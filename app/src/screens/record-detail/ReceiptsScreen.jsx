import { useReceipts } from '../../state/index.js';
import { Card } from '../../ui/Card.jsx';
import { Header } from '../../ui/Header.jsx';
import { LoadErrorNotice } from '../../ui/LoadError.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { ScreenList } from '../../ui/ScreenList.jsx';
import { Text } from '../../ui/Text.jsx';
import { CountryCredit } from './CountryCredit.jsx';
import { ReceiptRow } from './ReceiptRow.jsx';

const OPENS_WORDING = {
    title: 'View receipts',
    description: 'Each time the link was opened, newest first. Your own checks in this app are not counted.',
};
const WRONG_PASSWORDS_WORDING = {
    title: 'Wrong passwords',
    description: 'Each try with a wrong password, newest first. These tries showed nothing of the record.',
};

/** Every receipt of a record whose `passwordOk` equals the route's, a page at a time. */
export function ReceiptsScreen({ route }) {
    const { recordId, passwordOk } = route.params;
    const { receipts, isLoading, error, refresh, loadMore, isLoadingMore } = useReceipts(recordId, { passwordOk });
    const { title, description } = passwordOk ? OPENS_WORDING : WRONG_PASSWORDS_WORDING;
    return (
        <Screen
            isScrollable={false}
            header={<Header title={title} />}
            footer={error && <LoadErrorNotice message={error.message} onRetry={refresh} />}
        >
            <ScreenList
                data={receipts}
                renderItem={({ item }) => (
                    <Card isPadded={false}>
                        <ReceiptRow receipt={item} />
                    </Card>
                )}
                isLoadingMore={isLoading || isLoadingMore}
                ListHeaderComponent={
                    <Text variant="caption" color="secondaryText">
                        {description}
                    </Text>
                }
                footer={<CountryCredit receipts={receipts} />}
                onEndReached={() => loadMore()}
                onRefresh={refresh}
            />
        </Screen>
    );
}
