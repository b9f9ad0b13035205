import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../Button.jsx';
import { EmptyState } from '../EmptyState.jsx';
import { SHAPE } from '../theme.js';

/** Takes the place of a photo or a player that has nothing to show. */
export function MediaError({ title, message, onRetry }) {
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <EmptyState icon={faCircleExclamation} title={title} message={message}>
                {onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
            </EmptyState>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: SHAPE.screenPadding },
});
