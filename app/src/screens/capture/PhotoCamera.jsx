import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';

import { useDraftActions } from '../../state/index.js';
import { CameraLayout } from './CameraLayout.jsx';
import { FlashButton } from './FlashButton.jsx';
import { TicketStatus } from './TicketStatus.jsx';
import { useLiveCapture } from './use-live-capture.js';

const SENSOR_ASPECT_RATIO = 3 / 4;
const NEXT_FLASH_MODES = { off: 'auto', auto: 'on', on: 'off' };

// At the default quality of 1, a detailed scene can exceed the Free plan's size limit.
const JPEG_QUALITY = 0.85;

export function PhotoCamera({ recordId }) {
    const cameraRef = useRef(null);
    const { addLivePhoto } = useDraftActions();
    const capture = useLiveCapture({ recordId, kind: 'photo' });
    const [flash, setFlash] = useState('off');

    async function takePhoto(ticket) {
        const { uri } = await cameraRef.current
            .takePictureAsync({ quality: JPEG_QUALITY, imageType: 'jpg' })
            .catch((error) => capture.throwCaptureError('The photo wasn’t taken. Try again.', error));
        await addLivePhoto(recordId, { ticket, uri });
        impactAsync(ImpactFeedbackStyle.Light);
    }

    return (
        <CameraLayout
            recordId={recordId}
            capture={capture}
            aspectRatio={SENSOR_ASPECT_RATIO}
            cameraRef={cameraRef}
            cameraProps={{ mode: 'picture', flash }}
            shutterProps={{
                action: 'photo',
                isBusy: capture.phase !== 'idle',
                onPress: () => capture.runCapture(takePhoto),
            }}
            status={<TicketStatus status={capture.ticketStatus} isOnCamera />}
            flashButton={<FlashButton name="Flash" mode={flash} onPress={() => setFlash(NEXT_FLASH_MODES[flash])} />}
        />
    );
}
