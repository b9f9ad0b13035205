// Scenes of the camera and the recorder. editor-scenes.js sets their order.

import { addNote, attachFiles, recordUntil, startRecord } from '../journeys/steps/editor-steps.js';
import { denyMediaAccess, failRequests } from '../journeys/steps/fault-steps.js';
import { getButton, getHeading } from '../journeys/steps/locators.js';
import { createSampleFile } from './sample-images.js';

export async function captureVoice({ page, saveScene }) {
    await getButton(page, 'Voice').click();
    await page.getByText('Server time ready').waitFor();
    await saveScene('recorder-ready');
    await recordUntil(page, /^0:(5[0-4]|[1-4]\d)/);
    await saveScene('recorder-recording');
    await getButton(page, 'Stop recording').click();
}

export async function captureCameraFailure({ page, saveScene }) {
    await startRecord(page);
    await page.evaluate(() => {
        // expo-camera requests its permission with `video: true`, and its preview with constraints.
        navigator.mediaDevices.getUserMedia = async ({ video }) =>
            video === true ? new MediaStream() : Promise.reject(new DOMException('In use', 'NotReadableError'));
    });
    await getButton(page, 'Photo').click();
    await getButton(page, 'Try again').waitFor();
    await saveScene('camera-failed');
    await getButton(page, 'Close').click();
}

export async function captureOffline({ page, saveScene }) {
    await startRecord(page, 'Pallet 4471');
    await page.context().setOffline(true);
    await getButton(page, 'Photo').click();
    await page.getByText('Live capture needs a connection').waitFor();
    await saveScene('camera-offline');
    await attachFiles(page, [await createSampleFile('parcel')]);
    await addNote(page, 'Left behind the side gate, as asked.');
    await saveScene('editor-offline');
    await getButton(page, 'Voice').click();
    await page.getByText('Live capture needs a connection').waitFor();
    await saveScene('recorder-offline');
    await getButton(page, 'Close').click();
    await page.context().setOffline(false);

    await failRequests(page, '**/check');
    await getButton(page, 'Publish').click();
    await getButton(page, 'Seal record').click();
    await getHeading(page, 'Published, not yet checked').waitFor();
    await saveScene('publish-unchecked');
}

export async function captureInterruption({ page, saveScene }) {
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
    await saveScene('recorder-interrupted');
    await getButton(page, 'Done').click();
}

export async function captureDeniedAccess({ page, saveScene }) {
    await denyMediaAccess(page);
    for (const [buttonName, sceneName] of [
        ['Photo', 'camera-denied'],
        ['Voice', 'recorder-denied'],
    ]) {
        await getButton(page, buttonName).click();
        await getButton(page, 'Open settings').waitFor();
        await saveScene(sceneName);
        await getButton(page, 'Close').click();
    }
}
