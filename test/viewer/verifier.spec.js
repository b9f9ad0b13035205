import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildLink } from '@waxmark/core';
import { beforeAll, describe, expect, it } from 'vitest';

import { downloadExport } from '../support/downloads.js';
import { readMediaFixture } from '../support/media-fixtures.js';
import { createPhoto } from '../support/photos.js';
import { removeNewerApis, useViewer } from './use-viewer.js';
import { clickButton, downloadFromLink, getBanner, getItemCard, submitZip, waitForVerdict } from './viewer-steps.js';
import { forgeZip, packZip, readServerKey, renameFiles, unpackZip } from './zip-tools.js';

const { server, openPage, publishRecord } = useViewer();
let record;
let zip;
let files;
let verifierHtml;

beforeAll(async () => {
    const video = { kind: 'video', content: readMediaFixture('video.mp4') };
    record = await publishRecord({ tier: 'pro', items: [{ isLive: true }, video, { text: 'Schlüssel übergeben 🔑' }] });
    zip = Buffer.from(await downloadExport(record.owner, record.id, 'zip'));
    files = await unpackZip(zip);
    verifierHtml = await server.anonymous.requestOk('GET', '/verify');
    await record.owner.requestOk('DELETE', `/records/${record.id}`);
});

async function saveVerifier(html) {
    const filePath = path.join(server.installation.directory, 'verifier.html');
    await writeFile(filePath, html);
    return pathToFileURL(filePath).href;
}

async function checkOffline(zipBytes, link = record.url) {
    const page = await openPage(await saveVerifier(verifierHtml), { offline: true });
    await submitZip(page, zipBytes, link);
    return page;
}

it('the page’s Save link downloads the whole verifier', async () => {
    const { content } = await downloadFromLink(await openPage(`${server.url}/verify`), 'Save this page');

    expect(content.toString() === verifierHtml).toBe(true);
});

it('a copy made with the browser’s Save Page works too', async () => {
    const onlinePage = await openPage(`${server.url}/verify`);
    const page = await openPage(await saveVerifier(await onlinePage.content()), { offline: true });

    await submitZip(page, zip, record.url);

    expect(await waitForVerdict(page)).toBe('SEALED');
});

describe('saved to disk, with the network off and the record deleted', () => {
    it('the true ZIP is SEALED, and shown item by item', async () => {
        const page = await checkOffline(zip);

        expect(await waitForVerdict(page)).toBe('SEALED');
        await page.getByAltText('Photo 1').evaluate((image) => image.decode());
        expect(await getItemCard(page, 1).innerText()).toContain('CAPTURED LIVE');
        expect(await getItemCard(page, 3).innerText()).toContain('Schlüssel übergeben 🔑');
    });

    it('its photo opens full screen', async () => {
        const page = await checkOffline(zip);

        await clickButton(page, 'View photo 1 full screen');

        await expect.poll(() => page.getByRole('dialog').innerText()).toContain('Original, checked on this device');
    });

    it('its video plays', async () => {
        const page = await checkOffline(zip);

        await clickButton(page, 'Play video 2');

        await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
    });

    it('the link can be pasted with the message around it', async () => {
        const page = await checkOffline(zip, `Here it is (${record.url}?utm_source=mail). Thanks!`);

        expect(await waitForVerdict(page)).toBe('SEALED');
    });

    it('a ZIP that Finder packed again is SEALED, with only the APIs of Safari 15', async () => {
        const systemFiles = { 'Flat/': '', 'Flat/.DS_Store': 'x', '__MACOSX/Flat/._README.txt': 'x' };
        const page = await openPage(null, { offline: true });
        await removeNewerApis(page);
        await page.goto(await saveVerifier(verifierHtml));

        await submitZip(
            page,
            await packZip({ ...systemFiles, ...renameFiles(files, (name) => `Flat/${name}`) }),
            record.url,
        );

        expect(await waitForVerdict(page)).toBe('SEALED');
    });

    it('an edited note is TAMPERED and withheld', async () => {
        const page = await checkOffline(await packZip({ ...files, 'items/003.txt': 'No keys' }));

        await waitForVerdict(page);

        expect(await getBanner(page).innerText()).toMatch(/^TAMPERED\s+Item 3 is not what was sealed/);
        expect(await page.getByText('No keys').count()).toBe(0);
    });

    it('an added photo is TAMPERED and named', async () => {
        const page = await checkOffline(await packZip({ ...files, 'items/004.jpg': await createPhoto() }));

        expect(await waitForVerdict(page)).toBe('TAMPERED');
        expect(await page.getByRole('main').innerText()).toContain('items/004.jpg');
    });

    it('a ZIP resealed with the real key is TAMPERED and not shown', async () => {
        const page = await checkOffline((await forgeZip(files, await readServerKey(server))).zip);

        expect(await waitForVerdict(page)).toBe('TAMPERED');
        expect(await page.getByRole('main').innerText()).not.toMatch(/Forged title|CAPTURED LIVE/);
    });

    it.each([
        ['alone', {}],
        ['with a file added', { 'extra.jpg': 'x' }],
    ])('a ZIP and link forged together under another key, %s, are never green or shown', async (name, addedFiles) => {
        const forgery = await forgeZip({ ...files, ...addedFiles });

        const page = await checkOffline(forgery.zip, buildLink(server.url, forgery.slug));
        await page.getByText('a key that the service has not published').waitFor();

        expect(await page.locator('body').innerText()).not.toMatch(/SEALED|Forged title|CAPTURED LIVE|still match/);
    });

    it('a file that is no ZIP gets a clear message, and the link stays typed', async () => {
        const page = await checkOffline(await createPhoto());

        expect(await page.getByRole('alert').innerText()).toContain('This file isn’t a ZIP.');
        expect(await page.getByLabel('The link that you were sent').inputValue()).toBe(record.url);
    });

    it.each([
        ['items/001.jpg', 'This file is item 1: the original photo'],
        ['README.txt', 'This file is not in the record.'],
    ])('a loose copy of %s gives "%s"', async (name, expectedText) => {
        const page = await checkOffline(zip);

        await page
            .getByLabel('Is a file part of this record?')
            .setInputFiles({ name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer: files[name] });

        await expect.poll(() => page.getByRole('main').innerText()).toContain(expectedText);
    });
});
