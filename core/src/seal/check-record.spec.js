import { isDeepStrictEqual } from 'node:util';

import { buildFoundItems, sealTestRecord } from '@waxmark/test/support/sealed-record.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { checkRecord, HASH_MISSING, HASH_UNREADABLE, hashText, ITEM_KINDS } from '../index.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 60 };

const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });
const timeArbitrary = fc
    .date({ min: new Date('2020-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
const itemArbitrary = fc
    .record({
        kind: fc.constantFrom(...ITEM_KINDS),
        content: textArbitrary,
        capturedAt: fc.option(timeArbitrary, { freq: 2 }),
    })
    .map((item) => (item.kind === 'note' ? { ...item, capturedAt: null } : item));
const recordArbitrary = fc.record({
    title: textArbitrary,
    items: fc.array(itemArbitrary, { minLength: 1, maxLength: 12 }),
});

function buildCheckInput(record) {
    const sealedRecord = sealTestRecord(record);
    const found = { title: record.title, sealHash: sealedRecord.sealHash, items: buildFoundItems(sealedRecord.items) };
    return { slug: sealedRecord.slug, seal: sealedRecord.seal, trustedKeys: sealedRecord.trustedKeys, found };
}

function replaceCharacter(text, seed) {
    const index = seed % text.length;
    return text.slice(0, index) + (text[index] === '0' ? '1' : '0') + text.slice(index + 1);
}

/** Each mutation changes `input` in place. `row` is one of its rows, and `seed` is an arbitrary integer. */
const MUTATIONS = {
    'a character of the title': ({ found }, row, seed) => (found.title = replaceCharacter(found.title, seed)),
    'the title, by a trailing space': ({ found }) => (found.title += ' '),
    'a digit of the stored fingerprint': ({ found }, row, seed) =>
        (found.sealHash = replaceCharacter(found.sealHash, seed)),
    'a character of the manifest': ({ seal }, row, seed) => (seal.manifest = replaceCharacter(seal.manifest, seed)),
    'a character of the statement': ({ seal }, row, seed) => (seal.statement = replaceCharacter(seal.statement, seed)),
    'a digit of the signature': ({ seal }, row, seed) => (seal.signature = replaceCharacter(seal.signature, seed)),
    'a character of the link': (input, row, seed) => (input.slug = replaceCharacter(input.slug, seed)),
    'a file': (input, row) => (row.computedHash = hashText(row.computedHash)),
    'a stored hash': (input, row) => (row.contentHash = hashText(row.contentHash)),
    'a file and its stored hash': (input, row) => (row.contentHash = row.computedHash = hashText(row.contentHash)),
    'the presence of a file': (input, row) => (row.computedHash = HASH_MISSING),
    'a preview': (input, row) => (row.computedPreviewHash &&= hashText(row.computedPreviewHash)),
    'the presence of a preview': (input, row) => (row.computedPreviewHash &&= HASH_MISSING),
    'a kind': (input, row, seed) => (row.kind = ITEM_KINDS[seed % ITEM_KINDS.length]),
    'a label': (input, row) => (row.origin = row.origin === 'live' ? 'attached' : 'live'),
    'a capture time': (input, row, seed) => (row.serverCapturedAt = new Date(seed).toISOString()),
    'a position': (input, row, seed) => (row.position = seed % 15),
    'the order': ({ found }, row) => ([row.position, found.items[0].position] = [0, row.position]),
    'the rows, by removing one': ({ found }, row) => found.items.splice(row.position, 1),
    'the rows, by adding one': ({ found }, row, seed) => found.items.push({ ...row, position: seed % 15 }),
};

describe('checkRecord, on generated records', () => {
    it('reports an untouched record as sealed, in whatever order its rows are read', () => {
        const property = fc.property(recordArbitrary, fc.nat(), (record, rotation) => {
            const input = buildCheckInput(record);
            const rows = input.found.items;
            rows.push(...rows.splice(0, rotation % rows.length).reverse());

            expect(checkRecord(input)).toMatchObject({ verdict: 'sealed', problems: [] });
        });
        fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
    });

    it.each(Object.entries(MUTATIONS))('catches a change to %s', (name, applyMutation) => {
        const property = fc.property(recordArbitrary, fc.nat(), fc.nat(), (record, rowIndex, seed) => {
            const original = buildCheckInput(record);
            const input = structuredClone(original);
            applyMutation(input, input.found.items[rowIndex % record.items.length], seed);
            fc.pre(!isDeepStrictEqual(input, original));

            expect(checkRecord(input).verdict).toBe('tampered');
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('reports no problem for the sealed row when an added row at its position is read first', () => {
        const property = fc.property(recordArbitrary, (record) => {
            const input = buildCheckInput(record);
            input.found.items.unshift({ ...input.found.items[0], computedHash: HASH_MISSING });

            expect(checkRecord(input).problems).toEqual([{ code: 'item-added', position: 0 }]);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    it('calls a record with an unreadable file unverifiable', () => {
        const property = fc.property(recordArbitrary, fc.nat(), (record, rowIndex) => {
            const input = buildCheckInput(record);
            input.found.items[rowIndex % record.items.length].computedHash = HASH_UNREADABLE;

            expect(checkRecord(input).verdict).toBe('unverifiable');
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    it.each(['manifest', 'statement', 'signature'])(
        'gives a verdict whatever value replaces the %s',
        (documentName) => {
            const property = fc.property(recordArbitrary, fc.oneof(fc.anything(), fc.json()), (record, value) => {
                const input = buildCheckInput(record);
                input.seal[documentName] = value;

                expect(checkRecord(input).verdict).toBe('tampered');
            });
            fc.assert(property, PROPERTY_OPTIONS);
        },
    );
});
