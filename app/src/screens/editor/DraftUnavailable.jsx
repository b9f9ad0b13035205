import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button.jsx';
import { EmptyState } from '../../ui/EmptyState.jsx';
import { Header } from '../../ui/Header.jsx';
import { LoadError } from '../../ui/LoadError.jsx';
import { Mark } from '../../ui/Mark.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Spinner } from '../../ui/Spinner.jsx';

/** The Editor while its draft is loading (`error` is null), could not be loaded, or is no longer a draft. */
export function DraftUnavailable({ recordId, error, onRetry }) {
    const navigation = useNavigation();
    // The draft also disappears beneath the Publish sheet, and during the transition that follows a discard.
    if (!useIsFocused()) {
        return <Screen />;
    }
    const isPublished = error?.code === 'record-published';
    return (
        <Screen header={<Header title="Draft" />}>
            {!error && <Spinner label="Loading the draft" size="large" style={styles.spinner} />}
            {isPublished && (
                <EmptyState
                    illustration={<Mark size={72} />}
                    title="Already published"
                    message="This record has been sealed, so it can no longer be edited."
                >
                    <Button label="View record" onPress={() => navigation.replace('RecordDetail', { recordId })} />
                </EmptyState>
            )}
            {error && !isPublished && (
                <LoadError title="Can’t open this draft" message={error.message} onRetry={onRetry} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    spinner: { flex: 1 },
});
