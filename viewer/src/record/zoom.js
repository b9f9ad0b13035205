// A view is `{ scale, x, y }`: the photo's scale over its fitted size, and its offset in pixels. Offsets and points
// are measured from the centre of the stage.

export const FITTED_VIEW = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 16;

/** Returns `view` scaled by `factor`, with the part of the photo under `point` kept in place. */
export function zoomView(view, factor, point = { x: 0, y: 0 }) {
    const scale = clampNumber(view.scale * factor, 1, MAX_SCALE);
    const appliedFactor = scale / view.scale;
    return {
        scale,
        x: point.x - (point.x - view.x) * appliedFactor,
        y: point.y - (point.y - view.y) * appliedFactor,
    };
}

export function panView(view, deltaX, deltaY) {
    return { ...view, x: view.x + deltaX, y: view.y + deltaY };
}

/** Returns `view` with the photo's edges kept from moving inside the stage. Both sizes are `{ width, height }`. */
export function constrainView(view, photoSize, stageSize) {
    const fittedScale = Math.min(stageSize.width / photoSize.width, stageSize.height / photoSize.height);
    const maxX = Math.max(0, (photoSize.width * fittedScale * view.scale - stageSize.width) / 2);
    const maxY = Math.max(0, (photoSize.height * fittedScale * view.scale - stageSize.height) / 2);
    return { scale: view.scale, x: clampNumber(view.x, -maxX, maxX), y: clampNumber(view.y, -maxY, maxY) };
}

function clampNumber(value, min, max) {
    return Math.min(Math.max(value, min), max);
}
