import { writeFile } from 'node:fs/promises';

import { LIMITS } from '@waxmark/core';
import { renderScene } from '@waxmark/dev/server/seed.js';

import { getItemRows } from '../journeys/steps/editor-steps.js';
import { failRequests, holdRequests } from '../journeys/steps/fault-steps.js';
import { getButton, getHeading, scrollToLastRow } from '../journeys/steps/locators.js';
import { openRecord, readVerdict } from '../journeys/steps/record-steps.js';
import { DAY_SEC } from '../support/accounts.js';
import { readMediaFixture } from '../support/media-fixtures.js';
import { USER_AGENTS } from '../support/user-agents.js';

const LONGEST_TITLE = 'Water damage to the ceiling and the north wall of the back bedroom, second visit';

export async function captureRecordScenes(context) {
    await captureEmptyList(context);
    await captureProRecords(context);
    await captureFreeRecord(context);
    await captureErrorScreen(context);
}

async function buildPhoto(sceneName, isLive = true) {
    return { content: await renderScene(sceneName), isLive };
}

function waitForThumbnails(page, expectedCount) {
    return page.waitForFunction(
        (count) => [...document.images].filter((image) => image.naturalWidth > 0).length >= count,
        expectedCount,
    );
}

async function captureEmptyList({ server, appBrowser, saveScreenshots }) {
    const listUrl = `${server.url}/records*`;
    const page = await appBrowser.openApp({ server, user: await server.createUser('free') });
    await getHeading(page, 'No records yet').waitFor();
    await saveScreenshots(page, 'app-records-empty');

    const restoreList = await failRequests(page, listUrl);
    await page.reload();
    await getButton(page, 'Try again').waitFor();
    await saveScreenshots(page, 'app-records-error');

    await restoreList();
    await holdRequests(page, listUrl);
    await page.reload();
    await page.getByRole('progressbar').waitFor();
    await saveScreenshots(page, 'app-records-loading');
    await page.context().close();
}

async function createProRecords(server, user) {
    const tamperedRecord = await user.publishRecord({
        title: LONGEST_TITLE,
        items: [await buildPhoto('kitchen'), await buildPhoto('meter')],
    });
    await writeFile((await server.getStoredPaths(tamperedRecord.items[1].id)).original, await renderScene('parcel'));
    await user.publishRecord({ title: 'Keys returned', items: [{ text: 'Two keys and a fob.' }], permanent: true });
    const openedRecord = await user.publishRecord({
        password: 'flat-4b',
        items: [
            await buildPhoto('living-room'),
            { kind: 'voice', content: readMediaFixture('voice.m4a'), isLive: true },
            await buildPhoto('kitchen', false),
            { text: 'Keys left with the agent.' },
        ],
    });
    for (const [index, password] of ['a guess', ...Array(5).fill('flat-4b')].entries()) {
        const headers = { 'User-Agent': index % 2 ? USER_AGENTS.safari : USER_AGENTS.firefox };
        await server.anonymous.openLink(openedRecord.slug, { password }, headers);
    }
    await server.runQuery(`UPDATE view_receipts SET country = 'IE' WHERE "userAgentFamily" = 'Safari'`);
    await user.addFile((await user.createDraft('Pallet 4471')).id, await buildPhoto('parcel'));
    return { openedRecord, tamperedRecord };
}

async function captureProRecords({ server, appBrowser, saveScreenshots }) {
    const user = await server.createUser('pro');
    const { openedRecord, tamperedRecord } = await createProRecords(server, user);
    const page = await appBrowser.openApp({ server, user, permissions: ['clipboard-write'] });
    await waitForThumbnails(page, 3);
    await saveScreenshots(page, 'app-records');

    await page.getByRole('searchbox').fill('sofa');
    await getHeading(page, 'No matches').waitFor();
    await saveScreenshots(page, 'app-records-no-matches');
    await getButton(page, 'Clear search').click();

    await captureSealedRecord(page, openedRecord, saveScreenshots);

    await page.context().setOffline(true);
    await page.getByRole('alert').waitFor();
    await saveScreenshots(page, 'app-records-offline');
    await openRecord(page, openedRecord.title);
    await readVerdict(page);
    await saveScreenshots(page, 'app-detail-offline');
    await getButton(page, 'Back').click();
    await page.context().setOffline(false);

    await openRecord(page, tamperedRecord.title);
    await readVerdict(page);
    await saveScreenshots(page, 'app-detail-tampered');
    await getButton(page, 'Back').click();

    await user.requestOk('DELETE', `/records/${tamperedRecord.id}`);
    await openRecord(page, tamperedRecord.title);
    await getHeading(page, 'Record deleted').waitFor();
    await saveScreenshots(page, 'app-detail-deleted');
    await page.context().close();
}

async function captureSealedRecord(page, record, saveScreenshots) {
    const releaseCheck = await holdRequests(page, '**/check');
    await openRecord(page, record.title);
    await getHeading(page, 'Opened 5 times').waitFor();
    await saveScreenshots(page, 'app-detail-checking');

    releaseCheck();
    await readVerdict(page);
    await saveScreenshots(page, 'app-detail-sealed');

    await page.getByRole('button', { name: /^Fingerprint/ }).click();
    await getButton(page, 'Enlarge the QR code').click();
    await saveScreenshots(page, 'app-detail-qr-code');

    await scrollToLastRow(getItemRows(page));
    await saveScreenshots(page, 'app-detail-items');

    await getButton(page, 'See all 5 opens').click();
    await getHeading(page, 'View receipts').waitFor();
    await saveScreenshots(page, 'app-receipts');
    await getButton(page, 'Back').click();

    await getButton(page, 'Delete').click();
    await saveScreenshots(page, 'app-detail-delete');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Back').click();
}

async function captureFreeRecord({ server, appBrowser, saveScreenshots }) {
    const user = await server.createUser('free');
    const record = await user.publishRecord({ title: 'Meter readings', items: [await buildPhoto('meter')] });
    const page = await appBrowser.openApp({ server, user });
    await openRecord(page, record.title);
    await readVerdict(page);
    await saveScreenshots(page, 'app-detail-free');

    await server.advanceClock((LIMITS.free.linkDays + 1) * DAY_SEC);
    await page.reload();
    await page.getByText('Expired', { exact: true }).waitFor();
    await waitForThumbnails(page, 1);
    await saveScreenshots(page, 'app-records-expired');

    await openRecord(page, record.title);
    await readVerdict(page);
    await saveScreenshots(page, 'app-detail-expired');

    await getButton(page, 'Reopen with Pro').click();
    await getButton(page, 'Subscribe').waitFor();
    await saveScreenshots(page, 'app-paywall-reopening');
    await page.context().close();
}

/** A malformed row makes the list throw while it renders. */
async function captureErrorScreen({ server, appBrowser, saveScreenshots }) {
    const page = await appBrowser.openApp({ server, user: await server.createUser('free') });
    const json = { records: [{ id: 'malformed', title: '', status: 'unknown' }], nextCursor: null };
    await page.route(`${server.url}/records*`, (route) => route.fulfill({ json }));
    await page.reload();
    await getHeading(page, 'Something went wrong').waitFor();
    await saveScreenshots(page, 'app-error');
    await page.context().close();
}
