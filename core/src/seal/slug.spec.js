import { describe, expect, it } from 'vitest';

import { parseLink } from './slug.js';

const SLUG = '67dI7t0HUbWgxCZvktgSUj';

describe('parseLink', () => {
    it.each([
        ['as shared', `https://waxmark.example/v/${SLUG}`],
        ['inside a sentence', `Here it is (https://waxmark.example/v/${SLUG}).\n`],
        ['with tracking parameters', `https://waxmark.example/v/${SLUG}/?utm_source=mail#top`],
        ['without its scheme', `waxmark.example/v/${SLUG}`],
        ['capitalized by a keyboard', `Https://Waxmark.example/v/${SLUG}`],
        ['with invisible marks', `\u200Ehttps://waxmark.example/v/\u200B${SLUG}`],
    ])('reads a link %s', (name, text) => {
        expect(parseLink(text)).toEqual({ origin: 'https://waxmark.example', slug: SLUG });
    });

    it('keeps the scheme and port of a local server', () => {
        expect(parseLink(`http://[::1]:3000/v/${SLUG}`).origin).toBe('http://[::1]:3000');
    });

    it.each([SLUG.slice(1), `${SLUG}0`])('refuses the slug %s, which has the wrong length', (slug) => {
        expect(parseLink(`https://waxmark.example/v/${slug}`)).toBeNull();
    });
});
