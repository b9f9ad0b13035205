import { createCacheFile, readContent } from '@waxmark/test/app/device-mocks.js';
import { LOCATION_TEXT, readLocationFixture } from '@waxmark/test/app/location-fixtures.js';
import { buildJpeg, buildM4a, buildMp4 } from '@waxmark/test/app/sample-media.js';
import sharp from 'sharp';

import { files } from '../device/files.js';
import { processCapturedFile } from './process-captured-file.js';

const JPEG = readLocationFixture('rotated.jpg');
const PNG = readLocationFixture('tagged.png');

async function processContent(content, kind = 'photo') {
    const fileName = await files.adoptFile(createCacheFile(content).uri, 'account/item');
    const description = await processCapturedFile({ files }, { fileName, kind });
    return { ...description, content: readContent(files.getUri(fileName)) };
}

function decodePixels(content) {
    return sharp(content).autoOrient().raw().toBuffer();
}

describe.each([
    ['JPEG', JPEG],
    ['PNG', PNG],
])('a %s photo', (formatName, original) => {
    it('loses its location', async () => {
        expect(original.includes(LOCATION_TEXT)).toBe(true);
        expect((await processContent(original)).content.includes(LOCATION_TEXT)).toBe(false);
    });

    it('loses a clip that is hidden after the picture', async () => {
        const { content } = await processContent(Buffer.concat([original, readLocationFixture('keys.mov')]));
        expect(content.subarray(original.length).some((byte) => byte !== 0)).toBe(false);
    });

    it('keeps its pixels and its orientation', async () => {
        const { content } = await processContent(original);
        expect(await decodePixels(content)).toEqual(await decodePixels(original));
    });

    it('does not change when it is processed again, so its hash stays valid', async () => {
        const { content } = await processContent(original);
        expect((await processContent(content)).content).toEqual(content);
    });

    it('is refused but not deleted if it is cut short', async () => {
        await expect(processContent(original.subarray(0, -20))).rejects.toMatchObject({ code: 'damaged-file' });
        expect(await files.listFiles('account')).toHaveLength(1);
    });
});

describe('a JPEG', () => {
    it('keeps its colour profile and its progressive scans', async () => {
        const original = await sharp(JPEG).withIccProfile('p3').jpeg({ progressive: true }).toBuffer();
        expect((await processContent(original)).content.equals(original)).toBe(true);
    });

    it('is accepted when its Exif data is malformed', async () => {
        const original = Buffer.from(JPEG);
        original.writeUInt32BE(0xfffffff0, original.indexOf('Exif\0\0') + 10);
        expect((await processContent(original)).content.includes(LOCATION_TEXT)).toBe(false);
    });

    it.each([65_541, 65_542, 65_543, 65_544])(
        'of %i bytes, which ends at a read boundary, is accepted',
        async (size) => {
            expect((await processContent(buildJpeg({ size }))).bytes).toBe(size);
        },
    );
});

describe('a recording', () => {
    it.each([
        ['voice', 'audio/mp4', buildM4a()],
        ['video', 'video/mp4', buildMp4()],
        ['video', 'video/quicktime', readLocationFixture('keys.mov')],
        ['video', 'video/webm', readLocationFixture('streamed.webm')],
    ])('of %s in %s is identified and left as it is', async (kind, mimeType, content) => {
        expect(await processContent(content, kind)).toEqual({ mimeType, bytes: content.length, content });
    });
});
