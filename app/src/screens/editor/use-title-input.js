import { draftTitleSchema, titleSchema } from '@waxmark/core/inputs';
import { useState } from 'react';

import { useDraftActions } from '../../state/index.js';
import { useUnsavedTextGuard } from './use-unsaved-text-guard.js';

const LINE_BREAKS = /[\r\n\t]+/g;

/** Saves the title on each keystroke. Text that cannot be saved stays in the field, and `error` says why. */
export function useTitleInput(draft) {
    const { setTitle } = useDraftActions();
    const [typedText, setTypedText] = useState(null);
    const [saveError, setSaveError] = useState();
    const [isRequired, setIsRequired] = useState(false);

    const text = typedText ?? draft.title;
    const unsavedReason = findTitleError(text) ?? saveError;
    const isPublishable = !unsavedReason && titleSchema.safeParse(text).success;
    const requiredError = isRequired && !isPublishable ? 'Give this record a title.' : undefined;

    useUnsavedTextGuard(Boolean(unsavedReason), {
        title: 'Leave without this title?',
        message: `${unsavedReason} The draft keeps the last title that was saved.`,
        confirmLabel: 'Leave',
    });

    function changeTitle(input) {
        const newText = input.replace(LINE_BREAKS, ' ');
        setTypedText(newText);
        setSaveError(undefined);
        if (!findTitleError(newText)) {
            setTitle(draft.id, newText).catch((error) => setSaveError(error.message));
        }
    }

    return {
        text,
        error: unsavedReason ?? requiredError,
        isPublishable,
        changeTitle,
        requireTitle: () => setIsRequired(true),
    };
}

function findTitleError(text) {
    return draftTitleSchema.safeParse(text).error?.issues[0].message;
}
