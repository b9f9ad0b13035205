import { describe, expect, it } from 'vitest';

import { readDevEvents } from '../support/app-browser.js';
import { getItemCard, waitForVerdict } from '../viewer/viewer-steps.js';
import {
    attachFiles,
    createPhotoFile,
    getItemRow,
    openCamera,
    readItemNames,
    sealRecord,
    takePhoto,
} from './steps/editor-steps.js';
import { denyMediaAccess, holdRequests } from './steps/fault-steps.js';
import { getButton, readText } from './steps/locators.js';
import { useEditor } from './steps/use-editor.js';

describe('the camera', () => {
    const { server, openDraft, openViewer } = useEditor();

    it('stays open shot after shot, and each photo is live', async () => {
        const { page } = await openDraft();
        await openCamera(page);

        for (const shotCount of [1, 2, 3, 4]) {
            await getButton(page, 'Take photo').click();
            await getButton(page, `Done (${shotCount})`).waitFor();
        }
        await getButton(page, 'Done (4)').click();

        const livePhoto = expect.stringMatching(/Photo, CAPTURED LIVE, .+ UTC, Uploaded$/);
        await expect.poll(() => readItemNames(page)).toEqual(Array(4).fill(livePhoto));
    });

    it('opens the last shot full screen, where it zooms', async () => {
        const { page } = await openDraft();
        await openCamera(page);
        await getButton(page, 'Take photo').click();
        await getButton(page, 'Last capture: Photo, CAPTURED LIVE').click();
        const readPhotoWidth = async () => (await page.getByRole('img', { name: 'The photo' }).boundingBox()).width;
        const initialWidth = await readPhotoWidth();

        await getButton(page, 'Zoom in').click();

        await expect.poll(readPhotoWidth).toBeCloseTo(initialWidth * 3, 0);
    });

    it('acceptance check 10: Offline capture', async () => {
        const { page } = await openDraft();
        await page.context().setOffline(true);

        await getButton(page, 'Photo').click();

        expect(await readText(page.getByRole('alert'))).toBe('Live capture needs a connection');
        expect(await getButton(page, 'Take photo').isDisabled()).toBe(true);
        await attachFiles(page, [await createPhotoFile()]);
        await expect.poll(() => readItemNames(page)).toEqual(['Item 1, Photo, Attached, Saved on this phone']);
    });

    it('acceptance check 11: Expired ticket', async () => {
        const warning = 'Saved as Attached, with no time, because it did not reach the server within 10 minutes.';
        const { page } = await openDraft();
        const releaseClaim = await holdRequests(page, '**/items');
        await takePhoto(page);
        await getItemRow(page, 1, 'Confirming time').waitFor();

        await server.advanceClock(601);
        releaseClaim();

        await expect.poll(() => readItemNames(page)).toEqual(['Item 1, Photo, Attached, Uploaded']);
        expect(await readText(page.getByRole('alert'))).toBe(warning);
        await getButton(page, 'Publish').click();
        expect(await readText(page.getByRole('dialog').getByRole('alert'))).toBe(`Item 1: ${warning}`);
        const viewer = await openViewer(await sealRecord(page));
        expect(await waitForVerdict(viewer)).toBe('SEALED');
        expect(await readText(getItemCard(viewer, 1))).not.toMatch(/CAPTURED LIVE|UTC/);
    });

    it.each([
        { buttonName: 'Photo', explanation: /needs the camera to/ },
        { buttonName: 'Voice', explanation: /needs the microphone for/ },
    ])('explains denied access for $buttonName, and opens the settings', async ({ buttonName, explanation }) => {
        const { page } = await openDraft();
        await denyMediaAccess(page);

        await getButton(page, buttonName).click();
        await page.getByText(explanation).waitFor();
        await getButton(page, 'Open settings').click();

        expect(await readDevEvents(page)).toContainEqual(expect.objectContaining({ type: 'open-settings' }));
    });
});
