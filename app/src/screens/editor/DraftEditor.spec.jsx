import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceSeconds, enterText, getButton, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { isUploadRequest } from '@waxmark/test/app/request-matchers.js';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ItemRow } from '../../ui/items/ItemRow.jsx';
import { Screen } from '../../ui/Screen.jsx';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchImageLibraryAsync: jest.fn(),
}));

// The real components, wrapped to count their renders.
jest.mock('../../ui/items/ItemRow.jsx', () => ({
    ItemRow: jest.fn(jest.requireActual('../../ui/items/ItemRow.jsx').ItemRow),
}));
jest.mock('../../ui/Screen.jsx', () => ({ Screen: jest.fn(jest.requireActual('../../ui/Screen.jsx').Screen) }));

const NOTE = { text: 'Keys left with the agent.' };

async function attachPhoto(phone) {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: phone.device.createCacheFile(), type: 'image' }] });
    await pressButton('Attach from library');
}

/** Gives the list a viewport taller than its content, so that virtualization mounts every row. */
async function mountAllRows(rowCount) {
    const list = screen.getByTestId('draft-items');
    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 20_000 } } });
    fireEvent(list, 'contentSizeChange', 390, 10_000);
    for (let batchCount = 0; batchCount < rowCount / 5; batchCount += 1) {
        await advanceSeconds(0.1);
    }
}

describe('the Editor with 100 items', () => {
    async function openWithRunningUpload() {
        const phone = await openEditor({ tier: 'pro', items: Array(99).fill(NOTE) });
        phone.network.setInterceptor((request, forward) =>
            isUploadRequest(request) ? new Promise(() => {}) : forward(request),
        );
        await attachPhoto(phone);
        await mountAllRows(100);
        expect(screen.getAllByLabelText(/^Options for item/)).toHaveLength(100);
        ItemRow.mockClear();
        Screen.mockClear();
        return phone.network.requests.find(isUploadRequest);
    }

    it('redraws one row, once, for a progress event', async () => {
        const upload = await openWithRunningUpload();

        act(() => upload.onProgress(upload.body.length / 2));

        expect(ItemRow.mock.calls.map(([{ index, status }]) => ({ index, status }))).toEqual([
            { index: 99, status: 'Uploading 50%' },
        ]);
        expect(Screen).not.toHaveBeenCalled();
    });

    it('redraws no row for a keystroke in the title', async () => {
        await openWithRunningUpload();

        await enterText('Title', 'Move-out, Flat 4C');

        expect(ItemRow.mock.calls).toHaveLength(0);
    });
});

describe('the title', () => {
    it('is not published in an earlier form while the field holds one that is too long', async () => {
        await openEditor({ items: [NOTE] });
        await enterText('Title', 'x'.repeat(81));

        await pressButton('Publish');

        expect(screen.getByRole('alert')).toHaveTextContent('The title can have up to 80 characters.');
        expect(screen.queryByText('Seal record')).toBeNull();
    });

    it('is not lost to the back button without a question when it could not be saved', async () => {
        const phone = await openEditor();
        await enterText('Title', 'x'.repeat(81));

        await phone.pressHardwareBack();
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(81));
    });

    it('is saved on one line when pasted with line breaks', async () => {
        const phone = await openEditor();

        await enterText('Title', 'Flat 4B\r\nKitchen');
        await advanceSeconds(5);

        expect((await phone.fetchRecord()).title).toBe('Flat 4B Kitchen');
    });
});

describe('attaching', () => {
    it('lets the picker select no more files than the record has room for', async () => {
        const phone = await openEditor({ items: [NOTE, NOTE] });

        await attachPhoto(phone);

        expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit: 18 }));
    });

    it('explains a failure of the picker without its raw error', async () => {
        await openEditor();
        launchImageLibraryAsync.mockRejectedValue(new Error('PHPhotosErrorDomain error 3164'));

        await pressButton('Attach from library');

        expect(screen.getByText(/^Your library couldn’t hand over those files\./)).toBeOnTheScreen();
    });

    it('offers Retry while an interrupted upload waits for its next attempt', async () => {
        const phone = await openEditor();
        phone.network.setInterceptor((request, forward) => (isUploadRequest(request) ? null : forward(request)));
        await attachPhoto(phone);
        await advanceSeconds(20);
        phone.network.setInterceptor(null);

        await pressButton('Retry');

        expect(getButton('Item 1, Photo, Attached, Uploaded')).toBeOnTheScreen();
    });
});
