import { faPause, faPlay } from '@fortawesome/free-solid-svg-icons';
import { formatDuration, KIND_NAMES } from '@waxmark/core';

import { Icon } from '../ui/Icon.jsx';
import { Spinner } from '../ui/Spinner.jsx';

/**
 * Play, seek and the time for `playback`, which usePlayback returns. The slider spans the sealed duration, because a
 * WebM recording often has none in its header.
 */
export function PlaybackControls({ item, playback, children }) {
    const { status, isPlaying, timeSec, togglePlayback, seekMedia } = playback;
    if (status === 'failed' || status === 'unplayable') {
        return null;
    }
    const name = `${KIND_NAMES[item.kind].toLowerCase()} ${item.position + 1}`;
    const durationSec = Math.max(item.durationSec, 1);
    return (
        <div className="playback-controls screen-only">
            <button
                type="button"
                className="play-button"
                aria-label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
                onClick={togglePlayback}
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
                onInput={({ target: slider }) => seekMedia(slider.valueAsNumber)}
            />
            <span>
                {Math.round(timeSec) > 0 && `${formatDuration(timeSec)} / `}
                {formatDuration(durationSec)}
            </span>
            {children}
        </div>
    );
}
