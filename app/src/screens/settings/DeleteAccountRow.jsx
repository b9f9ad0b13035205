import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';

import { useAuthActions } from '../../state/index.js';
import { useDialogs } from '../../ui/DialogHost.jsx';
import { ListRow } from '../../ui/ListRow.jsx';
import { useAction } from '../../ui/use-action.js';

const WARNING_PARAGRAPHS = [
    'All your records and drafts are deleted, and every link stops working at once. This can’t be undone.',
    'This does not cancel a subscription. If you have one, cancel it in your app store, or it will keep renewing.',
];

export function DeleteAccountRow() {
    const { showConfirmation, showAlert } = useDialogs();
    const { deleteAccount } = useAuthActions();
    const deletion = useAction(deleteAccount);

    async function confirmDeletion() {
        const isConfirmed = await showConfirmation({
            title: 'Delete your account?',
            message: WARNING_PARAGRAPHS.join('\n\n'),
            confirmLabel: 'Delete everything',
            isDestructive: true,
        });
        if (isConfirmed) {
            deletion.mutate(undefined, {
                onError: (error) => showAlert({ title: 'Couldn’t delete your account', message: error.message }),
            });
        }
    }

    return (
        <ListRow
            icon={faTrashCan}
            label="Delete account"
            hint="Also deletes all your records"
            isDestructive
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
        />
    );
}
