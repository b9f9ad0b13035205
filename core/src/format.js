import { MEGABYTE } from './units.js';

// Intl's month abbreviations differ between engines ("Sep", "Sept"), and a sealed time must read the same everywhere.
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Example: `7 Jan 2027`. */
export function formatUtcDate(time) {
    const date = new Date(time);
    return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** Example: `14:02:11 UTC`. */
export function formatUtcTime(time) {
    return `${new Date(time).toISOString().slice(11, 19)} UTC`;
}

/** Example: `7 Jan 2027, 14:02:11 UTC`. */
export function formatUtcDateTime(time) {
    return `${formatUtcDate(time)}, ${formatUtcTime(time)}`;
}

/** Example: `9f2c 41d7 e08b`. */
export function formatShortFingerprint(sealHash) {
    return `${sealHash.slice(0, 4)} ${sealHash.slice(4, 8)} ${sealHash.slice(8, 12)}`;
}

/** Example: `0:42`. */
export function formatDuration(durationSec) {
    const wholeSeconds = Math.max(0, Math.round(durationSec));
    return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Examples: `60 seconds`, `10 minutes`. */
export function formatDurationInWords(durationSec) {
    return durationSec > 60 ? formatCount(durationSec / 60, 'minute') : formatCount(durationSec, 'second');
}

/** Examples: `12 KB`, `3.4 MB`, `5 GB`. */
export function formatBytes(byteCount) {
    if (byteCount < MEGABYTE) {
        return `${Math.ceil(byteCount / 1024)} KB`;
    }
    const megabytes = byteCount / MEGABYTE;
    return megabytes < 1024 ? `${Number(megabytes.toFixed(1))} MB` : `${Number((megabytes / 1024).toFixed(1))} GB`;
}

/** Examples: `1 item`, `3 items`. */
export function formatCount(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
