import { faMagnifyingGlassMinus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassMinus';
import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton.jsx';
import { Spinner } from '../Spinner.jsx';
import { createThemedStyles } from '../theme.js';

const MIN_ZOOM = 1;
const MAX_ZOOM = 5;
const ZOOM_STEP = 2;

// Android refuses to draw a bitmap over 100 MB, which is about 26 megapixels.
const MAX_FULL_RESOLUTION_PIXELS = 25_000_000;

/** Zooms by pinch, by double tap, and by a button for one hand and for assistive technology. */
export function ZoomablePhoto({ item, onError }) {
    const styles = useStyles();
    const zoomableView = useRef(null);
    const [isLoaded, setIsLoaded] = useState(false);
    const [isZoomed, setIsZoomed] = useState(false);
    const [resetCount, setResetCount] = useState(0);
    const pixelCount = item.width * item.height;
    const canDecodeInFull = pixelCount > 0 && pixelCount <= MAX_FULL_RESOLUTION_PIXELS;

    // Remounts the view, because its zoomTo keeps the pan offset and would leave the photo off centre.
    function resetZoom() {
        setResetCount(resetCount + 1);
        setIsZoomed(false);
    }

    return (
        <View style={styles.container}>
            {!isLoaded && <Spinner label="Loading the photo" size="large" style={StyleSheet.absoluteFill} />}
            <ReactNativeZoomableView
                key={resetCount}
                ref={zoomableView}
                minZoom={MIN_ZOOM}
                maxZoom={MAX_ZOOM}
                zoomStep={ZOOM_STEP}
                disablePanOnInitialZoom
                visualTouchFeedbackEnabled={false}
                onTransform={({ zoomLevel }) => setIsZoomed(zoomLevel > MIN_ZOOM)}
            >
                <Image
                    accessible
                    accessibilityLabel="The photo"
                    source={item.source}
                    cachePolicy="memory"
                    contentFit="contain"
                    allowDownscaling={!canDecodeInFull}
                    style={styles.photo}
                    onLoad={() => setIsLoaded(true)}
                    onError={onError}
                />
            </ReactNativeZoomableView>
            <IconButton
                icon={isZoomed ? faMagnifyingGlassMinus : faMagnifyingGlassPlus}
                label={isZoomed ? 'Zoom out' : 'Zoom in'}
                size={17}
                style={styles.zoomButton}
                onPress={isZoomed ? resetZoom : () => zoomableView.current.zoomBy(ZOOM_STEP)}
            />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    container: { flex: 1, overflow: 'hidden' },
    photo: { width: '100%', height: '100%' },
    zoomButton: {
        position: 'absolute',
        right: 16,
        bottom: 16,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: 22,
        backgroundColor: colors.card,
    },
}));
