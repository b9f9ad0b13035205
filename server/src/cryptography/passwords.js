import { hash, verify } from '@node-rs/argon2';
import { Semaphore } from 'async-mutex';

// Argon2 runs on libuv's four threads, where a long queue would also delay every file read.
const argon2Semaphore = new Semaphore(2);

/** Returns a salted Argon2id hash of the NFC form of `password`, with the library's default (OWASP) parameters. */
export function hashPassword(password) {
    return argon2Semaphore.runExclusive(() => hash(password.normalize('NFC')));
}

export function verifyPassword(passwordHash, password) {
    return argon2Semaphore.runExclusive(() => verify(passwordHash, password.normalize('NFC')));
}
