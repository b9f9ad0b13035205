import { signInWithPassword, submitForm } from '../journeys/steps/account-steps.js';
import { getButton, getHeading } from '../journeys/steps/locators.js';

export async function captureSignInScenes({ server, appBrowser, saveScreenshots }) {
    const page = await appBrowser.openApp({ server });
    await getButton(page, 'Sign in').waitFor();
    await saveScreenshots(page, 'app-sign-in');

    await signInWithPassword(page, { email: 'tenant', password: '' });
    await page.getByText('Enter your password.').waitFor();
    await saveScreenshots(page, 'app-sign-in-invalid');

    await signInWithPassword(page, { email: 'new.tenant@example.com', password: 'not the password' });
    await page.getByText('Sign-in failed').waitFor();
    await saveScreenshots(page, 'app-sign-in-failed');

    await getButton(page, 'Create account').click();
    await getHeading(page, 'Create account').waitFor();
    await saveScreenshots(page, 'app-create-account');

    await submitForm(page, { Password: 'a long enough password' }, 'Send code');
    await getHeading(page, 'Check your inbox').waitFor();
    await saveScreenshots(page, 'app-create-account-code');

    await submitForm(page, { 'Six-digit code': '000000' }, 'Confirm');
    await page.getByRole('alert').waitFor();
    await saveScreenshots(page, 'app-create-account-wrong-code');

    await getButton(page, 'Back').click();
    await getHeading(page, 'Create account').waitFor();
    await getButton(page, 'Back').click();
    await getButton(page, 'Forgot password').click();
    await getHeading(page, 'Reset password').waitFor();
    await saveScreenshots(page, 'app-reset-password');

    await getButton(page, 'Send code').click();
    await getButton(page, 'Send a new code').click();
    await page.getByText('A new code is on its way').waitFor();
    await saveScreenshots(page, 'app-reset-password-code');
    await page.context().close();
}
