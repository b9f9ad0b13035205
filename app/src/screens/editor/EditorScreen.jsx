import { useEffect } from 'react';

import { useDraft, useDraftActions, usePlatform, useUnsavedNote } from '../../state/index.js';
import { DraftEditor } from './DraftEditor.jsx';
import { DraftUnavailable } from './DraftUnavailable.jsx';

export function EditorScreen({ navigation, route }) {
    const { recordId } = route.params;
    const { device } = usePlatform();
    const { discardDraftIfEmpty } = useDraftActions();
    const { draft, error, refresh } = useDraft(recordId);
    const unsavedNote = useUnsavedNote(recordId);

    // Reopens a note that was being typed when the app was killed or the session ended.
    useEffect(() => {
        if (unsavedNote) {
            navigation.navigate('Note', { recordId, itemId: unsavedNote.itemId });
        }
    }, [navigation, recordId, unsavedNote]);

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
