import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { FlatList } from 'react-native';

it('the Editor stays at a missing title when Publish asks for it right after an item was added', async () => {
    await openEditor();
    await enterText('Title', '');
    await pressButton('Note');
    await enterText('Note', 'Left behind the side gate.');
    await pressButton('Save note');
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    await pressButton('Publish');
    // The title's error message makes the list taller.
    fireEvent(screen.getByTestId('draft-items'), 'contentSizeChange', 320, 600);

    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 0 });
});
