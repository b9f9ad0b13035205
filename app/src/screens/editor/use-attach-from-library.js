import { useNavigation } from '@react-navigation/native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

import { PICKER_OPTIONS } from '../../capture/prepare-attachment.js';
import { useDraftActions, usePlatform, useSession } from '../../state/index.js';
import { useDialogs } from '../../ui/DialogHost.jsx';
import { groupMessages } from './group-messages.js';
import { useRefusalDialog } from './use-refusal-dialog.js';

const PICKER_ERROR_MESSAGE =
    'Your library couldn’t hand over those files. Check that they are photos or videos, and that this phone has room for them.';

/**
 * Returns `attachFromLibrary()`, which resolves to the number of files attached, and `isPicking`, which stays true
 * while the system exports the selection. The picker runs outside the app, so it needs no library permission.
 */
export function useAttachFromLibrary(recordId, itemCount) {
    const navigation = useNavigation();
    const { device } = usePlatform();
    const { limits } = useSession();
    const { attachAssets } = useDraftActions();
    const { showAlert } = useDialogs();
    const showRefusal = useRefusalDialog();
    const [isPicking, setIsPicking] = useState(false);

    async function pickAssets() {
        setIsPicking(true);
        try {
            const selectionLimit = limits.maxItems - itemCount;
            const { assets } = await launchImageLibraryAsync({ ...PICKER_OPTIONS, selectionLimit });
            return assets ?? [];
        } catch (cause) {
            device.crashReports.reportError(cause);
            throw new Error(PICKER_ERROR_MESSAGE, { cause });
        } finally {
            setIsPicking(false);
        }
    }

    async function explainRefusals(refusals, assetCount) {
        const proRequiredCount = refusals.filter(({ code }) => code === 'pro-required').length;
        if (proRequiredCount === assetCount && navigation.isFocused()) {
            navigation.navigate('Paywall');
        } else if (refusals.length > 0) {
            await showRefusal({ ...describeRefusals(refusals, assetCount), codes: refusals.map(({ code }) => code) });
        }
    }

    async function attachFromLibrary() {
        try {
            const assets = await pickAssets();
            if (assets.length === 0) {
                return 0;
            }
            const { refusals } = await attachAssets(recordId, assets);
            await explainRefusals(refusals, assets.length);
            return assets.length - refusals.length;
        } catch (error) {
            await showAlert({ title: 'Nothing was attached', message: error.message });
            return 0;
        }
    }

    return { attachFromLibrary, isPicking };
}

/** Files are numbered in the order of selection, because Android's picker does not report reliable names. */
function describeRefusals(refusals, assetCount) {
    if (assetCount === 1) {
        return { title: 'The file wasn’t attached', message: refusals[0].message };
    }
    const entries = refusals.map(({ assetIndex, message }) => ({ index: assetIndex, message }));
    return {
        title: `${refusals.length} of ${assetCount} files ${refusals.length === 1 ? 'wasn’t' : 'weren’t'} attached`,
        message: groupMessages('File', entries).join('\n\n'),
    };
}
