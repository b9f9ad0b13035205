import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the SHA-256 of `bytes` as lower-case hex. Pure JavaScript: use a native hasher for large inputs. */
export function hashBytes(bytes) {
    return bytesToHex(sha256(bytes));
}

/** Returns the SHA-256 of the UTF-8 encoding of `text` as lower-case hex. */
export function hashText(text) {
    return hashBytes(utf8ToBytes(text));
}

/** Returns an incremental SHA-256 hasher: `{ update(bytes), getHash() }`. */
export function createHasher() {
    const state = sha256.create();
    return { update: (bytes) => state.update(bytes), getHash: () => bytesToHex(state.digest()) };
}
