// Scenes of the Publish sheet and the screens after it. editor-scenes.js sets their order.
import {
    addNote,
    fetchRecord,
    sealRecord,
    sealTamperedRecord,
    startRecord,
    takePhoto,
} from '../journeys/steps/editor-steps.js';
import { failRequests, holdRequests } from '../journeys/steps/fault-steps.js';
import { getButton, getField, getHeading } from '../journeys/steps/locators.js';

export async function captureFreePublish({ page, saveScene }) {
    await getButton(page, 'Publish').click();
    await saveScene('publish-free');
    const releaseRequests = await holdRequests(page, '**/publish');
    await getButton(page, 'Seal record').click();
    await saveScene('publish-sealing');
    releaseRequests();
    await getHeading(page, 'Your record is sealed').waitFor();
    await saveScene('publish-sealed');
}

export async function captureProPublish({ page, saveScene }) {
    await getButton(page, 'Publish').click();
    await page.getByRole('switch', { name: 'Password' }).check();
    await getField(page, 'Link password').fill('blue door');
    await saveScene('publish-pro');
    const restoreRequests = await failRequests(page, '**/publish');
    await getButton(page, 'Seal record').click();
    await page.getByRole('alert').nth(1).waitFor();
    await saveScene('publish-failed');
    await restoreRequests();
    await sealRecord(page);
    await saveScene('publish-sealed-pro');
}

export async function captureTamperedPublish({ page, server, user, saveScene }) {
    await startRecord(page);
    await takePhoto(page);
    await sealTamperedRecord(page, { server, user });
    await saveScene('publish-tampered');
    await getButton(page, 'View record').click();
    await getButton(page, 'Move them to a new draft').waitFor();
    await saveScene('detail-recoverable');
    await getButton(page, 'Back').click();
}

export async function captureRepeatedPublish({ page, user, saveScene }) {
    await addNote(page);
    await getButton(page, 'Publish').click();
    const { id } = await fetchRecord(user);
    await user.requestOk('POST', `/records/${id}/publish`, { permanent: true });
    await getButton(page, 'Seal record').click();
    await getButton(page, 'View record').waitFor();
    await saveScene('publish-already-published');
}

export async function captureSlowPublish({ page, saveScene }) {
    await startRecord(page);
    await addNote(page);
    const releaseRequests = await holdRequests(page, '**/publish');
    await getButton(page, 'Publish').click();
    await getButton(page, 'Seal record').click();
    await page.getByText('This is taking a while.').waitFor();
    await saveScene('publish-slow');
    await getButton(page, 'Close').click();
    releaseRequests();
    await getHeading(page, 'Already published').waitFor();
    await saveScene('editor-already-published');
}
