import { formatDurationInWords, getMaxDurationSec, SECOND_MS } from '@waxmark/core';
import { useLayoutEffect, useRef, useState } from 'react';

import { useDraftActions, useSession } from '../../state/index.js';
import { useAppStateListener } from './use-app-state-listener.js';
import { useLiveCapture } from './use-live-capture.js';

const TICK_INTERVAL_MS = 200;
const RECORDER_ERROR_MESSAGE =
    'Nothing could be recorded. If a call or another app is using the phone, end it and try again.';

/**
 * Makes live recordings of `kind` with `recorder`, whose identity must be stable. `recorder.record({ maxDurationSec })`
 * resolves to `{ uri }` when the recording ends for any reason, and `recorder.stop()` ends it. Returns the fields of
 * useLiveCapture and its own; `endMessage` explains an end that the user did not ask for.
 */
export function useRecording({ recordId, kind, recorder }) {
    const { tier } = useSession();
    const actions = useDraftActions();
    const [isRecording, setIsRecording] = useState(false);
    const [elapsedSec, setElapsedSec] = useState(0);
    const [endMessage, setEndMessage] = useState(null);
    const stopRequest = useRef(null);
    const maxDurationSec = getMaxDurationSec(kind, tier);

    function requestStop(reason) {
        stopRequest.current ??= { reason, time: performance.now() };
        recorder.stop();
    }

    const capture = useLiveCapture({ recordId, kind, onCloseRequest: () => requestStop('user') });

    // The system pauses a voice recording in the background and resumes it later, which would hide a gap in the file.
    useAppStateListener('background', () => requestStop('background'));

    // A layout effect, because its cleanup runs before the native recorder is released.
    useLayoutEffect(() => () => recorder.stop(), [recorder]);

    async function recordFile() {
        const startTime = performance.now();
        // In the background, the recorder's result can arrive long after the request to stop.
        const getEndTime = () => stopRequest.current?.time ?? performance.now();
        const getElapsedSec = () => Math.min(Math.max(getEndTime() - startTime, 0) / SECOND_MS, maxDurationSec);
        const timer = setInterval(() => {
            setElapsedSec(getElapsedSec());
            // A native recorder ignores a stop that arrives while it is still starting.
            if (stopRequest.current) {
                recorder.stop();
            }
        }, TICK_INTERVAL_MS);
        setIsRecording(true);
        try {
            const { uri } = await recorder.record({ maxDurationSec });
            return { uri, durationSec: Math.round(getElapsedSec()) };
        } finally {
            clearInterval(timer);
            setIsRecording(false);
            setElapsedSec(0);
        }
    }

    async function recordItem(ticket) {
        stopRequest.current = null;
        setEndMessage(null);
        const itemId = await actions.startRecording(recordId, { kind, ticket });
        const file = await recordFile().catch(async (error) => {
            await actions.removeItem(itemId);
            capture.throwCaptureError(RECORDER_ERROR_MESSAGE, error);
        });
        await actions.finishRecording(itemId, file);
        if (stopRequest.current?.reason !== 'user') {
            setEndMessage(describeUnrequestedEnd(file.durationSec, maxDurationSec));
        }
    }

    return {
        ...capture,
        isRecording,
        elapsedSec,
        maxDurationSec,
        endMessage,
        startRecording: () => capture.runCapture(recordItem),
        stopRecording: () => requestStop('user'),
    };
}

function describeUnrequestedEnd(durationSec, maxDurationSec) {
    return durationSec >= maxDurationSec
        ? `Stopped at your plan’s limit of ${formatDurationInWords(maxDurationSec)}. The recording is saved.`
        : 'The recording was interrupted. Everything up to then is saved.';
}
