import { formatBytes, formatDurationInWords } from './format.js';
import { MEGABYTE } from './units.js';

/** `maxUnpublishedBytes` caps the total size of one account's draft items. */
export const LIMITS = {
    free: {
        maxItems: 20,
        maxVoiceSec: 60,
        maxVideoSec: 0,
        maxBytesPerItem: 15 * MEGABYTE,
        maxUnpublishedBytes: 5 * 1024 * MEGABYTE,
        linkDays: 90,
    },
    pro: {
        maxItems: 100,
        maxVoiceSec: 600,
        maxVideoSec: 600,
        maxBytesPerItem: 500 * MEGABYTE,
        maxUnpublishedBytes: 100 * 1024 * MEGABYTE,
        linkDays: 365,
    },
};

/** Inclusive bounds on text inputs, in code points. */
export const TEXT_LIMITS = {
    title: { min: 1, max: 80 },
    note: { min: 1, max: 10_000 },
    linkPassword: { min: 4, max: 64 },
    accountPassword: { min: 8, max: 128 },
    displayName: { min: 0, max: 80 },
};

export const MAX_PHOTO_PIXELS = 250_000_000;

export const VIDEO_NEEDS_PRO_MESSAGE = 'Video needs Pro.';

/** Encoders flush after the stop signal, so a recording stopped at the limit can be slightly longer. */
const DURATION_TOLERANCE_SEC = 2;

export function countCodePoints(text) {
    return Array.from(text).length;
}

/** Returns the longest permitted recording of `kind` (`voice` or `video`) in seconds. */
export function getMaxDurationSec(kind, tier) {
    return kind === 'video' ? LIMITS[tier].maxVideoSec : LIMITS[tier].maxVoiceSec;
}

/** Returns `{ code, message }` for the first limit of `tier` that the item exceeds, or null. Unknown values pass. */
export function findItemViolation({ kind, bytes, durationSec }, tier) {
    const limits = LIMITS[tier];
    if (kind === 'video' && limits.maxVideoSec === 0) {
        return { code: 'pro-required', message: VIDEO_NEEDS_PRO_MESSAGE };
    }
    if (bytes > limits.maxBytesPerItem) {
        return { code: 'too-large', message: describeSizeLimit(tier) };
    }
    if (durationSec > getMaxDurationSec(kind, tier) + DURATION_TOLERANCE_SEC) {
        return { code: 'too-long', message: describeDurationLimit(kind, tier) };
    }
    return null;
}

/** Returns `{ code, message }` if a record with `itemCount` items exceeds the limit of `tier`, or null. */
export function findItemCountViolation(itemCount, tier) {
    const { maxItems } = LIMITS[tier];
    return itemCount > maxItems
        ? { code: 'too-many-items', message: `A record on your plan holds up to ${maxItems} items.` }
        : null;
}

/** Returns `{ code, message }` naming what to remove before the ordered `items` fit `tier`, or null. */
export function findDraftViolation(items, tier) {
    for (const [index, item] of items.entries()) {
        const violation = findItemViolation(item, tier);
        if (violation) {
            return { code: violation.code, message: `Remove item ${index + 1} to publish. ${violation.message}` };
        }
    }
    const violation = findItemCountViolation(items.length, tier);
    const excessCount = items.length - LIMITS[tier].maxItems;
    return violation && { code: violation.code, message: `${violation.message} Remove ${excessCount} to publish.` };
}

export function describeSizeLimit(tier) {
    return `This file is over your plan’s limit of ${formatBytes(LIMITS[tier].maxBytesPerItem)} an item.`;
}

export function describeDurationLimit(kind, tier) {
    return `This recording is over your plan’s limit of ${formatDurationInWords(getMaxDurationSec(kind, tier))}.`;
}
