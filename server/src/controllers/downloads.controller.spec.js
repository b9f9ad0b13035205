import { rm, writeFile } from 'node:fs/promises';

import { DAY_SEC } from '@waxmark/test/support/accounts.js';
import { downloadExport } from '@waxmark/test/support/downloads.js';
import { createPhoto } from '@waxmark/test/support/photos.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { beforeEach, describe, expect, it } from 'vitest';

// The end of central directory record, which is the last part of a ZIP (APPNOTE.TXT, 4.3.16).
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTES = 22;

const server = useTestServer();
let owner;
let record;
let downloads;

beforeEach(async () => {
    owner = await server.createUser('free');
    record = await owner.publishRecord({ items: [{}, { text: 'Note' }] });
    ({ downloads } = (await server.anonymous.openLink(record.slug)).body);
});

describe.each(['zip', 'pdf'])('the %s download', (format) => {
    async function getStatus() {
        return (await server.anonymous.request('GET', downloads[format])).status;
    }

    it('is an attachment named by the fingerprint, and needs no account', async () => {
        const { headers } = await server.anonymous.request('GET', downloads[format]);

        expect(headers.get('Content-Type')).toBe(`application/${format}`);
        expect(headers.get('Content-Disposition')).toBe(
            `attachment; filename=record-${record.sealHash.slice(0, 12)}.${format}`,
        );
    });

    it('stops working when the record is deleted', async () => {
        await owner.requestOk('DELETE', `/records/${record.id}`);

        expect(await getStatus()).toBe(404);
    });

    it('stops working after an hour', async () => {
        await server.advanceClock(3601);

        expect(await getStatus()).toBe(404);
    });

    it('cannot be reached with the slug, which would bypass a password', async () => {
        downloads[format] = downloads[format].replace(/(?<=downloads\/)[^/]+/, record.slug);

        expect(await getStatus()).toBe(404);
    });

    it('stays available to the owner after expiry', async () => {
        await server.advanceClock(91 * DAY_SEC);

        expect((await downloadExport(owner, record.id, format)).length).toBeGreaterThan(5000);
    });

    it('is refused once a note has been edited', async () => {
        await server.runQuery(`UPDATE items SET text = 'Edited' WHERE id = $1`, [record.items[1].id]);

        expect(await getStatus()).toBe(409);
    });

    it('is refused once a preview has been swapped', async () => {
        await writeFile((await server.getStoredPaths(record.items[0].id)).preview, await createPhoto());

        expect(await getStatus()).toBe(409);
    });
});

describe('the ZIP', () => {
    it('declares its length, so that a download shows progress', async () => {
        const response = await server.anonymous.fetch(downloads.zip);
        const zip = Buffer.from(await response.arrayBuffer());

        expect(response.headers.get('Content-Length')).toBe(String(zip.length));
        expect(zip.lastIndexOf(END_RECORD_SIGNATURE)).toBe(zip.length - END_RECORD_BYTES);
    });

    it('has no data descriptors, which streaming readers reject after stored entries', async () => {
        const zip = await downloadExport(owner, record.id, 'zip');

        const entries = await new ZipReader(new Uint8ArrayReader(zip)).getEntries();

        expect(entries.map((entry) => entry.bitFlag.dataDescriptor)).toEqual(Array(9).fill(false));
    });

    it('answers HEAD without reading the originals', async () => {
        await rm((await server.getStoredPaths(record.items[0].id)).original);

        expect((await server.anonymous.request('HEAD', downloads.zip)).status).toBe(200);
    });
});

describe.each([
    ['an original is swapped', async (paths) => writeFile(paths.original, await createPhoto())],
    ['an original is removed', (paths) => rm(paths.original)],
])('when %s after the open', (name, changeFiles) => {
    beforeEach(async () => changeFiles(await server.getStoredPaths(record.items[0].id)));

    it('the ZIP’s download is aborted', async () => {
        const download = server.anonymous.fetch(downloads.zip).then((response) => response.arrayBuffer());

        await expect(download).rejects.toThrow(/terminated|fetch failed/);
    });

    it('the PDF is refused', async () => {
        expect(await server.anonymous.request('GET', downloads.pdf)).toMatchObject({
            status: 409,
            body: { code: 'not-sealed' },
        });
    });
});
