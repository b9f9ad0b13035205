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
    const [playerState, setPlayerState] = useState({ isPlaying: false, timeSec: 0 });
    const resumeStateRef = useRef({ isPlaying: false, timeSec: 0 });
    const retriedUrlRef = useRef(null);

    /** Returns a URL that serves the item now, or null after setting the status to `failed`. */
    async function resolveUrl() {
        setStatus('loading');
        try {
            return await session.resolveOriginalUrl(item.position);
        } catch {
            setStatus('failed');
            return null;
        }
    }

    function loadMedia(url) {
        const media = mediaRef.current;
        const { isPlaying, timeSec } = resumeStateRef.current;
        retriedUrlRef.current = url;
        setStatus('ready');
        media.src = url;
        media.currentTime = timeSec;
        if (isPlaying) {
            startPlayback(media);
        }
    }

    function playMedia() {
        resumeStateRef.current.isPlaying = true;
        if (status === 'ready') {
            startPlayback(mediaRef.current);
        } else if (status !== 'loading') {
            resolveUrl().then((url) => url && loadMedia(url));
        }
    }

    function pauseMedia() {
        resumeStateRef.current.isPlaying = false;
        mediaRef.current.pause();
    }

    function seekMedia(timeSec) {
        resumeStateRef.current.timeSec = timeSec;
        mediaRef.current.currentTime = timeSec;
        setPlayerState({ ...playerState, timeSec });
    }

    /** An expired URL and an unsupported format raise the same error, so it is final only once a working URL was retried. */
    async function handleError() {
        const errorCode = mediaRef.current.error?.code;
        const url = await resolveUrl();
        if (!url) {
            return;
        }
        if (url === retriedUrlRef.current) {
            setStatus(errorCode === MediaError.MEDIA_ERR_NETWORK ? 'failed' : 'unplayable');
        } else {
            loadMedia(url);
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
        resumeStateRef.current = { isPlaying: !media.paused, timeSec: media.currentTime };
    }

    function readPlayerState({ target: media }) {
        setPlayerState({ isPlaying: !media.paused, timeSec: media.ended ? 0 : media.currentTime });
    }

    function handlePlay(event) {
        resumeStateRef.current.isPlaying = true;
        readPlayerState(event);
    }

    function handlePlaybackChange(event) {
        saveResumeState();
        readPlayerState(event);
    }

    const mediaProps = {
        ref: mediaRef,
        // Safari on iOS draws a video's first frame only if the URL has a start time.
        src: initialUrl && item.kind === 'video' ? `${initialUrl}#t=0.001` : initialUrl,
        onError: handleError,
        onLoadedData: handleLoadedData,
        onPlay: handlePlay,
        onPause: handlePlaybackChange,
        onSeeking: saveResumeState,
        onTimeUpdate: handlePlaybackChange,
    };
    const togglePlayback = playerState.isPlaying ? pauseMedia : playMedia;
    return { mediaProps, status, ...playerState, playMedia, togglePlayback, seekMedia };
}

function startPlayback(media) {
    // A rejection is an interruption by pause(), or a failure that the element's error event also reports.
    media.play().catch(() => {});
}
