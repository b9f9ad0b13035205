/**
 * mediabunny offers its CommonJS build to Node only.
 *
 * @jest-environment node
 */
import { hash } from 'node:crypto';

import { createCacheFile, readContent } from '@waxmark/test/app/device-mocks.js';
import { LOCATION_TEXT, readLocationFixture } from '@waxmark/test/app/location-fixtures.js';
import { buildBox, buildMp4 } from '@waxmark/test/app/sample-media.js';
import fc from 'fast-check';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

import { files } from '../../device/files.js';
import { prepareAttachment } from '../prepare-attachment.js';

const appendToFixture = (name, trailer) => Buffer.concat([readLocationFixture(name), Buffer.from(trailer)]);

const VIDEOS = {
    'QuickTime metadata keys': readLocationFixture('keys.mov'),
    'user data, beside uncompressed sound': readLocationFixture('user-data-pcm.mov'),
    'XMP, in a rotated video': readLocationFixture('xmp.mp4'),
    'a timed track': readLocationFixture('timed-track.mp4'),
    'fragments with explicit offsets': readLocationFixture('fragmented-frag-keyframe.mp4'),
    'fragments with relative offsets': readLocationFixture('fragmented-default-base-moof.mp4'),
    'fragments with implicit offsets': readLocationFixture('fragmented-omit-tfhd-offset.mp4'),
    'a vendor’s box': appendToFixture('xmp.mp4', buildBox('sefd', LOCATION_TEXT)),
    'a vendor’s trailer': appendToFixture('xmp.mp4', `GPS ${LOCATION_TEXT} SEFT`),
    'WebM tags': readLocationFixture('tags.webm'),
    'the tags of a streamed WebM': readLocationFixture('streamed.webm'),
    'a trailer after a WebM': appendToFixture('tags.webm', LOCATION_TEXT),
};

/** Returns the content that would be uploaded. */
async function attachVideo(content) {
    const asset = { uri: createCacheFile(content).uri };
    const { fileName } = await prepareAttachment({ files }, { asset, tier: 'pro', baseName: 'account/item' });
    return readContent(files.getUri(fileName));
}

/** Returns what an independent demuxer finds in each video and audio track of `content`. */
async function describePlayback(content) {
    const input = new Input({ source: new BufferSource(new Uint8Array(content)), formats: ALL_FORMATS });
    const tracks = [...(await input.getVideoTracks()), ...(await input.getAudioTracks())];
    return Promise.all(tracks.map(describeTrack));
}

async function describeTrack(track) {
    const packets = [];
    for await (const { timestamp, data } of new EncodedPacketSink(track).packets()) {
        packets.push(`${timestamp} ${hash('sha256', data)}`);
    }
    return { codec: track.codec, rotation: track.rotation, packets };
}

describe.each(Object.entries(VIDEOS))('a video with its location in %s', (description, original) => {
    it('loses the location', async () => {
        expect(original.includes(LOCATION_TEXT)).toBe(true);
        expect((await attachVideo(original)).includes(LOCATION_TEXT)).toBe(false);
    });

    it('keeps every frame, its sound and its rotation', async () => {
        const originalTracks = await describePlayback(original);
        expect(originalTracks).toHaveLength(2);
        expect(await describePlayback(await attachVideo(original))).toEqual(originalTracks);
    });

    it('is refused as damaged if it is cut short', async () => {
        const firstHalf = original.subarray(0, original.length / 2);
        await expect(attachVideo(firstHalf)).rejects.toMatchObject({ code: 'damaged-file' });
    });
});

describe('a video', () => {
    it('loses a location that a dashcam wrote between the frames', async () => {
        const content = await attachVideo(buildMp4({ unreferencedData: `freeGPS ${LOCATION_TEXT}` }));
        expect(content.includes(LOCATION_TEXT)).toBe(false);
    });

    it.each([
        ['frames that are JPEG photos', readLocationFixture('motion-jpeg.mov')],
        ['a camcorder’s metadata inside its frames', buildMp4({ samplePrefix: 'MDPM' })],
        ['a timed track in WebM', readLocationFixture('timed-track.webm')],
    ])('with %s is refused, because a location could remain', async (description, content) => {
        await expect(attachVideo(content)).rejects.toThrow('may hold a location');
    });

    it('with any corrupted byte is accepted at its size or refused with a reason', async () => {
        const corruptions = fc.tuple(fc.constantFrom(...Object.keys(VIDEOS)), fc.noBias(fc.nat()), fc.nat(255));
        const property = fc.asyncProperty(corruptions, async ([name, offset, value]) => {
            const content = Buffer.from(VIDEOS[name]);
            content[offset % content.length] = value;
            const outcome = await attachVideo(content).then(
                ({ length }) => length,
                (error) => error.name,
            );
            expect([content.length, 'FileRefusedError']).toContain(outcome);
        });
        await fc.assert(property, { seed: 1, numRuns: 1000 });
    });
});
