import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton.jsx';
import { Slider } from '../../ui/Slider.jsx';
import { SHAPE } from '../../ui/theme.js';
import { CAMERA_COLORS } from './camera-colors.js';

// CameraView's `zoom` runs from 0 to 1. iOS maps it exponentially onto a digital zoom of over 100×, of which only the
// lower half is usable. Android maps it linearly onto about 10×.
const MAX_ZOOM = Platform.OS === 'ios' ? 0.5 : 1;
const ZOOM_STEP = MAX_ZOOM / 5;
const ZOOM_PER_PINCH_DOUBLING = MAX_ZOOM / 3;

/** Covers the preview. Changes `zoom` by pinch, by slider and by buttons. */
export function ZoomControl({ zoom, onZoomChange }) {
    const pinchStart = useRef(null);

    function changeZoom(newZoom) {
        onZoomChange(Math.min(Math.max(newZoom, 0), MAX_ZOOM));
    }

    const zoomIn = () => changeZoom(zoom + ZOOM_STEP);
    const zoomOut = () => changeZoom(zoom - ZOOM_STEP);

    function trackPinch({ nativeEvent: { touches } }) {
        if (touches.length !== 2) {
            return;
        }
        const distance = Math.hypot(touches[0].pageX - touches[1].pageX, touches[0].pageY - touches[1].pageY);
        pinchStart.current ??= { distance, zoom };
        changeZoom(
            pinchStart.current.zoom + Math.log2(distance / pinchStart.current.distance) * ZOOM_PER_PINCH_DOUBLING,
        );
    }

    function endPinch() {
        pinchStart.current = null;
    }

    return (
        <View
            testID="pinch-area"
            style={styles.area}
            onTouchMove={trackPinch}
            onTouchEnd={endPinch}
            onTouchCancel={endPinch}
        >
            <View style={styles.bar}>
                <IconButton icon={faMinus} label="Zoom out" size={12} color="onBanner" onPress={zoomOut} />
                <Slider
                    label="Zoom"
                    value={zoom}
                    maximumValue={MAX_ZOOM}
                    minimumTrackTintColor={CAMERA_COLORS.foreground}
                    maximumTrackTintColor={CAMERA_COLORS.track}
                    thumbTintColor={CAMERA_COLORS.foreground}
                    style={styles.slider}
                    onValueChange={changeZoom}
                    onIncrement={zoomIn}
                    onDecrement={zoomOut}
                />
                <IconButton icon={faPlus} label="Zoom in" size={12} color="onBanner" onPress={zoomIn} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end', padding: 12 },
    bar: {
        width: '100%',
        maxWidth: 220,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: SHAPE.touchTarget / 2,
        backgroundColor: CAMERA_COLORS.overlay,
    },
    slider: { flex: 1 },
});
