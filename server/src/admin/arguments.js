import { parseLink, SLUG_PATTERN } from '@waxmark/core';
import { emailSchema } from '@waxmark/core/inputs';
import { InvalidArgumentError } from 'commander';

import { idSchema } from '../http/validation.js';

const MAX_DAY_COUNT = 36_500;

export function parseEmail(text) {
    const { data: email, error } = emailSchema.safeParse(text);
    if (error) {
        throw new InvalidArgumentError(error.issues[0].message);
    }
    return email;
}

export function parseDayCount(text) {
    const dayCount = Number(text);
    if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_DAY_COUNT) {
        throw new InvalidArgumentError(`Expected a whole number from 1 to ${MAX_DAY_COUNT}.`);
    }
    return dayCount;
}

/** Returns `{ id }` for a record's id, or `{ slug }` for its link or slug. */
export function parseRecordReference(text) {
    const { data: id } = idSchema.safeParse(text.trim());
    if (id) {
        return { id };
    }
    const slug = parseLink(text)?.slug ?? text.trim();
    if (!SLUG_PATTERN.test(slug)) {
        throw new InvalidArgumentError('Expected a record’s link, or its id as `check` prints it.');
    }
    return { slug };
}
