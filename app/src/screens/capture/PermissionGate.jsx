import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { createPermissionHook } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useCameraPermissions } from 'expo-camera';

import { usePlatform } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { EmptyState } from '../../ui/EmptyState.jsx';
import { Header } from '../../ui/Header.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { useAppStateListener } from './use-app-state-listener.js';

const PERMISSIONS = {
    camera: {
        usePermission: useCameraPermissions,
        icon: faCamera,
        title: 'Allow the camera',
        message: 'Waxmark needs the camera to capture photos and video live, with the server’s time.',
    },
    microphone: {
        usePermission: createPermissionHook({
            getMethod: getRecordingPermissionsAsync,
            requestMethod: requestRecordingPermissionsAsync,
        }),
        icon: faMicrophone,
        title: 'Allow the microphone',
        message:
            'Waxmark needs the microphone for voice notes and the sound in videos. It listens only while you record.',
    },
};

/** Requests the permission `name` (`camera` or `microphone`), and renders `children` only while it is granted. */
export function PermissionGate({ name, children }) {
    const { usePermission, ...explanation } = PERMISSIONS[name];
    const { device } = usePlatform();
    const [permission, , refreshPermission] = usePermission({ request: true });
    useAppStateListener('active', refreshPermission);

    if (permission === null) {
        return null;
    }
    if (permission.granted) {
        return children;
    }
    return (
        <Screen header={<Header isModal />}>
            <EmptyState {...explanation}>
                <Button label="Open settings" onPress={() => device.openSettings()} />
            </EmptyState>
        </Screen>
    );
}
