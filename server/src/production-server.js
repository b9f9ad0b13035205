import { createRemoteJWKSet } from 'jose';

import { createServer } from './create-server.js';

const GOOGLE_JWKS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

/** Creates the server with its real dependencies. To sell Pro, pass a store's `purchaseChecker` here. */
export function createProductionServer(settings) {
    return createServer({
        settings,
        databaseRole: 'production',
        clock: { now: () => new Date() },
        googleKeys: createRemoteJWKSet(GOOGLE_JWKS_URL),
        purchaseChecker: null,
    });
}
