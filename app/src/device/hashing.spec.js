import { MEGABYTE } from '@waxmark/core';
import { createCacheFile } from '@waxmark/test/app/device-mocks.js';
import { File } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { files } from './files.js';
import { hashFile, hashText } from './hashing.js';

// The example for "abc" in FIPS 180-2, appendix B.1. It has bytes below 0x10, which need padding.
const ABC_HASH = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe('hashing', () => {
    it('gives a note’s SHA-256', async () => {
        expect(await hashText('abc')).toBe(ABC_HASH);
    });

    it('gives a file’s SHA-256', async () => {
        expect(await hashFile(await files.adoptFile(createCacheFile('abc').uri, 'account/item'))).toBe(ABC_HASH);
    });

    it('hashes a file over 15 MB by its path, without loading it', async () => {
        const fileName = await files.adoptFile(createCacheFile(new Uint8Array(15 * MEGABYTE + 1)).uri, 'account/item');
        const bytesSpy = jest.spyOn(File.prototype, 'bytes');
        ReactNativeBlobUtil.fs.hash.mockResolvedValue(ABC_HASH);

        expect(await hashFile(fileName)).toBe(ABC_HASH);
        expect(ReactNativeBlobUtil.fs.hash).toHaveBeenCalledWith('/mock/document/evidence/account/item.jpg', 'sha256');
        expect(bytesSpy).not.toHaveBeenCalled();
    });
});
