import { openPaywall, openTab } from '../journeys/steps/account-steps.js';
import { addNote, startRecord } from '../journeys/steps/editor-steps.js';
import { failRequests, holdRequests } from '../journeys/steps/fault-steps.js';
import { getButton, getHeading } from '../journeys/steps/locators.js';
import { signUp } from '../support/accounts.js';
import { setDevControls } from '../support/app-browser.js';

export async function captureSettingsScenes({ server, appBrowser, saveScreenshots }) {
    const user = await signUp(server, { email: 'flat.4b@example.com', displayName: 'Test account' });
    const page = await appBrowser.openApp({ server, user });
    await openTab(page, 'Settings');
    await saveScreenshots(page, 'app-settings-free');

    await getButton(page, 'Delete account').click();
    await saveScreenshots(page, 'app-settings-delete-account');
    await getButton(page, 'Cancel').click();

    await capturePaywall(page, saveScreenshots);
    await page.getByText(/^Renews on/).waitFor();
    await saveScreenshots(page, 'app-settings-pro');

    await page.context().setOffline(true);
    await openTab(page, 'Records');
    await startRecord(page, 'Pallet 4471');
    await addNote(page, 'Left at the door.');
    await getButton(page, 'Back').click();
    await openTab(page, 'Settings');
    await getButton(page, 'Sign out').click();
    await saveScreenshots(page, 'app-settings-sign-out');
    await page.context().close();

    const storelessPage = await appBrowser.openApp({
        server,
        user: await server.createUser('free'),
        billingOutcome: 'unavailable',
    });
    await openPaywall(storelessPage);
    await saveScreenshots(storelessPage, 'app-paywall-unavailable');
    await storelessPage.context().close();
}

async function capturePaywall(page, saveScreenshots) {
    const expiredRecordsUrl = /status=expired/;
    const restoreServer = await failRequests(page, expiredRecordsUrl);
    await getButton(page, 'Upgrade to Pro').click();
    await getButton(page, 'Try again').waitFor();
    await saveScreenshots(page, 'app-paywall-error');

    await restoreServer();
    const releaseRequests = await holdRequests(page, expiredRecordsUrl);
    await getButton(page, 'Try again').click();
    await saveScreenshots(page, 'app-paywall-loading');

    releaseRequests();
    await getButton(page, 'Subscribe').waitFor();
    await saveScreenshots(page, 'app-paywall');

    for (const billingOutcome of ['cancel', 'fail']) {
        await setDevControls(page, { billingOutcome });
        await getButton(page, 'Subscribe').click();
        await page.getByRole('alert').waitFor();
        await saveScreenshots(page, `app-paywall-${billingOutcome}`);
    }

    await setDevControls(page, { billingOutcome: 'succeed' });
    await getButton(page, 'Subscribe').click();
    await getHeading(page, 'You’re on Pro').waitFor();
    await saveScreenshots(page, 'app-paywall-purchased');
    await getButton(page, 'Continue').click();
}
