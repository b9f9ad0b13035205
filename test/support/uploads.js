import { randomBytes } from 'node:crypto';
import http from 'node:http';

import { describeFile, TUS_HEADERS } from './api-client.js';
import { readMediaFixture } from './media-fixtures.js';
import { waitUntil } from './wait-until.js';

/** Returns a valid MP4 video of `totalBytes`, padded with a `free` box of random bytes. */
export function createPaddedVideo(totalBytes) {
    const content = randomBytes(totalBytes);
    const videoBytes = readMediaFixture('video.mp4').copy(content);
    content.writeUInt32BE(totalBytes - videoBytes, videoBytes);
    content.write('free', videoBytes + 4);
    return content;
}

/** Creates an item for `content` in a new draft, and uploads nothing. */
export async function createPendingItem(user, content, kind = 'video') {
    const draft = await user.createDraft();
    return user.requestOk('POST', '/items', { recordId: draft.id, kind, ...describeFile(content, kind) });
}

export function getItem(user, item) {
    return user.requestOk('GET', `/items/${item.id}`);
}

export function sendHead(user, item) {
    return user.fetch(item.uploadUrl, { method: 'HEAD', headers: TUS_HEADERS });
}

export async function getOffset(user, item) {
    const response = await sendHead(user, item);
    if (!response.ok) {
        throw new Error(`HEAD ${item.uploadUrl} returned ${response.status}.`);
    }
    return Number(response.headers.get('Upload-Offset'));
}

/** Sends `content` from the server's offset on, and returns the item. */
export async function resumeUpload(user, item, content) {
    const offset = await getOffset(user, item);
    await user.sendChunk(item, content.subarray(offset), offset);
    return getItem(user, item);
}

/**
 * Starts a PATCH of the whole file, sends only `firstBytes`, and resolves once the server is receiving them.
 * Returns `{ request, result }`. `result` resolves to the reply's status, or to `closed` if there was no reply.
 */
export async function startSlowUpload(user, item, firstBytes) {
    const request = http.request(new URL(item.uploadUrl, user.origin), {
        method: 'PATCH',
        agent: false,
        headers: {
            ...TUS_HEADERS,
            Authorization: `Bearer ${user.token}`,
            'Upload-Offset': 0,
            'Content-Length': item.bytes,
        },
    });
    const result = new Promise((resolve) => {
        request.on('response', (response) => resolve(response.resume().statusCode));
        request.on('error', () => resolve('closed'));
    });
    await new Promise((resolve) => request.write(firstBytes, resolve));
    await waitUntil(async () => (await getItem(user, item)).uploadState === 'uploading');
    return { request, result };
}
