import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { findItemCountViolation } from '@waxmark/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState } from 'react';
import { AppState } from 'react-native';

import { StorageFullError } from '../../device/device-errors.js';
import { useCaptureTicket, useDraft, usePlatform, useSession } from '../../state/index.js';

/**
 * The part that photos and recordings share. `runCapture(capture)` waits for a ticket and calls `capture(ticket)`, one
 * capture at a time. Closing the screen meanwhile calls `onCloseRequest` and takes effect once the file is stored,
 * because the native camera and recorder discard their file when they unmount.
 */
export function useLiveCapture({ recordId, kind, onCloseRequest }) {
    const navigation = useNavigation();
    const { device } = usePlatform();
    const { tier } = useSession();
    const itemIds = useDraft(recordId).draft?.itemIds ?? [];
    const [initialItemIds] = useState(itemIds);
    const [phase, setPhase] = useState('idle');
    const [errorMessage, setErrorMessage] = useState(null);
    const isRunning = useRef(false);
    const pendingCloseAction = useRef(null);
    const isCapturing = phase === 'capturing';
    const { status: ticketStatus, takeTicket } = useCaptureTicket(recordId, kind, {
        isPaused: isCapturing && kind !== 'photo',
    });

    // Android rejects the deactivation if its activity has already been destroyed.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    usePreventRemove(isCapturing, ({ data }) => {
        pendingCloseAction.current = data.action;
        onCloseRequest?.();
    });

    async function runCapture(capture) {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        setErrorMessage(null);
        setPhase('awaiting-ticket');
        try {
            const ticket = await takeTicket();
            if (navigation.isFocused() && AppState.currentState !== 'background') {
                setPhase('capturing');
                await capture(ticket);
            }
            if (pendingCloseAction.current) {
                navigation.dispatch(pendingCloseAction.current);
            }
        } catch (error) {
            setErrorMessage(error.message);
        } finally {
            isRunning.current = false;
            pendingCloseAction.current = null;
            setPhase('idle');
        }
    }

    /** Reports the native error `cause`, whose text is not for users, and throws `message` in its place. */
    function throwCaptureError(message, cause) {
        if (cause instanceof StorageFullError) {
            throw cause;
        }
        device.crashReports.reportError(cause);
        throw new Error(message, { cause });
    }

    const limitViolation = phase === 'idle' ? findItemCountViolation(itemIds.length + 1, tier) : null;
    const isOffline = ticketStatus === 'offline' && !isCapturing;
    return {
        phase,
        ticketStatus,
        isOffline,
        canCapture: !isOffline && !limitViolation,
        errorMessage,
        limitMessage: limitViolation?.message,
        itemCount: itemIds.length,
        capturedItemIds: itemIds.filter((itemId) => !initialItemIds.includes(itemId)),
        runCapture,
        throwCaptureError,
    };
}
