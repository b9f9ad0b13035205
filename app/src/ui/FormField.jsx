import { useController } from 'react-hook-form';

import { TextField } from './TextField.jsx';

/** A TextField bound to the value `name` of a react-hook-form `control`. */
export function FormField({ control, name, ...fieldProps }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={value}
            error={error?.message}
            onChangeText={onChange}
            onBlur={onBlur}
            {...fieldProps}
        />
    );
}
