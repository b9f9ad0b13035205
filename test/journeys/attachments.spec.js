import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { attachFiles, publishRecord } from './steps/editor-steps.js';
import { useEditor } from './steps/use-editor.js';

/** The latitude that test/fixtures/location/generate.sh writes into each file. */
const LATITUDE_TEXT = '51.5007';

describe('an attached file', () => {
    const { server, openDraft } = useEditor();

    /** Publishes a fixture through the app, and returns it with the `original` and `zip` that a viewer downloads. */
    async function publishFixture(name, mimeType) {
        const buffer = await readFile(new URL(`../fixtures/location/${name}`, import.meta.url));
        const { page } = await openDraft({ tier: 'pro' });
        await attachFiles(page, [{ name, mimeType, buffer }]);
        const slug = (await publishRecord(page)).split('/').at(-1);
        const { items, downloads } = (await server.anonymous.openLink(slug)).body;
        return { fixture: buffer, original: await downloadFile(items[0].url), zip: await downloadFile(downloads.zip) };
    }

    async function downloadFile(address) {
        const response = await server.anonymous.fetch(address);
        expect(response.status).toBe(200);
        return Buffer.from(await response.arrayBuffer());
    }

    it.each([
        ['rotated.jpg', 'image/jpeg'],
        ['tagged.png', 'image/png'],
        ['keys.mov', 'video/quicktime'],
        ['fragmented-default-base-moof.mp4', 'video/mp4'],
        ['tags.webm', 'video/webm'],
    ])('%s reaches a viewer without its location', async (name, mimeType) => {
        const { fixture, original, zip } = await publishFixture(name, mimeType);
        expect(fixture.includes(LATITUDE_TEXT)).toBe(true);
        expect(original.includes(LATITUDE_TEXT)).toBe(false);
        expect(zip.includes(LATITUDE_TEXT)).toBe(false);
    });

    it('reaches a viewer upright, with no orientation left to interpret', async () => {
        const { original } = await publishFixture('rotated.jpg', 'image/jpeg');
        const { width, height, exif } = await sharp(original).metadata();
        expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
    });
});
