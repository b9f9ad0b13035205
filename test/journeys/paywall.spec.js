import { DAY_MS, LIMITS } from '@waxmark/core';
import { describe, expect, it } from 'vitest';
import { DAY_SEC, fetchUser } from '../support/accounts.js';

import { setDevControls } from '../support/app-browser.js';
import { useAppBrowser } from '../support/use-app-browser.js';
import { useTestServer } from '../support/use-test-server.js';
import { openPaywall } from './steps/account-steps.js';
import { failRequests } from './steps/fault-steps.js';
import { getButton, getHeading, readText } from './steps/locators.js';
import { openRecord } from './steps/record-steps.js';

describe('the Paywall', () => {
    const server = useTestServer();
    const app = useAppBrowser();

    async function openPaywallAsFreeUser(billingOutcome) {
        const user = await server.createUser('free');
        const page = await app.openApp({ server, user, billingOutcome });
        await openPaywall(page);
        return { user, page };
    }

    it('makes the account Pro as soon as the purchase succeeds', async () => {
        const { user, page } = await openPaywallAsFreeUser('succeed');

        await getButton(page, 'Subscribe').click();
        await getButton(page, 'Continue').click();

        await page.getByText('Pro plan').waitFor();
        await page.getByText(/^Renews on/).waitFor();
        expect(await fetchUser(user)).toMatchObject({ tier: 'pro' });
    });

    it('shows Subscribe without scrolling on a small phone', async () => {
        const viewport = { width: 320, height: 568 };
        const page = await app.openApp({ server, user: await server.createUser('free'), viewport });

        await openPaywall(page);

        const { y, height } = await getButton(page, 'Subscribe').boundingBox();
        expect(y + height).toBeLessThanOrEqual(viewport.height);
    });

    it('buys the plan that is selected, at the price in the renewal wording', async () => {
        const { user, page } = await openPaywallAsFreeUser('succeed');

        await page.getByRole('radio', { name: 'Monthly' }).click();

        expect(await readText(page.getByText('Renews automatically'))).toContain('£4.99 a month');
        await getButton(page, 'Subscribe').click();
        await getHeading(page, 'You’re on Pro').waitFor();
        const { proExpiresAt } = await fetchUser(user);
        expect(Math.round((new Date(proExpiresAt) - server.clock.now()) / DAY_MS)).toBe(30);
    });

    it('stays on Free when the purchase is cancelled', async () => {
        const { user, page } = await openPaywallAsFreeUser('cancel');

        await getButton(page, 'Subscribe').click();

        expect(await readText(page.getByRole('alert'))).toBe('Cancelled. You haven’t been charged.');
        expect(await fetchUser(user)).toMatchObject({ tier: 'free' });
    });

    it('explains a failed purchase, and lets the user try again', async () => {
        const { page } = await openPaywallAsFreeUser('fail');

        await getButton(page, 'Subscribe').click();

        expect(await readText(page.getByRole('alert'))).toMatch(/store could not/);
        await setDevControls(page, { billingOutcome: 'succeed' });
        await getButton(page, 'Subscribe').click();
        await expect.poll(() => getHeading(page, 'You’re on Pro').isVisible()).toBe(true);
    });

    it('says that purchases aren’t available in a build with no store', async () => {
        const { page } = await openPaywallAsFreeUser('unavailable');

        await page.getByText('Purchases aren’t available in this version').waitFor();

        expect(await getButton(page, 'Subscribe').count()).toBe(0);
    });

    it('restores a purchase that the store took while the server was unreachable', async () => {
        const { user, page } = await openPaywallAsFreeUser('succeed');
        const restoreServer = await failRequests(page, '**/billing/purchases');
        await getButton(page, 'Subscribe').click();
        await page.getByRole('alert').waitFor();
        await restoreServer();

        await getButton(page, 'Restore purchases').click();

        await getHeading(page, 'You’re on Pro').waitFor();
        expect(await fetchUser(user)).toMatchObject({ tier: 'pro' });
    });

    it('says when there is nothing to restore', async () => {
        const { page } = await openPaywallAsFreeUser('succeed');

        await getButton(page, 'Restore purchases').click();

        expect(await readText(page.getByRole('alert'))).toBe('This store account has no subscription to restore.');
    });

    it('names the expired link that will open again, and opens it on purchase', async () => {
        const user = await server.createUser('free');
        const record = await user.publishRecord({ title: 'Meter readings', items: [{ text: '048213' }] });
        await server.advanceClock((LIMITS.free.linkDays + 1) * DAY_SEC);
        const page = await app.openApp({ server, user });
        await openRecord(page, record.title);

        await getButton(page, 'Reopen with Pro').click();

        expect(await readText(page.getByText('will open again'))).toContain('Meter readings');
        await getButton(page, 'Subscribe').click();
        await getButton(page, 'Continue').click();
        await getButton(page, 'Share').waitFor();
        expect((await server.anonymous.openLink(record.slug)).status).toBe(200);
    });

    it('offers no purchase while it can’t tell which links would open again', async () => {
        const page = await app.openApp({ server, user: await server.createUser('free') });
        await failRequests(page, /\/records\?.*status=expired/);

        await openPaywall(page);

        await getButton(page, 'Try again').waitFor();
        expect(await getButton(page, 'Subscribe').count()).toBe(0);
    });
});
