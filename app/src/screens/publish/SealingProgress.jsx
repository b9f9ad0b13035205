import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { SECOND_MS } from '@waxmark/core';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button.jsx';
import { EmptyState } from '../../ui/EmptyState.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { useAnnouncement } from '../../ui/use-announcement.js';

const TITLE = 'Sealing your record';
const MESSAGE = 'Every item is being checked against its fingerprint.';
const SLOW_MESSAGE = 'This is taking a while. Sealing carries on if you close this screen.';
const SLOW_THRESHOLD_MS = 30 * SECOND_MS;

/**
 * While `isPending`, keeps the screen open so that the link is not missed. That ends after SLOW_THRESHOLD_MS, because
 * on a dead connection the request takes minutes to time out.
 */
export function SealingProgress({ isPending }) {
    const navigation = useNavigation();
    const [isSlow, setIsSlow] = useState(false);
    useAnnouncement(isSlow ? SLOW_MESSAGE : TITLE);
    usePreventRemove(isPending && !isSlow, () => {});

    useEffect(() => {
        const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Screen>
            <EmptyState
                illustration={<Spinner size="large" style={styles.spinner} />}
                title={TITLE}
                message={isSlow ? SLOW_MESSAGE : MESSAGE}
            >
                {isSlow && <Button label="Close" variant="secondary" onPress={() => navigation.goBack()} />}
            </EmptyState>
        </Screen>
    );
}

const styles = StyleSheet.create({
    spinner: { height: 48 },
});
