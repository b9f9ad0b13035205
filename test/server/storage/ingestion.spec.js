import { hash, randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { DAY_SEC, setTier } from '../../support/accounts.js';
import { describeFile } from '../../support/api-client.js';
import { readMediaFixture } from '../../support/media-fixtures.js';
import { createPhoto } from '../../support/photos.js';
import { createPendingItem, getItem, resumeUpload } from '../../support/uploads.js';
import { useStoreServer } from './use-store-server.js';

const server = useStoreServer();
const jpeg = await createPhoto();
const video = readMediaFixture('video.mp4');

async function uploadFile(content, kind = 'photo', user = server.user) {
    return resumeUpload(user, await createPendingItem(user, content, kind), content);
}

async function readPreview(item) {
    const [row] = await server.runQuery('SELECT * FROM items WHERE id = $1', [item.id]);
    return { row, content: await server.objects.readObject(row.previewKey) };
}

async function readFirstPreviewPixel(photo) {
    const { content } = await readPreview(await uploadFile(photo));
    return [...(await sharp(content).raw().toBuffer()).subarray(0, 3)];
}

function createSolidImage(background, { width = 64, height = 32 } = {}) {
    return sharp({ create: { width, height, channels: 4, background } });
}

/** JPEG is lossy, so each channel may be off by less than 5. */
function matchColor(channels) {
    return channels.map((value) => expect.closeTo(value, -1));
}

function setJpegSize(content, width, height) {
    const resizedContent = Buffer.from(content);
    const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
    resizedContent.writeUInt16BE(height, frameHeaderOffset + 5);
    resizedContent.writeUInt16BE(width, frameHeaderOffset + 7);
    return resizedContent;
}

describe('identifying a file', () => {
    it.each(['jpeg', 'png', 'webp'])('takes the type of a %s photo from its bytes', async (format) => {
        expect(await uploadFile(await createPhoto({ format }))).toMatchObject({
            uploadState: 'done',
            mimeType: `image/${format}`,
            width: 320,
            height: 240,
            durationSec: null,
        });
    });

    it.each([
        ['voice.m4a', 'voice', 'audio/mp4', 3, null, null],
        ['voice.webm', 'voice', 'audio/webm', 3, null, null],
        ['voice-quicktime.m4a', 'voice', 'audio/mp4', 3, null, null],
        ['voice-600s.m4a', 'voice', 'audio/mp4', 600, null, null],
        ['video.mp4', 'video', 'video/mp4', 2, 160, 120],
        ['video.webm', 'video', 'video/webm', 2, 160, 120],
        ['video-hevc.mp4', 'video', 'video/mp4', 2, 160, 120],
        ['video-rotated.mov', 'video', 'video/quicktime', 2, 120, 160],
    ])('measures %s', async (fileName, kind, mimeType, durationSec, width, height) => {
        const item = await uploadFile(readMediaFixture(fileName), kind);
        expect(item).toMatchObject({ uploadState: 'done', mimeType, durationSec, width, height });
    });

    it('accepts a JPEG with the invalid scan parameters that some Samsung cameras write', async () => {
        const content = Buffer.from(jpeg);
        const spectralEndOffset = content.indexOf(Buffer.from([0xff, 0xda])) + 12;
        content[spectralEndOffset] = 0;
        expect(await uploadFile(content)).toMatchObject({ uploadState: 'done' });
    });

    it('keeps a truncated video, with the duration of what remains', async () => {
        const item = await uploadFile(video.subarray(0, video.length / 2), 'video');
        expect(item).toMatchObject({ uploadState: 'done', durationSec: 1 });
    });

    it('accepts a JPEG with a trailer after its picture', async () => {
        expect(await uploadFile(Buffer.concat([jpeg, video]))).toMatchObject({ uploadState: 'done' });
    });
});

describe('a preview', () => {
    it.each([
        [3200, 2400, 1600, 1200],
        [320, 240, 320, 240],
        [1, 20_000, 1, 1600],
    ])('of %i x %i pixels is a JPEG of %i x %i', async (width, height, previewWidth, previewHeight) => {
        const { row, content } = await readPreview(await uploadFile(await createPhoto({ width, height })));
        expect(await sharp(content).metadata()).toMatchObject({
            format: 'jpeg',
            width: previewWidth,
            height: previewHeight,
        });
        expect(row).toMatchObject({ previewWidth, previewHeight, previewHash: hash('sha256', content) });
    });

    it('is upright, like the size of its item', async () => {
        const item = await uploadFile(await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer());
        const { row } = await readPreview(item);
        expect(row).toMatchObject({ width: 240, height: 320, previewWidth: 240, previewHeight: 320 });
    });

    it('has no metadata', async () => {
        const photo = await sharp(jpeg)
            .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
            .withIccProfile('p3')
            .toBuffer();
        const { content } = await readPreview(await uploadFile(photo));
        const { exif, icc } = await sharp(content).metadata();
        expect({ exif, icc }).toEqual({ exif: undefined, icc: undefined });
    });

    it('of a Display P3 photo has sRGB colours', async () => {
        const photo = await createSolidImage('rgb(190, 90, 70)').withIccProfile('p3').jpeg({ quality: 100 }).toBuffer();
        expect(await readFirstPreviewPixel(photo)).toEqual(matchColor([190, 90, 70]));
    });

    it('shows transparency as white', async () => {
        const photo = await createSolidImage('transparent').png().toBuffer();
        expect(await readFirstPreviewPixel(photo)).toEqual(matchColor([255, 255, 255]));
    });
});

describe('a failed item', async () => {
    it.each([
        [
            'an SVG',
            'photo',
            'unsupported-type',
            Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
        ],
        ['a GIF', 'photo', 'unsupported-type', await createPhoto({ format: 'gif' })],
        ['a HEIF image', 'photo', 'unsupported-type', await createPhoto({ format: 'avif', width: 16, height: 16 })],
        ['one byte', 'voice', 'unsupported-type', Buffer.from('x')],
        ['a video', 'photo', 'wrong-kind', video],
        ['a video', 'voice', 'wrong-kind', video],
        ['a voice recording', 'video', 'wrong-kind', readMediaFixture('voice.m4a')],
        ['a photo', 'video', 'wrong-kind', jpeg],
        ['a truncated JPEG', 'photo', 'damaged-file', jpeg.subarray(0, jpeg.length / 2)],
        ['a truncated PNG', 'photo', 'damaged-file', (await createPhoto({ format: 'png' })).subarray(0, 2000)],
        ['a recording without its index', 'voice', 'damaged-file', readMediaFixture('voice.m4a').subarray(0, 4000)],
        ['a video without frames', 'video', 'damaged-file', video.subarray(0, video.indexOf('mdat') + 4)],
        ['a 256-megapixel photo', 'photo', 'too-many-pixels', setJpegSize(jpeg, 16_000, 16_000)],
    ])('results from %s added as %s: %s', async (description, kind, failureReason, content) => {
        expect(await uploadFile(content, kind)).toMatchObject({ uploadState: 'failed', failureReason });
    });

    it('results from bytes that do not match the declared hash', async () => {
        const item = await createPendingItem(server.user, jpeg, 'photo');
        expect(await resumeUpload(server.user, item, randomBytes(jpeg.length))).toMatchObject({
            uploadState: 'failed',
            failureReason: 'hash-mismatch',
        });
    });

    it('results from 63 seconds of voice on Free', async () => {
        const item = await uploadFile(readMediaFixture('voice-63s.m4a'), 'voice', await server.createUser('free'));
        expect(item).toMatchObject({ uploadState: 'failed', failureReason: 'too-long' });
    });

    it.each([
        ['pro-required', 'video', video],
        ['too-large', 'photo', Buffer.concat([jpeg], 16 * 1024 * 1024)],
    ])('results from Pro ending during the upload: %s', async (failureReason, kind, content) => {
        const { user } = server;
        const item = await createPendingItem(user, content, kind);
        await setTier(user, 'free');
        expect(await resumeUpload(user, item, content)).toMatchObject({ uploadState: 'failed', failureReason });
    });

    it('loses its bytes, while the rest of its draft can still be sealed', async () => {
        const { user } = server;
        const { recordId } = await uploadFile(jpeg);
        const expectedKeys = await server.listRecordKeys(recordId);
        const failedItem = await user.addFile(recordId, { content: Buffer.from('not a photo') });
        await expect.poll(() => server.listRecordKeys(recordId)).toEqual(expectedKeys);

        await user.requestOk('DELETE', `/items/${failedItem.id}`);
        const { slug } = await user.requestOk('POST', `/records/${recordId}/publish`, {});
        expect((await user.openLink(slug)).body.verdict).toBe('sealed');
    });

    it('is done after Retry sends the right bytes', async () => {
        const { user } = server;
        const item = await createPendingItem(user, jpeg, 'photo');
        await resumeUpload(user, item, randomBytes(jpeg.length));
        await user.requestOk('POST', `/items/${item.id}/retry`);
        expect(await resumeUpload(user, item, jpeg)).toMatchObject({ uploadState: 'done', failureReason: null });
    });
});

describe('the live label of a recording', () => {
    async function recordVoice(fileName, { hashDelaySec, uploadDelaySec = 0 }) {
        const { user } = server;
        const content = readMediaFixture(fileName);
        const [draft, ticket] = await Promise.all([user.createDraft(), user.createTicket('voice')]);
        const { id } = await user.requestOk('POST', '/items', {
            recordId: draft.id,
            kind: 'voice',
            ticketId: ticket.id,
        });
        await server.advanceClock(hashDelaySec);
        const item = await user.requestOk('PATCH', `/items/${id}`, describeFile(content, 'voice'));
        await server.advanceClock(uploadDelaySec);
        await user.sendChunk(item, content);
        return getItem(user, item);
    }

    it('stays when the hash arrives within 10 minutes plus the measured duration', async () => {
        const item = await recordVoice('voice-600s.m4a', { hashDelaySec: 1140 });
        expect(item).toMatchObject({ uploadState: 'done', origin: 'live', downgradeReason: null });
    });

    it('is lost when the hash arrives later than that', async () => {
        const item = await recordVoice('voice.m4a', { hashDelaySec: 604 });
        expect(item).toMatchObject({
            uploadState: 'done',
            origin: 'attached',
            serverCapturedAt: null,
            downgradeReason: 'hash-late',
        });
    });

    it('stays when the bytes follow the hash a day later', async () => {
        const item = await recordVoice('voice.m4a', { hashDelaySec: 3, uploadDelaySec: DAY_SEC });
        expect(item).toMatchObject({ uploadState: 'done', origin: 'live' });
    });
});
