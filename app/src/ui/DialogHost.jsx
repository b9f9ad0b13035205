import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { Animated, BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { ActionSheet } from './ActionSheet.jsx';
import { Dialog } from './Dialog.jsx';
import { useAnnouncement } from './use-announcement.js';

const FADE_DURATION_MS = 150;

const DialogContext = createContext(null);

/** Returns `{ showConfirmation, showAlert, showActionSheet }`. Each returns a promise of the user's choice. */
export function useDialogs() {
    return useContext(DialogContext);
}

/**
 * Draws dialogs over one route. Every route has its own host, because iOS presents a modal route above the root view.
 * React Native's Modal is not used: iOS drops a navigation that starts while a Modal is being dismissed.
 */
export function DialogHost({ children }) {
    // A queue, so that an alert about a background failure does not replace an open confirmation.
    const [requests, setRequests] = useState([]);
    const [activeRequest] = requests;

    const dialogs = useMemo(() => {
        function showOverlay(Component, props, cancelResult) {
            Keyboard.dismiss();
            return new Promise((resolve) => {
                const request = {
                    Component,
                    props,
                    onResult: closeOverlay,
                    onCancel: () => closeOverlay(cancelResult),
                };
                function closeOverlay(result) {
                    setRequests((queue) => queue.filter((queuedRequest) => queuedRequest !== request));
                    resolve(result);
                }
                setRequests((queue) => [...queue, request]);
            });
        }
        return {
            showConfirmation: (props) => showOverlay(Dialog, { cancelLabel: 'Cancel', ...props }, false),
            showAlert: (props) => showOverlay(Dialog, { confirmLabel: 'OK', ...props }, false),
            showActionSheet: (props) => showOverlay(ActionSheet, props, null),
        };
    }, []);

    return (
        <DialogContext value={dialogs}>
            {/* Not collapsable, or toggling aria-hidden would reparent the whole screen's native views. */}
            <View aria-hidden={requests.length > 0} collapsable={false} style={styles.content}>
                {children}
            </View>
            {activeRequest && <Overlay {...activeRequest} />}
        </DialogContext>
    );
}

function Overlay({ Component, props, onResult, onCancel }) {
    const isFocused = useIsFocused();
    const [opacity] = useState(() => new Animated.Value(0));
    useAnnouncement(props.title);

    useEffect(() => {
        const animation = Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true });
        animation.start();
        return () => animation.stop();
    }, [opacity]);

    useEffect(() => {
        if (Platform.OS !== 'android' || !isFocused) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onCancel();
            return true;
        });
        return () => subscription.remove();
    }, [isFocused, onCancel]);

    return (
        <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
            <Component {...props} onResult={onResult} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
