import { formatUtcDate } from '@waxmark/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { createEmail, signUp } from '../support/accounts.js';

import { useAppBrowser } from '../support/use-app-browser.js';
import { useTestServer } from '../support/use-test-server.js';
import { signInWithPassword } from './steps/account-steps.js';
import { failRequests } from './steps/fault-steps.js';
import { getButton, getHeading, readText, scrollToLastRow } from './steps/locators.js';
import { getRecordRows } from './steps/record-steps.js';

describe('the Records list', () => {
    const server = useTestServer();
    const app = useAppBrowser();

    it('shows a published record’s title, status, item count, date and link expiry', async () => {
        const user = await server.createUser('free');
        const record = await user.publishRecord({ title: 'Move-out, Flat 4B' });

        const page = await app.openApp({ server, user, timezoneId: 'UTC' });

        expect(await getRecordRows(page).getAttribute('aria-label')).toBe(
            `Move-out, Flat 4B, Published, 3 items · ${formatUtcDate(record.createdAt)}, ` +
                `Link expires ${formatUtcDate(record.expiresAt)}`,
        );
    });

    it('shows a record’s first photo as its thumbnail', async () => {
        const user = await server.createUser('free');
        await user.publishRecord();

        const page = await app.openApp({ server, user });

        const thumbnail = getRecordRows(page).locator('img').last();
        await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    });

    it('keeps the list and says so when the phone goes offline', async () => {
        const user = await server.createUser('free');
        await user.createDraft('Pallet 4471');
        const page = await app.openApp({ server, user });
        await getRecordRows(page).waitFor();

        await page.context().setOffline(true);

        expect(await readText(page.getByRole('alert'))).toContain('You’re offline');
        expect(await readText(getRecordRows(page))).toContain('Pallet 4471');
    });

    it('offers another try, and does not claim that there are no records, when the list can’t be loaded', async () => {
        const email = createEmail();
        const user = await signUp(server, { email });
        await user.createDraft('Pallet 4471');
        const page = await app.openApp({ server });
        const restoreList = await failRequests(page, `${server.url}/records*`);

        await signInWithPassword(page, { email });

        await getHeading(page, 'Couldn’t load records').waitFor();
        expect(await getHeading(page, 'No records yet').count()).toBe(0);

        await restoreList();
        await getButton(page, 'Try again').click();

        expect(await readText(getRecordRows(page))).toContain('Pallet 4471');
    });

    describe('with more records than one page holds', () => {
        let user;

        beforeAll(async () => {
            user = await server.createUser('free');
            await user.createDraft('Oldest delivery');
            for (let number = 1; number <= 39; number++) {
                await user.createDraft(`Pallet ${number}`);
            }
        });

        it('loads older records on scrolling', async () => {
            const page = await app.openApp({ server, user });
            await getRecordRows(page).first().waitFor();

            await expect.poll(() => scrollToLastRow(getRecordRows(page))).toContain('Oldest delivery');
        });

        it('finds a record that is not on the first page', async () => {
            const page = await app.openApp({ server, user });

            await page.getByRole('searchbox').fill('oldest');

            await expect
                .poll(() => getRecordRows(page).allTextContents())
                .toEqual([expect.stringContaining('Oldest delivery')]);
        });

        it('says when nothing matches, and lists the newest records again once the search is cleared', async () => {
            const page = await app.openApp({ server, user });
            await page.getByRole('searchbox').fill('sofa');
            await getHeading(page, 'No matches').waitFor();

            await getButton(page, 'Clear search').click();

            expect(await readText(getRecordRows(page).first())).toContain('Pallet 39');
        });
    });
});
