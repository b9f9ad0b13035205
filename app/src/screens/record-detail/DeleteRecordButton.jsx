import { useNavigation } from '@react-navigation/native';

import { useRecordActions } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { useDialogs } from '../../ui/DialogHost.jsx';
import { useAction } from '../../ui/use-action.js';

export function DeleteRecordButton({ record }) {
    const navigation = useNavigation();
    const { showConfirmation, showAlert } = useDialogs();
    const { deleteRecord } = useRecordActions();
    const deletion = useAction(deleteRecord);

    async function confirmDeletion() {
        const isConfirmed = await showConfirmation({
            title: 'Delete this record?',
            message: `The link to “${record.title}” stops working at once, for everyone, and its items are erased within 24 hours. This can’t be undone.`,
            confirmLabel: 'Delete record',
            isDestructive: true,
        });
        if (isConfirmed) {
            deletion.mutate(record.id, {
                onSuccess: () => navigation.popTo('Tabs'),
                onError: (error) => showAlert({ title: 'Couldn’t delete the record', message: error.message }),
            });
        }
    }

    return <Button label="Delete" variant="destructiveText" isBusy={deletion.isPending} onPress={confirmDeletion} />;
}
