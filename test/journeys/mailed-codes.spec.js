import { startMailInbox } from '@waxmark/dev/server/mail-inbox.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createWrongCode, listMails, readMailCode, signUp } from '../support/accounts.js';

import { findFreePort, startTestServer } from '../support/test-server.js';
import { useAppBrowser } from '../support/use-app-browser.js';
import { useTestServer } from '../support/use-test-server.js';
import { openTab, submitForm } from './steps/account-steps.js';
import { getButton, getField, getHeading, readText } from './steps/locators.js';

const PASSWORD = 'a long enough password';

async function startSignUp(page, email) {
    await getButton(page, 'Create account').click();
    await submitForm(page, { 'Name (optional)': 'Flat 4B', 'E-mail': email, Password: PASSWORD }, 'Send code');
}

describe('sign-up and password reset by a mailed code', () => {
    const server = useTestServer();
    const app = useAppBrowser();

    async function openCodeStep(email) {
        const page = await app.openApp({ server });
        await startSignUp(page, email);
        await getHeading(page, 'Check your inbox').waitFor();
        return page;
    }

    it('creates an account with the code from the mail', async () => {
        const page = await openCodeStep('new@example.com');

        await submitForm(page, { 'Six-digit code': readMailCode(server, 'new@example.com') }, 'Confirm');
        await openTab(page, 'Settings');

        expect(await readText(page.getByText('@example.com'))).toBe('new@example.com');
        expect(await page.getByText('Flat 4B').isVisible()).toBe(true);
    });

    it('explains a wrong code', async () => {
        const page = await openCodeStep('mistyped@example.com');
        const wrongCode = createWrongCode(readMailCode(server, 'mistyped@example.com'));

        await submitForm(page, { 'Six-digit code': wrongCode }, 'Confirm');

        expect(await readText(page.getByRole('alert'))).toMatch(/code is wrong/);
    });

    it('sends a new code that works', async () => {
        const page = await openCodeStep('resent@example.com');

        await getButton(page, 'Send a new code').click();
        await page.getByText('A new code is on its way').waitFor();
        await submitForm(page, { 'Six-digit code': readMailCode(server, 'resent@example.com') }, 'Confirm');

        await expect.poll(() => getHeading(page, 'No records yet').isVisible()).toBe(true);
        expect(listMails(server, 'resent@example.com')).toHaveLength(2);
    });

    it('goes back from the code to the filled form, to correct the address', async () => {
        const page = await openCodeStep('tpyo@example.com');

        await getButton(page, 'Back').click();

        expect(await getField(page, 'E-mail').inputValue()).toBe('tpyo@example.com');
        expect(await getField(page, 'Password').inputValue()).toBe(PASSWORD);
    });

    it('sets a new password with the code from the mail', async () => {
        const { email } = (await signUp(server)).user;
        const page = await app.openApp({ server });

        await submitForm(page, { 'E-mail': email }, 'Forgot password');
        await getButton(page, 'Send code').click();
        await getHeading(page, 'Check your inbox').waitFor();
        const values = { 'Six-digit code': readMailCode(server, email), 'New password': PASSWORD };
        await submitForm(page, values, 'Set new password');
        await getHeading(page, 'No records yet').waitFor();

        const reply = await server.anonymous.request('POST', '/auth/login', { email, password: PASSWORD });
        expect(reply.status).toBe(200);
    });

    it('says that mail is down, and sends the code on another try once it is back', async () => {
        const smtpPort = await findFreePort();
        const serverWithoutMail = await startTestServer({ environment: { SMTP_URL: `smtp://127.0.0.1:${smtpPort}` } });
        onTestFinished(() => serverWithoutMail.close());
        const page = await app.openApp({ server: serverWithoutMail });

        await startSignUp(page, 'waiting@example.com');

        expect(await readText(page.getByRole('alert'))).toMatch(/e-mail.*try again/i);

        const inbox = await startMailInbox({ port: smtpPort });
        onTestFinished(() => inbox.close());
        await getButton(page, 'Send code').click();
        await getHeading(page, 'Check your inbox').waitFor();

        expect(inbox.mails.map((mail) => mail.to)).toEqual(['waiting@example.com']);
    });
});
