import { faUpRightAndDownLeftFromCenter } from '@fortawesome/free-solid-svg-icons';
import { useEffect } from 'preact/hooks';

import { Icon } from '../ui/Icon.jsx';
import { Spinner } from '../ui/Spinner.jsx';
import { useNearViewport } from '../ui/use-near-viewport.js';
import { useTask } from '../ui/use-task.js';
import { LoadFailure } from './MediaNotices.jsx';

/** The frame takes its size from the sealed dimensions, so loading the preview shifts nothing. */
export function PhotoPreview({ session, item, previewUrl, onEnlarge }) {
    const { position, preview } = item;
    const [frameRef, isNear] = useNearViewport();
    const { status, runTask, resetTask } = useTask();
    const shouldLoad = isNear && !previewUrl;

    useEffect(() => {
        if (shouldLoad && status === 'idle') {
            runTask(({ signal }) => session.loadPreview(position, signal));
        } else if (!shouldLoad) {
            // After a fast scroll, the photos on screen must not queue behind those that were passed.
            resetTask();
        }
    }, [session, position, shouldLoad, status, runTask, resetTask]);

    return (
        <div ref={frameRef} className="media-frame" style={{ aspectRatio: `${preview.width} / ${preview.height}` }}>
            {previewUrl ? (
                <button
                    type="button"
                    className="photo-button"
                    aria-label={`View photo ${position + 1} full screen`}
                    onClick={() => onEnlarge(position)}
                >
                    <img src={previewUrl} alt={`Photo ${position + 1}`} />
                    <span className="photo-button-hint screen-only">
                        <Icon icon={faUpRightAndDownLeftFromCenter} />
                    </span>
                </button>
            ) : (
                <div className="media-placeholder">
                    {status === 'running' && <Spinner />}
                    {status === 'failed' && <LoadFailure item={item} onRetry={resetTask} />}
                    <p className="print-only">This photo wasn’t loaded. Use the Print button on the page.</p>
                </div>
            )}
        </div>
    );
}
