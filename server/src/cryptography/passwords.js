import { hash, verify } from '@node-rs/argon2';

/** Returns a salted Argon2id hash of the NFC form of `password`, with the library's default (OWASP) parameters. */
export function hashPassword(password) {
    return hash(password.normalize('NFC'));
}

export function verifyPassword(passwordHash, password) {
    return verify(passwordHash, password.normalize('NFC'));
}
