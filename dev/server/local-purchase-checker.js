import { DAY_MS } from '@waxmark/core';

const PROOF_PATTERN = /^local-purchase:(?<planId>monthly|yearly):(?<purchaseId>[0-9a-f-]{36})$/;
const PERIOD_MS_BY_PLAN = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** Accepts the local Billing's proofs, as subscriptions that renew at every check. It has no state to share. */
export function createLocalPurchaseChecker(clock) {
    return {
        async checkPurchase(proof) {
            const match = PROOF_PATTERN.exec(proof);
            if (!match) {
                return null;
            }
            const { planId, purchaseId } = match.groups;
            return { purchaseId, expiresAt: new Date(clock.now().getTime() + PERIOD_MS_BY_PLAN[planId]) };
        },
    };
}
