import { createPrivateKey, createPublicKey, generateKeyPairSync, hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { HOUR_MS, SECOND_MS } from '@waxmark/core';
import { GOOGLE_ISSUERS } from '@waxmark/server/src/cryptography/google-id-token.js';
import { SignJWT } from 'jose';

import { createFileOnce } from './create-file-once.js';

/** Stands in for Google. Its RSA key is made on first use, in `keyFile`, which servers on one database share. */
export function createLocalGoogle({ keyFile, clientId, clock }) {
    async function loadPrivateKey() {
        await createFileOnce(keyFile, writeRsaKey);
        return createPrivateKey(await readFile(keyFile));
    }

    return {
        /** The server's `googleKeys`. */
        resolveKey: async () => createPublicKey(await loadPrivateKey()),

        /** Returns an ID token like Google's for `claims.email`. The other `claims` replace the defaults. */
        async signIdToken(claims) {
            const issuedAtSec = Math.floor(clock.now() / SECOND_MS);
            const payload = {
                iss: GOOGLE_ISSUERS[0],
                aud: clientId,
                sub: hash('sha256', claims.email).slice(0, 21),
                email_verified: true,
                iat: issuedAtSec,
                exp: issuedAtSec + HOUR_MS / SECOND_MS,
                ...claims,
            };
            return new SignJWT(payload).setProtectedHeader({ alg: 'RS256', typ: 'JWT' }).sign(await loadPrivateKey());
        },
    };
}

function writeRsaKey(file) {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    return writeFile(file, privateKey.export({ type: 'pkcs8', format: 'pem' }), { mode: 0o600 });
}
