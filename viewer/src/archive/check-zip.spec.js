import { sealTestRecord } from '@waxmark/test/support/sealed-record.js';
import { buildArchiveFiles, packZip } from '@waxmark/test/viewer/zip-tools.js';
import { expect, it } from 'vitest';

import { checkZip, UncheckableZipError } from './check-zip.js';

const PHOTO = 'The bytes of a photo. '.repeat(20);
const record = sealTestRecord({ title: 'Move-out', items: [{ kind: 'photo', content: PHOTO }] });
const files = buildArchiveFiles(record);

function checkBytes(
    bytes,
    readRange = async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
) {
    return checkZip({ file: { size: bytes.length, readRange }, slug: record.slug, trustedKeys: record.trustedKeys });
}

/** Replaces text in the ZIP's raw bytes, and leaves its checksums as they are. */
function replaceBytes(zip, pattern, replacement) {
    return Buffer.from(zip.toString('latin1').replace(pattern, replacement), 'latin1');
}

it.each([
    ['stored', { level: 0 }],
    ['compressed', {}],
    ['ZIP64', { zip64: true }],
    ['without data descriptors', { dataDescriptor: false }],
])('a true ZIP is sealed when %s', async (name, options) => {
    expect((await checkBytes(await packZip(files, options))).verdict).toBe('sealed');
});

it('a photo edited in place, with a stale CRC, is tampered', async () => {
    const zip = replaceBytes(await packZip(files, { level: 0 }), 'a photo', 'a fraud');

    expect((await checkBytes(zip)).problems).toEqual([{ code: 'item-changed', position: 0 }]);
});

it('any flipped byte in a compressed photo is tampered', async () => {
    const zip = await packZip(files, { extendedTimestamp: false, dataDescriptor: false });
    const dataOffset = zip.indexOf('items/001.jpg') + 'items/001.jpg'.length;

    for (let index = 0; index < 20; index += 1) {
        const damagedZip = Buffer.from(zip);
        damagedZip[dataOffset + index] ^= 0xff;
        expect((await checkBytes(damagedZip)).problems).toEqual([{ code: 'item-changed', position: 0 }]);
    }
});

it.each([
    ['before', { 'items/XXX.jpg': 'forged', ...files }],
    ['after', { ...files, 'items/XXX.jpg': 'forged' }],
])('a second entry with a photo’s name %s the true one is tampered', async (name, forgedFiles) => {
    const zip = replaceBytes(await packZip(forgedFiles), /items\/XXX/g, 'items/001');

    expect((await checkBytes(zip)).verdict).toBe('tampered');
});

it('an entry that has another name in its local header is tampered', async () => {
    const zip = replaceBytes(await packZip(files), 'items/001', 'items/002');

    expect((await checkBytes(zip)).verdict).toBe('tampered');
});

it('an entry that would unpack outside the folder is tampered', async () => {
    const zip = replaceBytes(await packZip({ ...files, 'XX/photo.jpg': 'forged' }), /XX\/photo/g, '../photo');

    expect((await checkBytes(zip)).addedNames).toEqual(['../photo.jpg']);
});

it.each([
    ['an empty file', async () => Buffer.alloc(0), 'isn’t a ZIP'],
    ['a PDF', async () => Buffer.from('%PDF-1.7 '.repeat(50)), 'isn’t a ZIP'],
    ['an unrelated ZIP', () => packZip({ 'manifest.json': '{}', 'icon.png': 'x' }), 'holds no sealed record'],
    ['a download that stopped early', async () => (await packZip(files)).subarray(0, 900), 'incomplete or damaged'],
    ['a ZIP with a password', () => packZip(files, { password: 'secret' }), 'locked with a password'],
    [
        'two ZIPs joined end to end',
        async () => Buffer.concat([await packZip({ 'items/001.jpg': 'forged' }), await packZip(files)]),
        'would unpack different files',
    ],
])('%s gets a clear message and no verdict', async (name, createBytes, expectedMessage) => {
    await expect(checkBytes(await createBytes())).rejects.toThrow(expectedMessage);
});

it('a disk that fails at any read gives no verdict', async () => {
    const zip = await packZip(files);
    function checkWithReadLimit(maxReadCount) {
        let readCount = 0;
        return checkBytes(zip, async (offset, length) => {
            readCount += 1;
            if (readCount > maxReadCount) {
                throw new Error('EIO');
            }
            return new Uint8Array(zip.subarray(offset, offset + length));
        });
    }

    const outcomes = new Set();
    for (let maxReadCount = 0; maxReadCount < 40; maxReadCount += 1) {
        outcomes.add(
            await checkWithReadLimit(maxReadCount).then(
                ({ verdict }) => verdict,
                ({ message }) => message,
            ),
        );
    }

    expect([...outcomes]).toEqual([expect.stringContaining('couldn’t be read'), 'sealed']);
});

it('damage anywhere in a ZIP gives a verdict or a clear message', async () => {
    const zip = await packZip(files, { lastModDate: new Date(2027, 0, 7) });
    const unexpectedErrors = [];

    for (let offset = 0; offset < zip.length; offset += 17) {
        const damagedZip = Buffer.from(zip);
        damagedZip[offset] ^= 0xff;
        await checkBytes(damagedZip).catch(
            (error) => error instanceof UncheckableZipError || unexpectedErrors.push(error.message),
        );
    }

    expect(unexpectedErrors).toEqual([]);
});
