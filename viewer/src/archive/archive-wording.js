// Statements shared by the offline verifier and the terminal verifier.
import { KIND_NAMES } from '@waxmark/core';

export const WRONG_LINK_ADVICE = 'Make sure that this is the link that belongs to this ZIP.';

export const NO_MATCH_TEXT =
    'This file is not in the record. A copy that was resized or saved again, as messengers do, no longer matches.';

/** `match` is an element of the result of findItemsByHash. */
export function describeMatch({ item, variant }) {
    const role = variant === 'original' ? `original ${KIND_NAMES[item.kind].toLowerCase()}` : 'preview picture';
    return `This file is item ${item.position + 1}: the ${role}, exactly as sealed.`;
}
