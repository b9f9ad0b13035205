import { describe, expect, it } from 'vitest';

import { emailSchema, linkPasswordSchema, mailCodeSchema, noteSchema, titleSchema } from './inputs.js';

describe('titles', () => {
    it('counts an emoji as one character', () => {
        expect(titleSchema.safeParse('📦'.repeat(80)).success).toBe(true);
    });

    it('names the limit when it is too long', () => {
        expect(titleSchema.safeParse('x'.repeat(81)).error.issues[0].message).toBe(
            'The title can have up to 80 characters.',
        );
    });

    it('is trimmed', () => {
        expect(titleSchema.parse('\u00A0 Flat 4B \n')).toBe('Flat 4B');
    });

    it.each(['a\0b', 'a\uD83Db', '   '])('refuses %j', (title) => {
        expect(titleSchema.safeParse(title).success).toBe(false);
    });
});

describe('notes', () => {
    it('stays exactly as typed', () => {
        expect(noteSchema.parse(' Cafe\u0301\r\n')).toBe(' Cafe\u0301\r\n');
    });

    it('names the limit when it is too long', () => {
        expect(noteSchema.safeParse('x'.repeat(10_001)).error.issues[0].message).toContain('10,000');
    });
});

describe('credentials', () => {
    it.each([' Tenant@Example.com ', '\u200Etenant@example.com\u00A0', 'tenant＠example.com'])(
        'reads the address %j',
        (email) => {
            expect(emailSchema.parse(email)).toBe('tenant@example.com');
        },
    );

    it.each(['tenant', 'tenant@example', 'a@example.com\r\nBcc: b@example.com'])('refuses the address %j', (email) => {
        expect(emailSchema.safeParse(email).success).toBe(false);
    });

    it('reads a curly apostrophe in an address as a straight one', () => {
        expect(emailSchema.parse('O’Brien@example.com')).toBe("o'brien@example.com");
    });

    it.each(['jörg@example.com', 'jo@müller.example'])('names the letters as the cause of refusing %j', (email) => {
        expect(emailSchema.safeParse(email).error.issues[0].message).toContain('a to z');
    });

    it.each(['012 345', '012-345\n', '０１２３４５', '٠١٢٣٤٥', '۰۱۲۳۴۵'])('reads the code %j', (code) => {
        expect(mailCodeSchema.parse(code)).toBe('012345');
    });

    it('composes the accents of a link password', () => {
        expect(linkPasswordSchema.parse('cafe\u0301')).toBe('caf\u00E9');
    });
});
