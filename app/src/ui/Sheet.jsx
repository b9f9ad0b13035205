import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton.jsx';
import { Scrim } from './Scrim.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles, SHAPE } from './theme.js';

/** The native-stack options of a route whose screen is a Sheet. */
export const SHEET_ROUTE_OPTIONS = { presentation: 'transparentModal', animation: 'fade' };

/** A panel at the bottom of the screen, over a scrim. `children` scroll, and `footer` stays above the keyboard. */
export function Sheet({ title, onClose, footer, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.overlay}>
            <Scrim onPress={onClose} />
            <View
                role="dialog"
                aria-modal
                aria-label={title}
                style={[styles.panel, { marginTop: insets.top + 16, paddingBottom: insets.bottom }]}
                onAccessibilityEscape={onClose}
            >
                <View style={styles.header}>
                    <Text variant="title" role="heading" style={styles.title}>
                        {title}
                    </Text>
                    <IconButton icon={faXmark} label="Close" color="secondaryText" onPress={onClose} />
                </View>
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
                >
                    {children}
                </ScrollView>
                {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    overlay: { flex: 1, justifyContent: 'flex-end' },
    panel: {
        flexShrink: 1,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        backgroundColor: colors.page,
        boxShadow: `0 -1px 0 ${colors.line}`,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingTop: 16,
        paddingLeft: SHAPE.screenPadding,
        paddingRight: 8,
    },
    title: { flex: 1, paddingTop: 8 },
    content: { gap: 16, paddingHorizontal: SHAPE.screenPadding, paddingTop: 8, paddingBottom: 16 },
    contentAboveFooter: { paddingBottom: 4 },
    footer: { gap: 8, paddingHorizontal: SHAPE.screenPadding, paddingTop: 12, paddingBottom: 16 },
}));
