import { DISCLAIMER, formatShortFingerprint, formatUtcDateTime, SEAL_DOES_NOT_PROVE } from '@waxmark/core';
import { beforeAll, describe, expect, it } from 'vitest';

import { PLAIN_HTTP_HOST, removeNewerApis, useViewer } from './use-viewer.js';
import { clickButton, getItemCard, waitForHeading, waitForVerdict } from './viewer-steps.js';

const { server, openPage, publishRecord } = useViewer();
let record;

beforeAll(async () => {
    record = await publishRecord();
});

describe('an intact record', () => {
    it('shows SEALED, its title and the disclaimer', async () => {
        const page = await openPage(record.url);

        expect(await waitForVerdict(page)).toBe('SEALED');
        expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(record.title);
        expect(await page.getByRole('contentinfo').innerText()).toContain(DISCLAIMER);
    });

    it('labels a live item with the server time, in UTC and in local time', async () => {
        const page = await openPage(record.url, { timezoneId: 'Asia/Kolkata' });
        const { serverCapturedAt } = record.items[0];
        const localTime = new Date(serverCapturedAt).toLocaleTimeString('en-GB', { timeZone: 'Asia/Kolkata' });

        const text = await getItemCard(page, 1).innerText();

        expect(text).toContain('CAPTURED LIVE');
        expect(text).toContain(formatUtcDateTime(serverCapturedAt));
        expect(text).toContain(`${localTime} your time (GMT+5:30)`);
    });

    it('labels an attached item and gives it no time, even in its details', async () => {
        const card = getItemCard(await openPage(record.url), 2);

        await clickButton(card, 'Photo details');

        expect(await card.innerText()).toContain('Attached');
        expect(await card.innerText()).not.toMatch(/CAPTURED LIVE|\d:\d\d/);
    });

    it('gives both server times and the hash in a live item’s details', async () => {
        const card = getItemCard(await openPage(record.url), 1);
        const [item] = record.items;

        await clickButton(card, 'Photo details');

        expect(await card.getByRole('definition').allInnerTexts()).toEqual([
            formatUtcDateTime(item.serverCapturedAt),
            formatUtcDateTime(item.hashReceivedAt),
            expect.stringContaining('320 × 240'),
            item.contentHash,
        ]);
    });

    it('shows and copies its whole fingerprint on a tap', async () => {
        const page = await openPage(record.url, { permissions: ['clipboard-read', 'clipboard-write'] });

        await clickButton(page, formatShortFingerprint(record.sealHash));
        await page.getByText('Copied.').waitFor();

        expect(await page.getByText(record.sealHash).isVisible()).toBe(true);
        expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(record.sealHash);
    });

    it('draws a note’s characters as they were typed, without the font’s substitutions', async () => {
        const page = await openPage(record.url);

        const ligatures = await page
            .getByText(record.items[2].text)
            .evaluate((note) => getComputedStyle(note).fontVariantLigatures);

        expect(ligatures).toBe('no-contextual');
    });

    it('says what it does not prove', async () => {
        const page = await openPage(record.url);

        await clickButton(page, 'What this does and doesn’t prove');

        expect(await page.getByRole('dialog').innerText()).toContain(SEAL_DOES_NOT_PROVE[0]);
    });

    it('is checked over plain HTTP, with only the APIs of Safari 15 and no other host', async () => {
        const url = new URL(record.url.replace('127.0.0.1', PLAIN_HTTP_HOST));
        const page = await openPage();
        const requestedOrigins = new Set();
        page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
        await removeNewerApis(page);

        await page.goto(url.href);
        await page.getByAltText('Photo 1').waitFor();
        await clickButton(page, 'Check originals on this device');
        await page.getByText('All 2 originals match').waitFor();

        expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
        expect([...requestedOrigins]).toEqual([url.origin]);
    });
});

describe('a link from a messenger', () => {
    it.each(['.', '/', ').', '/).', '%E2%80%8B', '%20Sent%20from%20my%20phone', '?fbclid=x#top', '&utm_source=x'])(
        'opens with %s appended',
        async (suffix) => {
            const page = await openPage(record.url + suffix);

            expect(await waitForVerdict(page)).toBe('SEALED');
            expect(page.url()).toBe(record.url);
        },
    );

    it('that was cut short asks for the whole link', async () => {
        const page = await openPage(record.url.slice(0, -3));

        await waitForHeading(page, 'This record is no longer available');

        expect(await page.getByRole('main').innerText()).toContain('Make sure that you have the whole link');
    });
});

describe('branding', () => {
    const getIconUrl = (page) => page.locator('link[rel="icon"]').getAttribute('href');

    it('a Free record has the footer, the name in its title and the mark as its icon', async () => {
        const page = await openPage(record.url);

        await page.getByRole('link', { name: 'Sealed with Waxmark' }).waitFor();

        expect(await page.title()).toBe(`${record.title} · Waxmark`);
        expect(await getIconUrl(page)).toContain('path');
    });

    it('a Pro record has no name or mark anywhere', async () => {
        const page = await openPage((await publishRecord({ tier: 'pro' })).url);

        await waitForVerdict(page);

        expect(await page.content()).not.toMatch(/waxmark|class="mark"/i);
        expect(await getIconUrl(page)).not.toContain('path');
    });

    it('the page that link previews read is unbranded, and the same for every link', async () => {
        const html = await server.anonymous.requestOk('GET', record.url);

        expect(html).not.toMatch(/waxmark/i);
        expect(html).toBe(await server.anonymous.requestOk('GET', '/v/unknown'));
    });
});

describe('the owner’s text', () => {
    it('stays text when it looks like markup', async () => {
        const markup = '</title><img src=x onerror=alert(1)><b>bold</b> &amp;';
        const page = await openPage((await publishRecord({ title: markup, items: [{ text: markup }] })).url);

        await waitForVerdict(page);

        expect(await page.getByText(markup, { exact: true }).count()).toBe(2);
        expect(await page.locator('img, b').count()).toBe(0);
    });

    it('keeps its line breaks and spaces', async () => {
        const text = 'Meter:   048213\n\n  Keys: 2';
        const page = await openPage((await publishRecord({ items: [{ text }] })).url);

        expect(await getItemCard(page, 1).innerText()).toContain(text);
    });

    it('cannot move a label or a count with direction overrides', async () => {
        async function measureLabels(prefix) {
            const { url } = await publishRecord({
                title: `${prefix}Flat`,
                items: [{ text: `${prefix}One` }, { text: 'Two' }],
            });
            const page = await openPage(url);
            await waitForVerdict(page);
            await page.evaluate(() => document.fonts.ready);
            return page.getByText(/^Attached$|captured live|No claim/).evaluateAll((elements) =>
                elements.map((element) => {
                    const firstCharacter = document.createRange();
                    const textNode = document.createTreeWalker(element, NodeFilter.SHOW_TEXT).nextNode();
                    firstCharacter.setStart(textNode, 0);
                    firstCharacter.setEnd(textNode, 1);
                    return firstCharacter.getBoundingClientRect().x;
                }),
            );
        }

        const expectedOffsets = await measureLabels('');

        expect(expectedOffsets).toHaveLength(5);
        expect(await measureLabels('\u2069\u202E')).toEqual(expectedOffsets);
    });
});
