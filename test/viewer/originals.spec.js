import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { HOUR_MS } from '@waxmark/core';
import { describe, expect, it } from 'vitest';

import { createPhoto } from '../support/photos.js';
import { USER_AGENTS } from '../support/user-agents.js';
import { useViewer } from './use-viewer.js';
import {
    clickButton,
    downloadFromLink,
    getBanner,
    getItemCard,
    MEDIA_URL_PATTERN,
    OPEN_URL_PATTERN,
    waitForVerdict,
} from './viewer-steps.js';
import { unpackZip } from './zip-tools.js';

const CHECK_BUTTON = 'Check originals on this device';
const { server, openPage, publishRecord } = useViewer();

/** Returns once both previews are shown, so that every later media request is for an original. */
async function openLoadedRecord() {
    const record = await publishRecord();
    const page = await openPage(record.url, { userAgent: USER_AGENTS.firefox });
    await page.getByAltText('Photo 1').waitFor();
    await page.getByAltText('Photo 2').waitFor();
    return { record, page };
}

async function swapNextFile(page) {
    const body = await createPhoto();
    await page.route(MEDIA_URL_PATTERN, (route) => route.fulfill({ contentType: 'image/jpeg', body }), { times: 1 });
}

describe('checking originals on this device', () => {
    it('turns the banner red for an original swapped on its way', async () => {
        const { page } = await openLoadedRecord();
        await swapNextFile(page);

        await clickButton(page, CHECK_BUTTON);
        await page.getByText('Only 1 of 2 originals matched').waitFor();

        expect(await getBanner(page).innerText()).toMatch(/^TAMPERED\s+Item 1 is not what was sealed/);
    });

    it.each([
        ['a dropped connection', (route) => route.abort()],
        ['a server error', (route) => route.fulfill({ status: 503 })],
        ['a Wi-Fi sign-in page', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' })],
        ['a body cut short', (route) => route.fulfill({ headers: { 'Content-Length': '9999' }, body: 'half' })],
    ])('does not turn it red for %s', async (name, handleRoute) => {
        const { page } = await openLoadedRecord();
        await page.route(MEDIA_URL_PATTERN, handleRoute);

        await clickButton(page, CHECK_BUTTON);
        await page.getByText('A download failed').waitFor();

        expect(await waitForVerdict(page)).toBe('SEALED');
    });

    it('stops downloading on Cancel', async () => {
        const { page } = await openLoadedRecord();
        await page.route(MEDIA_URL_PATTERN, () => {});
        const [request] = await Promise.all([page.waitForRequest(MEDIA_URL_PATTERN), clickButton(page, CHECK_BUTTON)]);
        await page.getByText('0 of 2 originals checked').waitFor();

        await clickButton(page, 'Cancel');

        await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
        expect(await page.getByRole('alert').count()).toBe(0);
    });
});

describe('opening again', () => {
    it('renews expired URLs without a second receipt', async () => {
        const { record, page } = await openLoadedRecord();
        await server.advanceClock(2 * 3600);

        await Promise.all([page.waitForResponse(OPEN_URL_PATTERN), clickButton(page, CHECK_BUTTON)]);
        await page.getByText('All 2 originals match').waitFor();

        expect(await server.runQuery('SELECT id FROM view_receipts WHERE "recordId" = $1', [record.id])).toHaveLength(
            1,
        );
    });

    it('finds a file that was replaced after the page opened', async () => {
        const { record, page } = await openLoadedRecord();
        await writeFile((await server.getStoredPaths(record.items[1].id)).original, await createPhoto());

        await getItemCard(page, 2).getByRole('link', { name: 'Download original' }).click();

        await expect.poll(() => getBanner(page).innerText()).toMatch(/^TAMPERED\s+Item 2/);
    });

    it('does not clear a mismatch that this device found', async () => {
        const { page } = await openLoadedRecord();
        await swapNextFile(page);
        await clickButton(page, 'View photo 1 full screen');
        await getBanner(page).getByText('TAMPERED').waitFor();
        await server.advanceClock(2 * 3600);

        await downloadFromLink(page, 'Download original');

        expect(await waitForVerdict(page)).toBe('TAMPERED');
    });

    it('replaces an hour-old verdict when the recipient returns to the tab', async () => {
        const { record, page } = await openLoadedRecord();
        await record.owner.requestOk('DELETE', `/records/${record.id}`);

        await page.clock.setFixedTime(Date.now() + HOUR_MS);
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

        await expect.poll(() => page.getByRole('main').innerText()).toContain('no longer available');
    });

    it('replaces the verdict of a page restored from the back/forward cache', async () => {
        const { record, page } = await openLoadedRecord();
        await writeFile((await server.getStoredPaths(record.items[0].id)).original, await createPhoto());

        // Playwright disables that cache, so the test sends the event that a restored page receives.
        await page.evaluate(() => window.dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })));

        await expect.poll(() => getBanner(page).innerText()).toMatch(/^TAMPERED/);
    });
});

describe('downloads, two hours after the page opened', () => {
    async function openRecordWithExpiredUrls() {
        const context = await openLoadedRecord();
        await server.advanceClock(2 * 3600);
        return context;
    }

    it('an original arrives under its numbered name', async () => {
        const { record, page } = await openRecordWithExpiredUrls();

        const { name, content } = await downloadFromLink(page, 'Download original', getItemCard(page, 2));

        expect([name, hash('sha256', content)]).toEqual(['002.jpg', record.items[1].contentHash]);
    });

    it('the PDF arrives', async () => {
        const { page } = await openRecordWithExpiredUrls();

        const { name, content } = await downloadFromLink(page, 'PDF report');

        expect(name).toMatch(/\.pdf$/);
        expect(content.toString('latin1', 0, 5)).toBe('%PDF-');
    });

    it('the ZIP arrives', async () => {
        const { record, page } = await openRecordWithExpiredUrls();

        const files = await unpackZip((await downloadFromLink(page, 'Originals and proof')).content);

        expect(hash('sha256', files['manifest.json'])).toBe(record.sealHash);
    });
});
