import { formatUtcTime } from '@waxmark/core';
import { describe, expect, it } from 'vitest';

import { useAppBrowser } from '../support/use-app-browser.js';
import { useTestServer } from '../support/use-test-server.js';
import { USER_AGENTS } from '../support/user-agents.js';
import { getButton, getHeading, readText, scrollToLastRow } from './steps/locators.js';
import { openRecord } from './steps/record-steps.js';

const NOTE_ONLY = [{ text: 'Left at the door.' }];

function getReceiptRows(page) {
    return page.getByRole('group');
}

describe('view receipts', () => {
    const server = useTestServer();
    const app = useAppBrowser();

    async function openInBrowser(record, userAgent) {
        const viewerPage = await app.browser.newPage({ userAgent });
        await viewerPage.goto(record.url);
        await viewerPage.getByText('SEALED', { exact: true }).waitFor();
        await viewerPage.close();
    }

    function openThroughApi(record, userAgent, password) {
        return server.anonymous.openLink(record.slug, { password }, { 'User-Agent': userAgent });
    }

    async function openRecordDetail(user, record) {
        const page = await app.openApp({ server, user, timezoneId: 'UTC' });
        await openRecord(page, record.title);
        return page;
    }

    it('acceptance check 8: View receipts', async () => {
        const user = await server.createUser('pro');
        const record = await user.publishRecord();
        await openInBrowser(record, USER_AGENTS.firefox);
        await server.advanceClock(300);
        await openInBrowser(record, USER_AGENTS.safari);
        const { receipts } = await user.requestOk('GET', `/records/${record.id}/receipts`);
        const [safariTime, firefoxTime] = receipts.map(({ openedAt }) => formatUtcTime(openedAt).slice(0, 5));

        const page = await openRecordDetail(user, record);

        await getHeading(page, 'Opened 2 times').waitFor();
        expect(await getReceiptRows(page).allTextContents()).toEqual([
            expect.stringMatching(`^Safari.*, ${safariTime}$`),
            expect.stringMatching(`^Firefox.*, ${firefoxTime}$`),
        ]);
    });

    it('lists wrong passwords apart from the opens', async () => {
        const user = await server.createUser('pro');
        const record = await user.publishRecord({ items: NOTE_ONLY, password: 'flat-4b' });
        await openThroughApi(record, USER_AGENTS.firefox, 'a guess');
        await openThroughApi(record, USER_AGENTS.safari, 'flat-4b');

        const page = await openRecordDetail(user, record);

        expect(await readText(getReceiptRows(page))).toContain('Safari');
        await getButton(page, '1 wrong password').click();
        await getHeading(page, 'Wrong passwords').waitFor();
        expect(await readText(getReceiptRows(page))).toContain('Firefox');
    });

    it('pages back to the first of many opens', async () => {
        const user = await server.createUser('pro');
        const record = await user.publishRecord({ items: NOTE_ONLY });
        await openThroughApi(record, USER_AGENTS.firefox);
        await Promise.all(Array.from({ length: 39 }, () => openThroughApi(record, USER_AGENTS.safari)));
        const page = await openRecordDetail(user, record);

        await getButton(page, 'See all 40 opens').click();

        await expect.poll(() => scrollToLastRow(getReceiptRows(page))).toContain('Firefox');
    });

    it('names a visitor’s country and credits its source', async () => {
        const user = await server.createUser('pro');
        const record = await user.publishRecord({ items: NOTE_ONLY });
        await openThroughApi(record, USER_AGENTS.safari);
        await server.runQuery(`UPDATE view_receipts SET country = 'IE' WHERE "recordId" = $1`, [record.id]);

        const page = await openRecordDetail(user, record);

        expect(await readText(getReceiptRows(page))).toContain('Safari · Ireland');
        expect(await page.getByRole('link', { name: 'DB-IP' }).isVisible()).toBe(true);
    });

    it('leads a Free user to the Paywall, and shows the earlier opens after the purchase', async () => {
        const user = await server.createUser('free');
        const record = await user.publishRecord({ items: NOTE_ONLY });
        await openThroughApi(record, USER_AGENTS.safari);
        const page = await openRecordDetail(user, record);

        await getButton(page, 'See when it was opened').click();
        await getButton(page, 'Subscribe').click();
        await getButton(page, 'Continue').click();

        await expect.poll(() => getHeading(page, 'Opened 1 time').isVisible()).toBe(true);
    });
});
