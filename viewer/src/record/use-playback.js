import { useRef, useState } from 'preact/hooks';

/**
 * Drives the <audio> or <video> element that is given `mediaProps`. `status` is `unloaded` (the item has no URL until
 * it is extracted from its ZIP), `loading`, `ready`, `failed` or `unplayable`.
 */
export function usePlayback(session, item) {
    const mediaRef = useRef(null);
    // The first URL is kept, because replacing it on every renewal would interrupt playback.
    const [initialUrl] = useState(item.url);
    const [status, setStatus] = useState(initialUrl ? 'ready' : 'unloaded');
    const resumeStateRef = useRef({ isPlaying: false, timeSec: 0 });
    const wasReloadedRef = useRef(false);

    async function reloadMedia() {
        const media = mediaRef.current;
        const { timeSec } = resumeStateRef.current;
        wasReloadedRef.current = true;
        setStatus('loading');
        try {
            media.src = await session.resolveOriginalUrl(item.position);
        } catch {
            setStatus('failed');
            return;
        }
        setStatus('ready');
        media.load();
        media.currentTime = timeSec;
        if (resumeStateRef.current.isPlaying) {
            startPlayback(media);
        }
    }

    function playMedia() {
        resumeStateRef.current.isPlaying = true;
        if (status === 'ready') {
            startPlayback(mediaRef.current);
        } else if (status !== 'loading') {
            reloadMedia();
        }
    }

    function pauseMedia() {
        resumeStateRef.current.isPlaying = false;
        mediaRef.current.pause();
    }

    function seekMedia(timeSec) {
        resumeStateRef.current.timeSec = timeSec;
        wasReloadedRef.current = false;
        mediaRef.current.currentTime = timeSec;
    }

    /** A lapsed URL and an unsupported format raise the same error, so only a second error in a row is final. */
    function handleError() {
        if (wasReloadedRef.current) {
            setStatus(mediaRef.current.error.code === MediaError.MEDIA_ERR_NETWORK ? 'failed' : 'unplayable');
        } else {
            reloadMedia();
        }
    }

    function handleLoadedData() {
        // Chromium plays the sound of a video whose codec it lacks, with no picture and no error.
        if (item.kind === 'video' && mediaRef.current.videoWidth === 0) {
            mediaRef.current.pause();
            setStatus('unplayable');
        }
    }

    function saveResumeState() {
        const media = mediaRef.current;
        if (media.error || media.readyState === HTMLMediaElement.HAVE_NOTHING) {
            return;
        }
        if (media.currentTime > resumeStateRef.current.timeSec) {
            wasReloadedRef.current = false;
        }
        resumeStateRef.current = { isPlaying: !media.paused, timeSec: media.currentTime };
    }

    const mediaProps = {
        ref: mediaRef,
        src: initialUrl,
        onError: handleError,
        onLoadedData: handleLoadedData,
        onPlay: () => (resumeStateRef.current.isPlaying = true),
        onPause: saveResumeState,
        onSeeking: saveResumeState,
        onTimeUpdate: saveResumeState,
    };
    return { mediaProps, status, playMedia, pauseMedia, seekMedia };
}

function startPlayback(media) {
    // A rejection is an interruption by pause(), or a failure that the element's error event also reports.
    media.play().catch(() => {});
}
