import { faChevronLeft, faChevronRight, faMinus, faPlus, faXmark } from '@fortawesome/free-solid-svg-icons';

import { IconButton } from '../ui/IconButton.jsx';
import { Modal } from '../ui/Modal.jsx';
import { buildSvgUrl } from '../ui/svg-url.js';
import { ItemHeading } from './ItemHeading.jsx';
import { useOriginalPhoto } from './use-original-photo.js';
import { useZoom } from './use-zoom.js';
import { MAX_SCALE } from './zoom.js';

const ZOOM_STEP = 2;
const PAN_STEP_PX = 80;
const ZOOM_KEYS = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP };
const ARROW_KEYS = {
    ArrowLeft: { x: -1, y: 0 },
    ArrowRight: { x: 1, y: 0 },
    ArrowUp: { x: 0, y: -1 },
    ArrowDown: { x: 0, y: 1 },
};

const STATUS_TEXTS = {
    loading: 'Loading the original…',
    ready: 'Original, checked on this device',
    failed: 'The original couldn’t be loaded',
    'too-large': 'Smaller copy. Download the original for full detail',
};

/** Shows `photo`, one of `photos`, full screen. `onSelect` receives another photo's position, or null to close. */
export function PhotoViewer({ session, photos, photo, onSelect }) {
    const index = photos.indexOf(photo);
    const original = useOriginalPhoto(session, photo);
    const { view, stageProps, zoomBy, panBy, resetView } = useZoom(photo, showAdjacentPhoto);
    const imageUrl = original.url ?? session.state.previewUrls[photo.position];
    const name = `Photo ${photo.position + 1}`;

    function showAdjacentPhoto(step) {
        if (photos[index + step]) {
            onSelect(photos[index + step].position);
        }
    }

    function handleStepClick(step) {
        resetView();
        showAdjacentPhoto(step);
    }

    function handleKeyDown({ key, altKey, ctrlKey, metaKey }) {
        if (altKey || ctrlKey || metaKey) {
            return;
        }
        const direction = ARROW_KEYS[key];
        if (ZOOM_KEYS[key]) {
            zoomBy(ZOOM_KEYS[key]);
        } else if (direction && view.scale > 1) {
            panBy(-direction.x * PAN_STEP_PX, -direction.y * PAN_STEP_PX);
        } else if (direction) {
            showAdjacentPhoto(direction.x);
        }
    }

    return (
        <Modal label={name} className="photo-viewer" onClose={() => onSelect(null)} onKeyDown={handleKeyDown}>
            <div className="full-screen-heading">
                <div aria-live="polite" aria-atomic="true">
                    <ItemHeading item={photo} />
                </div>
                <IconButton icon={faXmark} label="Close" onClick={() => onSelect(null)} />
            </div>
            <div className={view.scale > 1 ? 'photo-stage is-zoomed' : 'photo-stage'} {...stageProps}>
                {imageUrl && (
                    <img
                        key={photo.position}
                        src={imageUrl}
                        alt={name}
                        draggable={false}
                        style={{
                            backgroundImage: buildBackdrop(photo),
                            transform: `translate(${view.x}px, ${view.y}px) scale(${view.scale})`,
                        }}
                    />
                )}
            </div>
            <div className="photo-viewer-controls">
                <p>{STATUS_TEXTS[original.status]}</p>
                <div>
                    <IconButton
                        icon={faMinus}
                        label="Zoom out"
                        disabled={view.scale === 1}
                        onClick={() => zoomBy(1 / ZOOM_STEP)}
                    />
                    <IconButton
                        icon={faPlus}
                        label="Zoom in"
                        disabled={view.scale === MAX_SCALE}
                        onClick={() => zoomBy(ZOOM_STEP)}
                    />
                </div>
                <div>
                    <IconButton
                        icon={faChevronLeft}
                        label="Previous photo"
                        disabled={index === 0}
                        onClick={() => handleStepClick(-1)}
                    />
                    <IconButton
                        icon={faChevronRight}
                        label="Next photo"
                        disabled={index === photos.length - 1}
                        onClick={() => handleStepClick(1)}
                    />
                </div>
            </div>
        </Modal>
    );
}

/** Returns a white CSS image in the photo's shape, so that transparent areas look as they do in its preview. */
function buildBackdrop({ mimeType, width, height }) {
    if (mimeType === 'image/jpeg') {
        return 'none';
    }
    const rectangle = '<rect width="100%" height="100%" fill="white"/>';
    return `url("${buildSvgUrl(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${rectangle}</svg>`)}")`;
}
