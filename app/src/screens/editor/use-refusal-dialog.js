import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../state/index.js';
import { useDialogs } from '../../ui/DialogHost.jsx';

const PLAN_LIMIT_CODES = ['pro-required', 'too-large', 'too-long', 'too-many-items'];

/** Returns `showRefusal({ title, message, codes })`. It offers the Paywall if Pro lifts one of the `codes`. */
export function useRefusalDialog() {
    const navigation = useNavigation();
    const { tier } = useSession();
    const { showAlert, showConfirmation } = useDialogs();

    return async function showRefusal({ title, message, codes }) {
        const canUpgrade = tier === 'free' && codes.some((code) => PLAN_LIMIT_CODES.includes(code));
        if (!canUpgrade) {
            await showAlert({ title, message });
        } else if (await showConfirmation({ title, message, confirmLabel: 'See Pro', cancelLabel: 'Not now' })) {
            navigation.navigate('Paywall');
        }
    };
}
