import { MINUTE_MS, SECOND_MS, TICKET_LIFETIME_MS } from '@waxmark/core';

/** A claim or a hash must get through if the server was reachable for this much of its 10 minutes. */
const SUFFICIENT_CONNECTION_MS = 2 * MINUTE_MS;

function hadSufficientConnection({ connectedPeriods }, startMs) {
    const endMs = startMs + TICKET_LIFETIME_MS;
    const connectedMs = connectedPeriods
        .map((period) => Math.max(0, Math.min(period.endMs, endMs) - Math.max(period.startMs, startMs)))
        .reduce((totalMs, overlapMs) => totalMs + overlapMs, 0);
    return connectedMs >= SUFFICIENT_CONNECTION_MS;
}

function findLabelViolation(owner, { capture }, item) {
    if (item.origin === 'live') {
        return item.serverCapturedAt.toISOString() === capture?.ticket.issuedAt ? null : 'wrong time';
    }
    if (!capture) {
        return null;
    }
    const startedAtMs = capture.ticket.requestedAtMs;
    const stoppedAtMs = startedAtMs + capture.durationSec * SECOND_MS;
    if (hadSufficientConnection(owner, startedAtMs) && hadSufficientConnection(owner, stoppedAtMs)) {
        return 'downgraded without need';
    }
    return ['ticket-expired', 'hash-late'].includes(item.downgradeReason) ? null : 'downgraded for the wrong reason';
}

/** Returns the ways in which the sealed `items` differ from what `owner` did. */
export function listViolations(owner, items) {
    const indexes = items.map((item) => owner.entries.findIndex(({ hashes }) => hashes.includes(item.contentHash)));
    if (indexes.includes(-1)) {
        return ['unexpected item'];
    }
    return [
        owner.entries.some((entry, index) => entry.isRequired && !indexes.includes(index)) && 'lost item',
        new Set(indexes).size < indexes.length && 'duplicated item',
        owner.isOrderKnown && indexes.some((index, position) => index < indexes[position - 1]) && 'wrong order',
        ...items.map((item, position) => findLabelViolation(owner, owner.entries[indexes[position]], item)),
    ].filter(Boolean);
}
