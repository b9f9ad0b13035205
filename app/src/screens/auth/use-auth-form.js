import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAction } from '../../ui/use-action.js';

/** A form that passes its values, parsed by `schema`, to the async `onSubmit`. A failure keeps what was typed. */
export function useAuthForm({ schema, defaultValues, onSubmit }) {
    const { control, handleSubmit, getValues, setFocus } = useForm({ resolver: zodResolver(schema), defaultValues });
    const submission = useAction(onSubmit);
    const submitForm = handleSubmit((values) => {
        // The keyboard's return key still works while the button is disabled.
        if (!submission.isPending) {
            submission.mutate(values);
        }
    });
    return { control, getValues, setFocus, submitForm, submission };
}
