// Steps and locators for the viewer and the offline verifier, shared by their tests, the journeys and the screenshots.
import { buffer } from 'node:stream/consumers';

export const OPEN_URL_PATTERN = '**/v/*/open';
export const MEDIA_URL_PATTERN = '**/media/**';

export function getBanner(page) {
    return page.getByRole('status', { name: 'Verdict' });
}

/** `number` counts from 1, as on the page. */
export function getItemCard(page, number) {
    return page.getByRole('article', { name: `Item ${number}`, exact: true });
}

/** Returns `SEALED` or `TAMPERED` once the banner shows one. */
export function waitForVerdict(page) {
    return getBanner(page)
        .getByText(/^(SEALED|TAMPERED)$/)
        .innerText();
}

export async function waitForHeading(page, name) {
    await page.getByRole('heading', { name }).waitFor();
}

export async function clickButton(scope, name) {
    await scope.getByRole('button', { name, exact: true }).click();
}

/** Returns once the dialog's history entry is gone too. */
export async function closeDialog(page) {
    await clickButton(page, 'Close');
    await page.waitForFunction(() => history.state === null);
}

/** Returns `{ name, content }` of the file that clicking the link named `linkName` in `scope` downloads. */
export async function downloadFromLink(page, linkName, scope = page) {
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        scope.getByRole('link', { name: linkName }).click(),
    ]);
    return { name: download.suggestedFilename(), content: await buffer(await download.createReadStream()) };
}

/** Returns once the server has answered the attempt and the form has taken the answer. */
export async function submitPassword(page, password) {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await Promise.all([page.waitForResponse(OPEN_URL_PATTERN), clickButton(page, 'Open record')]);
    await page.locator('button[aria-busy="true"]').waitFor({ state: 'detached' });
}

/** `zip` is a Buffer or a path. */
export async function submitZip(page, zip, link) {
    const file = typeof zip === 'string' ? zip : { name: 'evidence.zip', mimeType: 'application/zip', buffer: zip };
    await page.getByLabel('The record’s ZIP').setInputFiles(file);
    await page.getByLabel('The link that you were sent').fill(link);
    await clickButton(page, 'Check record');
}
