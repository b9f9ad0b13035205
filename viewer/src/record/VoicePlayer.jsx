import { useNearViewport } from '../ui/use-near-viewport.js';
import { LoadFailure, PrintedRecording, UnplayableNotice } from './MediaNotices.jsx';
import { PlaybackControls } from './PlaybackControls.jsx';
import { usePlayback } from './use-playback.js';

export function VoicePlayer({ session, item }) {
    const [playerRef, isNear] = useNearViewport();
    const playback = usePlayback(session, item);
    const { mediaProps, status, playMedia } = playback;
    return (
        <div ref={playerRef}>
            <audio {...mediaProps} preload={isNear ? 'metadata' : 'none'} />
            {status === 'failed' && <LoadFailure item={item} onRetry={playMedia} />}
            {status === 'unplayable' && <UnplayableNotice session={session} item={item} />}
            <PlaybackControls item={item} playback={playback} />
            <PrintedRecording item={item} />
        </div>
    );
}
