import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { readDevEvents } from '../support/app-browser.js';
import { createPhoto } from '../support/photos.js';
import { useAppBrowser } from '../support/use-app-browser.js';
import { useTestServer } from '../support/use-test-server.js';
import { readItemNames, sealRecord, sealTamperedRecord, startRecord, takePhoto } from './steps/editor-steps.js';
import { failRequests, holdRequests } from './steps/fault-steps.js';
import { getButton, getHeading, readText } from './steps/locators.js';
import { openRecord, readVerdict } from './steps/record-steps.js';

const CHECK_URL_PATTERN = '**/records/*/check';

describe('Record Detail', () => {
    const server = useTestServer();
    const app = useAppBrowser();

    /** Opens Records for a new user who has published a live photo, an attached photo and a note. */
    async function openAppWithRecord() {
        const user = await server.createUser('free');
        const record = await user.publishRecord();
        const page = await app.openApp({ server, user, permissions: ['clipboard-read', 'clipboard-write'] });
        return { record, page };
    }

    async function openSealedRecord() {
        const { record, page } = await openAppWithRecord();
        await openRecord(page, record.title);
        expect(await readVerdict(page)).toBe('SEALED');
        return { record, page };
    }

    it('seals the phone’s originals again after a record was tampered with before its first check', async () => {
        const user = await server.createUser('free');
        const page = await app.openApp({ server, user });
        await startRecord(page);
        await takePhoto(page);
        await sealTamperedRecord(page, { server, user });

        await getButton(page, 'View record').click();
        await getButton(page, 'Move them to a new draft').click();
        await getButton(page, 'Publish').click();
        await sealRecord(page);

        expect(await readVerdict(page)).toBe('SEALED');
    });

    describe('verdict', () => {
        it('lists the items in order, each with its label', async () => {
            const { page } = await openSealedRecord();

            await expect
                .poll(() => readItemNames(page))
                .toEqual([
                    expect.stringMatching(/^Item 1, Photo, CAPTURED LIVE.*UTC/),
                    expect.stringMatching(/^Item 2, Photo, Attached/),
                    expect.stringMatching(/^Item 3, Note, Attached/),
                ]);
        });

        it('never shows an earlier SEALED while a new check is running', async () => {
            const { record, page } = await openSealedRecord();
            await getButton(page, 'Back').click();
            const releaseCheck = await holdRequests(page, CHECK_URL_PATTERN);

            await openRecord(page, record.title);

            expect(await readText(page.getByRole('status'))).toBe('Checking…');
            releaseCheck();
            expect(await readVerdict(page)).toBe('SEALED');
        });

        it('shows TAMPERED, and names and withholds the item whose file was replaced', async () => {
            const { record, page } = await openAppWithRecord();
            const { original } = await server.getStoredPaths(record.items[0].id);
            await writeFile(original, await createPhoto());

            await openRecord(page, record.title);

            expect(await readVerdict(page)).toBe('TAMPERED');
            expect(await readText(page.getByRole('alert'))).toContain('Item 1 is not what was sealed.');
            await expect
                .poll(() => readItemNames(page))
                .toEqual([expect.stringMatching(/^Item 2/), expect.stringMatching(/^Item 3/)]);
            expect(await page.getByText('CAPTURED LIVE').count()).toBe(0);
        });

        it('shows the sealed title when the stored one was edited', async () => {
            const { record, page } = await openSealedRecord();
            await server.runQuery('UPDATE records SET title = $1 WHERE id = $2', ['Edited title', record.id]);
            await page.reload();

            await openRecord(page, 'Edited title');

            expect(await readVerdict(page)).toBe('TAMPERED');
            expect(await getHeading(page, record.title).isVisible()).toBe(true);
        });

        it('gives no verdict when the check fails, and checks again on request', async () => {
            const { record, page } = await openAppWithRecord();
            const restoreCheck = await failRequests(page, CHECK_URL_PATTERN);

            await openRecord(page, record.title);

            expect(await readVerdict(page)).toBe('Not checked');
            await restoreCheck();
            await getButton(page, 'Check again').click();
            await expect.poll(() => readVerdict(page)).toBe('SEALED');
        });
    });

    describe('link', () => {
        it('copies the link', async () => {
            const { record, page } = await openSealedRecord();

            await getButton(page, 'Copy').click();

            await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(record.url);
        });

        it('shares the link', async () => {
            const { record, page } = await openSealedRecord();

            await getButton(page, 'Share').click();

            expect(await readDevEvents(page)).toMatchObject([{ type: 'share-link', url: record.url }]);
        });

        it('shows and copies the whole fingerprint', async () => {
            const { record, page } = await openSealedRecord();

            await page.getByRole('button', { name: /^Fingerprint/ }).click();

            await page.getByText(record.sealHash).waitFor();
            await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(record.sealHash);
        });
    });

    describe('deletion', () => {
        it('acceptance check 9: Deletion', async () => {
            const { record, page } = await openSealedRecord();
            const photoPaths = await Promise.all(record.items.slice(0, 2).map(({ id }) => server.getStoredPaths(id)));
            const listStoredFiles = () => photoPaths.flatMap(Object.values).filter(existsSync);
            expect(listStoredFiles()).toHaveLength(4);

            await getButton(page, 'Delete').click();
            await getButton(page, 'Delete record').click();
            await getHeading(page, 'No records yet').waitFor();
            await page.goto(record.url);

            await expect.poll(() => page.getByRole('heading', { name: /no longer available/ }).isVisible()).toBe(true);
            await expect.poll(listStoredFiles).toEqual([]);
        });

        it('keeps the record when the confirmation is cancelled', async () => {
            const { record, page } = await openSealedRecord();

            await getButton(page, 'Delete').click();
            await getButton(page, 'Cancel').click();

            expect(await readVerdict(page)).toBe('SEALED');
            expect((await server.anonymous.openLink(record.slug)).status).toBe(200);
        });

        it('says that the record was not deleted when the server is unreachable', async () => {
            const { page } = await openSealedRecord();
            await failRequests(page, `${server.url}/**`);

            await getButton(page, 'Delete').click();
            await getButton(page, 'Delete record').click();

            await expect.poll(() => getHeading(page, 'Couldn’t delete the record').isVisible()).toBe(true);
        });
    });
});
