import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';

import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Notice } from './Notice.jsx';
import { useAction } from './use-action.js';

/** Fills a screen whose content could not be loaded. `onRetry` returns a promise. */
export function LoadError({ title, message, onRetry }) {
    const retry = useAction(onRetry);
    return (
        <EmptyState icon={faCloud} title={title} message={message}>
            <Button label="Try again" variant="secondary" isBusy={retry.isPending} onPress={() => retry.mutate()} />
        </EmptyState>
    );
}

/** The inline form of LoadError, for a screen that has other content to show. */
export function LoadErrorNotice({ message, onRetry }) {
    const retry = useAction(onRetry);
    const actionLabel = retry.isPending ? 'Trying again…' : 'Try again';
    return <Notice tone="error" message={message} actionLabel={actionLabel} onAction={() => retry.mutate()} />;
}
