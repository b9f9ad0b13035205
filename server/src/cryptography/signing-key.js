import { createPrivateKey, createPublicKey, generateKeyPairSync, verify } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { OperatorError } from '../operator-error.js';

/** Writes a new Ed25519 private key to `file` and returns its public key. Rejects with EEXIST if `file` exists. */
export async function createKeyFile(file) {
    const { privateKey } = generateKeyPairSync('ed25519');
    await writeFile(file, privateKey.export({ type: 'pkcs8', format: 'pem' }), {
        flag: 'wx',
        mode: 0o600,
        flush: true,
    });
    return exportPublicKey(privateKey);
}

export async function readKeyFile(file) {
    let privateKey;
    try {
        privateKey = createPrivateKey(await readFile(file));
    } catch (error) {
        throw new OperatorError(
            `SEAL_KEY_FILE (${file}) can't be read as a PEM private key: ${error.code}. ` +
                'To make one, run: npm run admin -- new-key FILE',
        );
    }
    if (privateKey.asymmetricKeyType !== 'ed25519') {
        throw new OperatorError(`SEAL_KEY_FILE (${file}) has key type ${privateKey.asymmetricKeyType}, not ed25519.`);
    }
    return privateKey;
}

/** Returns the raw 32-byte public key of `privateKey` as hex. */
export function exportPublicKey(privateKey) {
    return Buffer.from(createPublicKey(privateKey).export({ format: 'jwk' }).x, 'base64url').toString('hex');
}

/** Returns the KeyObject for the raw hex `publicKey`. */
export function importPublicKey(publicKey) {
    const key = { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey, 'hex').toString('base64url') };
    return createPublicKey({ key, format: 'jwk' });
}

/** The `verifySignature` argument of core's checks, on OpenSSL. */
export function verifySignature({ statement, signature, publicKey }) {
    return verify(null, Buffer.from(statement), importPublicKey(publicKey), Buffer.from(signature, 'hex'));
}
