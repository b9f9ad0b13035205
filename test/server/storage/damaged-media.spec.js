import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { readMediaFixture } from '../../support/media-fixtures.js';
import { useStoreServer } from './use-store-server.js';

const FILE_FAILURE_REASONS = ['unsupported-type', 'wrong-kind', 'damaged-file', 'too-many-pixels', 'too-long'];

const server = useStoreServer();

// Half of the edits fall into the first kilobyte or the last, where headers and indexes are.
const editArbitrary = fc.record({
    offset: fc.oneof(fc.integer({ min: -1024, max: 1024 }), fc.nat()),
    value: fc.oneof(fc.constantFrom(0, 1, 0x7fffffff, 0xffffffff), fc.nat()),
});
const damageArbitrary = fc.record({
    edits: fc.array(editArbitrary, { minLength: 1, maxLength: 8 }),
    keptPercent: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 100 })),
});

function applyDamage(content, { edits, keptPercent }) {
    const damagedContent = Buffer.from(content);
    const offsetCount = content.length - 3;
    for (const { offset, value } of edits) {
        damagedContent.writeUInt32BE(value, ((offset % offsetCount) + offsetCount) % offsetCount);
    }
    return damagedContent.subarray(0, Math.ceil((content.length * keptPercent) / 100));
}

function encodeGradient(format) {
    const pixels = Uint8Array.from({ length: 48 * 32 * 3 }, (value, index) => index);
    return sharp(pixels, { raw: { width: 48, height: 32, channels: 3 } })
        .toFormat(format)
        .toBuffer();
}

it.each([
    ['JPEG', 'photo', await encodeGradient('jpeg')],
    ['PNG', 'photo', await encodeGradient('png')],
    ['WebP', 'photo', await encodeGradient('webp')],
    ['M4A', 'voice', readMediaFixture('voice.m4a')],
    ['MP4', 'video', readMediaFixture('video.mp4')],
    ['WebM', 'video', readMediaFixture('video.webm')],
])('accepts a damaged %s or fails it with a reason', async (formatName, kind, content) => {
    const draft = await server.user.createDraft();
    for (const damage of fc.sample(damageArbitrary, { seed: 1, numRuns: 20, unbiased: true })) {
        const item = await server.user.addFile(draft.id, { kind, content: applyDamage(content, damage) });
        expect(item.failureReason).toBeOneOf([null, ...FILE_FAILURE_REASONS]);
    }
});
