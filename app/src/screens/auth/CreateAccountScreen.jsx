import { registrationSchema } from '@waxmark/core/inputs';

import { useAuthActions } from '../../state/index.js';
import { PrivacyLink } from '../settings/PrivacyLink.jsx';
import { AuthField, EmailField, NewPasswordField, SubmitButton } from './AuthFields.jsx';
import { AuthStep } from './AuthStep.jsx';
import { CodeStep } from './CodeStep.jsx';
import { useAuthForm } from './use-auth-form.js';

export function CreateAccountScreen({ route }) {
    const { register, verifyEmail } = useAuthActions();
    const form = useAuthForm({
        schema: registrationSchema,
        defaultValues: { displayName: '', email: route.params.email, password: '' },
        onSubmit: register,
    });

    if (form.submission.isSuccess) {
        const registration = form.submission.variables;
        return (
            <CodeStep
                email={registration.email}
                password={registration.password}
                description={`We sent a message to ${registration.email}. Enter its code to finish.`}
                submitLabel="Confirm"
                onSubmit={verifyEmail}
                onResend={() => register(registration)}
                onBack={form.submission.reset}
            />
        );
    }
    return (
        <AuthStep title="Create account" description="It’s free, and every record gets the full seal.">
            <AuthField
                form={form}
                name="displayName"
                label="Name (optional)"
                hint="People who open your links never see it."
                autoComplete="name"
                autoCapitalize="words"
                nextFieldName="email"
            />
            <EmailField form={form} nextFieldName="password" />
            <NewPasswordField form={form} label="Password" />
            <SubmitButton form={form} label="Send code" />
            <PrivacyLink />
        </AuthStep>
    );
}
