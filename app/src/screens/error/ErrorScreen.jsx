import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';

import { Button } from '../../ui/Button.jsx';
import { EmptyState } from '../../ui/EmptyState.jsx';
import { Screen } from '../../ui/Screen.jsx';

export function ErrorScreen({ onRetry }) {
    return (
        <Screen>
            <EmptyState
                icon={faScrewdriverWrench}
                title="Something went wrong"
                message="Waxmark couldn’t show this screen. Your records and saved drafts are not affected."
            >
                <Button label="Try again" onPress={onRetry} />
            </EmptyState>
        </Screen>
    );
}
