import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';

import { useIsOnline } from '../state/index.js';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';

/** Fills a screen whose content could not be loaded. */
export function LoadError({ title, error, onRetry }) {
    const isOnline = useIsOnline();
    return (
        <EmptyState icon={isOnline ? faCloud : faWifi} title={title} message={error.message}>
            <Button label="Try again" variant="secondary" onPress={() => onRetry()} />
        </EmptyState>
    );
}
