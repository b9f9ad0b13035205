import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './Button.jsx';
import { Scrim } from './Scrim.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles, SHAPE } from './theme.js';

/** Calls `onResult` with true for the confirming button, and with false for any other way of closing. */
export function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive = false, onResult }) {
    const styles = useStyles();
    const cancelDialog = () => onResult(false);
    return (
        <SafeAreaView style={styles.overlay}>
            <Scrim onPress={cancelDialog} />
            <View
                role="alertdialog"
                aria-modal
                aria-label={title}
                style={styles.panel}
                onAccessibilityEscape={cancelDialog}
            >
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                    <Text variant="title" role="heading">
                        {title}
                    </Text>
                    <Text color="secondaryText">{message}</Text>
                    <View style={styles.buttons}>
                        <Button
                            label={confirmLabel}
                            variant={isDestructive ? 'destructive' : 'primary'}
                            onPress={() => onResult(true)}
                        />
                        {Boolean(cancelLabel) && (
                            <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />
                        )}
                    </View>
                </ScrollView>
            </View>
        </SafeAreaView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SHAPE.screenPadding },
    panel: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 400,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: 24,
        backgroundColor: colors.card,
    },
    content: { gap: 8, padding: 20, paddingTop: 24 },
    buttons: { gap: 8, marginTop: 12 },
}));
