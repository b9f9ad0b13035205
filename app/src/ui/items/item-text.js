import { formatDuration, formatUtcDateTime, KIND_NAMES, ORIGIN_LABELS } from '@waxmark/core';

// Matches by code point, so that the excerpt never ends in half of a surrogate pair.
const EXCERPT_PATTERN = /^.{0,140}/u;

/** The origin `pending` is a capture whose ticket the server has not confirmed yet. It has neither label. */
export function describeOrigin(origin) {
    return origin === 'pending' ? 'Confirming time…' : ORIGIN_LABELS[origin];
}

/** Examples: `Photo`, `Voice note 0:42`. */
export function describeKind({ kind, durationSec }) {
    return durationSec ? `${KIND_NAMES[kind]} ${formatDuration(durationSec)}` : KIND_NAMES[kind];
}

/** Returns the server time of a live item, and null for any other item. */
export function describeCaptureTime({ origin, serverCapturedAt }) {
    return origin === 'live' ? formatUtcDateTime(serverCapturedAt) : null;
}

/** Returns the start of a note on one line, and null for any other item. */
export function getNoteExcerpt({ text }) {
    return text ? text.trim().replace(/\s+/g, ' ').match(EXCERPT_PATTERN)[0] : null;
}
