import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import {
    failRequests,
    getButton,
    getField,
    getHeading,
    holdRequests,
    openRecord,
} from '../journeys/steps/account-steps.js';
import {
    addNote,
    answerDialog,
    attachFiles,
    chooseItemOption,
    createLargePhotoFile,
    fetchRecord,
    getItemRow,
    openCamera,
    recordUntil,
    sealRecord,
    startRecord,
    takePhoto,
} from '../journeys/steps/editor-steps.js';
import { corruptNextUpload, denyMediaAccess, limitUploadSpeed } from '../journeys/steps/fault-steps.js';
import { readMediaFixture } from '../support/media-fixtures.js';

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
        await showSampleToCamera(page, 'living-room');
        for (const captureScene of scenes) {
            await captureScene({ page, server, user, save: (name) => saveScreenshots(page, `app-${name}`) });
        }
        await page.context().close();
    }
}

async function captureNewDraft({ page, save }) {
    await startRecord(page, '');
    await getField(page, 'Title').blur();
    await save('editor-empty');
    await getField(page, 'Title').fill('Move-out, Flat 4B');
    await openCamera(page);
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Last capture: Photo, CAPTURED LIVE').waitFor();
    await save('camera');
    await getButton(page, 'Done (1)').click();
}

async function captureVoice({ page, save }) {
    await getButton(page, 'Voice').click();
    await page.getByText('Server time ready').waitFor();
    await save('recorder-ready');
    await recordUntil(page, /^0:(5[0-4]|[1-4]\d)/);
    await save('recorder-recording');
    await getButton(page, 'Stop recording').click();
}

async function captureFilledDraft({ page, save }) {
    await attachFiles(page, [await renderSample('kitchen')]);
    await getButton(page, 'Note').click();
    await save('note-empty');
    await getField(page, 'Note').fill('Keys left with the agent. Gas meter reads 048213.');
    await getButton(page, 'Close').click();
    await save('note-discard');
    await answerDialog(page, 'Keep editing');
    await getButton(page, 'Save note').click();
    await page.getByText('Everything is uploaded').waitFor();
    await save('editor-ready');
    await getButton(page, 'Options for item 2').click();
    await save('editor-item-options');
    await getButton(page, 'Move to…').click();
    await save('editor-moving');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard draft').click();
    await save('editor-discard');
    await answerDialog(page, 'Keep it');
}

async function captureItems({ page, save }) {
    await getItemRow(page, 1).click();
    await save('item-photo');
    await getButton(page, 'Details').click();
    await save('item-details');
    await getButton(page, 'Details').click();
    await getButton(page, 'Next item').click();
    await getButton(page, 'Play').click();
    await page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
    await getButton(page, 'Pause').click();
    await save('item-voice');
    await getButton(page, 'Next item').click();
    await getButton(page, 'Next item').click();
    await save('item-note');
    await getButton(page, 'Close').click();
}

async function captureFreePublish({ page, save }) {
    await getButton(page, 'Publish').click();
    await save('publish-free');
    const releaseRequests = await holdRequests(page, '**/publish');
    await getButton(page, 'Seal record').click();
    await save('publish-sealing');
    releaseRequests();
    await getHeading(page, 'Your record is sealed').waitFor();
    await save('publish-sealed');
}

async function captureVideo({ page, save }) {
    await startRecord(page, LONG_TITLE);
    await openCamera(page, 'Video');
    await save('camera-video');
    await recordUntil(page, /^0:(0[2-9]|[1-5]\d)/);
    await save('camera-video-recording');
    await getButton(page, 'Done (1)').click();
    await getItemRow(page, 1, 'Uploaded').click();
    await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
    await save('item-video');
    await page.locator('video').dispatchEvent('error', { bubbles: false });
    await save('item-unplayable');
    await getButton(page, 'Close').click();
}

async function captureProblems({ page, server, save }) {
    await getField(page, 'Title').fill(`${LONG_TITLE} Keys too.`);
    await save('editor-title-too-long');
    await getField(page, 'Title').fill(LONG_TITLE);

    const releaseClaim = await holdRequests(page, '**/items');
    await openCamera(page);
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Done (1)').click();
    await server.advanceClock(601);
    releaseClaim();
    await getItemRow(page, 2, 'Uploaded').waitFor();
    await corruptNextUpload(page);
    await attachFiles(page, [await renderSample('meter')]);
    await getButton(page, 'Retry').scrollIntoViewIfNeeded();
    await save('editor-problems');
    await getButton(page, 'Retry').click();
    await getItemRow(page, 3, 'Uploaded').waitFor();

    const restoreSpeed = await limitUploadSpeed(page, 100_000);
    await attachFiles(page, [await createLargePhotoFile()]);
    await getItemRow(page, 4, 'Uploading [1-9]\\d%').scrollIntoViewIfNeeded();
    await save('editor-uploading');
    await restoreSpeed();
    await chooseItemOption(page, 4, 'Remove');
    await save('editor-remove');
    await answerDialog(page, 'Remove');

    const emptyFile = { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) };
    const video = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: readMediaFixture('video.mp4') };
    await attachFiles(page, [video, emptyFile]);
    await page.getByRole('alertdialog').waitFor();
    await save('editor-attach-refused');
    await answerDialog(page, 'OK');
}

async function captureProPublish({ page, save }) {
    await getButton(page, 'Publish').click();
    await page.getByRole('switch', { name: 'Password' }).check();
    await getField(page, 'Link password').fill('blue door');
    await save('publish-pro');
    const restoreRequests = await failRequests(page, '**/publish');
    await getButton(page, 'Seal record').click();
    await page.getByRole('alert').nth(1).waitFor();
    await save('publish-failed');
    await restoreRequests();
    await sealRecord(page);
    await save('publish-sealed-pro');
}

async function captureTamperedPublish({ page, server, user, save }) {
    await startRecord(page);
    await takePhoto(page);
    await page.route(
        '**/check',
        async (route) => {
            const [photo] = (await fetchRecord(user)).items;
            await writeFile((await server.getStoredPaths(photo.id)).original, 'replaced');
            await route.continue();
        },
        { times: 1 },
    );
    await getButton(page, 'Publish').click();
    await getButton(page, 'Seal record').click();
    await getHeading(page, 'Don’t share this link').waitFor();
    await save('publish-tampered');
}

async function captureCameraFailure({ page, save }) {
    await startRecord(page);
    await page.evaluate(() => {
        // expo-camera requests its permission with `video: true`, and its preview with constraints.
        navigator.mediaDevices.getUserMedia = async ({ video }) =>
            video === true ? new MediaStream() : Promise.reject(new DOMException('In use', 'NotReadableError'));
    });
    await getButton(page, 'Photo').click();
    await getButton(page, 'Try again').waitFor();
    await save('camera-failed');
    await getButton(page, 'Close').click();
}

async function captureRepeatedPublish({ page, user, save }) {
    await addNote(page);
    await getButton(page, 'Publish').click();
    const { id } = await fetchRecord(user);
    await user.requestOk('POST', `/records/${id}/publish`, { permanent: true });
    await getButton(page, 'Seal record').click();
    await getButton(page, 'View record').waitFor();
    await save('publish-already-published');
}

async function captureSlowPublish({ page, save }) {
    await startRecord(page);
    await addNote(page);
    const releaseRequests = await holdRequests(page, '**/publish');
    await getButton(page, 'Publish').click();
    await getButton(page, 'Seal record').click();
    await page.getByText('This is taking a while.').waitFor();
    await save('publish-slow');
    await getButton(page, 'Close').click();
    releaseRequests();
    await getHeading(page, 'Already published').waitFor();
    await save('editor-already-published');
}

async function captureOffline({ page, save }) {
    await startRecord(page, 'Pallet 4471');
    await page.context().setOffline(true);
    await getButton(page, 'Photo').click();
    await page.getByText('Live capture needs a connection').waitFor();
    await save('camera-offline');
    await attachFiles(page, [await renderSample('parcel')]);
    await addNote(page, 'Left behind the side gate, as asked.');
    await save('editor-offline');
    await getButton(page, 'Voice').click();
    await page.getByText('Live capture needs a connection').waitFor();
    await save('recorder-offline');
    await getButton(page, 'Close').click();
    await page.context().setOffline(false);

    await failRequests(page, '**/check');
    await getButton(page, 'Publish').click();
    await getButton(page, 'Seal record').click();
    await getHeading(page, 'Published, not yet checked').waitFor();
    await save('publish-unchecked');
}

async function captureInterruption({ page, save }) {
    await startRecord(page);
    await getButton(page, 'Voice').click();
    await recordUntil(page, /^0:(5[0-8]|[1-4]\d)/);
    for (const visibilityState of ['hidden', 'visible']) {
        await page.evaluate((value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        }, visibilityState);
    }
    await page.getByRole('alert').waitFor();
    await save('recorder-interrupted');
    await getButton(page, 'Done').click();
}

async function captureDeniedAccess({ page, save }) {
    await denyMediaAccess(page);
    for (const [buttonName, sceneName] of [
        ['Photo', 'camera-denied'],
        ['Voice', 'recorder-denied'],
    ]) {
        await getButton(page, buttonName).click();
        await getButton(page, 'Open settings').waitFor();
        await save(sceneName);
        await getButton(page, 'Close').click();
    }
}

async function captureItemLimit({ page, user, save }) {
    const draft = await user.createDraft('Stock count');
    for (let number = 1; number <= 99; number += 1) {
        await user.addNote(draft.id, `Shelf ${number}: complete.`);
    }
    const restoreRequests = await failRequests(page, `**/records/${draft.id}`);
    await page.reload();
    await openRecord(page, draft.title);
    await getButton(page, 'Try again').waitFor();
    await save('editor-load-error');
    await restoreRequests();
    await getButton(page, 'Try again').click();
    await addNote(page, 'Shelf 100: two boxes short.');
    await getItemRow(page, 100, 'Uploaded').waitFor();
    await getButton(page, 'Photo').click();
    await save('editor-full');
}

async function renderSample(name) {
    const drawing = await readFile(new URL(import.meta.resolve(`@waxmark/dev/server/samples/${name}.svg`)));
    return {
        name: `${name}.jpg`,
        mimeType: 'image/jpeg',
        buffer: await sharp(drawing).resize(900, 1200).jpeg().toBuffer(),
    };
}

/** Replaces the picture of Chromium's synthetic camera, a green test pattern, with the sample drawing `name`. */
async function showSampleToCamera(page, name) {
    const { buffer } = await renderSample(name);
    await page.evaluate(async (bytes) => {
        const picture = await createImageBitmap(new Blob([bytes]));
        const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
        const canvas = Object.assign(document.createElement('canvas'), {
            width: picture.width,
            height: picture.height,
        });
        setInterval(() => canvas.getContext('2d').drawImage(picture, 0, 0), 200);
        navigator.mediaDevices.getUserMedia = async ({ audio, video }) => {
            const audioTracks = audio ? (await getUserMedia({ audio })).getTracks() : [];
            return new MediaStream([...audioTracks, ...(video ? canvas.captureStream().getTracks() : [])]);
        };
    }, new Uint8Array(buffer));
}
