import { faPause, faPlay } from '@fortawesome/free-solid-svg-icons';
import { formatDuration } from '@waxmark/core';
import { useState } from 'preact/hooks';

import { Icon, Spinner } from '../ui/Icon.jsx';
import { useNearViewport } from '../ui/use-near-viewport.js';
import { LoadFailure, PrintedRecording, UnplayableNotice } from './MediaNotices.jsx';
import { usePlayback } from './use-playback.js';

/** The slider spans the sealed duration, because a WebM recording often has none in its header. */
export function VoicePlayer({ session, item }) {
    const [playerRef, isNear] = useNearViewport();
    const { mediaProps, status, playMedia, pauseMedia, seekMedia } = usePlayback(session, item);
    const [{ isPlaying, timeSec }, setPlayerState] = useState({ isPlaying: false, timeSec: 0 });
    const name = `voice note ${item.position + 1}`;
    const durationSec = Math.max(item.durationSec, 1);

    function readPlayerState({ target: audio }) {
        setPlayerState({ isPlaying: !audio.paused, timeSec: audio.ended ? 0 : audio.currentTime });
    }

    function handleSeek({ target: slider }) {
        seekMedia(slider.valueAsNumber);
        setPlayerState({ isPlaying, timeSec: slider.valueAsNumber });
    }

    return (
        <div
            ref={playerRef}
            onPlayCapture={readPlayerState}
            onPauseCapture={readPlayerState}
            onTimeUpdateCapture={readPlayerState}
        >
            <audio {...mediaProps} preload={isNear ? 'metadata' : 'none'} />
            {status === 'failed' && <LoadFailure item={item} onRetry={playMedia} />}
            {status === 'unplayable' && <UnplayableNotice session={session} item={item} />}
            <div className="voice-player screen-only" hidden={status === 'failed' || status === 'unplayable'}>
                <button
                    type="button"
                    className="play-button"
                    aria-label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
                    onClick={isPlaying ? pauseMedia : playMedia}
                >
                    {status === 'loading' ? <Spinner /> : <Icon icon={isPlaying ? faPause : faPlay} />}
                </button>
                <input
                    type="range"
                    aria-label={`Position in ${name}`}
                    aria-valuetext={`${formatDuration(timeSec)} of ${formatDuration(durationSec)}`}
                    max={durationSec}
                    value={Math.round(timeSec)}
                    style={{ '--played': `${(Math.round(timeSec) / durationSec) * 100}%` }}
                    onInput={handleSeek}
                />
                <span>
                    {timeSec > 0 && `${formatDuration(timeSec)} / `}
                    {formatDuration(durationSec)}
                </span>
            </div>
            <PrintedRecording item={item} />
        </div>
    );
}
