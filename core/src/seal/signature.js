import { hashes, verify } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// The library's synchronous API requires this assignment. Its asynchronous API needs crypto.subtle, which Hermes
// and plain-HTTP pages lack.
hashes.sha512 = sha512;

/** Verifies an Ed25519 `signature` of `statement` per RFC 8032. `signature` and `publicKey` are well-formed hex. */
export function verifyEd25519({ statement, signature, publicKey }) {
    return verify(hexToBytes(signature), utf8ToBytes(statement), hexToBytes(publicKey), { zip215: false });
}
