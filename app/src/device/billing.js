/**
 * What the app needs from an app store. A `proof` is an opaque string that the server's purchase checker can verify
 * with that store. Only the server sets a tier.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ id: string, period: 'month' | 'year', price: string }[]>} getPlans
 *     `price` is the store's localised text.
 * @property {(planId: string) => Promise<{ status: 'purchased', proof: string } | { status: 'cancelled' }>} purchase
 *     Rejects if the purchase fails.
 * @property {() => Promise<{ proof: string } | null>} restore
 *     May ask the user to sign in to the store. Null if there is nothing to restore.
 * @property {() => Promise<{ planId: string, willRenew: boolean, proof: string } | null>} getStatus
 *     The store's current subscription, without any prompt. Null if there is none.
 */

/**
 * No store is connected, so the Paywall says that purchases are not available in this build.
 *
 * @type {Billing | null}
 */
export const billing = null;
