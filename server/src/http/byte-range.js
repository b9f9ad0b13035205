const SINGLE_RANGE_PATTERN = /^bytes=\s*(?:(?<first>\d+)-(?<last>\d+)?|-(?<suffixLength>\d+))\s*$/i;

export const UNSATISFIABLE_RANGE = Symbol('unsatisfiableRange');

/**
 * Parses a Range `header` for a body of `size` bytes, per RFC 9110, section 14. Returns an inclusive `{ start, end }`,
 * UNSATISFIABLE_RANGE, or null if the header is to be ignored: absent, invalid, or a list of several ranges.
 *
 * Express's `request.range` is not used, because it refuses a suffix that is longer than the body.
 */
export function parseByteRange(header, size) {
    const match = SINGLE_RANGE_PATTERN.exec(header ?? '');
    if (!match) {
        return null;
    }
    const { first, last = Infinity, suffixLength } = match.groups;
    const start = first === undefined ? Math.max(size - Number(suffixLength), 0) : Number(first);
    if (start > Number(last)) {
        return null;
    }
    return start < size ? { start, end: Math.min(Number(last), size - 1) } : UNSATISFIABLE_RANGE;
}
