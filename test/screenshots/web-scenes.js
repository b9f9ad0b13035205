// Every state of the web pages. `npm run screenshots` captures them, and
// test/viewer/accessibility.spec.js audits them.
import { rm, writeFile } from 'node:fs/promises';

import { buildLink } from '@waxmark/core';
import { renderScene } from '@waxmark/dev/server/seed.js';
import sharp from 'sharp';

import { downloadExport } from '../support/downloads.js';
import { readMediaFixture } from '../support/media-fixtures.js';
import {
    clickButton,
    closeDialog,
    getItemCard,
    MEDIA_URL_PATTERN,
    OPEN_URL_PATTERN,
    submitPassword,
    submitZip,
    waitForHeading,
    waitForVerdict,
} from '../viewer/viewer-steps.js';
import { forgeZip, packZip, unpackZip } from '../viewer/zip-tools.js';

const LONG_TITLE = 'Wohnungsübergabeprotokoll: 221B Baker Street, second floor, keys and both meters';

export async function captureWebScenes({ server, browser, saveScreenshots }) {
    const context = await browser.newContext({ timezoneId: 'Europe/Berlin', reducedMotion: 'reduce' });
    const sceneGroups = [
        captureSealed,
        captureRecordings,
        captureTampered,
        captureFailures,
        capturePassword,
        captureVerifier,
        captureSite,
    ];
    for (const captureGroup of sceneGroups) {
        const page = await context.newPage();
        await captureGroup({ server, page, saveScene: (name, options) => saveScreenshots(page, name, options) });
        await page.close();
    }
    await context.close();
}

async function publishMoveOut(server) {
    const owner = await server.createUser('free');
    const record = await owner.publishRecord({
        items: [
            { isLive: true, content: await renderScene('living-room') },
            { isLive: true, kind: 'voice', content: readMediaFixture('voice.m4a') },
            { content: await renderScene('kitchen') },
            { text: 'Keys left with the agent. The oven was cleaned on Monday.' },
        ],
    });
    return { owner, record };
}

async function loadAllPhotos(page) {
    await waitForVerdict(page);
    for (const card of await page.getByRole('article').filter({ hasText: 'Photo details' }).all()) {
        await card.scrollIntoViewIfNeeded();
        await card.locator('img').waitFor();
    }
    await page.evaluate(() => window.scrollTo(0, 0));
}

async function captureSealed({ server, page, saveScene }) {
    const { record } = await publishMoveOut(server);
    await page.goto(record.url);
    await loadAllPhotos(page);
    await saveScene('viewer-sealed');

    await clickButton(page, 'View photo 1 full screen');
    await page.getByText('Original, checked on this device').waitFor();
    await saveScene('viewer-photo', { fullPage: false });
    await closeDialog(page);

    await clickButton(page, 'What this does and doesn’t prove');
    await saveScene('viewer-proof-limits', { fullPage: false });
    await closeDialog(page);

    await page.route(MEDIA_URL_PATTERN, () => {}, { times: 1 });
    await clickButton(page, 'Check originals on this device');
    await saveScene('viewer-originals-checking');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Check originals on this device');
    await page.getByText('All 3 originals match').waitFor();
    await clickButton(getItemCard(page, 1), 'Photo details');
    await page.getByTitle('Show and copy the whole fingerprint').click();
    await saveScene('viewer-details');
}

async function captureRecordings({ server, page, saveScene }) {
    const owner = await server.createUser('pro');
    const portraitPhoto = await sharp(await renderScene('meter'))
        .resize(900, 1200)
        .toBuffer();
    const record = await owner.publishRecord({
        title: LONG_TITLE,
        permanent: true,
        items: [
            { isLive: true, content: portraitPhoto },
            { isLive: true, kind: 'video', content: readMediaFixture('video.webm') },
            { kind: 'video', content: readMediaFixture('video-hevc.mp4') },
            { text: 'Meter read with the agent present.\n\nتم تسليم المفاتيح إلى الوكيل.' },
        ],
    });
    await page.goto(record.url);
    await getItemCard(page, 3).scrollIntoViewIfNeeded();
    await page.getByText('This browser can’t play this video').waitFor();
    await loadAllPhotos(page);
    await saveScene('viewer-pro');
}

async function captureTampered({ server, page, saveScene }) {
    const { record } = await publishMoveOut(server);
    await writeFile((await server.getStoredPaths(record.items[0].id)).original, await renderScene('parcel'));
    await rm((await server.getStoredPaths(record.items[1].id)).original);
    await page.goto(record.url);
    await loadAllPhotos(page);
    await saveScene('viewer-tampered');

    const { record: otherRecord } = await publishMoveOut(server);
    const { body: otherReply } = await server.anonymous.openLink(otherRecord.slug);
    await page.route(OPEN_URL_PATTERN, (route) => route.fulfill({ json: otherReply }));
    await page.reload();
    await waitForVerdict(page);
    await saveScene('viewer-broken-seal');
}

async function captureFailures({ server, page, saveScene }) {
    const { owner, record } = await publishMoveOut(server);
    await page.route(MEDIA_URL_PATTERN, (route) => route.abort());
    const pendingOpenRoute = new Promise((resolve) => page.route(OPEN_URL_PATTERN, resolve, { times: 1 }));
    await page.goto(record.url);
    await saveScene('viewer-checking');

    await (await pendingOpenRoute).abort();
    await waitForHeading(page, 'This record couldn’t be checked');
    await saveScene('viewer-load-error');

    await clickButton(page, 'Retry');
    await clickButton(page, 'Check originals on this device');
    await page.getByText('A download failed').waitFor();
    await saveScene('viewer-media-failed');

    await owner.requestOk('DELETE', `/records/${record.id}`);
    await page.reload();
    await waitForHeading(page, 'This record is no longer available');
    await saveScene('viewer-unavailable');
}

async function capturePassword({ server, page, saveScene }) {
    const owner = await server.createUser('pro');
    const record = await owner.publishRecord({ password: 'correct horse' });
    await page.goto(record.url);
    await waitForHeading(page, 'This record needs a password');
    await saveScene('viewer-password');
    await submitPassword(page, 'wrong horse');
    await saveScene('viewer-wrong-password');
    for (let attempt = 2; attempt <= 5; attempt += 1) {
        await submitPassword(page, 'wrong horse');
    }
    await saveScene('viewer-locked');
}

async function captureVerifier({ server, page, saveScene }) {
    const { owner, record } = await publishMoveOut(server);
    const zip = Buffer.from(await downloadExport(owner, record.id, 'zip'));
    const files = await unpackZip(zip);
    await page.goto(`${server.url}/verify`);
    await saveScene('verifier-empty');
    await clickButton(page, 'Check record');
    await saveScene('verifier-missing-input');

    const forgery = await forgeZip(files);
    await submitZip(page, forgery.zip, buildLink(server.url, forgery.slug));
    await page.getByText('This couldn’t be checked').waitFor();
    await saveScene('verifier-unknown-key');

    await submitZip(page, zip, record.url);
    await page
        .getByLabel('Is a file part of this record?')
        .setInputFiles({ name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer: files['items/001.jpg'] });
    await page.getByText('This file is item 1').waitFor();
    await loadAllPhotos(page);
    await saveScene('verifier-sealed');

    await clickButton(page, 'Check another ZIP or link');
    const editedFiles = { ...files, 'items/001.jpg': files['items/003.jpg'], 'items/005.jpg': files['items/003.jpg'] };
    await submitZip(page, await packZip(editedFiles), record.url);
    await loadAllPhotos(page);
    await saveScene('verifier-tampered');

    await clickButton(page, 'Check another ZIP or link');
    await submitZip(page, forgery.zip, record.url);
    await waitForVerdict(page);
    await saveScene('verifier-wrong-link');

    await clickButton(page, 'Check another ZIP or link');
    // A read that never completes holds the page in its checking state.
    await page.evaluate(() => (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
    await submitZip(page, zip, record.url);
    await saveScene('verifier-checking');
}

async function captureSite({ server, page, saveScene }) {
    await page.goto(server.url);
    await saveScene('home');
    await page.goto(`${server.url}/privacy`);
    await saveScene('privacy');
}
