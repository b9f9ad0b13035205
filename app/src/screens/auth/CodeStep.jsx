import { usePreventRemove } from '@react-navigation/native';
import { codeConfirmationSchema } from '@waxmark/core/inputs';

import { Button } from '../../ui/Button.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { useAction } from '../../ui/use-action.js';
import { CodeField, NewPasswordField, SubmitButton } from './AuthFields.jsx';
import { AuthStep } from './AuthStep.jsx';
import { useAuthForm } from './use-auth-form.js';

/**
 * Asks for the code that was mailed to `email`, and for a new password unless `password` is given. It is a step inside
 * its screen and not a route, which keeps the password out of the navigation state.
 */
export function CodeStep({ email, password = '', description, submitLabel, onSubmit, onResend, onBack }) {
    const form = useAuthForm({
        schema: codeConfirmationSchema,
        defaultValues: { email, password, code: '' },
        onSubmit,
    });
    const resending = useAction(onResend);
    const needsPassword = password === '';
    usePreventRemove(true, onBack);

    function resendCode() {
        form.submission.reset();
        resending.mutate();
    }

    return (
        <AuthStep title="Check your inbox" description={description}>
            <CodeField form={form} nextFieldName={needsPassword ? 'password' : undefined} />
            {needsPassword && <NewPasswordField form={form} label="New password" />}
            <SubmitButton form={form} label={submitLabel} />
            <Button label="Send a new code" variant="text" isBusy={resending.isPending} onPress={resendCode} />
            {resending.isSuccess && <Notice message="A new code is on its way. Look in your spam folder too." />}
            {resending.isError && <Notice tone="error" message={resending.error.message} />}
        </AuthStep>
    );
}
