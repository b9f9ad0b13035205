import { useEffect, useState } from 'react';

import { usePlatform } from '../state/index.js';
import { useAnnouncement } from './use-announcement.js';

const CONFIRMATION_DURATION_MS = 2500;

/** Returns `copyText(text)`, and `isCopied`, which is true for a short time after each copy. */
export function useClipboard() {
    const { device } = usePlatform();
    const [isCopied, setIsCopied] = useState(false);
    useAnnouncement(isCopied ? 'Copied' : null);

    useEffect(() => {
        if (!isCopied) {
            return undefined;
        }
        const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
        return () => clearTimeout(timer);
    }, [isCopied]);

    async function copyText(text) {
        await device.sharing.copyText(text);
        setIsCopied(true);
    }

    return { isCopied, copyText };
}
