import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';

import { CLOCK } from '../injection-tokens.js';
import { KeyringService } from './keyring.service.js';

const ALGORITHM = 'aes-256-gcm';
const SALT_LENGTH = 16;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/**
 * Issues encrypted, authenticated, expiring tokens that every server with the same signing key can read. A token is
 * `base64url(salt | ciphertext | tag)`.
 */
@Injectable()
@Dependencies(KeyringService, CLOCK)
export class AccessTokensService {
    #secret;

    constructor(keyring, clock) {
        this.keyring = keyring;
        this.clock = clock;
    }

    onApplicationBootstrap() {
        this.#secret = this.keyring.deriveSecret('access-tokens');
    }

    /** Returns a token that holds the JSON value `claims`, and that is valid only for `purpose`. */
    issueToken(purpose, claims, lifetimeMs) {
        const salt = randomBytes(SALT_LENGTH);
        const cipher = createCipheriv(ALGORITHM, deriveKey(this.#secret, purpose, salt), salt.subarray(0, IV_LENGTH));
        const plaintext = JSON.stringify([this.clock.now().getTime() + lifetimeMs, claims]);
        const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
        return Buffer.concat([salt, ciphertext, cipher.getAuthTag()]).toString('base64url');
    }

    /** Returns the claims of `token`, or null if it is malformed, forged, expired or issued for another purpose. */
    readToken(purpose, token) {
        const plaintext = decryptToken(this.#secret, purpose, token);
        if (plaintext === null) {
            return null;
        }
        const [expiresAtMs, claims] = JSON.parse(plaintext);
        return this.clock.now().getTime() < expiresAtMs ? claims : null;
    }
}

/** One key per token, because GCM permits only 2^32 random IVs per key (NIST SP 800-38D, section 8.3). */
function deriveKey(secret, purpose, salt) {
    return createHmac('sha256', secret).update(salt).update(purpose).digest();
}

function decryptToken(secret, purpose, token) {
    const bytes = Buffer.from(token, 'base64url');
    // Node's decoder skips invalid characters, so a comparison is needed to accept only the canonical encoding.
    if (bytes.length < SALT_LENGTH + TAG_LENGTH || bytes.toString('base64url') !== token) {
        return null;
    }
    const salt = bytes.subarray(0, SALT_LENGTH);
    const decipher = createDecipheriv(ALGORITHM, deriveKey(secret, purpose, salt), salt.subarray(0, IV_LENGTH));
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    try {
        return Buffer.concat([decipher.update(bytes.subarray(SALT_LENGTH, -TAG_LENGTH)), decipher.final()]).toString();
    } catch {
        return null;
    }
}
