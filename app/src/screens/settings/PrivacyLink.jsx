import { Linking } from 'react-native';

import { usePlatform } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';

/** Returns a function that opens the server's privacy page in the browser. */
export function useOpenPrivacyPage() {
    const { apiUrl } = usePlatform();
    return () => Linking.openURL(`${apiUrl}/privacy`);
}

export function PrivacyLink() {
    const openPrivacyPage = useOpenPrivacyPage();
    return <Button label="Privacy" role="link" variant="text" onPress={openPrivacyPage} />;
}
