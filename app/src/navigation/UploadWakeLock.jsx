import { TICKET_LIFETIME_MS } from '@waxmark/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { useHasQueuedUploads, useIsOnline } from '../state/index.js';

/** Keeps the screen awake while uploads are queued, because a phone that locks itself suspends the queue. */
export function UploadWakeLock() {
    return useHasQueuedUploads() && <WakeLockWithOfflineTimeout />;
}

/** Offline, the lock is held for as long as a reconnection can still save a capture's label. */
function WakeLockWithOfflineTimeout() {
    const isOnline = useIsOnline();
    const [hasTimedOut, setHasTimedOut] = useState(false);

    useEffect(() => {
        if (isOnline) {
            return undefined;
        }
        const timer = setTimeout(() => setHasTimedOut(true), TICKET_LIFETIME_MS);
        return () => {
            clearTimeout(timer);
            setHasTimedOut(false);
        };
    }, [isOnline]);

    return !hasTimedOut && <WakeLock />;
}

function WakeLock() {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}
