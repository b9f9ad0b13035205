import { randomBytes } from 'node:crypto';

import { DISCLAIMER, formatUtcDateTime, hashText, MEGABYTE } from '@waxmark/core';
import { downloadExport } from '@waxmark/test/support/downloads.js';
import { readMediaFixture } from '@waxmark/test/support/media-fixtures.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';

describe('the PDF report', () => {
    const server = useTestServer();

    async function createReport(tier, recordOptions) {
        const owner = await server.createUser(tier);
        const record = await owner.publishRecord(recordOptions);
        const pdf = await downloadExport(owner, record.id, 'pdf');
        const { text: pages } = await extractText(pdf.slice());
        return { record, pdf, pages, text: pages.join('\n') };
    }

    it('states the seal’s facts on its first page', async () => {
        const { record, pages } = await createReport('free');
        const { statement } = (await server.anonymous.openLink(record.slug)).body.seal;
        const facts = [
            record.title,
            record.url,
            record.sealHash,
            hashText(statement),
            JSON.parse(statement).publicKey,
            formatUtcDateTime(record.sealedAt),
            'not itself sealed',
        ];

        expect(facts.filter((fact) => !pages[0].includes(fact))).toEqual([]);
    });

    it('gives a time to a live item and none to an attached one', async () => {
        const { record, text } = await createReport('free', { items: [{ isLive: true }, {}] });

        expect(text).toContain(`1 CAPTURED LIVE ${formatUtcDateTime(record.items[0].serverCapturedAt)}`);
        expect(text).toContain('2 Attached No claim about when it was made');
    });

    it('lists voice and video with their hashes', async () => {
        const { record, text } = await createReport('pro', {
            items: [
                { kind: 'voice', content: readMediaFixture('voice-63s.m4a') },
                { kind: 'video', content: readMediaFixture('video.mp4') },
            ],
        });

        expect(text).toMatch(
            new RegExp(`Voice note · 1:03.+${record.items[0].contentHash}.+Video.+${record.items[1].contentHash}`, 's'),
        );
    });

    it('prints a long note in full', async () => {
        const words = Array.from({ length: 1100 }, (value, index) => `word${index}`);

        const { text } = await createReport('free', { items: [{ text: words.join(' ') }] });

        expect(text.match(/word\d+/g)).toEqual(words);
    });

    it('has the page number and the disclaimer on every page', async () => {
        const { pages } = await createReport('free', { items: [{ text: 'Line\n'.repeat(100) }] });

        expect(pages).toEqual(
            [1, 2, 3, 4].map((number) => expect.stringMatching(new RegExp(`${DISCLAIMER}.+Page ${number} of 4`, 's'))),
        );
    });

    it('prints Latin, Greek and Cyrillic in titles and notes', async () => {
        const sample = 'Łódź Việt Παράδοση Квартира';

        const { pages } = await createReport('free', { title: sample, items: [{ text: sample }] });

        expect(pages).toEqual([expect.stringContaining(sample), expect.stringContaining(sample)]);
    });

    it('prints what was typed, where the font would substitute arrows and multiplication signs', async () => {
        // A glyph is extracted as the text of its first use, so the real symbols come first.
        const sample = '→ × Serial 12x34 -> hall';

        const { pages } = await createReport('free', { title: `Д ${sample}`, items: [{ text: sample }] });

        expect(pages).toEqual([expect.stringContaining(sample), expect.stringContaining(sample)]);
    });

    it.each([
        ['line breaks', 'a\n'.repeat(39) + 'z'],
        ['unprintable characters', '📦'.repeat(80)],
    ])('keeps the summary on one page under a title full of %s', async (name, title) => {
        const { pages } = await createReport('free', { title, items: [{ text: 'Note' }] });

        expect(pages).toHaveLength(2);
    });

    it('marks each character that it cannot print', async () => {
        const { text } = await createReport('free', { items: [{ text: 'Box 📦 水 \u202E42' }] });

        expect(text).toContain('Box [U+1F4E6] [U+6C34] [U+202E]42');
    });

    it.each([
        ['free', true],
        ['pro', false],
    ])('on %s, carries the Waxmark name: %s', async (tier, isBranded) => {
        const { text, pdf } = await createReport(tier);

        expect(/waxmark/i.test(text + Buffer.from(pdf))).toBe(isBranded);
    });

    it('stays under 20 MB with 100 photos that compress badly', async () => {
        const raw = { width: 900, height: 700, channels: 3 };
        const content = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
            .jpeg()
            .toBuffer();

        const { pdf, text } = await createReport('pro', { items: Array(100).fill({ content }) });

        expect(content.length * 100).toBeGreaterThan(30 * MEGABYTE);
        expect(text).toContain('100 Attached');
        expect(pdf.length).toBeLessThan(20_000_000);
    });
});
