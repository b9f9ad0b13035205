import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { formatCount } from '@waxmark/core';
import { View } from 'react-native';

import { useAuthActions, useSession, useWaitingUploadCount } from '../../state/index.js';
import { useDialogs } from '../../ui/DialogHost.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { ListCard } from '../../ui/ListCard.jsx';
import { ListRow } from '../../ui/ListRow.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { useAction } from '../../ui/use-action.js';

export function AccountCard() {
    const styles = useStyles();
    const { user } = useSession();
    return (
        <ListCard>
            <View style={styles.identity}>
                <Icon icon={faUser} size={20} color="brand" style={styles.avatar} />
                <View style={styles.names}>
                    <Text variant="heading">{user.displayName || 'Your account'}</Text>
                    <Text variant="caption" color="secondaryText" selectable>
                        {user.email}
                    </Text>
                </View>
            </View>
            <SignOutRow />
        </ListCard>
    );
}

function SignOutRow() {
    const { showConfirmation, showAlert } = useDialogs();
    const { signOut } = useAuthActions();
    const waitingUploadCount = useWaitingUploadCount();
    const signingOut = useAction(signOut);

    function confirmSignOut() {
        return showConfirmation({
            title: `${formatCount(waitingUploadCount, 'upload')} still waiting`,
            message:
                'What hasn’t been uploaded exists only on this phone. It stays here, and uploading continues when you sign in to this account again.',
            confirmLabel: 'Sign out anyway',
            cancelLabel: 'Stay signed in',
        });
    }

    async function handleSignOut() {
        if (waitingUploadCount === 0 || (await confirmSignOut())) {
            signingOut.mutate(undefined, {
                onError: (error) => showAlert({ title: 'Couldn’t sign out', message: error.message }),
            });
        }
    }

    return <ListRow icon={faRightFromBracket} label="Sign out" isBusy={signingOut.isPending} onPress={handleSignOut} />;
}

const useStyles = createThemedStyles((colors) => ({
    identity: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16 },
    avatar: { padding: 14, borderRadius: 24, backgroundColor: colors.brandTint },
    names: { flex: 1 },
}));
