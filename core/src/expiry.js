import { LIMITS } from './limits.js';
import { DAY_MS, HOUR_MS } from './units.js';

export const EXPIRY_REMINDER_MS = 7 * DAY_MS;

/** How long the media and download URLs in an open's reply are valid. */
export const MEDIA_URL_LIFETIME_MS = HOUR_MS;

/**
 * Returns the Date at which a link expires, or null if it is permanent. `startsAt` is the time of publishing, of an
 * upgrade, or of a downgrade.
 */
export function computeLinkExpiry({ tier, permanent = false, startsAt }) {
    return permanent ? null : new Date(startsAt.getTime() + LIMITS[tier].linkDays * DAY_MS);
}

/** Returns whether `expiresAt` (a Date, an ISO string, or null for never) has been reached at `now`. */
export function hasExpired(expiresAt, now) {
    return expiresAt !== null && new Date(expiresAt) <= now;
}

/** Returns the record's status at `now`. The stored status lags until the expiry job has run. */
export function getRecordStatus({ status, expiresAt }, now) {
    return status === 'published' && hasExpired(expiresAt, now) ? 'expired' : status;
}
