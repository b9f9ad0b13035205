import { createHasher, MEGABYTE } from '@waxmark/core';

/** Returns the SHA-256 of `file` (`{ size, readRange(offset, length) }`), reading one megabyte at a time. */
export async function hashFile({ size, readRange }, hasher = createHasher()) {
    for (let offset = 0; offset < size; offset += MEGABYTE) {
        hasher.update(await readRange(offset, Math.min(MEGABYTE, size - offset)));
    }
    return hasher.getHash();
}
