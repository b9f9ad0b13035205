import { zodResolver } from '@hookform/resolvers/zod';
import { countCodePoints, TEXT_LIMITS } from '@waxmark/core';
import { noteSchema } from '@waxmark/core/inputs';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useDraftActions, useDraftItem, useUnsavedNote } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { FormField } from '../../ui/FormField.jsx';
import { Header } from '../../ui/Header.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { SHAPE, TEXT_VARIANTS } from '../../ui/theme.js';
import { useUnsavedTextGuard } from './use-unsaved-text-guard.js';

const resolver = zodResolver(z.object({ text: noteSchema }));

/** Edits the note `itemId`, or adds a note to the draft `recordId` if `itemId` is absent. */
export function NoteScreen({ navigation, route }) {
    const { recordId, itemId } = route.params;
    const note = useDraftItem(itemId);
    const [savedText] = useState(note?.text ?? '');
    const unsavedNote = useUnsavedNote(recordId);
    const { addNote, editNote, setUnsavedNote } = useDraftActions();
    const { control, handleSubmit, setError, formState } = useForm({
        resolver,
        defaultValues: { text: unsavedNote?.text ?? savedText },
    });
    const { isSubmitting, isSubmitSuccessful } = formState;
    const typedText = useWatch({ control, name: 'text' });
    const length = countCodePoints(typedText);
    const hasUnsavedText = typedText !== savedText && !isSubmitSuccessful;

    useEffect(() => {
        setUnsavedNote(recordId, hasUnsavedText ? { itemId, text: typedText } : null);
    }, [setUnsavedNote, recordId, itemId, hasUnsavedText, typedText]);

    const discardDialogProps = {
        title: note ? 'Discard your changes?' : 'Discard this note?',
        message: 'What you typed hasn’t been saved.',
        confirmLabel: 'Discard',
    };
    useUnsavedTextGuard(hasUnsavedText, discardDialogProps, () => setUnsavedNote(recordId, null));

    useEffect(() => {
        if (isSubmitSuccessful) {
            navigation.goBack();
        }
    }, [isSubmitSuccessful, navigation]);

    async function saveNote({ text }) {
        try {
            await (note ? editNote(note.id, text) : addNote(recordId, text));
        } catch (error) {
            setError('text', { message: error.message });
        }
    }

    const counter = (
        <Text
            variant="caption"
            color={length > TEXT_LIMITS.note.max ? 'error' : 'secondaryText'}
            maxFontSizeMultiplier={1.2}
        >
            {length.toLocaleString('en')} / {TEXT_LIMITS.note.max.toLocaleString('en')}
        </Text>
    );
    return (
        <Screen
            header={<Header title={note ? 'Edit note' : 'New note'} isModal trailing={counter} />}
            footer={
                <Button
                    label="Save note"
                    isBusy={isSubmitting || isSubmitSuccessful}
                    onPress={handleSubmit(saveNote)}
                />
            }
            isScrollable={false}
        >
            <FormField
                control={control}
                name="text"
                label="Note"
                isLabelHidden
                placeholder="What should the reader know? For example: keys left with the agent."
                multiline
                autoFocus
                style={styles.field}
                inputStyle={styles.input}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1, paddingTop: 4, paddingHorizontal: SHAPE.screenPadding },
    // Out of the flow, so that long text scrolls inside the field and does not grow it past the keyboard.
    input: { ...TEXT_VARIANTS.body, position: 'absolute', inset: 0, padding: 16, paddingTop: 16, verticalAlign: 'top' },
});
