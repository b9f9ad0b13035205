// Each input's rules, declared once for the app's forms and the server's validation. This is a separate entry point
// so that the viewer's bundle does not include zod.
import { z } from 'zod';

import { countCodePoints, TEXT_LIMITS } from './limits.js';
import { HEX_256_PATTERN } from './seal/check-documents.js';

// With the `u` flag, this range matches only surrogates that are not part of a pair.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

// Zero-width and directional marks, which contact cards and messengers add to copied text.
const INVISIBLE_MARKS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** A string that PostgreSQL can store and UTF-8 can encode. `label` is the subject of the error messages. */
export function createTextSchema(label) {
    return z
        .string(`${label} is missing.`)
        .refine(
            (text) => !text.includes('\0') && !LONE_SURROGATE.test(text),
            `${label} has a character that can’t be saved. Remove it and try again.`,
        );
}

function limitLength(schema, label, { min, max }) {
    const tooShortMessage = min === 1 ? `${label} can’t be empty.` : `${label} needs at least ${min} characters.`;
    return schema
        .refine((text) => countCodePoints(text) >= min, tooShortMessage)
        .refine(
            (text) => countCodePoints(text) <= max,
            `${label} can have up to ${max.toLocaleString('en')} characters.`,
        );
}

function normalizeIdentifier(text) {
    return text.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim();
}

const trimmedTitleSchema = createTextSchema('The title').trim();
export const titleSchema = limitLength(trimmedTitleSchema, 'The title', TEXT_LIMITS.title);
export const draftTitleSchema = limitLength(trimmedTitleSchema, 'The title', { ...TEXT_LIMITS.title, min: 0 });

/** A note is sealed exactly as typed: it is neither trimmed nor normalized. */
export const noteSchema = limitLength(
    createTextSchema('The note').refine((text) => text.trim() !== '', 'The note can’t be empty.'),
    'The note',
    TEXT_LIMITS.note,
);

export const displayNameSchema = limitLength(
    createTextSchema('Your name').trim(),
    'Your name',
    TEXT_LIMITS.displayName,
);

// NFC, so that a password matches whichever way a keyboard composes its accents.
const passwordSchema = createTextSchema('The password').normalize('NFC');
export const linkPasswordSchema = limitLength(passwordSchema, 'The password', TEXT_LIMITS.linkPassword);
const accountPasswordSchema = limitLength(passwordSchema, 'The password', TEXT_LIMITS.accountPassword);

/** A password to compare with a stored hash. A short one is a wrong password, not invalid input. */
const passwordAttemptSchema = z.string('Enter your password.').min(1, 'Enter your password.').normalize('NFC');

const EMAIL_MESSAGE = 'Enter an e-mail address like you@example.com.';
export const emailSchema = z
    .string(EMAIL_MESSAGE)
    .max(254, EMAIL_MESSAGE)
    .overwrite((text) => normalizeIdentifier(text).replaceAll('’', "'"))
    .toLowerCase()
    .refine((text) => !/[\u0080-\uFFFF]/.test(text), 'Enter an address whose letters are all a to z, with no accents.')
    .regex(z.regexes.html5Email, EMAIL_MESSAGE)
    .regex(/@.+\..+/, EMAIL_MESSAGE);

/** Number pads in Arabic and Persian type their own digits. Both Unicode ranges start at a multiple of 16. */
function convertArabicDigits(text) {
    return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16);
}

const CODE_MESSAGE = 'Enter the six digits from the e-mail.';
export const mailCodeSchema = z
    .string(CODE_MESSAGE)
    .overwrite((text) => convertArabicDigits(normalizeIdentifier(text)).replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, CODE_MESSAGE);

export const hashSchema = z.string().toLowerCase().regex(HEX_256_PATTERN, 'A hash must be 64 hexadecimal digits.');

export const loginSchema = z.object({ email: emailSchema, password: passwordAttemptSchema });
export const registrationSchema = z.object({
    email: emailSchema,
    password: accountPasswordSchema,
    displayName: displayNameSchema.optional(),
});
export const forgotPasswordSchema = z.object({ email: emailSchema });
export const codeConfirmationSchema = z.object({
    email: emailSchema,
    code: mailCodeSchema,
    password: accountPasswordSchema,
});
