import { readFile } from 'node:fs/promises';

import { DAY_MS, HOUR_MS, LIMITS, SECOND_MS } from '@waxmark/core';
import { describe, expect, it } from 'vitest';

import { useAppBrowser } from '../support/use-app-browser.js';
import { useTestServer } from '../support/use-test-server.js';
import { failRequests } from './steps/fault-steps.js';
import { getButton, readText } from './steps/locators.js';
import { openRecord, readVerdict } from './steps/record-steps.js';

const PDF_BUTTON = 'Share PDF report';
const ZIP_BUTTON = 'Share Originals and proof';

/** Returns the shared file's bytes as Latin-1 text. */
async function shareExport(page, buttonName) {
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
    return readFile(await download.path(), 'latin1');
}

describe('sharing a copy from Record Detail', () => {
    const server = useTestServer();
    const app = useAppBrowser();

    async function openRecordDetail({ ageMs = 0 } = {}) {
        const user = await server.createUser('free');
        const record = await user.publishRecord();
        await server.advanceClock(ageMs / SECOND_MS);
        const page = await app.openApp({ server, user });
        await openRecord(page, record.title);
        await readVerdict(page);
        return page;
    }

    it('shares the PDF report', async () => {
        const page = await openRecordDetail();

        expect(await shareExport(page, PDF_BUTTON)).toMatch(/^%PDF-/);
    });

    it('shares the ZIP of originals', async () => {
        const page = await openRecordDetail();

        expect(await shareExport(page, ZIP_BUTTON)).toMatch(/^PK.*items\/001\.jpg/s);
    });

    it('shares after the screen has been open for two hours', async () => {
        const page = await openRecordDetail();

        await server.advanceClock((2 * HOUR_MS) / SECOND_MS);

        expect(await shareExport(page, PDF_BUTTON)).toMatch(/^%PDF-/);
    });

    it('shares a copy, but not the link, after the link has expired', async () => {
        const page = await openRecordDetail({ ageMs: (LIMITS.free.linkDays + 1) * DAY_MS });

        expect(await shareExport(page, ZIP_BUTTON)).toMatch(/^PK/);
        expect(await getButton(page, 'Share').count()).toBe(0);
    });

    it('says when the download fails', async () => {
        const page = await openRecordDetail();
        await failRequests(page, '**/downloads/**');

        await getButton(page, PDF_BUTTON).click();

        expect(await readText(page.getByRole('alert'))).toMatch(/download/);
    });
});
