import { faPlay } from '@fortawesome/free-solid-svg-icons';

import { Icon, Spinner } from '../ui/Icon.jsx';
import { useNearViewport } from '../ui/use-near-viewport.js';
import { LoadFailure, PrintedRecording, UnplayableNotice } from './MediaNotices.jsx';
import { usePlayback } from './use-playback.js';

export function VideoPlayer({ session, item }) {
    const [frameRef, isNear] = useNearViewport();
    const { mediaProps, status, playMedia } = usePlayback(session, item);
    const name = `video ${item.position + 1}`;
    return (
        <>
            <div
                ref={frameRef}
                className="media-frame screen-only"
                style={{ aspectRatio: `${item.width} / ${item.height}` }}
            >
                <video
                    {...mediaProps}
                    aria-label={`Video ${item.position + 1}`}
                    controls
                    playsInline
                    preload={isNear ? 'metadata' : 'none'}
                    hidden={status !== 'ready'}
                />
                {status !== 'ready' && (
                    <div className="media-placeholder">
                        {(status === 'unloaded' || status === 'loading') && (
                            <button
                                type="button"
                                className="play-button"
                                aria-label={`Play ${name}`}
                                onClick={playMedia}
                            >
                                {status === 'loading' ? <Spinner /> : <Icon icon={faPlay} />}
                            </button>
                        )}
                        {status === 'failed' && <LoadFailure item={item} onRetry={playMedia} />}
                        {status === 'unplayable' && <UnplayableNotice session={session} item={item} />}
                    </div>
                )}
            </div>
            <PrintedRecording item={item} />
        </>
    );
}
