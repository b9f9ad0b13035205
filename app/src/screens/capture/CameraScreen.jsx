import { PermissionGate } from './PermissionGate.jsx';
import { PhotoCamera } from './PhotoCamera.jsx';
import { VideoCamera } from './VideoCamera.jsx';

/** Captures items of `kind` (`photo` or `video`) into the draft `recordId` until it is closed. */
export function CameraScreen({ route }) {
    const { recordId, kind } = route.params;
    return (
        <PermissionGate name="camera">
            {kind === 'photo' ? (
                <PhotoCamera recordId={recordId} />
            ) : (
                <PermissionGate name="microphone">
                    <VideoCamera recordId={recordId} />
                </PermissionGate>
            )}
        </PermissionGate>
    );
}
