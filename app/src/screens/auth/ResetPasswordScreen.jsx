import { forgotPasswordSchema } from '@waxmark/core/inputs';

import { useAuthActions } from '../../state/index.js';
import { EmailField, SubmitButton } from './AuthFields.jsx';
import { AuthStep } from './AuthStep.jsx';
import { CodeStep } from './CodeStep.jsx';
import { useAuthForm } from './use-auth-form.js';

export function ResetPasswordScreen({ route }) {
    const { requestPasswordReset, resetPassword } = useAuthActions();
    const form = useAuthForm({
        schema: forgotPasswordSchema,
        defaultValues: { email: route.params.email },
        onSubmit: requestPasswordReset,
    });

    if (form.submission.isSuccess) {
        const { email } = form.submission.variables;
        return (
            <CodeStep
                email={email}
                description={`If ${email} has an account, we sent it a code. A new password signs out your other devices.`}
                submitLabel="Set new password"
                onSubmit={resetPassword}
                onResend={() => requestPasswordReset({ email })}
                onBack={form.submission.reset}
            />
        );
    }
    return (
        <AuthStep title="Reset password" description="We’ll e-mail you a code, and then you can choose a new password.">
            <EmailField form={form} />
            <SubmitButton form={form} label="Send code" />
        </AuthStep>
    );
}
