import { hashText } from '../hashing.js';

const SLUG_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SLUG_BASE = BigInt(SLUG_ALPHABET.length);
const SLUG_LENGTH = 22;

export const SLUG_PATTERN = /^[0-9A-Za-z]{22}$/;

// Unanchored, because a pasted link often comes with a sentence, brackets or tracking parameters around it.
const LINK_PATTERN =
    /(?:(https?):\/\/)?([\p{L}\p{N}.-]+(?::\d+)?|\[[0-9a-f:]+\](?::\d+)?)\/v\/([0-9A-Za-z]{22})(?![0-9A-Za-z])/iu;
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Returns the 22 least significant base-62 digits of the SHA-256 of `statement`. */
export function deriveSlug(statement) {
    let remainder = BigInt(`0x${hashText(statement)}`);
    let slug = '';
    while (slug.length < SLUG_LENGTH) {
        slug = SLUG_ALPHABET[Number(remainder % SLUG_BASE)] + slug;
        remainder /= SLUG_BASE;
    }
    return slug;
}

export function buildLink(origin, slug) {
    return `${origin}/v/${slug}`;
}

/** Returns `{ origin, slug }` of the first record link in `text`, or null. The scheme defaults to https. */
export function parseLink(text) {
    const match = LINK_PATTERN.exec(text.replace(FORMAT_CHARACTERS, ''));
    if (!match) {
        return null;
    }
    const [, scheme = 'https', host, slug] = match;
    return { origin: `${scheme}://${host}`.toLowerCase(), slug };
}
