import { useEffect } from 'react';

import { useDraft, useDraftActions, usePlatform } from '../../state/index.js';
import { DraftEditor } from './DraftEditor.jsx';
import { DraftUnavailable } from './DraftUnavailable.jsx';

export function EditorScreen({ route }) {
    const { recordId } = route.params;
    const { device } = usePlatform();
    const { discardDraftIfEmpty } = useDraftActions();
    const { draft, error, refresh } = useDraft(recordId);

    useEffect(() => {
        return () => {
            discardDraftIfEmpty(recordId).catch(device.crashReports.reportError);
        };
    }, [device, discardDraftIfEmpty, recordId]);

    return draft ? (
        <DraftEditor draft={draft} />
    ) : (
        <DraftUnavailable recordId={recordId} error={error} onRetry={refresh} />
    );
}
