import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { StyleSheet } from 'react-native';

import { useRecord } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { EmptyState } from '../../ui/EmptyState.jsx';
import { Header } from '../../ui/Header.jsx';
import { LoadError } from '../../ui/LoadError.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { DeleteRecordButton } from './DeleteRecordButton.jsx';
import { RecordContents } from './RecordContents.jsx';

export function RecordDetailScreen({ navigation, route }) {
    const { record, error, refresh } = useRecord(route.params.recordId);

    if (error?.code === 'not-found') {
        return (
            <Screen header={<Header />}>
                <EmptyState icon={faTrashCan} title="Record deleted" message="Its link no longer works.">
                    <Button label="Back to Records" variant="secondary" onPress={() => navigation.goBack()} />
                </EmptyState>
            </Screen>
        );
    }
    if (!record) {
        return (
            <Screen header={<Header />}>
                {error ? (
                    <LoadError title="Couldn’t load this record" message={error.message} onRetry={refresh} />
                ) : (
                    <Spinner label="Loading the record" size="large" style={styles.spinner} />
                )}
            </Screen>
        );
    }
    return (
        <Screen isScrollable={false} header={<Header trailing={<DeleteRecordButton record={record} />} />}>
            <RecordContents record={record} onRefresh={refresh} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    spinner: { flex: 1 },
});
