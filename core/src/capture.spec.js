import { describe, expect, it } from 'vitest';

import { findClaimDowngradeReason, findHashDowngradeReason } from './capture.js';

describe('the 10-minute rule', () => {
    const issuedAt = new Date(0);
    const ticket = { ownerId: 'owner', kind: 'video', issuedAt, usedByItemId: null };

    it.each([
        [600_000, null],
        [600_001, 'ticket-expired'],
    ])('a claim %i ms after the ticket gives %s', (delayMs, expectedReason) => {
        const claim = { ticket, ownerId: 'owner', kind: 'video', claimedAt: new Date(delayMs) };

        expect(findClaimDowngradeReason(claim)).toBe(expectedReason);
    });

    it.each([
        [600_000, null, null],
        [600_001, null, 'hash-late'],
        [1_200_000, 600, null],
        [1_200_001, 600, 'hash-late'],
    ])('a hash %i ms after the ticket, with durationSec %s, gives %s', (delayMs, durationSec, expectedReason) => {
        const item = { serverCapturedAt: issuedAt, hashReceivedAt: new Date(delayMs), durationSec };

        expect(findHashDowngradeReason(item)).toBe(expectedReason);
    });
});
