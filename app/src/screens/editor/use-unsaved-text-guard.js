import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialogs } from '../../ui/DialogHost.jsx';

/**
 * While `hasUnsavedText`, asks before any button or gesture closes the screen. `dialogProps` has the dialog's texts.
 * `onDiscard` is called if the user confirms.
 */
export function useUnsavedTextGuard(hasUnsavedText, dialogProps, onDiscard) {
    const navigation = useNavigation();
    const { showConfirmation } = useDialogs();
    usePreventRemove(hasUnsavedText, async ({ data }) => {
        if (await showConfirmation({ cancelLabel: 'Keep editing', isDestructive: true, ...dialogProps })) {
            onDiscard?.();
            navigation.dispatch(data.action);
        }
    });
}
