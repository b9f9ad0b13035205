import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { formatDuration, KIND_NAMES } from '@waxmark/core';
import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { ScrollView, View } from 'react-native';

import { Icon } from '../Icon.jsx';
import { IconButton } from '../IconButton.jsx';
import { Slider } from '../Slider.jsx';
import { Text } from '../Text.jsx';
import { createThemedStyles, SHAPE, useColors } from '../theme.js';
import { useHasLargeText } from '../use-has-large-text.js';
import { PLAYBACK_AUDIO_MODE } from './audio-modes.js';
import { KIND_ICONS } from './kind-icons.js';

const SKIP_SEC = 10;
const STATUS_INTERVAL_MS = 200;

export function VoicePlayer({ item, onError }) {
    const colors = useColors();
    const styles = useStyles();
    const hasLargeText = useHasLargeText();
    const player = useAudioPlayer(item.source, { updateInterval: STATUS_INTERVAL_MS });
    const status = useAudioPlayerStatus(player);
    // A streamed WebM file has no duration in its header.
    const durationSec = status.duration || item.durationSec || 0;

    useEventListener(player, 'playbackStatusUpdate', ({ error, didJustFinish }) => {
        if (error) {
            onError();
        } else if (didJustFinish) {
            player.pause();
            player.seekTo(0);
        }
    });

    async function startPlayback() {
        await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
        player.play();
    }

    function seekTo(positionSec) {
        player.seekTo(Math.min(Math.max(positionSec, 0), durationSec), 0, 0);
    }

    const skipBackward = () => seekTo(status.currentTime - SKIP_SEC);
    const skipForward = () => seekTo(status.currentTime + SKIP_SEC);

    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
            {!hasLargeText && (
                <View style={styles.artwork}>
                    <Icon icon={KIND_ICONS.voice} size={44} color="brand" style={styles.artworkIcon} />
                    <Text variant="title">{KIND_NAMES.voice}</Text>
                </View>
            )}
            <Slider
                label="Playback position"
                value={status.currentTime}
                maximumValue={durationSec}
                valueText={`${formatDuration(status.currentTime)} of ${formatDuration(durationSec)}`}
                tapToSeek
                minimumTrackTintColor={colors.brand}
                maximumTrackTintColor={colors.outline}
                thumbTintColor={colors.brand}
                onSlidingComplete={seekTo}
                onIncrement={skipForward}
                onDecrement={skipBackward}
            />
            <View style={styles.times}>
                <Text variant="mono" role="timer">
                    {formatDuration(status.currentTime)}
                </Text>
                <Text variant="mono" color="secondaryText">
                    {formatDuration(durationSec)}
                </Text>
            </View>
            <View style={styles.controls}>
                <IconButton icon={faRotateLeft} label={`Rewind ${SKIP_SEC} seconds`} onPress={skipBackward} />
                <IconButton
                    icon={status.playing ? faPause : faPlay}
                    label={status.playing ? 'Pause' : 'Play'}
                    color="onBrand"
                    size={26}
                    style={styles.playButton}
                    onPress={status.playing ? () => player.pause() : startPlayback}
                />
                <IconButton icon={faRotateRight} label={`Skip ${SKIP_SEC} seconds`} onPress={skipForward} />
            </View>
        </ScrollView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    container: { flexGrow: 1, justifyContent: 'center', padding: SHAPE.screenPadding, paddingTop: 0 },
    artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
    artworkIcon: { padding: 42, borderRadius: 64, backgroundColor: colors.brandTint },
    times: { flexDirection: 'row', justifyContent: 'space-between' },
    controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 32, marginVertical: 8 },
    playButton: { width: 72, height: 72, borderRadius: 36, backgroundColor: colors.brand },
}));
