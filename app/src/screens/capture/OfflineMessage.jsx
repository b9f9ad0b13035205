import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { LIVE_CAPTURE_OFFLINE_MESSAGE } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { useAttachFromLibrary } from '../editor/use-attach-from-library.js';
import { CameraMessage } from './CameraMessage.jsx';

export function OfflineMessage({ recordId, itemCount }) {
    const navigation = useNavigation();
    const { attachFromLibrary } = useAttachFromLibrary(recordId, itemCount);
    const [isAttaching, setIsAttaching] = useState(false);

    async function attachAndClose() {
        setIsAttaching(true);
        const attachedCount = await attachFromLibrary();
        setIsAttaching(false);
        if (attachedCount > 0 && navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return (
        <CameraMessage
            icon={faWifi}
            title={LIVE_CAPTURE_OFFLINE_MESSAGE}
            message="The time comes from the server, never from this phone. You can still attach files."
        >
            <Button
                label="Attach from library"
                icon={faPaperclip}
                variant="secondary"
                isBusy={isAttaching}
                onPress={attachAndClose}
            />
        </CameraMessage>
    );
}
