/** The localStorage keys of the stand-ins. Values are JSON. Browser tests set and read them too. */
export const STORAGE_KEYS = {
    apiUrl: 'waxmark-dev:api-url',
    billingOutcome: 'waxmark-dev:billing-outcome',
    events: 'waxmark-dev:events',
    isOffline: 'waxmark-dev:is-offline',
    isStorageFull: 'waxmark-dev:is-storage-full',
    subscription: 'waxmark-dev:subscription',
    token: 'waxmark-dev:token',
};
