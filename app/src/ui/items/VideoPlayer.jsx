import { COLORS } from '@waxmark/core';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';

// The platform's full-screen mode would show the video without its label.
const FULLSCREEN_OPTIONS = { enable: false };

/** Plays and seeks with the platform's own controls. */
export function VideoPlayer({ item, onError }) {
    const player = useVideoPlayer(item.source);

    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') {
            onError();
        }
    });

    // A phone without the codec plays the sound over a black picture, and reports no error.
    useEventListener(player, 'sourceLoad', ({ availableVideoTracks }) => {
        if (availableVideoTracks.length > 0 && availableVideoTracks.every((track) => !track.isSupported)) {
            onError();
        }
    });

    return (
        <View style={styles.container}>
            <VideoView
                player={player}
                nativeControls
                fullscreenOptions={FULLSCREEN_OPTIONS}
                contentFit="contain"
                style={styles.video}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, backgroundColor: COLORS.dark.page },
    video: { width: '100%', height: '100%' },
});
