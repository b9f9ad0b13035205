import { screen } from '@testing-library/react-native';
import { advanceSeconds, enterText, getButton, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';

async function typeNote(text) {
    const phone = await openEditor();
    await pressButton('Note');
    await enterText('Note', text);
    return phone;
}

describe('the Note screen', () => {
    it('saves the text exactly as typed', async () => {
        const text = '  Cafe\u0301 👩‍🔧\n\n\tsecond line ';
        const phone = await typeNote(text);

        await pressButton('Save note');
        await advanceSeconds(1);

        expect((await phone.fetchRecord()).items).toMatchObject([{ text }]);
        expect(getButton('Publish')).toBeEnabled();
    });

    it('edits a note in place', async () => {
        const phone = await openEditor({ items: [{ text: 'Meter: 48213' }] });
        await pressButton(/^Item 1, Note/);
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Meter: 48213');

        await enterText('Note', 'Meter: 48231');
        await pressButton('Save note');
        await advanceSeconds(1);

        expect((await phone.fetchRecord()).items).toMatchObject([{ text: 'Meter: 48231' }]);
    });

    it('asks before the back button discards typed text', async () => {
        const phone = await typeNote('Half a thought');

        await phone.pressHardwareBack();
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
    });

    it('discards typed text once that is confirmed', async () => {
        await typeNote('Half a thought');

        await pressButton('Close');
        await pressButton('Discard');

        expect(screen.getByText('0 of 20 items')).toBeOnTheScreen();
    });

    it('keeps a note that is too long, and names the limit', async () => {
        await typeNote('x'.repeat(10_001));

        await pressButton('Save note');

        expect(screen.getByRole('alert')).toHaveTextContent('The note can have up to 10,000 characters.');
        expect(screen.getByLabelText('Note').props.value).toHaveLength(10_001);
    });

    it('keeps the text, and says why, when the phone is full', async () => {
        const phone = await typeNote('Keys left with the agent.');
        phone.device.setDiskFull(true);

        await pressButton('Save note');

        expect(screen.getByRole('alert')).toHaveTextContent(/space|storage/);
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Keys left with the agent.');
    });
});

describe('after the app is killed', () => {
    it('a note that was being typed opens again with its text', async () => {
        const phone = await typeNote('Damp patch behind the');

        await phone.restartApp();

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Damp patch behind the');
    });

    it('restored text is not discarded without a question', async () => {
        const phone = await typeNote('Damp patch behind the');
        await phone.restartApp();

        await pressButton('Close');

        expect(screen.getByText('Discard this note?')).toBeOnTheScreen();
    });

    it('a restored edit replaces its own note', async () => {
        const phone = await openEditor({ items: [{ text: 'Meter: 48213' }] });
        await pressButton(/^Item 1, Note/);
        await enterText('Note', 'Meter: 48231');
        await phone.restartApp();

        await pressButton('Save note');
        await advanceSeconds(1);

        expect((await phone.fetchRecord()).items).toMatchObject([{ text: 'Meter: 48231' }]);
    });

    it.each([
        { outcome: 'saved', buttonNames: ['Save note'] },
        { outcome: 'discarded', buttonNames: ['Close', 'Discard'] },
    ])('a note that was $outcome does not open again', async ({ buttonNames }) => {
        const phone = await typeNote('Keys left with the agent.');
        for (const buttonName of buttonNames) {
            await pressButton(buttonName);
        }

        await phone.restartApp();

        expect(screen.queryByText('Save note')).toBeNull();
    });

    it('a 3 MB paste is truncated, so that Android can still read the draft’s row', async () => {
        const phone = await typeNote('x'.repeat(3_000_000));

        await phone.restartApp();

        expect(screen.getByLabelText('Note').props.value.length).toBe(100_000);
    });
});
