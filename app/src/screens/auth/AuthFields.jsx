import { TEXT_LIMITS } from '@waxmark/core';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button.jsx';
import { FormField } from '../../ui/FormField.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { FONTS } from '../../ui/theme.js';

// Each component takes the `form` that useAuthForm returns. A field's return key moves to the field named
// `nextFieldName`, or submits the form if there is none.

export function EmailField(props) {
    return (
        <AuthField
            name="email"
            label="E-mail"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    );
}

export function NewPasswordField(props) {
    return (
        <AuthField
            name="password"
            hint={`At least ${TEXT_LIMITS.accountPassword.min} characters.`}
            isPassword
            autoComplete="new-password"
            {...props}
        />
    );
}

export function CodeField(props) {
    return (
        <AuthField
            name="code"
            label="Six-digit code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            inputStyle={styles.code}
            {...props}
        />
    );
}

export function AuthField({ form, nextFieldName, ...fieldProps }) {
    const returnKeyProps = nextFieldName
        ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextFieldName) }
        : { returnKeyType: 'go', onSubmitEditing: form.submitForm };
    return <FormField control={form.control} {...returnKeyProps} {...fieldProps} />;
}

/** The form's button, with the error of its last submission above it. */
export function SubmitButton({ form, label }) {
    const { error, isPending } = form.submission;
    return (
        <>
            {error && <Notice tone="error" message={error.message} />}
            <Button label={label} isBusy={isPending} onPress={form.submitForm} />
        </>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: FONTS.mono, fontSize: 24, letterSpacing: 8 },
});
