import { StyleSheet } from 'react-native';

import { EmptyState } from '../../ui/EmptyState.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { useAnnouncement } from '../../ui/use-announcement.js';

const TITLE = 'Sealing your record';

export function SealingProgress() {
    useAnnouncement(TITLE);
    return (
        <Screen>
            <EmptyState
                illustration={<Spinner size="large" style={styles.spinner} />}
                title={TITLE}
                message="Every item is being checked against its fingerprint."
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    spinner: { height: 48 },
});
