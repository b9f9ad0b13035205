import { describe, expect, it } from 'vitest';

import { waitForVerdict } from '../viewer/viewer-steps.js';
import {
    addNote,
    answerDialog,
    attachFiles,
    chooseItemOption,
    createLargePhotoFile,
    createPhotoFile,
    getItemRow,
    openCamera,
    publishRecord,
    readItemNames,
} from './steps/editor-steps.js';
import { getButton, getField, getHeading, readText } from './steps/locators.js';
import { openRecord } from './steps/record-steps.js';
import { useEditor } from './steps/use-editor.js';

describe('the Editor', () => {
    const { server, openApp, openDraft, openViewer } = useEditor();

    async function openDraftWithNotes(noteCount) {
        const user = await server.createUser('free');
        const draft = await user.createDraft();
        for (let number = 1; number <= noteCount; number += 1) {
            await user.addNote(draft.id, `Room ${number}`);
        }
        const page = await openApp(user);
        await openRecord(page, draft.title);
        await page.getByText(`${noteCount} of 20 items`).waitFor();
        return page;
    }

    async function listRecords(user) {
        return (await user.requestOk('GET', '/records')).records;
    }

    it('seals the items in the order chosen, without a removed one', async () => {
        const { page } = await openDraft();
        for (const text of ['Hall', 'Kitchen', 'Bedroom', 'Garden']) {
            await addNote(page, text);
        }

        await chooseItemOption(page, 1, 'Move down');
        await chooseItemOption(page, 4, 'Move to…');
        await getButton(page, 'Move here, as item 1').click();
        await chooseItemOption(page, 4, 'Move up');
        await chooseItemOption(page, 2, 'Remove');
        await answerDialog(page, 'Remove');
        const viewer = await openViewer(await publishRecord(page));

        expect(await waitForVerdict(viewer)).toBe('SEALED');
        expect(await viewer.getByRole('article').allTextContents()).toEqual(
            ['Garden', 'Bedroom', 'Hall'].map((text) => expect.stringContaining(text)),
        );
    });

    it('attaches the good files of a selection, and gives the cause for each other one', async () => {
        const { page } = await openDraft();
        const emptyFile = { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) };

        await attachFiles(page, [emptyFile, await createPhotoFile(), await createLargePhotoFile({ sideLength: 2400 })]);

        const dialogText = await readText(page.getByRole('alertdialog', { name: '2 of 3 files weren’t attached' }));
        expect(dialogText).toContain('File 1: The file is empty.');
        expect(dialogText).toContain('File 3: This file is over your plan’s limit of 15 MB an item.');
        await answerDialog(page, 'Not now');
        await expect.poll(() => readItemNames(page)).toEqual(['Item 1, Photo, Attached, Uploaded']);
    });

    it('stops the camera at the item limit, and names the limit', async () => {
        const page = await openDraftWithNotes(19);
        await openCamera(page);

        await getButton(page, 'Take photo').click();

        expect(await readText(page.getByRole('alert'))).toBe('A record on your plan holds up to 20 items.');
        expect(await getButton(page, 'Take photo').isDisabled()).toBe(true);
    });

    it('names the limit before a note is typed into a full record', async () => {
        const page = await openDraftWithNotes(20);

        await getButton(page, 'Note').click();

        expect(await readText(page.getByRole('alertdialog'))).toContain('holds up to 20 items.');
    });

    it('scrolls a long list to the item just added', async () => {
        const page = await openDraftWithNotes(19);

        await addNote(page, 'Loft');

        const toolbarTop = (await page.getByRole('toolbar').boundingBox()).y;
        await expect.poll(async () => (await getItemRow(page, 20).boundingBox()).y).toBeLessThan(toolbarTop - 80);
    });

    it('leaves nothing behind of an empty draft, even after the camera was open', async () => {
        const { page, user } = await openDraft({ title: '' });
        await openCamera(page);
        await getButton(page, 'Close').click();
        expect(await listRecords(user)).toHaveLength(1);

        await getButton(page, 'Back').click();

        await getHeading(page, 'No records yet').waitFor();
        await expect.poll(() => listRecords(user)).toEqual([]);
    });

    it('discards a draft on the phone and on the server', async () => {
        const { page, user } = await openDraft();
        await addNote(page);
        await getItemRow(page, 1, 'Uploaded').waitFor();

        await getButton(page, 'Discard draft').click();
        await answerDialog(page, 'Discard draft');

        await getHeading(page, 'No records yet').waitFor();
        await expect.poll(() => listRecords(user)).toEqual([]);
    });

    it('leads to the title field when Publish is pressed without a title', async () => {
        const { page } = await openDraft({ title: '   ' });
        await addNote(page);

        await getButton(page, 'Publish').click();

        expect(await readText(page.getByRole('alert'))).toBe('Give this record a title.');
        expect(await getField(page, 'Title').evaluate((field) => field === document.activeElement)).toBe(true);
    });
});
