import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/Button.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { CAMERA_COLORS } from './camera-colors.js';
import { CameraControls } from './CameraControls.jsx';
import { CameraMessage } from './CameraMessage.jsx';
import { CaptureNotice } from './CaptureNotice.jsx';
import { OfflineMessage } from './OfflineMessage.jsx';
import { ShutterButton } from './ShutterButton.jsx';
import { Viewfinder } from './Viewfinder.jsx';
import { ZoomControl } from './ZoomControl.jsx';

/**
 * The preview and the controls that the photo and the video camera share. `capture` comes from useLiveCapture.
 * `status` and `flashButton` are elements of the top bar.
 */
export function CameraLayout({
    recordId,
    capture,
    aspectRatio,
    cameraRef,
    cameraProps,
    shutterProps,
    status,
    flashButton,
}) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    const [zoom, setZoom] = useState(0);
    const [cameraState, setCameraState] = useState('starting');
    const hasFailed = cameraState === 'failed' && capture.phase !== 'capturing';
    const isReady = cameraState === 'ready';
    const isShutterDisabled = capture.phase === 'idle' && !(isReady && capture.canCapture);

    // The camera is unmounted while another screen covers this one, and starts again afterwards.
    useFocusEffect(useCallback(() => () => setCameraState('starting'), []));

    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            {isFocused && <StatusBar style="light" />}
            <View style={styles.topBar}>
                <IconButton icon={faXmark} label="Close" color="onBanner" onPress={() => navigation.goBack()} />
                {status}
                {flashButton}
            </View>
            <View style={styles.preview}>
                <Viewfinder aspectRatio={aspectRatio}>
                    {isFocused && !hasFailed && (
                        <CameraView
                            ref={cameraRef}
                            zoom={zoom}
                            responsiveOrientationWhenOrientationLocked
                            style={StyleSheet.absoluteFill}
                            onCameraReady={() => setCameraState((state) => (state === 'failed' ? state : 'ready'))}
                            onMountError={() => setCameraState('failed')}
                            {...cameraProps}
                        />
                    )}
                    {isReady && !capture.isOffline && <ZoomControl zoom={zoom} onZoomChange={setZoom} />}
                </Viewfinder>
                {capture.isOffline && <OfflineMessage recordId={recordId} itemCount={capture.itemCount} />}
                {hasFailed && !capture.isOffline && (
                    <CameraMessage
                        icon={faCamera}
                        title="The camera didn’t start"
                        message="Another app may be using it."
                    >
                        <Button label="Try again" variant="secondary" onPress={() => setCameraState('starting')} />
                    </CameraMessage>
                )}
                <CaptureNotice capture={capture} style={styles.notice} />
            </View>
            <CameraControls
                recordId={recordId}
                capture={capture}
                shutter={<ShutterButton {...shutterProps} isDisabled={isShutterDisabled} />}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
    topBar: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: 6,
    },
    preview: { flex: 1 },
    notice: { position: 'absolute', top: 8, left: 16, right: 16 },
});
