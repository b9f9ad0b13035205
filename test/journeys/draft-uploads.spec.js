import { describe, expect, it } from 'vitest';

import { setDevControls } from '../support/app-browser.js';
import { waitForVerdict } from '../viewer/viewer-steps.js';
import {
    addNote,
    answerDialog,
    attachFiles,
    chooseItemOption,
    createLargePhotoFile,
    createPhotoFile,
    getItemRow,
    publishRecord,
    readItemNames,
    startRecord,
    takePhoto,
} from './steps/editor-steps.js';
import { corruptNextUpload, limitUploadSpeed } from './steps/fault-steps.js';
import { getButton, getHeading, readText } from './steps/locators.js';
import { openRecord } from './steps/record-steps.js';
import { useEditor } from './steps/use-editor.js';

describe('a draft on a bad connection', () => {
    const { server, openApp, openDraft, openViewer } = useEditor();

    it('is made offline, and published once the connection returns', async () => {
        const page = await openApp(await server.createUser());
        await getHeading(page, 'No records yet').waitFor();
        await page.context().setOffline(true);
        await startRecord(page, 'Cellar');
        await attachFiles(page, [await createPhotoFile()]);
        await addNote(page, 'Damp on the north wall.');
        await chooseItemOption(page, 2, 'Move up');
        expect(await readText(page.getByRole('status'))).toBe('Publishing needs a connection.');
        expect(await getButton(page, 'Publish').isDisabled()).toBe(true);

        await page.context().setOffline(false);
        const viewer = await openViewer(await publishRecord(page));

        expect(await waitForVerdict(viewer)).toBe('SEALED');
        expect(await readText(viewer.getByRole('heading', { level: 1 }))).toBe('Cellar');
        expect(await viewer.getByRole('article').allTextContents()).toEqual([
            expect.stringContaining('Damp on the north wall.'),
            expect.stringContaining('Attached'),
        ]);
    });

    it('keeps every item and label through a restart in the middle of uploads', async () => {
        const { page } = await openDraft({ title: 'Cellar' });
        const restoreSpeed = await limitUploadSpeed(page, 50_000);
        await attachFiles(page, [await createLargePhotoFile()]);
        await getItemRow(page, 1, 'Uploading [1-9]').waitFor();
        await takePhoto(page);
        await getItemRow(page, 2, 'CAPTURED LIVE').waitFor();
        expect(await readText(page.getByRole('status'))).toBe('Waiting for 2 uploads. Keep the app open.');

        await page.reload();
        await restoreSpeed();
        await openRecord(page, 'Cellar');
        const viewer = await openViewer(await publishRecord(page));

        expect(await waitForVerdict(viewer)).toBe('SEALED');
        expect(await viewer.getByRole('article').allTextContents()).toEqual([
            expect.stringContaining('Attached'),
            expect.stringContaining('CAPTURED LIVE'),
        ]);
    });

    it('blocks Publish after a failed upload, until Retry has sent it again', async () => {
        const { page } = await openDraft();
        await corruptNextUpload(page);
        await takePhoto(page);
        expect(await readText(page.getByRole('alert'))).toBe('The file changed on its way to the server.');
        expect(await getButton(page, 'Publish').isDisabled()).toBe(true);

        await getButton(page, 'Retry').click();

        await getItemRow(page, 1, 'CAPTURED LIVE.*Uploaded').waitFor();
        expect(await getButton(page, 'Publish').isEnabled()).toBe(true);
    });

    it('says that the phone is full, and keeps what the draft had', async () => {
        const { page } = await openDraft();
        await attachFiles(page, [await createPhotoFile()]);
        await getItemRow(page, 1, 'Uploaded').waitFor();
        await setDevControls(page, { isStorageFull: true });

        await attachFiles(page, [await createPhotoFile()]);

        expect(await readText(page.getByRole('alertdialog'))).toMatch(/space|storage/);
        await answerDialog(page, 'OK');
        await expect.poll(() => readItemNames(page)).toEqual(['Item 1, Photo, Attached, Uploaded']);
    });
});
