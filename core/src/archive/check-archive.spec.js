import { sealTestRecord } from '@waxmark/test/support/sealed-record.js';
import { buildArchiveFiles, renameFiles } from '@waxmark/test/viewer/zip-tools.js';
import { describe, expect, it } from 'vitest';

import { hashText } from '../hashing.js';
import { checkArchive, CorruptEntryError, findItemsByHash } from './check-archive.js';

const NOTE = '\uFEFFKeys returned \uFFFD\r\n';
const APPLE_DOUBLE = Buffer.from('0005160700020000', 'hex');
const record = sealTestRecord({
    title: 'Move-out',
    items: [
        { kind: 'photo', content: 'first photo', capturedAt: '2027-01-07T14:02:11.000Z' },
        { kind: 'voice', content: 'a recording' },
        { kind: 'note', content: NOTE },
    ],
});
const files = buildArchiveFiles(record);

/** A null content leaves the file out. */
function buildEntries(contentsByName) {
    return Object.entries(contentsByName)
        .filter(([, content]) => content !== null)
        .map(([name, content]) => ({
            name,
            bytes: Buffer.byteLength(content),
            read: async (onChunk) => onChunk(Buffer.from(content)),
        }));
}

function checkEntries(entries, options) {
    return checkArchive({ slug: record.slug, trustedKeys: record.trustedKeys, entries, ...options });
}

function checkWithEntry(name, overrides) {
    return checkEntries(buildEntries(files).map((entry) => (entry.name === name ? { ...entry, ...overrides } : entry)));
}

describe('an untouched record', () => {
    it.each([
        ['as exported', files],
        ['in nested folders', { 'a/': '', ...renameFiles(files, (name) => `a/Übergabe (1)/${name}`) }],
        ['with backslashes', { 'a\\items\\': '', ...renameFiles(files, (name) => `a/${name}`.replaceAll('/', '\\')) }],
        ['with a leading ./', { './': '', ...renameFiles(files, (name) => `./${name}`) }],
        ['with Finder’s files', { ...files, 'items/.DS_Store': 'x', '__MACOSX/items/._001.jpg': 'x' }],
        ['with Finder’s files from a USB stick', { ...files, 'items/._001.jpg': APPLE_DOUBLE }],
        ['with Explorer’s files', { ...files, 'items/Thumbs.db': 'x', 'Desktop.ini': 'x' }],
        ['without its unsealed documents', { ...files, 'README.txt': null, SHA256SUMS: null, 'public-key.pem': null }],
    ])('is sealed %s', async (name, repackedFiles) => {
        expect(await checkEntries(buildEntries(repackedFiles))).toMatchObject({ verdict: 'sealed', problems: [] });
    });

    it('gives its note exactly as sealed', async () => {
        expect((await checkEntries(buildEntries(files))).items[2].text).toBe(NOTE);
    });

    it('is not sealed under a key that is not trusted', async () => {
        const result = await checkEntries(buildEntries(files), { trustedKeys: [] });

        expect(result).toMatchObject({ verdict: 'unverifiable', problems: [{ code: 'unknown-key' }] });
    });

    it('gets no verdict when a read fails', async () => {
        const read = () => Promise.reject(new Error('EIO'));

        await expect(checkWithEntry('items/001.jpg', { read })).rejects.toThrow('EIO');
    });
});

describe('a changed record', () => {
    const invalidUtf8Note = Buffer.from(Buffer.from(NOTE).toString('hex').replace('efbfbd', 'ff'), 'hex');

    it.each([
        ['an edited photo', { 'items/001.jpg': 'other photo' }, { code: 'item-changed', position: 0 }],
        ['a removed recording', { 'items/002.m4a': null }, { code: 'item-missing', position: 1 }],
        ['a removed note', { 'items/003.txt': null }, { code: 'item-missing', position: 2 }],
        [
            'a note without its byte order mark',
            { 'items/003.txt': NOTE.slice(1) },
            { code: 'item-changed', position: 2 },
        ],
        ['a note with invalid UTF-8', { 'items/003.txt': invalidUtf8Note }, { code: 'item-changed', position: 2 }],
        ['a swapped preview', { 'previews/001.jpg': 'other' }, { code: 'preview-changed', position: 0 }],
        ['a removed preview', { 'previews/001.jpg': null }, { code: 'preview-changed', position: 0 }],
        ['an edited title', { 'manifest.json': record.seal.manifest.replace('out', 'in') }, { code: 'seal-mismatch' }],
        ['a removed statement', { 'statement.json': null }, { code: 'link-mismatch' }],
        ['a removed signature', { 'statement.sig': null }, { code: 'bad-signature' }],
    ])('is tampered with %s', async (name, changes, expectedProblem) => {
        const result = await checkEntries(buildEntries({ ...files, ...changes }));

        expect(result).toMatchObject({ verdict: 'tampered', problems: [expectedProblem] });
    });

    it.each([
        'items/004.jpg',
        'items/001.JPG',
        'items/._004.jpg',
        'items/README.txt',
        'notThumbs.db',
        '__MACOSX/../items/004.jpg',
        'items/001.jpg',
        'items\\001.jpg',
        'manifest.json',
    ])('names a further entry %s as added', async (name) => {
        const result = await checkEntries([...buildEntries(files), ...buildEntries({ [name]: 'other photo' })]);

        expect(result).toMatchObject({ verdict: 'tampered', addedNames: [name] });
    });

    it('names a file beside the record’s folder as added', async () => {
        const entries = buildEntries({ ...renameFiles(files, (name) => `record/${name}`), 'extra.jpg': 'x' });

        expect(await checkEntries(entries)).toMatchObject({ verdict: 'tampered', addedNames: ['extra.jpg'] });
    });

    it('withholds a corrupt item and keeps the others', async () => {
        const { items } = await checkWithEntry('items/001.jpg', {
            read: () => Promise.reject(new CorruptEntryError()),
        });

        expect(items).toMatchObject([
            { problem: 'item-changed', entry: null, previewEntry: null },
            { problem: null, entry: { name: 'items/002.m4a' } },
            { problem: null, text: NOTE },
        ]);
    });

    it.each(['items/001.jpg', 'items/003.txt', 'manifest.json'])('does not unpack a huge %s', async (name) => {
        const result = await checkWithEntry(name, { bytes: 2 ** 40, read: () => expect.unreachable() });

        expect(result.verdict).toBe('tampered');
    });
});

describe('a loose file', () => {
    it.each([
        ['a recording', [{ item: { position: 1 }, variant: 'original' }]],
        ['preview first photo', [{ item: { position: 0 }, variant: 'preview' }]],
        ['something else', []],
    ])('holding "%s" is matched to its item, if any', async (content, expectedMatches) => {
        const { sealed } = await checkEntries(buildEntries(files));

        expect(findItemsByHash(sealed, hashText(content))).toMatchObject(expectedMatches);
    });
});
