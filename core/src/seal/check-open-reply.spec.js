import { sealTestRecord } from '@waxmark/test/support/sealed-record.js';
import { describe, expect, it } from 'vitest';

import { applyItemHashes, checkOpenReply, hashText } from '../index.js';

const record = sealTestRecord({
    title: 'Pallet 4471',
    items: [
        { kind: 'photo', content: 'pallet', capturedAt: '2027-01-07T14:02:11.000Z' },
        { kind: 'note', content: 'Left at door 3.' },
    ],
});
const photoReply = { position: 0, text: null, url: '/original', previewUrl: '/preview' };
const noteReply = { position: 1, text: 'Left at door 3.', url: null, previewUrl: null };

function checkReply(overrides, trustedKeys = record.trustedKeys) {
    const reply = { verdict: 'sealed', problems: [], seal: record.seal, items: [photoReply, noteReply], ...overrides };
    return checkOpenReply({ slug: record.slug, reply, trustedKeys });
}

describe('checkOpenReply', () => {
    it('accepts an unmodified reply', () => {
        expect(checkReply({})).toMatchObject({ verdict: 'sealed', problems: [], items: [photoReply, noteReply] });
    });

    it('takes labels from the sealed documents, not from the reply', () => {
        const { items } = checkReply({ items: [photoReply, { ...noteReply, origin: 'live' }] });

        expect(items.map((item) => item.origin)).toEqual(['live', 'attached']);
    });

    it('withholds a note that was swapped in transit', () => {
        const result = checkReply({ items: [photoReply, { ...noteReply, text: 'Left at door 4.' }] });

        expect(result.verdict).toBe('tampered');
        expect(result.items[1]).toMatchObject({ problem: 'item-changed', text: null });
    });

    it('reports a position left out of a sealed reply', () => {
        expect(checkReply({ items: [noteReply] }).problems).toEqual([{ code: 'item-missing', position: 0 }]);
    });

    it('reports a preview left out of a sealed reply', () => {
        const { problems } = checkReply({ items: [{ ...photoReply, previewUrl: null }, noteReply] });

        expect(problems).toEqual([{ code: 'preview-changed', position: 0 }]);
    });

    it('shows nothing of another record’s reply', () => {
        const { seal } = sealTestRecord({ title: 'Other', items: [{ kind: 'note', content: 'Other' }] });

        expect(checkReply({ seal })).toEqual({
            verdict: 'tampered',
            problems: [{ code: 'link-mismatch' }],
            sealed: null,
            items: [],
        });
    });

    it('keeps the server’s worse verdict', () => {
        expect(checkReply({ verdict: 'tampered', problems: [{ code: 'title-changed' }] }).verdict).toBe('tampered');
    });

    it('does not call a file that the server could not read tampered', () => {
        const result = checkReply({
            verdict: 'unverifiable',
            problems: [{ code: 'unreadable', position: 0 }],
            items: [noteReply],
        });

        expect(result.verdict).toBe('unverifiable');
    });

    it('keeps the server’s verdict when its problems are less severe', () => {
        const result = checkReply({ verdict: 'tampered', problems: [{ code: 'unreadable', position: 0 }] });

        expect(result.verdict).toBe('tampered');
    });

    it('withholds every item that the server reports as changed', () => {
        const problems = [0, 1].map((position) => ({ code: 'item-changed', position }));

        expect(checkReply({ verdict: 'tampered', problems }).items).toMatchObject([
            { problem: 'item-changed', url: null },
            { problem: 'item-changed', text: null },
        ]);
    });

    it('does not accept a file address in place of a note', () => {
        const { problems } = checkReply({ items: [photoReply, { ...photoReply, position: 1 }] });

        expect(problems).toEqual([{ code: 'item-missing', position: 1 }]);
    });

    it('drops text that the reply adds to a photo', () => {
        const result = checkReply({ items: [{ ...photoReply, text: 'Forged caption' }, noteReply] });

        expect(result.items[0]).toMatchObject({ problem: null, text: null });
    });

    it('shows nothing under a key that is not trusted', () => {
        expect(checkReply({}, [])).toMatchObject({ verdict: 'unverifiable', sealed: null, items: [] });
    });

    it.each([null, '', { status: 'maintenance' }, { verdict: 'blocked' }])(
        'is unverifiable for the body %j, which is not a reply',
        (reply) => {
            expect(checkOpenReply({ ...record, reply }).verdict).toBe('unverifiable');
        },
    );
});

describe('applyItemHashes', () => {
    it('stays sealed when an original matches', () => {
        expect(applyItemHashes(checkReply({}), 0, { computedHash: hashText('pallet') }).verdict).toBe('sealed');
    });

    it('withholds a photo whose preview differs', () => {
        const result = applyItemHashes(checkReply({}), 0, { computedPreviewHash: hashText('other') });

        expect(result.verdict).toBe('tampered');
        expect(result.items[0]).toMatchObject({ problem: 'preview-changed', url: null, previewUrl: null });
    });
});
