import {
    faDownLeftAndUpRightToCenter,
    faUpRightAndDownLeftFromCenter,
    faXmark,
} from '@fortawesome/free-solid-svg-icons';
import { useState } from 'preact/hooks';

import { IconButton } from '../ui/IconButton.jsx';
import { useModal } from '../ui/use-modal.js';
import { useNearViewport } from '../ui/use-near-viewport.js';
import { ItemHeading } from './ItemHeading.jsx';
import { LoadFailure, PrintedRecording, UnplayableNotice } from './MediaNotices.jsx';
import { PlaybackControls } from './PlaybackControls.jsx';
import { usePlayback } from './use-playback.js';

/**
 * The browser's controls are not used, because their full-screen mode has no label and Safari cannot disable it. The
 * player itself fills the window instead, so that the <video> element stays mounted and keeps playing.
 */
export function VideoPlayer({ session, item }) {
    const [frameRef, isNear] = useNearViewport();
    const playback = usePlayback(session, item);
    const { mediaProps, status, playMedia, togglePlayback } = playback;
    const [isFullScreen, setIsFullScreen] = useState(false);
    const name = `Video ${item.position + 1}`;
    const exitFullScreen = () => setIsFullScreen(false);
    const dialogProps = useModal({ isOpen: isFullScreen, label: name, onClose: exitFullScreen });

    return (
        <>
            <div {...dialogProps} className="video-player screen-only">
                {isFullScreen && (
                    <div className="full-screen-heading">
                        <ItemHeading item={item} />
                        <IconButton icon={faXmark} label="Close" onClick={exitFullScreen} />
                    </div>
                )}
                <div ref={frameRef} className="media-frame" style={{ aspectRatio: `${item.width} / ${item.height}` }}>
                    <video
                        {...mediaProps}
                        aria-label={name}
                        playsInline
                        disablePictureInPicture
                        disableRemotePlayback
                        preload={isNear ? 'metadata' : 'none'}
                        hidden={status !== 'ready'}
                        onClick={togglePlayback}
                    />
                    {status !== 'ready' && (
                        <div className="media-placeholder">
                            {status === 'unloaded' && <p className="caption">Press Play to load this video.</p>}
                            {status === 'failed' && <LoadFailure item={item} onRetry={playMedia} />}
                            {status === 'unplayable' && <UnplayableNotice session={session} item={item} />}
                        </div>
                    )}
                </div>
                <PlaybackControls item={item} playback={playback}>
                    <IconButton
                        icon={isFullScreen ? faDownLeftAndUpRightToCenter : faUpRightAndDownLeftFromCenter}
                        label={`View video ${item.position + 1} full screen`}
                        aria-pressed={isFullScreen}
                        onClick={() => setIsFullScreen(!isFullScreen)}
                    />
                </PlaybackControls>
            </div>
            <PrintedRecording item={item} />
        </>
    );
}
