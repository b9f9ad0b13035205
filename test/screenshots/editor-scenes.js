import {
    addNote,
    answerDialog,
    attachFiles,
    chooseItemOption,
    createLargePhotoFile,
    getItemRow,
    openCamera,
    recordUntil,
    startRecord,
} from '../journeys/steps/editor-steps.js';
import { corruptNextUpload, failRequests, holdRequests, limitUploadSpeed } from '../journeys/steps/fault-steps.js';
import { getButton, getField } from '../journeys/steps/locators.js';
import { openRecord } from '../journeys/steps/record-steps.js';
import { readMediaFixture } from '../support/media-fixtures.js';
import {
    captureCameraFailure,
    captureDeniedAccess,
    captureInterruption,
    captureOffline,
    captureVoice,
} from './capture-scenes.js';
import {
    captureFreePublish,
    captureProPublish,
    captureRepeatedPublish,
    captureSlowPublish,
    captureTamperedPublish,
} from './publish-scenes.js';
import { createSampleFile, mockCameraStream } from './sample-images.js';

const LONG_TITLE = 'Move-out inspection of Flat 4B, 27 Wellington Crescent, with all meter readings.';

/** Drives every state of the Editor, capture, item and publish screens, and saves a screenshot of each. */
export async function captureEditorScenes({ server, appBrowser, saveScreenshots }) {
    const sequences = [
        { tier: 'free', scenes: [captureNewDraft, captureVoice, captureFilledDraft, captureItems, captureFreePublish] },
        { tier: 'pro', scenes: [captureVideo, captureProblems, captureProPublish] },
        { tier: 'free', scenes: [captureOffline, captureInterruption, captureDeniedAccess] },
        { tier: 'pro', scenes: [captureItemLimit] },
        { tier: 'pro', scenes: [captureTamperedPublish, captureCameraFailure, captureRepeatedPublish] },
        { tier: 'free', scenes: [captureSlowPublish] },
    ];
    for (const { tier, scenes } of sequences) {
        const user = await server.createUser(tier);
        const page = await appBrowser.openApp({ server, user, deviceScaleFactor: 2, reducedMotion: 'reduce' });
        await mockCameraStream(page, 'living-room');
        for (const captureScene of scenes) {
            await captureScene({ page, server, user, saveScene: (name) => saveScreenshots(page, `app-${name}`) });
        }
        await page.context().close();
    }
}

async function captureNewDraft({ page, saveScene }) {
    await startRecord(page, '');
    await getField(page, 'Title').blur();
    await saveScene('editor-empty');
    await getField(page, 'Title').fill('Move-out, Flat 4B');
    await openCamera(page);
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Last capture: Photo, CAPTURED LIVE').waitFor();
    await saveScene('camera');
    await getButton(page, 'Done (1)').click();
}

async function captureFilledDraft({ page, saveScene }) {
    await attachFiles(page, [await createSampleFile('kitchen')]);
    await getButton(page, 'Note').click();
    await saveScene('note-empty');
    await getField(page, 'Note').fill('Keys left with the agent. Gas meter reads 048213.');
    await getButton(page, 'Close').click();
    await saveScene('note-discard');
    await answerDialog(page, 'Keep editing');
    await getButton(page, 'Save note').click();
    await page.getByText('Everything is uploaded').waitFor();
    await saveScene('editor-ready');
    await getButton(page, 'Options for item 2').click();
    await saveScene('editor-item-options');
    await getButton(page, 'Move to…').click();
    await saveScene('editor-moving');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard draft').click();
    await saveScene('editor-discard');
    await answerDialog(page, 'Keep it');
}

async function captureItems({ page, saveScene }) {
    await getItemRow(page, 1).click();
    await saveScene('item-photo');
    await getButton(page, 'Details').click();
    await saveScene('item-details');
    await getButton(page, 'Details').click();
    await getButton(page, 'Next item').click();
    await getButton(page, 'Play').click();
    await page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
    await getButton(page, 'Pause').click();
    await saveScene('item-voice');
    await getButton(page, 'Next item').click();
    await getButton(page, 'Next item').click();
    await saveScene('item-note');
    await getButton(page, 'Close').click();
}

async function captureVideo({ page, saveScene }) {
    await startRecord(page, LONG_TITLE);
    await openCamera(page, 'Video');
    await saveScene('camera-video');
    await recordUntil(page, /^0:(0[2-9]|[1-5]\d)/);
    await saveScene('camera-video-recording');
    await getButton(page, 'Done (1)').click();
    await getItemRow(page, 1, 'Uploaded').click();
    await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
    await saveScene('item-video');
    await page.locator('video').dispatchEvent('error', { bubbles: false });
    await saveScene('item-unplayable');
    await getButton(page, 'Close').click();
}

async function captureProblems({ page, server, saveScene }) {
    await getField(page, 'Title').fill(`${LONG_TITLE} Keys too.`);
    await saveScene('editor-title-too-long');
    await getField(page, 'Title').fill(LONG_TITLE);

    const releaseClaim = await holdRequests(page, '**/items');
    await openCamera(page);
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Done (1)').click();
    await server.advanceClock(601);
    releaseClaim();
    await getItemRow(page, 2, 'Uploaded').waitFor();
    await corruptNextUpload(page);
    await attachFiles(page, [await createSampleFile('meter')]);
    await getButton(page, 'Retry').scrollIntoViewIfNeeded();
    await saveScene('editor-problems');
    await getButton(page, 'Retry').click();
    await getItemRow(page, 3, 'Uploaded').waitFor();

    const restoreSpeed = await limitUploadSpeed(page, 100_000);
    await attachFiles(page, [await createLargePhotoFile()]);
    await getItemRow(page, 4, 'Uploading [1-9]\\d%').scrollIntoViewIfNeeded();
    await saveScene('editor-uploading');
    await restoreSpeed();
    await chooseItemOption(page, 4, 'Remove');
    await saveScene('editor-remove');
    await answerDialog(page, 'Remove');

    const emptyFile = { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) };
    const video = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: readMediaFixture('video.mp4') };
    await attachFiles(page, [video, emptyFile]);
    await page.getByRole('alertdialog').waitFor();
    await saveScene('editor-attach-refused');
    await answerDialog(page, 'OK');
}

async function captureItemLimit({ page, user, saveScene }) {
    const draft = await user.createDraft('Stock count');
    for (let number = 1; number <= 99; number += 1) {
        await user.addNote(draft.id, `Shelf ${number}: complete.`);
    }
    const restoreRequests = await failRequests(page, `**/records/${draft.id}`);
    await page.reload();
    await openRecord(page, draft.title);
    await getButton(page, 'Try again').waitFor();
    await saveScene('editor-load-error');
    await restoreRequests();
    await getButton(page, 'Try again').click();
    await addNote(page, 'Shelf 100: two boxes short.');
    await getItemRow(page, 100, 'Uploaded').waitFor();
    await getButton(page, 'Photo').click();
    await saveScene('editor-full');
}
