import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { LIVE_CAPTURE_OFFLINE_MESSAGE } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Header } from '../../ui/Header.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { CaptureNotice } from './CaptureNotice.jsx';
import { CountdownRing } from './CountdownRing.jsx';
import { appendLevel, LevelMeter, SILENT_LEVELS } from './LevelMeter.jsx';
import { PermissionGate } from './PermissionGate.jsx';
import { StatusPill } from './StatusPill.jsx';
import { TicketStatus } from './TicketStatus.jsx';
import { useRecording } from './use-recording.js';
import { useVoiceRecorder } from './use-voice-recorder.js';

export function RecorderScreen({ route }) {
    return (
        <PermissionGate name="microphone">
            <VoiceRecorder recordId={route.params.recordId} />
        </PermissionGate>
    );
}

function VoiceRecorder({ recordId }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const [levels, setLevels] = useState(SILENT_LEVELS);
    const addLevel = useCallback((dbfs) => setLevels((oldLevels) => appendLevel(oldLevels, dbfs)), []);
    const recording = useRecording({ recordId, kind: 'voice', recorder: useVoiceRecorder(addLevel) });
    const { isRecording } = recording;
    const isBusy = recording.phase !== 'idle' && !isRecording;

    function startRecording() {
        setLevels(SILENT_LEVELS);
        recording.startRecording();
    }

    // Closing the screen stops and stores a running recording first.
    const closeScreen = () => navigation.goBack();

    const idleHint = recording.canCapture ? 'Tap to start recording' : 'Can’t record right now';
    const doneButton = Boolean(recording.endMessage) && <Button label="Done" variant="text" onPress={closeScreen} />;
    const footer = (
        <View style={styles.footer}>
            <Touchable
                aria-label={isRecording ? 'Stop recording' : 'Start recording'}
                aria-busy={isBusy}
                disabled={isBusy || !recording.canCapture}
                style={[styles.recordButton, !recording.canCapture && styles.disabled]}
                onPress={isRecording ? closeScreen : startRecording}
            >
                {isBusy ? (
                    <Spinner color="onBrand" />
                ) : (
                    <Icon icon={isRecording ? faStop : faMicrophone} size={28} color="onBrand" />
                )}
            </Touchable>
            <Text variant="caption" color="secondaryText" isCentered>
                {isRecording ? 'Stops by itself at the limit' : idleHint}
            </Text>
        </View>
    );
    return (
        <Screen
            header={<Header title="Voice note" isModal trailing={doneButton} />}
            footer={footer}
            contentStyle={styles.content}
        >
            {recording.isOffline && <Notice tone="warning" message={LIVE_CAPTURE_OFFLINE_MESSAGE} />}
            <CaptureNotice capture={recording} />
            <View style={styles.display}>
                {isRecording ? (
                    <StatusPill icon={faCircle} label="Recording" isRecording />
                ) : (
                    <TicketStatus status={recording.ticketStatus} />
                )}
                <CountdownRing elapsedSec={recording.elapsedSec} maxDurationSec={recording.maxDurationSec} />
                <LevelMeter levels={isRecording ? levels : SILENT_LEVELS} isActive={isRecording} />
            </View>
        </Screen>
    );
}

const useStyles = createThemedStyles((colors) => ({
    content: { gap: 8, paddingBottom: 0 },
    display: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: 8 },
    footer: { alignItems: 'center', gap: 14, paddingBottom: 8 },
    recordButton: {
        width: 78,
        height: 78,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 39,
        backgroundColor: colors.brand,
    },
    disabled: { opacity: 0.3 },
}));
