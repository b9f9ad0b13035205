import { TEXT_LIMITS } from '@waxmark/core';
import { useController } from 'react-hook-form';

import { Card, Divider } from '../../ui/Card.jsx';
import { FormField } from '../../ui/FormField.jsx';
import { SwitchRow } from '../../ui/SwitchRow.jsx';
import { formatExpectedExpiry } from './format-expected-expiry.js';

/** Edits the values `hasPassword`, `password` and `permanent` of the form `control`. */
export function ProLinkOptions({ control }) {
    const { field: hasPassword } = useController({ control, name: 'hasPassword' });
    const { field: permanent } = useController({ control, name: 'permanent' });
    const { min, max } = TEXT_LIMITS.linkPassword;
    return (
        <Card>
            <SwitchRow
                label="Password"
                hint={hasPassword.value ? 'Send it separately from the link' : 'Anyone with the link can open it'}
                value={hasPassword.value}
                onValueChange={hasPassword.onChange}
            />
            {hasPassword.value && (
                <FormField
                    control={control}
                    name="password"
                    label="Link password"
                    hint={`${min} to ${max} characters. It can’t be changed later.`}
                    isPassword
                    autoFocus
                    // A password manager would offer the account's password here, or overwrite it with this one.
                    autoComplete="off"
                    enterKeyHint="done"
                />
            )}
            <Divider />
            <SwitchRow
                label="Permanent link"
                hint={
                    permanent.value
                        ? 'Never expires while you have Pro'
                        : `Otherwise it expires ${formatExpectedExpiry('pro')}`
                }
                value={permanent.value}
                onValueChange={permanent.onChange}
            />
        </Card>
    );
}
