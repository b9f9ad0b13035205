import { useRef, useState } from 'preact/hooks';

import { constrainView, FITTED_VIEW, panView, zoomView } from './zoom.js';

const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE_PX = 60;
const WHEEL_PIXELS_PER_DOUBLING = 200;

/**
 * Pinch, wheel, double-tap and drag gestures for the element that is given `stageProps`. While the photo is not
 * zoomed, a horizontal drag calls `onSwipe(step)` with 1 for the next photo or -1 for the previous one.
 */
export function useZoom(photo, onSwipe) {
    const stageRef = useRef(null);
    const pointersRef = useRef(new Map());
    const swipeStartRef = useRef(null);
    const [view, setView] = useState(FITTED_VIEW);

    function updateView(transformView) {
        const stageSize = stageRef.current.getBoundingClientRect();
        setView((currentView) => constrainView(transformView(currentView), photo, stageSize));
    }

    const zoomBy = (factor, point) => updateView((currentView) => zoomView(currentView, factor, point));
    const panBy = (deltaX, deltaY) => updateView((currentView) => panView(currentView, deltaX, deltaY));
    const resetView = () => setView(FITTED_VIEW);

    function getPoint({ clientX, clientY }) {
        const { left, top, width, height } = stageRef.current.getBoundingClientRect();
        return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
    }

    function handlePointerDown(event) {
        stageRef.current.setPointerCapture(event.pointerId);
        pointersRef.current.set(event.pointerId, getPoint(event));
        swipeStartRef.current = pointersRef.current.size === 1 && view.scale === 1 ? getPoint(event) : null;
    }

    function handlePointerMove(event) {
        const pointers = pointersRef.current;
        const previousPoint = pointers.get(event.pointerId);
        if (!previousPoint) {
            return;
        }
        const point = getPoint(event);
        const anchor = [...pointers.values()].find((otherPoint) => otherPoint !== previousPoint);
        pointers.set(event.pointerId, point);
        if (anchor) {
            zoomBy(measureDistance(point, anchor) / measureDistance(previousPoint, anchor), anchor);
        } else {
            panBy(point.x - previousPoint.x, point.y - previousPoint.y);
        }
    }

    function handlePointerUp(event) {
        pointersRef.current.delete(event.pointerId);
        const deltaX = swipeStartRef.current ? getPoint(event).x - swipeStartRef.current.x : 0;
        swipeStartRef.current = null;
        if (Math.abs(deltaX) > SWIPE_DISTANCE_PX) {
            onSwipe(deltaX < 0 ? 1 : -1);
        }
    }

    function handleWheel(event) {
        event.preventDefault();
        zoomBy(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), getPoint(event));
    }

    const stageProps = {
        ref: stageRef,
        onPointerDown: handlePointerDown,
        onPointerMove: handlePointerMove,
        onPointerUp: handlePointerUp,
        onPointerCancel: (event) => pointersRef.current.delete(event.pointerId),
        onWheel: handleWheel,
        onDblClick: (event) => (view.scale === 1 ? zoomBy(DOUBLE_TAP_SCALE, getPoint(event)) : resetView()),
    };
    return { view, stageProps, zoomBy, panBy, resetView };
}

/** At least 1, so that it can be a divisor. */
function measureDistance(firstPoint, secondPoint) {
    return Math.max(1, Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y));
}
