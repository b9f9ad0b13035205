import { screen } from '@testing-library/react-native';
import { advanceSeconds, getButton, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';

describe('a draft that another phone made', () => {
    it('says why it could not be loaded, and opens on Try again', async () => {
        const phone = await openEditor({ beforeOpen: ({ network }) => network.setInterceptor(() => null) });
        await advanceSeconds(30);
        expect(screen.getByText(/connection/)).toBeOnTheScreen();
        phone.network.setInterceptor(null);

        await pressButton('Try again');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Move-out, Flat 4B');
    });

    it('leads to the record if that phone has published it meanwhile', async () => {
        await openEditor({
            items: [{ text: 'Keys left with the agent.' }],
            beforeOpen: ({ otherPhone }, draft) => otherPhone.sendRequest('POST', `/records/${draft.id}/publish`, {}),
        });

        await pressButton('View record');
        await advanceSeconds(1);

        expect(getButton('Share')).toBeOnTheScreen();
    });
});
