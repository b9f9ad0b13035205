import { LIVE_CAPTURE_OFFLINE_MESSAGE } from '../../state/index.js';
import { Notice } from '../../ui/Notice.jsx';

/** The most urgent message of `capture`, a result of useLiveCapture or useRecording. Offline has its own view. */
export function CaptureNotice({ capture, style }) {
    const { errorMessage, endMessage, limitMessage, isOffline } = capture;
    if (errorMessage && !(isOffline && errorMessage === LIVE_CAPTURE_OFFLINE_MESSAGE)) {
        return <Notice tone="error" message={errorMessage} style={style} />;
    }
    const message = [endMessage, limitMessage].filter(Boolean).join(' ');
    return message ? <Notice tone="warning" message={message} style={style} /> : null;
}
