import { MEGABYTE } from '@waxmark/core';
import { CryptoDigestAlgorithm, digest, digestStringAsync } from 'expo-crypto';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { getEvidenceFile, getPath } from './directories.js';

/** expo-crypto has no incremental hash, so it needs the whole file in memory. */
const MAX_IN_MEMORY_BYTES = 15 * MEGABYTE;

/** Returns the file's SHA-256 as lower-case hex. */
export async function hashFile(fileName) {
    const file = getEvidenceFile(fileName);
    if (file.size > MAX_IN_MEMORY_BYTES) {
        return ReactNativeBlobUtil.fs.hash(getPath(file), 'sha256');
    }
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await file.bytes()));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the SHA-256 of the UTF-8 encoding of `text` as lower-case hex. */
export function hashText(text) {
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
