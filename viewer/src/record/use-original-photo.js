import { MEGABYTE } from '@waxmark/core';
import { useEffect, useState } from 'preact/hooks';

// A decoded photo takes 4 bytes per pixel, and phones close a tab that uses too much memory.
const MAX_DISPLAYED_PIXELS = 52_000_000;
const MAX_DISPLAYED_BYTES = 50 * MEGABYTE;

/** Loads and hashes the original of `photo`. `status` is `loading`, `ready` (with `url`), `failed` or `too-large`. */
export function useOriginalPhoto(session, { position, width, height, bytes }) {
    const [original, setOriginal] = useState(null);
    const isTooLarge = width * height > MAX_DISPLAYED_PIXELS || bytes > MAX_DISPLAYED_BYTES;

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        let url;

        async function loadOriginal() {
            if (!session.state.previewUrls[position]) {
                await session.loadPreview(position, signal);
            }
            if (isTooLarge) {
                return { status: 'too-large' };
            }
            url = await session.createVerifiedUrl(position, 'original', signal);
            return { status: 'ready', url };
        }

        loadOriginal()
            .catch(() => ({ status: 'failed' }))
            .then((outcome) => !signal.aborted && setOriginal({ position, ...outcome }));
        return () => {
            controller.abort();
            URL.revokeObjectURL(url);
            setOriginal(null);
        };
    }, [session, position, isTooLarge]);

    // For one render after a change of photo, `original` is still the previous photo's.
    return original?.position === position ? original : { status: 'loading' };
}
