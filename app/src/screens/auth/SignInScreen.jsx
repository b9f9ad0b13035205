import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import { loginSchema } from '@waxmark/core/inputs';
import { StyleSheet, View } from 'react-native';

import { useAuthActions, usePlatform, useSession } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Divider } from '../../ui/Card.jsx';
import { Mark } from '../../ui/Mark.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { useAction } from '../../ui/use-action.js';
import { useIsShortWindow } from '../../ui/use-is-short-window.js';
import { AuthField, EmailField, SubmitButton } from './AuthFields.jsx';
import { useAuthForm } from './use-auth-form.js';

export function SignInScreen({ navigation }) {
    const { google } = usePlatform();
    const { signInError } = useSession();
    const { signInWithPassword, signInWithGoogle } = useAuthActions();
    const isShortWindow = useIsShortWindow();
    const googleSignIn = useAction(signInWithGoogle);
    const form = useAuthForm({
        schema: loginSchema,
        defaultValues: { email: '', password: '' },
        onSubmit(credentials) {
            googleSignIn.reset();
            return signInWithPassword(credentials);
        },
    });
    const hasTriedToSignIn = !googleSignIn.isIdle || !form.submission.isIdle;
    const errorMessage = hasTriedToSignIn ? googleSignIn.error?.message : signInError;

    function continueWithGoogle() {
        form.submission.reset();
        googleSignIn.mutate();
    }

    function openWithEmail(routeName) {
        navigation.navigate(routeName, { email: form.getValues('email') });
    }

    return (
        <Screen contentStyle={[styles.content, isShortWindow && styles.compactContent]}>
            <View style={[styles.introduction, isShortWindow && styles.compactMargin]}>
                <View style={[styles.brand, isShortWindow && styles.compactMargin]}>
                    <Mark size={isShortWindow ? 40 : 56} />
                    <Text variant="title" color="brand" style={styles.brandName}>
                        Waxmark
                    </Text>
                </View>
                <Text variant="display" role="heading">
                    Show it as it was.
                </Text>
                <Text variant={isShortWindow ? 'caption' : 'body'} color="secondaryText">
                    Photos, video, voice and notes, sealed into one link that reveals any change.
                </Text>
            </View>
            {Boolean(errorMessage) && <Notice tone="error" message={errorMessage} />}
            {google && (
                <>
                    <Button
                        label="Continue with Google"
                        icon={faGoogle}
                        variant="secondary"
                        isBusy={googleSignIn.isPending}
                        onPress={continueWithGoogle}
                    />
                    <View style={styles.separator}>
                        <Divider style={styles.separatorLine} />
                        <Text variant="caption" color="secondaryText">
                            or with e-mail
                        </Text>
                        <Divider style={styles.separatorLine} />
                    </View>
                </>
            )}
            <EmailField form={form} nextFieldName="password" />
            <AuthField form={form} name="password" label="Password" isPassword autoComplete="current-password" />
            <SubmitButton form={form} label="Sign in" />
            <View style={styles.links}>
                <Button label="Create account" variant="text" onPress={() => openWithEmail('CreateAccount')} />
                <Button label="Forgot password" variant="text" onPress={() => openWithEmail('ResetPassword')} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { justifyContent: 'center', paddingTop: 24 },
    compactContent: { gap: 12, paddingTop: 16, paddingBottom: 8 },
    compactMargin: { marginBottom: 4 },
    introduction: { gap: 4, marginBottom: 12 },
    brand: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 20 },
    // Newsreader's glyphs sit above the middle of their line box.
    brandName: { paddingTop: 6 },
    separator: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    separatorLine: { flex: 1 },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
