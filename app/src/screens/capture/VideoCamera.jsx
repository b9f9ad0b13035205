import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';
import { formatDuration } from '@waxmark/core';
import { useRef, useState } from 'react';

import { usePlatform, useSession } from '../../state/index.js';
import { CameraLayout } from './CameraLayout.jsx';
import { FlashButton } from './FlashButton.jsx';
import { StatusPill } from './StatusPill.jsx';
import { TicketStatus } from './TicketStatus.jsx';
import { useRecording } from './use-recording.js';
import { useVideoRecorder } from './use-video-recorder.js';

const VIDEO_ASPECT_RATIO = 9 / 16;

export function VideoCamera({ recordId }) {
    const cameraRef = useRef(null);
    const { device } = usePlatform();
    const { limits } = useSession();
    const recorder = useVideoRecorder(cameraRef, limits.maxBytesPerItem);
    const recording = useRecording({ recordId, kind: 'video', recorder });
    const [isTorchOn, setIsTorchOn] = useState(false);

    const timerText = `${formatDuration(Math.floor(recording.elapsedSec))} / ${formatDuration(recording.maxDurationSec)}`;
    const status = recording.isRecording ? (
        <StatusPill icon={faCircle} label={timerText} role="timer" isRecording />
    ) : (
        <TicketStatus status={recording.ticketStatus} isOnCamera />
    );
    const shutterProps = recording.isRecording
        ? { action: 'stop', onPress: recording.stopRecording }
        : { action: 'record', isBusy: recording.phase !== 'idle', onPress: recording.startRecording };

    return (
        <CameraLayout
            recordId={recordId}
            capture={recording}
            aspectRatio={VIDEO_ASPECT_RATIO}
            cameraRef={cameraRef}
            cameraProps={{ mode: 'video', enableTorch: isTorchOn, ...device.videoRecorder.cameraProps }}
            shutterProps={shutterProps}
            status={status}
            flashButton={
                <FlashButton name="Light" mode={isTorchOn ? 'on' : 'off'} onPress={() => setIsTorchOn(!isTorchOn)} />
            }
        />
    );
}
