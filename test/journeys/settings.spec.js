import { describe, expect, it } from 'vitest';
import { createEmail, signUp } from '../support/accounts.js';

import { useAppBrowser } from '../support/use-app-browser.js';
import { useTestServer } from '../support/use-test-server.js';
import { openTab, signInWithPassword } from './steps/account-steps.js';
import { attachFiles, createPhotoFile, startRecord } from './steps/editor-steps.js';
import { failRequests } from './steps/fault-steps.js';
import { getButton, getHeading, readText } from './steps/locators.js';
import { getRecordRows } from './steps/record-steps.js';

describe('Settings', () => {
    const server = useTestServer();
    const app = useAppBrowser();

    /** Leaves a draft whose photo cannot be uploaded, and returns the function that lets the upload through. */
    async function createPendingUpload(page, title) {
        const restoreUploads = await failRequests(page, '**/uploads/*');
        await startRecord(page, title);
        await attachFiles(page, [await createPhotoFile()]);
        await getButton(page, 'Back').click();
        await page.getByText('1 item left to upload').waitFor();
        return restoreUploads;
    }

    it('opens the server’s privacy page', async () => {
        const page = await app.openApp({ server, user: await server.createUser('free') });
        await openTab(page, 'Settings');

        const [privacyPage] = await Promise.all([
            page.context().waitForEvent('page'),
            page.getByRole('link', { name: 'Privacy' }).click(),
        ]);

        await expect.poll(() => privacyPage.url()).toBe(`${server.url}/privacy`);
    });

    it('signs out on the phone and on the server', async () => {
        const user = await server.createUser('free');
        const page = await app.openApp({ server, user });
        await openTab(page, 'Settings');

        await getButton(page, 'Sign out').click();

        await getButton(page, 'Sign in').waitFor();
        await expect.poll(async () => (await user.request('GET', '/me')).status).toBe(401);
    });

    it('warns of a waiting upload before signing out, and finishes it at the next sign-in', async () => {
        const email = createEmail();
        const user = await signUp(server, { email });
        const page = await app.openApp({ server, user });
        const restoreUploads = await createPendingUpload(page, 'Pallet 4471');
        await openTab(page, 'Settings');

        await getButton(page, 'Sign out').click();

        expect(await readText(page.getByRole('alertdialog'))).toContain('1 upload still waiting');

        await getButton(page, 'Sign out anyway').click();
        await getButton(page, 'Sign in').waitFor();
        await restoreUploads();
        await signInWithPassword(page, { email });

        await expect.poll(() => readText(getRecordRows(page))).toContain('Uploaded, not sealed yet');
    });

    describe('Delete account', () => {
        async function openConfirmation(page) {
            await openTab(page, 'Settings');
            await getButton(page, 'Delete account').click();
        }

        it('says that a subscription must be cancelled in the store', async () => {
            const page = await app.openApp({ server, user: await server.createUser('pro') });

            await openConfirmation(page);

            expect(await readText(page.getByRole('alertdialog'))).toContain('cancel it in your app store');
        });

        it('closes every link and returns to Sign-in', async () => {
            const user = await server.createUser('free');
            const record = await user.publishRecord();
            const page = await app.openApp({ server, user });
            await openConfirmation(page);

            await getButton(page, 'Delete everything').click();

            await getButton(page, 'Sign in').waitFor();
            expect((await server.anonymous.openLink(record.slug)).status).toBe(404);
        });

        it('leaves no draft, file or address on the phone', async () => {
            const client = await server.createUser('free');
            const page = await app.openApp({ server, user: client });
            await createPendingUpload(page, 'Pallet 4471');
            const findStoredUserData = async () => {
                const storage = JSON.stringify(await page.context().storageState({ indexedDB: true }));
                return ['Pallet 4471', client.user.id, client.user.email].filter((text) => storage.includes(text));
            };
            expect(await findStoredUserData()).toHaveLength(3);
            await openConfirmation(page);

            await getButton(page, 'Delete everything').click();

            await getButton(page, 'Sign in').waitFor();
            expect(await findStoredUserData()).toEqual([]);
        });

        it('says that the account was not deleted when the server is unreachable', async () => {
            const page = await app.openApp({ server, user: await server.createUser('free') });
            await openConfirmation(page);
            await failRequests(page, `${server.url}/**`);

            await getButton(page, 'Delete everything').click();

            await expect.poll(() => getHeading(page, 'Couldn’t delete your account').isVisible()).toBe(true);
        });
    });
});
