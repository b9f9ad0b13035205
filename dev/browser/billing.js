import { getDevValue, setDevValue } from './dev-state.js';

const PLANS = [
    { id: 'monthly', period: 'month', price: '£4.99' },
    { id: 'yearly', period: 'year', price: '£39.99' },
];

/** A `Billing` that grants Pro at once, unless the dev controls set it to cancel or fail. */
export const localBilling = {
    async getPlans() {
        return PLANS;
    },
    async purchase(planId) {
        throwIfSetToFail();
        if (getDevValue('billingOutcome') === 'cancel') {
            return { status: 'cancelled' };
        }
        const proof = `local-purchase:${planId}:${crypto.randomUUID()}`;
        setDevValue('subscription', { planId, willRenew: true, proof });
        return { status: 'purchased', proof };
    },
    async restore() {
        throwIfSetToFail();
        const subscription = getDevValue('subscription');
        return subscription && { proof: subscription.proof };
    },
    async getStatus() {
        return getDevValue('subscription');
    },
};

function throwIfSetToFail() {
    if (getDevValue('billingOutcome') === 'fail') {
        throw new Error('The local Billing has billingOutcome=fail.');
    }
}
