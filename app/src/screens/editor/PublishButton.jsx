import { useNavigation } from '@react-navigation/native';

import { usePublishReadiness } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Text } from '../../ui/Text.jsx';

const NEUTRAL_BLOCKER_CODES = ['no-items', 'offline', 'uploads-incomplete', 'title-required'];

/** Publish, and why it waits. It stays enabled when only the title is wrong, and then calls `onInvalidTitle`. */
export function PublishButton({ recordId, isTitleValid, onInvalidTitle }) {
    const navigation = useNavigation();
    const { blocker } = usePublishReadiness(recordId);
    const status = blocker?.message ?? 'Everything is uploaded';
    const isError = blocker !== null && !NEUTRAL_BLOCKER_CODES.includes(blocker.code);
    return (
        <>
            <Button
                label="Publish"
                accessibilityHint={status}
                isDisabled={blocker !== null && blocker.code !== 'title-required'}
                onPress={isTitleValid ? () => navigation.navigate('Publish', { recordId }) : onInvalidTitle}
            />
            <Text
                variant="caption"
                color={isError ? 'error' : 'secondaryText'}
                role="status"
                isCentered
                maxFontSizeMultiplier={1.5}
            >
                {status}
            </Text>
        </>
    );
}
