import { GOOGLE_TOKEN_PREFIX, PROOF_PREFIX } from '../memory-server/account-routes.js';

export function createFakeGoogle() {
    return { requestIdToken: jest.fn(async () => `${GOOGLE_TOKEN_PREFIX}google-user@example.com`) };
}

/** Every purchase succeeds, with a proof that the memory server accepts. */
export function createFakeBilling() {
    let subscription = null;
    return {
        getPlans: jest.fn(async () => [
            { id: 'monthly', period: 'month', price: '£4.99' },
            { id: 'yearly', period: 'year', price: '£39.99' },
        ]),
        purchase: jest.fn(async (planId) => {
            subscription = { planId, willRenew: true, proof: `${PROOF_PREFIX}${planId}` };
            return { status: 'purchased', proof: subscription.proof };
        }),
        restore: jest.fn(async () => subscription && { proof: subscription.proof }),
        getStatus: jest.fn(async () => subscription),
    };
}

/** Returns the members of `device` that only record their calls. */
export function createDeviceSpies() {
    return {
        sharing: {
            shareLink: jest.fn(async () => {}),
            copyText: jest.fn(async () => {}),
            shareDownload: jest.fn(async () => {}),
            deleteDownloads: jest.fn(async () => {}),
        },
        createVideoThumbnail: jest.fn(async (uri) => ({ uri: `${uri}.jpg` })),
        openSettings: jest.fn(async () => {}),
        crashReports: { reportError: jest.fn(), reportFailedCall: jest.fn() },
    };
}
