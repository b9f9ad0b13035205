import { writeFile } from 'node:fs/promises';

import { formatUtcDate } from '@waxmark/core';
import { describe, expect, it } from 'vitest';

import { readDevEvents } from '../support/app-browser.js';
import { createPhoto } from '../support/photos.js';
import { addNote, fetchRecord, getItemRow, publishRecord, sealRecord, takePhoto } from './steps/editor-steps.js';
import { getButton, getField, readText } from './steps/locators.js';
import { getRecordRows } from './steps/record-steps.js';
import { useEditor } from './steps/use-editor.js';

describe('the Publish sheet', () => {
    const { server, openDraft } = useEditor();

    async function openSheet(tier) {
        const { page, user } = await openDraft({ tier });
        await addNote(page);
        await getButton(page, 'Publish').click();
        return { page, user };
    }

    it('shows a Free user the expiry date in place of the Pro options', async () => {
        const { page, user } = await openSheet('free');
        const expiryText = await readText(page.getByRole('dialog').getByText(/^Link expires/));
        expect(await page.getByRole('switch').count()).toBe(0);

        await sealRecord(page);

        expect(expiryText).toBe(`Link expires ${formatUtcDate((await fetchRecord(user)).expiresAt)}`);
    });

    it('publishes a permanent link, without a password that was switched off again', async () => {
        const { page, user } = await openSheet('pro');
        await page.getByRole('switch', { name: 'Password' }).check();
        await getField(page, 'Link password').fill('blue door');
        await page.getByRole('switch', { name: 'Password' }).uncheck();

        await sealRecord(page, { permanent: true });

        expect(await fetchRecord(user)).toMatchObject({ permanent: true, expiresAt: null, hasPassword: false });
    });

    it('copies and shares the link', async () => {
        const { page, user } = await openSheet('free');
        await sealRecord(page);

        await getButton(page, 'Copy').click();
        await getButton(page, 'Share').click();

        const { url } = await fetchRecord(user);
        await expect
            .poll(() => readDevEvents(page))
            .toMatchObject([
                { type: 'copy', text: url },
                { type: 'share-link', url },
            ]);
    });

    it('starts the next record straight after sealing, and Back then leads to Records', async () => {
        const { page } = await openSheet('free');
        await sealRecord(page);

        await getButton(page, 'New Record').click();
        await page.getByText('0 of 20 items').waitFor();
        await getButton(page, 'Back').click();

        await expect.poll(() => getRecordRows(page).allTextContents()).toEqual([expect.stringContaining('Published')]);
    });

    it('gives the link on a second try after the reply to the first was lost', async () => {
        const { page, user } = await openSheet('free');
        await page.route('**/publish', (route) => route.fetch().then(() => route.abort()));
        await getButton(page, 'Seal record').click();
        expect(await readText(page.getByRole('alert'))).toContain('Nothing is lost.');
        await page.unroute('**/publish');

        const url = await sealRecord(page);

        expect(url).toBe((await fetchRecord(user)).url);
    });

    it('refuses to seal a file that was damaged on the server, and Retry repairs it', async () => {
        const { page, user } = await openDraft();
        await takePhoto(page);
        await getButton(page, 'Publish').click();
        const { original } = await server.getStoredPaths((await fetchRecord(user)).items[0].id);
        await writeFile(original, await createPhoto());

        await getButton(page, 'Seal record').click();
        await page.getByRole('dialog').getByText('Retry or remove item 1 to publish.').waitFor();
        await getButton(page, 'Close').click();
        await getButton(page, 'Retry').click();
        await getItemRow(page, 1, 'CAPTURED LIVE.*Uploaded').waitFor();

        expect(await publishRecord(page)).toBe((await fetchRecord(user)).url);
    });
});
