import { describe, expect, it } from 'vitest';
import { signUp } from '../support/accounts.js';

import { useAppBrowser } from '../support/use-app-browser.js';
import { useTestServer } from '../support/use-test-server.js';
import { openTab, signInWithPassword } from './steps/account-steps.js';
import { failRequests } from './steps/fault-steps.js';
import { getButton, getField, getHeading, readText } from './steps/locators.js';

describe('signing in', () => {
    const server = useTestServer();
    const app = useAppBrowser();

    it('acceptance check 1: Signing in from a fresh install', async () => {
        const page = await app.openApp({ server });

        await getButton(page, 'Continue with Google').click();
        await page.getByRole('button', { name: 'Alex Tenant' }).click();

        await expect.poll(() => getHeading(page, 'No records yet').isVisible()).toBe(true);
        expect(await readText(page.getByRole('tab', { selected: true }))).toBe('Records');
        expect(await getButton(page, 'New Record').isEnabled()).toBe(true);
    });

    it('shows Create account without scrolling on a small phone', async () => {
        const viewport = { width: 320, height: 568 };

        const page = await app.openApp({ server, viewport });

        const { y, height } = await getButton(page, 'Create account').boundingBox();
        expect(y + height).toBeLessThanOrEqual(viewport.height);
    });

    it('shows no error when the Google picker is cancelled', async () => {
        const page = await app.openApp({ server });

        await getButton(page, 'Continue with Google').click();
        await getButton(page, 'Cancel').click();

        await expect.poll(() => getButton(page, 'Continue with Google').isEnabled()).toBe(true);
        expect(await page.getByRole('alert').count()).toBe(0);
    });

    it('accepts an address as a phone keyboard types it, with a capital and a trailing space', async () => {
        await signUp(server, { email: 'typed@example.com' });
        const page = await app.openApp({ server });

        await signInWithPassword(page, { email: 'Typed@example.com ' });
        await openTab(page, 'Settings');

        expect(await readText(page.getByText('@example.com'))).toBe('typed@example.com');
    });

    it('stays signed in after the app restarts', async () => {
        const { email } = (await signUp(server)).user;
        const page = await app.openApp({ server });
        await signInWithPassword(page, { email });
        await getHeading(page, 'No records yet').waitFor();

        await page.reload();

        await expect.poll(() => getHeading(page, 'No records yet').isVisible()).toBe(true);
    });

    it('shows each invalid field’s error beside it', async () => {
        const page = await app.openApp({ server });

        await signInWithPassword(page, { email: 'tenant.example.com', password: '' });

        await expect
            .poll(() => page.getByRole('alert').allTextContents())
            .toEqual(['Enter an e-mail address like you@example.com.', 'Enter your password.']);
    });

    it('shows an inline error for a wrong password', async () => {
        const { email } = (await signUp(server)).user;
        const page = await app.openApp({ server });

        await signInWithPassword(page, { email, password: 'not the password' });

        expect(await readText(page.getByRole('alert'))).toBe('Sign-in failed, try again');
    });

    it('keeps the form filled while the server is unreachable, so that one tap signs in later', async () => {
        const { email } = (await signUp(server)).user;
        const page = await app.openApp({ server });
        const restoreServer = await failRequests(page, `${server.url}/**`);

        await signInWithPassword(page, { email });

        expect(await readText(page.getByRole('alert'))).toBe('Sign-in failed, try again');
        expect(await getField(page, 'E-mail').inputValue()).toBe(email);

        await restoreServer();
        await getButton(page, 'Sign in').click();

        await expect.poll(() => getHeading(page, 'Records').isVisible()).toBe(true);
    });

    it('returns to Sign-in with an error when the server refuses the token', async () => {
        const user = await server.createUser('free');
        await user.createDraft('Pallet 4471');
        const page = await app.openApp({ server, user });
        await page.getByRole('searchbox').waitFor();

        await user.requestOk('POST', '/auth/logout');
        await page.getByRole('searchbox').fill('Pallet');

        await getHeading(page, 'Show it as it was.').waitFor();
        expect(await readText(page.getByRole('alert'))).toBe('Sign-in failed, try again');
        expect(await page.getByText('Pallet 4471').count()).toBe(0);
    });
});
