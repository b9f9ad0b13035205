import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/test-server.js';
import { useTestServer } from '../../support/use-test-server.js';
import { flipBit, openRecord } from './link-helpers.js';

const server = useTestServer();
let owner;

beforeAll(async () => {
    owner = await server.createUser();
});

async function publishAndOpenPhoto() {
    const content = await createPhoto({ format: 'png' });
    const record = await owner.publishRecord({ items: [{ content }] });
    const reply = await openRecord(server, record);
    return { content, record, reply, url: reply.items[0].url };
}

async function download(url, options) {
    const response = await server.anonymous.fetch(url, options);
    const body = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
}

/** Returns the status of each URL in an open's `reply`. */
function fetchUrlStatuses({ items: [item], downloads }) {
    const urls = [item.url, item.previewUrl, downloads.zip, downloads.pdf];
    return Promise.all(urls.map(async (url) => (await download(url)).status));
}

describe('a media address', () => {
    it('gives the original bytes, which are not to be cached, changed, sniffed or indexed', async () => {
        const { content, url } = await publishAndOpenPhoto();

        const { body, headers } = await download(url);

        expect(body.equals(content)).toBe(true);
        expect(headers).toMatchObject({
            'content-type': 'image/png',
            'accept-ranges': 'bytes',
            'cache-control': 'no-store, no-transform',
            'x-content-type-options': 'nosniff',
            'x-robots-tag': 'noindex',
            'referrer-policy': 'no-referrer',
        });
    });

    it('gives the sealed preview under its own type', async () => {
        const { reply } = await publishAndOpenPhoto();

        const { body, headers } = await download(reply.items[0].previewUrl);

        expect(JSON.parse(reply.seal.statement).items[0].preview).toMatchObject({
            hash: hash('sha256', body),
            mimeType: headers['content-type'],
        });
    });

    it('downloads under a plain numbered name', async () => {
        const { url } = await publishAndOpenPhoto();

        const { headers } = await download(`${url}?download=1`);

        expect(headers['content-disposition']).toBe('attachment; filename="001.png"');
    });

    it('answers HEAD with the length', async () => {
        const { content, url } = await publishAndOpenPhoto();

        expect(await download(url, { method: 'HEAD' })).toMatchObject({
            status: 200,
            headers: { 'content-length': String(content.length) },
        });
    });

    it('works on another server', async () => {
        const { url } = await publishAndOpenPhoto();
        const otherServer = await startTestServer({ installation: server.installation, clock: server.clock });
        onTestFinished(() => otherServer.close());

        expect((await otherServer.anonymous.request('GET', url)).status).toBe(200);
    });

    it('cannot be edited at any character', async () => {
        const { url } = await publishAndOpenPhoto();
        const statuses = new Set();

        for (let index = '/media/'.length; index < url.length; index += 1) {
            const editedUrl = url.slice(0, index) + (url[index] === 'A' ? 'B' : 'A') + url.slice(index + 1);
            statuses.add((await download(editedUrl)).status);
        }

        expect([...statuses]).toEqual([404]);
    });

    it('cannot be made from a token with another purpose', async () => {
        const { reply } = await publishAndOpenPhoto();

        for (const token of [reply.visit, reply.downloads.zip.split('/')[2]]) {
            expect((await download(`/media/${token}`)).status).toBe(404);
        }
    });
});

describe('the addresses of an open', () => {
    it('last one hour', async () => {
        const { reply } = await publishAndOpenPhoto();

        await server.advanceClock(55 * 60);
        expect(await fetchUrlStatuses(reply)).toEqual([200, 200, 200, 200]);
        await server.advanceClock(5 * 60);
        expect(await fetchUrlStatuses(reply)).toEqual([404, 404, 404, 404]);
    });

    it('stop working at deletion, before the purge has run', async () => {
        const { record, reply } = await publishAndOpenPhoto();

        await server.runQuery(`UPDATE records SET status = 'deleted', "deletedAt" = now() WHERE id = $1`, [record.id]);

        expect(await fetchUrlStatuses(reply)).toEqual([404, 404, 404, 404]);
    });

    it('stop working when the link expires', async () => {
        const { record, reply } = await publishAndOpenPhoto();

        await server.runQuery('UPDATE records SET "expiresAt" = $2 WHERE id = $1', [record.id, server.clock.now()]);

        expect(await fetchUrlStatuses(reply)).toEqual([404, 404, 404, 404]);
    });

    it.each([
        ['edited, with its size and modification time kept', flipBit],
        ['removed', rm],
    ])('do not serve a file that was %s after it was hashed', async (name, changeFile) => {
        const { record, url } = await publishAndOpenPhoto();

        await changeFile((await server.getStoredPaths(record.items[0].id)).original);

        expect((await download(url)).status).toBe(404);
    });
});

describe('byte ranges', () => {
    let photo;
    const downloadRange = (range) => download(photo.url, { headers: { Range: range } });

    beforeAll(async () => {
        photo = await publishAndOpenPhoto();
    });

    it.each([
        ['bytes=0-1', () => [0, 1]],
        ['bytes=5-5', () => [5, 5]],
        ['bytes=100-', (size) => [100, size - 1]],
        ['bytes=-10', (size) => [size - 10, size - 1]],
        ['bytes=-99999999999', (size) => [0, size - 1]],
        [`bytes=7-${'9'.repeat(400)}`, (size) => [7, size - 1]],
    ])('range %# gives exactly its bytes', async (range, getExpectedBounds) => {
        const [start, end] = getExpectedBounds(photo.content.length);

        const { status, headers, body } = await downloadRange(range);

        expect([status, headers['content-range']]).toEqual([206, `bytes ${start}-${end}/${photo.content.length}`]);
        expect(body.equals(photo.content.subarray(start, end + 1))).toBe(true);
    });

    it.each([
        ['that starts at the end', (size) => `bytes=${size}-`],
        ['that starts beyond any number', () => `bytes=${'9'.repeat(400)}-`],
        ['of the last zero bytes', () => 'bytes=-0'],
    ])('a range %s is refused with the file’s size', async (name, getRange) => {
        expect(await downloadRange(getRange(photo.content.length))).toMatchObject({
            status: 416,
            headers: { 'content-range': `bytes */${photo.content.length}` },
        });
    });

    it.each(['bytes=', 'bytes=-', 'bytes=9-3', 'bytes=a-b', 'bytes=--1', 'bytes=1.5-2', 'lines=0-1', 'bytes=0-1,4-5'])(
        '"%s" is ignored, and gives the whole file',
        async (range) => {
            const { status, body } = await downloadRange(range);

            expect([status, body.equals(photo.content)]).toEqual([200, true]);
        },
    );
});
