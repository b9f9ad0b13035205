import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';

import { EmptyState } from '../../ui/EmptyState.jsx';
import { LoadError } from '../../ui/LoadError.jsx';
import { SkeletonRows } from '../../ui/SkeletonRows.jsx';
import { SealedPageIllustration } from './SealedPageIllustration.jsx';

/** What the Records list shows while it has no rows. */
export function EmptyRecords({ searchText, isLoading, error, onRetry }) {
    if (isLoading) {
        return <SkeletonRows label="Loading records" rowCount={4} />;
    }
    if (error) {
        return <LoadError title="Couldn’t load records" message={error.message} onRetry={onRetry} />;
    }
    if (searchText.trim() !== '') {
        return (
            <EmptyState
                icon={faMagnifyingGlass}
                title="No matches"
                message={`No title contains “${searchText.trim()}”. Check the spelling, or try fewer words.`}
            />
        );
    }
    return (
        <EmptyState
            illustration={<SealedPageIllustration />}
            title="No records yet"
            message="Moving out, delivering or selling? Capture how things look now, seal it, and share one link."
        />
    );
}
