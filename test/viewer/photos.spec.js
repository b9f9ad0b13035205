import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { createPhoto } from '../support/photos.js';
import { useViewer } from './use-viewer.js';
import { clickButton, getItemCard, MEDIA_URL_PATTERN, waitForVerdict } from './viewer-steps.js';

const PHOTO_COUNT = 12;
const { openPage, publishRecord } = useViewer();
let record;

beforeAll(async () => {
    const firstPhoto = { isLive: true, content: await createPhoto({ width: 1800, height: 2400 }) };
    record = await publishRecord({ items: [firstPhoto, ...Array(PHOTO_COUNT - 1).fill({})] });
});

describe('previews', () => {
    it('load only near the screen', async () => {
        const page = await openPage(record.url);
        await page.getByAltText('Photo 2').waitFor();
        await page.waitForLoadState('networkidle');
        expect(await page.locator('img').count()).toBeLessThan(6);

        await getItemCard(page, PHOTO_COUNT).scrollIntoViewIfNeeded();

        await expect.poll(() => page.getByAltText(`Photo ${PHOTO_COUNT}`).count()).toBe(1);
    });

    it('take the same space before and after a Retry loads them', async () => {
        const page = await openPage();
        await page.route(MEDIA_URL_PATTERN, (route) => route.abort());
        await page.goto(record.url);
        const card = getItemCard(page, 1);
        await card.getByText('This photo couldn’t be loaded').waitFor();
        const { height: expectedHeight } = await card.boundingBox();

        await page.unrouteAll();
        await clickButton(card, 'Retry');
        await card.locator('img').evaluate((image) => image.decode());

        expect((await card.boundingBox()).height).toBe(expectedHeight);
    });
});

describe('the full-screen view', () => {
    async function openFirstPhoto(contextOptions, url = record.url) {
        const page = await openPage(url, contextOptions);
        await page.getByRole('button', { name: 'View photo 1 full screen' }).press('Enter');
        const dialog = page.getByRole('dialog');
        await dialog.getByText('Original, checked on this device').waitFor();
        return { page, dialog, getScale: async () => (await dialog.getByRole('img').boundingBox()).width / 390 };
    }

    it('shows the original under its label', async () => {
        const { dialog } = await openFirstPhoto();

        expect(await dialog.innerText()).toContain('CAPTURED LIVE');
        await expect.poll(() => dialog.getByRole('img').evaluate((image) => image.naturalHeight)).toBe(2400);
    });

    it('shows a transparent photo on white, where dark writing can be read', async () => {
        const create = { width: 400, height: 300, channels: 4, background: 'transparent' };
        const { url } = await publishRecord({ items: [{ content: await sharp({ create }).png().toBuffer() }] });
        const { page } = await openFirstPhoto({}, url);

        const screenshot = await page.screenshot({ clip: { x: 195, y: 420, width: 1, height: 1 } });

        expect([...(await sharp(screenshot).removeAlpha().raw().toBuffer())]).toEqual([255, 255, 255]);
    });

    it('changes the label together with the photo', async () => {
        const { page, dialog } = await openFirstPhoto();

        await page.keyboard.press('ArrowRight');

        expect(await dialog.getByAltText('Photo 2').evaluate((image) => image.naturalHeight)).not.toBe(2400);
        expect(await dialog.innerText()).toMatch(/^2\s+Attached/);
    });

    it('zooms with the button and the keyboard, and fits again on a double click', async () => {
        const { page, getScale } = await openFirstPhoto();

        await clickButton(page, 'Zoom in');
        await page.keyboard.press('+');
        expect(await getScale()).toBe(4);
        await page.mouse.dblclick(200, 400);

        expect(await getScale()).toBe(1);
    });

    it('zooms with a pinch', async () => {
        const { page, getScale } = await openFirstPhoto({ hasTouch: true });
        const devTools = await page.context().newCDPSession(page);
        const sendTouches = (type, offsets) =>
            devTools.send('Input.dispatchTouchEvent', {
                type,
                touchPoints: offsets.map((x, id) => ({ id, x, y: 400 })),
            });

        await sendTouches('touchStart', [150, 250]);
        await sendTouches('touchMove', [50, 350]);
        await sendTouches('touchEnd', []);

        await expect.poll(getScale).toBeCloseTo(3);
    });

    it('keeps the focus inside, and returns it to the photo on Escape', async () => {
        const { page } = await openFirstPhoto();
        const focusedNames = [];

        for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Escape']) {
            await page.keyboard.press(key);
            focusedNames.push(await page.locator(':focus').getAttribute('aria-label'));
        }

        expect(focusedNames).toEqual(['Close', 'Zoom in', 'Next photo', 'Close', 'View photo 1 full screen']);
    });

    it('closes on Back without leaving the record', async () => {
        const { page, dialog } = await openFirstPhoto();

        await page.goBack();
        await dialog.waitFor({ state: 'detached' });

        expect(page.url()).toBe(record.url);
    });
});

describe('printing', () => {
    it('the browser’s own command prints photos that were never scrolled to', async () => {
        const page = await openPage(record.url);
        await waitForVerdict(page);

        const pdf = await page.pdf();

        expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(PHOTO_COUNT);
    });

    it('an empty response while printing does not turn the banner red', async () => {
        const page = await openPage();
        await page.route(MEDIA_URL_PATTERN, (route) =>
            route.request().resourceType() === 'xhr' ? route.fulfill({ contentType: 'image/jpeg' }) : route.continue(),
        );
        await page.goto(record.url);
        await waitForVerdict(page);

        await page.evaluate(() => window.dispatchEvent(new Event('beforeprint')));

        expect(await waitForVerdict(page)).toBe('SEALED');
    });

    it('the Print button loads every photo first', async () => {
        const page = await openPage(record.url);
        await page.evaluate(() => {
            window.print = () =>
                (window.printedCount = [...document.images].filter((image) => image.naturalWidth).length);
        });

        await clickButton(page, 'Print');

        await expect.poll(() => page.evaluate(() => window.printedCount)).toBe(PHOTO_COUNT);
    });
});
