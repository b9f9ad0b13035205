import { useNavigation } from '@react-navigation/native';

import { useRecordActions } from '../../state/index.js';
import { Notice } from '../../ui/Notice.jsx';
import { useAction } from '../../ui/use-action.js';

const MESSAGE =
    'This phone still has your originals. You can seal them again as Attached items. Deleting this record erases them too.';

/** Offers a new draft from the phone's copy of a record that was tampered before it ever checked as sealed. */
export function RecoverFilesNotice({ recordId }) {
    const navigation = useNavigation();
    const { recoverFiles } = useRecordActions();
    const recovery = useAction(async () => navigation.replace('Editor', { recordId: await recoverFiles(recordId) }));
    return (
        <Notice
            tone={recovery.error ? 'error' : 'info'}
            message={recovery.error?.message ?? MESSAGE}
            actionLabel={recovery.isPending || recovery.isSuccess ? null : 'Move them to a new draft'}
            onAction={() => recovery.mutate()}
        />
    );
}
