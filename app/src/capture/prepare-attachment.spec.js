import { LIMITS, MEGABYTE } from '@waxmark/core';
import { createCacheFile, listFileUris, readContent } from '@waxmark/test/app/device-mocks.js';
import { LOCATION_TEXT, readLocationFixture } from '@waxmark/test/app/location-fixtures.js';
import { buildJpeg, buildM4a, buildMp4 } from '@waxmark/test/app/sample-media.js';
import { Paths } from 'expo-file-system';

import { StorageFullError } from '../device/device-errors.js';
import { files } from '../device/files.js';
import { prepareAttachment } from './prepare-attachment.js';

const MAX_FREE_BYTES = LIMITS.free.maxBytesPerItem;
const PNG = readLocationFixture('tagged.png');
const OVERSIZED_PNG = Buffer.concat([PNG], MAX_FREE_BYTES + 1);
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const TRANSPARENT_WEBP = Buffer.from('RIFF\0\0\0\0WEBPVP8X\x0a\0\0\0\x10', 'latin1');

/** Returns the content of the encoder's output for `{ format, quality, width, height }`. */
const buildOutput = jest.fn();
const openPhoto = jest.fn();

function mockDecodedSize(width, height) {
    const encode = async (options) => createCacheFile(buildOutput(options)).uri;
    openPhoto.mockResolvedValue({ width, height, encode, close() {} });
}

function attachFile(content, { tier = 'free', ...assetFields } = {}) {
    const asset = { uri: createCacheFile(content).uri, ...assetFields };
    return prepareAttachment({ files, photoEncoder: { openPhoto } }, { asset, tier, baseName: 'account/item' });
}

function listAllFileUris() {
    return [Paths.document, Paths.cache].flatMap(listFileUris);
}

beforeEach(() => {
    mockDecodedSize(4000, 3000);
    buildOutput.mockImplementation(({ format }) => (format === 'png' ? PNG : buildJpeg()));
});

describe('an attached photo', () => {
    it.each([
        ['HEIC', 'image/jpeg', HEIC],
        ['PNG', 'image/png', PNG],
        ['transparent WebP', 'image/png', TRANSPARENT_WEBP],
    ])('in %s is stored as %s', async (formatName, mimeType, content) => {
        expect(await attachFile(content)).toMatchObject({ kind: 'photo', mimeType });
    });

    it('gets the highest quality that fits the plan', async () => {
        buildOutput.mockImplementation(({ quality }) => buildJpeg({ size: MAX_FREE_BYTES + (quality > 0.9 ? 1 : 0) }));
        expect((await attachFile(HEIC)).bytes).toBe(MAX_FREE_BYTES);
        expect(buildOutput.mock.lastCall[0].quality).toBe(0.9);
    });

    it('keeps its full size up to 50 megapixels', async () => {
        mockDecodedSize(10_000, 5000);
        await attachFile(HEIC);
        expect(buildOutput.mock.lastCall[0]).toMatchObject({ width: 10_000, height: 5000 });
    });

    it('is scaled down to 50 megapixels', async () => {
        mockDecodedSize(20_000, 10_000);
        await attachFile(HEIC);
        expect(buildOutput.mock.lastCall[0]).toMatchObject({ width: 10_000, height: 5000 });
    });

    it('becomes a JPEG if it is a PNG that only re-encoding takes over the limit', async () => {
        buildOutput.mockReturnValueOnce(OVERSIZED_PNG);
        expect((await attachFile(PNG)).mimeType).toBe('image/jpeg');
    });

    it('has no location even if the encoder copies it', async () => {
        buildOutput.mockReturnValue(readLocationFixture('rotated.jpg'));
        const { fileName } = await attachFile(HEIC);
        expect(readContent(files.getUri(fileName)).includes(LOCATION_TEXT)).toBe(false);
    });

    it('leaves no copy of the original on the phone', async () => {
        const { fileName } = await attachFile(HEIC);
        expect(listAllFileUris()).toEqual([files.getUri(fileName)]);
    });

    it('is refused if the phone cannot decode it', async () => {
        openPhoto.mockRejectedValue(new Error('Loading bitmap failed'));
        await expect(attachFile(HEIC)).rejects.toMatchObject({ code: 'undecodable-photo' });
    });

    it('leaves no file when the disk fills up', async () => {
        buildOutput.mockImplementation(() => {
            throw new StorageFullError();
        });
        await expect(attachFile(HEIC)).rejects.toThrow(StorageFullError);
        expect(listAllFileUris()).toEqual([]);
    });
});

describe('an attached video', () => {
    it('is described by its bytes, not by the picker', async () => {
        const wrongFields = { type: 'image', mimeType: 'image/jpeg', fileSize: 1, duration: 1 };
        const video = await attachFile(buildMp4({ durationSec: 42, size: 5000 }), { tier: 'pro', ...wrongFields });
        expect(video).toMatchObject({ kind: 'video', mimeType: 'video/mp4', bytes: 5000, durationSec: 42 });
    });

    it('is not read into memory', async () => {
        const readSpy = jest.spyOn(files, 'readRange');
        await attachFile(buildMp4({ size: 20 * MEGABYTE }), { tier: 'pro' });
        expect(readSpy.mock.calls.reduce((total, [, , length]) => total + length, 0)).toBeLessThan(MEGABYTE);
    });
});

describe('a refused attachment', () => {
    it.each([
        ['an empty file', 'The file is empty', '', {}],
        ['an SVG', 'can’t be sealed', '<svg xmlns="http://www.w3.org/2000/svg"/>', {}],
        ['a PNG over the limit', 'limit of 15 MB', OVERSIZED_PNG, {}],
        ['a photo of 400 megapixels', 'limit of 250 megapixels', HEIC, { width: 20_000, height: 20_000 }],
        ['a video on Free', 'Video needs Pro', buildMp4(), {}],
        ['a video of 11 minutes', 'limit of 10 minutes', buildMp4({ durationSec: 660 }), { tier: 'pro' }],
        ['a sound file', 'has no picture', buildM4a(), { tier: 'pro' }],
    ])('such as %s says "%s", and leaves no file', async (description, expectedText, content, options) => {
        buildOutput.mockReturnValue(content);
        await expect(attachFile(content, options)).rejects.toThrow(expectedText);
        expect(listAllFileUris()).toEqual([]);
    });
});
