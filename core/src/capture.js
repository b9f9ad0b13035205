import { MINUTE_MS, SECOND_MS } from './units.js';

export const CAPTURE_KINDS = ['photo', 'video', 'voice'];
export const ITEM_KINDS = [...CAPTURE_KINDS, 'note'];

/** The time after `issuedAt` within which a ticket can be claimed. */
export const TICKET_LIFETIME_MS = 10 * MINUTE_MS;

/** The longest time between the app's request for a ticket and the start of the capture that uses it. */
export const TICKET_FRESHNESS_MS = 15 * SECOND_MS;

/**
 * Returns the reason why `ticket` (null if it does not exist) cannot make a new item live, or null if it can.
 * `claimedAt` and `ticket.issuedAt` are Dates from the server's clock.
 */
export function findClaimDowngradeReason({ ticket, ownerId, kind, claimedAt }) {
    // Another owner's ticket is reported as unknown, so that the reply does not reveal that it exists.
    if (!ticket || ticket.ownerId !== ownerId) {
        return 'ticket-unknown';
    }
    if (ticket.usedByItemId) {
        return 'ticket-used';
    }
    if (ticket.kind !== kind) {
        return 'ticket-wrong-kind';
    }
    return claimedAt - ticket.issuedAt > TICKET_LIFETIME_MS ? 'ticket-expired' : null;
}

/**
 * Returns `hash-late` if a live item's hash arrived more than 10 minutes plus `durationSec` after
 * `serverCapturedAt`, or null. Both times are Dates. `durationSec` is measured from the file, and null for a photo.
 */
export function findHashDowngradeReason({ serverCapturedAt, hashReceivedAt, durationSec }) {
    const windowMs = TICKET_LIFETIME_MS + (durationSec ?? 0) * SECOND_MS;
    return hashReceivedAt - serverCapturedAt > windowMs ? 'hash-late' : null;
}
