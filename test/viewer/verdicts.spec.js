import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DISCLAIMER, MINUTE_MS } from '@waxmark/core';
import { MARKER_KEY } from '@waxmark/server/src/storage/object-keys.js';
import { beforeAll, describe, expect, it } from 'vitest';

import { wrapNextPass } from '../support/hashing-passes.js';
import { createPhoto } from '../support/photos.js';
import { substituteReply, useViewer } from './use-viewer.js';
import {
    clickButton,
    getBanner,
    getItemCard,
    OPEN_URL_PATTERN,
    waitForHeading,
    waitForVerdict,
} from './viewer-steps.js';

const LOAD_ERROR_TITLE = 'This record couldn’t be checked';
const { server, openPage, publishRecord } = useViewer();
let intactRecord;

beforeAll(async () => {
    intactRecord = await publishRecord();
});

async function getReply(record) {
    return (await server.anonymous.openLink(record.slug)).body;
}

it('the page shows progress, and no verdict or content, while the server is hashing', async () => {
    let resumePass;
    wrapNextPass(server, async (runPass) => {
        const results = await runPass();
        await new Promise((resolve) => (resumePass = resolve));
        return results;
    });

    const page = await openPage(intactRecord.url);
    await expect.poll(() => resumePass).toBeDefined();

    await expect.poll(() => getBanner(page).innerText()).toMatch(/^Checking…\s+\d of 3 items\s*$/);
    expect(await page.getByRole('article').count()).toBe(0);
    resumePass();
    expect(await waitForVerdict(page)).toBe('SEALED');
});

describe('a change on the server', () => {
    it('names and withholds the replaced item, and keeps the others', async () => {
        const record = await publishRecord();
        await writeFile((await server.getStoredPaths(record.items[0].id)).original, await createPhoto());

        const page = await openPage(record.url);
        await page.getByAltText('Photo 2').waitFor();

        expect(await getBanner(page).innerText()).toMatch(
            /^TAMPERED\s+Item 1 is not what was sealed. The other 2 items still match/,
        );
        expect(await page.getByRole('main').innerText()).not.toMatch(/captured live|PDF report/i);
        expect(await getItemCard(page, 1).locator('img, a, time').count()).toBe(0);
    });

    it('says that a missing item was removed', async () => {
        const record = await publishRecord();
        await rm((await server.getStoredPaths(record.items[1].id)).original);

        const page = await openPage(record.url);

        expect(await getItemCard(page, 2).innerText()).toContain('Removed after sealing');
    });

    it('a deleted record is no longer available', async () => {
        const record = await publishRecord();
        await record.owner.requestOk('DELETE', `/records/${record.id}`);

        const page = await openPage(record.url);
        await waitForHeading(page, 'This record is no longer available');

        expect(await page.getByRole('contentinfo').innerText()).toContain(DISCLAIMER);
    });
});

describe('a change between the server and the page', () => {
    async function openWithReply(reply) {
        const page = await openPage();
        await substituteReply(page, reply);
        await page.goto(intactRecord.url);
        return page;
    }

    it('a swapped note is caught and never shown', async () => {
        const reply = await getReply(intactRecord);
        reply.items[2].text = 'No keys were returned.';

        const page = await openWithReply(reply);

        expect(await waitForVerdict(page)).toBe('TAMPERED');
        expect(await page.content()).not.toContain('No keys were returned.');
    });

    it('an item left out of the reply is caught', async () => {
        const reply = await getReply(intactRecord);
        reply.items.shift();

        expect(await waitForVerdict(await openWithReply(reply))).toBe('TAMPERED');
    });

    it('another record’s whole reply is caught, and nothing of it is shown', async () => {
        const page = await openWithReply(await getReply(await publishRecord({ title: 'Another flat' })));

        expect(await waitForVerdict(page)).toBe('TAMPERED');
        expect(await page.content()).not.toMatch(/Another flat|<article|waxmark/i);
    });

    it('a swapped preview is caught before it is shown', async () => {
        const record = await publishRecord({ items: [{}] });
        const reply = await getReply(record);
        const body = await createPhoto();
        const page = await openPage();
        const imageUrls = [];
        page.on('request', (request) => request.resourceType() === 'image' && imageUrls.push(request.url()));
        await substituteReply(page, reply);
        await page.route(`**${reply.items[0].previewUrl}`, (route) =>
            route.fulfill({ contentType: 'image/jpeg', body }),
        );

        await page.goto(record.url);

        await expect
            .poll(() => getBanner(page).innerText())
            .toMatch(/^TAMPERED\s+Item 1 had its preview picture changed/);
        expect(imageUrls).toEqual([]);
    });
});

describe('the load error', () => {
    it('broken storage gives no verdict, and Retry recovers', async () => {
        const markerPath = path.join(server.settings.store.directory, MARKER_KEY);
        const page = await openPage();
        await rename(markerPath, `${markerPath}.moved`);
        try {
            await page.goto(intactRecord.url);
            await waitForHeading(page, LOAD_ERROR_TITLE);
        } finally {
            await rename(`${markerPath}.moved`, markerPath);
        }

        expect(await page.locator('body').innerText()).not.toMatch(/SEALED|TAMPERED/);
        await clickButton(page, 'Retry');
        expect(await waitForVerdict(page)).toBe('SEALED');
    });

    it.each([
        ['a proxy’s error page', { status: 502, contentType: 'text/html', body: '<h1>Bad gateway</h1>' }],
        ['a proxy’s own 404', { status: 404, contentType: 'text/html', body: '<h1>Not found</h1>' }],
        ['a rate limit', { status: 429, json: { code: 'rate-limited' } }],
        ['a reply that stops before its verdict', { contentType: 'application/x-ndjson', body: '{"progress":{}}\n' }],
    ])('%s gives it, with Retry', async (name, response) => {
        const page = await openPage();
        await page.route(OPEN_URL_PATTERN, (route) => route.fulfill(response));

        await page.goto(intactRecord.url);
        await page.getByRole('button', { name: 'Retry' }).waitFor();

        expect(await page.getByRole('heading').innerText()).toBe(LOAD_ERROR_TITLE);
    });

    it('a connection that is idle for a minute gives it', async () => {
        const page = await openPage();
        await page.clock.install();
        await page.route(OPEN_URL_PATTERN, () => {});
        await Promise.all([page.waitForRequest(OPEN_URL_PATTERN), page.goto(intactRecord.url)]);

        await page.clock.fastForward(MINUTE_MS);

        await expect.poll(() => page.getByRole('heading').innerText()).toBe(LOAD_ERROR_TITLE);
    });

    it('a record signed with an unpublished key is not shown', async () => {
        const page = await openPage();
        await page.route('**/waxmark-keys.json', (route) => route.fulfill({ json: { keys: ['0'.repeat(64)] } }));

        await page.goto(intactRecord.url);
        await waitForHeading(page, LOAD_ERROR_TITLE);

        expect(await page.content()).not.toContain(intactRecord.title);
    });
});
