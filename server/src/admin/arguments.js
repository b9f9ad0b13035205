import { parseLink, SLUG_PATTERN } from '@waxmark/core';
import { emailSchema } from '@waxmark/core/inputs';
import { InvalidArgumentError } from 'commander';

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

export function parseSlug(text) {
    const slug = parseLink(text)?.slug ?? text.trim();
    if (!SLUG_PATTERN.test(slug)) {
        throw new InvalidArgumentError('Expected a record’s link, which ends in /v/ and 22 letters or digits.');
    }
    return slug;
}
