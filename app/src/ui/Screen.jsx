import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SHAPE } from './theme.js';

/**
 * The frame of a full-height screen, clear of the system bars and the keyboard. `header` and `footer` stay fixed.
 * `children` scroll with the screen's padding, or fill the space unpadded if `isScrollable` is false.
 */
export function Screen({ header, footer, hasFooterPanel = false, isScrollable = true, children, contentStyle }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const bottomInset = isAboveTabBar ? 0 : insets.bottom;
    return (
        // Android is edge-to-edge and does not resize for the keyboard, so both platforms need the padding.
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
            {header}
            {isScrollable ? (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, contentStyle]}>
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.fixedContent, contentStyle]}>{children}</View>
            )}
            <View style={[hasFooterPanel && styles.footerPanel, { paddingBottom: bottomInset }]}>
                {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    content: { flexGrow: 1, gap: 16, paddingHorizontal: SHAPE.screenPadding, paddingBottom: 24 },
    fixedContent: { flex: 1 },
    footer: { gap: 8, paddingHorizontal: SHAPE.screenPadding, paddingVertical: 12 },
    footerPanel: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
}));
