import { describeSizeLimit, hashText, LIMITS, MINUTE_MS } from '@waxmark/core';
import { expect, it } from 'vitest';

import { describeFile } from '../support/api-client.js';
import { readMediaFixture } from '../support/media-fixtures.js';
import { createPhoto } from '../support/photos.js';
import { expectRefusal } from './expect-refusal.js';

/** Claims a ticket, lets `elapsedMs` pass, then sends the hash and the bytes of the voice fixture `fileName`. */
async function recordVoice({ backend, client, recordId }, { fileName, elapsedMs }) {
    const content = await readMediaFixture(fileName);
    const { id } = await client.createItem({
        recordId,
        kind: 'voice',
        ticketId: (await client.createTicket('voice')).id,
    });
    await backend.advanceClock(elapsedMs);
    return client.uploadFile(await client.updateItem(id, describeFile(content, 'voice')), content);
}

export function defineItemTests() {
    it('a photo that claims a ticket is live, with the ticket’s time', async ({ client, recordId }) => {
        const ticket = await client.createTicket('photo');

        const { item, content, body } = await client.declareFile(recordId, { ticketId: ticket.id });

        expect(item).toEqual({
            ...describeFile(content),
            id: body.id,
            recordId,
            position: 0,
            kind: 'photo',
            origin: 'live',
            captureTicketId: ticket.id,
            serverCapturedAt: ticket.issuedAt,
            hashReceivedAt: expect.any(String),
            uploadState: 'pending',
            uploadUrl: `/uploads/${body.id}`,
            text: null,
            durationSec: null,
            width: null,
            height: null,
            downgradeReason: null,
            failureReason: null,
            thumbnailUrl: null,
            originalUrl: null,
        });
    });

    it('repeating a claim, even late, changes nothing', async ({ backend, client, recordId }) => {
        const { item, body } = await client.declareFile(recordId, {
            ticketId: (await client.createTicket('photo')).id,
        });
        await backend.advanceClock(11 * MINUTE_MS);

        expect(await client.createItem(body)).toEqual(item);
    });

    it('a used ticket downgrades the item', async ({ client, recordId }) => {
        const { id: ticketId } = await client.createTicket('photo');
        await client.declareFile(recordId, { ticketId });

        const { item } = await client.declareFile(recordId, { ticketId });

        expect(item).toMatchObject({ origin: 'attached', serverCapturedAt: null, downgradeReason: 'ticket-used' });
    });

    it('an expired ticket downgrades the item', async ({ backend, client, recordId }) => {
        const { id: ticketId } = await client.createTicket('photo');
        await backend.advanceClock(11 * MINUTE_MS);

        const { item } = await client.declareFile(recordId, { ticketId });

        expect(item).toMatchObject({ origin: 'attached', serverCapturedAt: null, downgradeReason: 'ticket-expired' });
    });

    it('a 10-minute recording whose hash comes after 15 minutes stays live', async (context) => {
        await context.client.submitPurchase(context.backend.createProof());

        const item = await recordVoice(context, { fileName: 'voice-600s.m4a', elapsedMs: 15 * MINUTE_MS });

        expect(item).toMatchObject({ origin: 'live', uploadState: 'done', durationSec: 600 });
    });

    it('a short recording whose hash comes after 15 minutes is downgraded', async (context) => {
        const item = await recordVoice(context, { fileName: 'voice.m4a', elapsedMs: 15 * MINUTE_MS });

        expect(item).toMatchObject({ origin: 'attached', serverCapturedAt: null, downgradeReason: 'hash-late' });
    });

    it('a hash that was sent cannot change', async ({ client, recordId }) => {
        const { item } = await client.declareFile(recordId);

        await expectRefusal(client.updateItem(item.id, describeFile(await createPhoto())), 409, 'hash-fixed');
    });

    it('an upload resumes from the server’s offset', async ({ client, recordId }) => {
        const { item, content } = await client.declareFile(recordId);

        expect(await client.sendRange(item, content, 0, 100)).toBe(100);
        expect(await client.getUploadOffset(item.uploadUrl)).toBe(100);
        expect(await client.uploadFile(item, content, 100)).toMatchObject({ uploadState: 'done' });
        expect(await client.getUploadOffset(item.uploadUrl)).toBe(content.length);
    });

    it('a chunk at another offset is refused', async ({ client, recordId }) => {
        const { item, content } = await client.declareFile(recordId);

        await expect(client.sendRange(item, content, 100)).rejects.toMatchObject({ status: 409 });
    });

    it('changed bytes fail the item, and Retry takes the right ones', async ({ client, recordId }) => {
        const { item, content } = await client.declareFile(recordId);

        const failedItem = await client.uploadFile(item, Buffer.alloc(content.length));
        const retriedItem = await client.uploadFile(await client.retryItem(item.id), content);

        expect(failedItem).toMatchObject({ uploadState: 'failed', failureReason: 'hash-mismatch' });
        expect(retriedItem).toMatchObject({ uploadState: 'done', failureReason: null });
    });

    it.for([
        ['voice-63s.m4a', 'too-long'],
        ['video.mp4', 'wrong-kind'],
        ['README.md', 'unsupported-type'],
    ])('%s as a voice note fails with %s', async ([fileName, failureReason], { client, recordId }) => {
        const item = await client.addFile(recordId, { kind: 'voice', content: await readMediaFixture(fileName) });

        expect(item).toMatchObject({ uploadState: 'failed', failureReason });
    });

    it.for([
        [{ status: 400, code: 'empty-file' }, { bytes: 0 }],
        [{ status: 403, code: 'pro-required' }, { kind: 'video' }],
        [
            { status: 413, code: 'too-large', message: describeSizeLimit('free') },
            { bytes: LIMITS.free.maxBytesPerItem + 1 },
        ],
    ])('a file is refused before its upload with %o', async ([refusal, fields], { client, recordId }) => {
        const body = { recordId, kind: 'photo', ...describeFile(await createPhoto()), ...fields };

        await expect(client.createItem(body)).rejects.toMatchObject(refusal);
    });

    it('an item over the count limit is refused', async ({ client, recordId }) => {
        for (let index = 0; index < LIMITS.free.maxItems; index += 1) {
            await client.addNote(recordId);
        }

        await expectRefusal(client.addNote(recordId), 409, 'too-many-items');
    });

    it('an edited note gets the hash of its new text', async ({ client, recordId }) => {
        const note = await client.updateItem((await client.addNote(recordId)).id, { text: ' Café ☕\n' });

        expect(note).toMatchObject({ text: ' Café ☕\n', contentHash: hashText(' Café ☕\n'), uploadState: 'done' });
    });

    it('repeating a note’s creation with other text keeps the first text', async ({ client, recordId }) => {
        const note = await client.addNote(recordId);

        expect(await client.createItem({ id: note.id, recordId, kind: 'note', text: 'Other text' })).toEqual(note);
    });

    it('a removed item is not found', async ({ client, recordId }) => {
        const { item } = await client.declareFile(recordId);

        await client.deleteItem(item.id);

        await expectRefusal(client.deleteItem(item.id), 404, 'not-found');
        await expect(client.getUploadOffset(item.uploadUrl)).rejects.toMatchObject({ status: 404 });
    });
}
