import { DAY_MS } from '@waxmark/core';
import { createCacheFile } from '@waxmark/test/app/device-mocks.js';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { prepareDirectories } from './directories.js';

async function launchDaysAfter(file, dayCount) {
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + dayCount * DAY_MS);
    await prepareDirectories();
    dateSpy.mockRestore();
}

describe('a launch', () => {
    it.each(['upload-chunks', 'downloads'])('deletes the files that a kill left in %s', async (directoryName) => {
        const file = createCacheFile('temporary', { directoryName });
        await launchDaysAfter(file, 0);
        expect(file.exists).toBe(false);
    });

    it('keeps a recent capture that a draft may still adopt', async () => {
        const file = createCacheFile('photo');
        await launchDaysAfter(file, 6);
        expect(file.exists).toBe(true);
    });

    it('deletes a capture that nothing adopted for a week', async () => {
        const file = createCacheFile('photo');
        await launchDaysAfter(file, 8);
        expect(file.exists).toBe(false);
    });

    it('keeps evidence out of iCloud backups', async () => {
        await prepareDirectories();
        expect(ReactNativeBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/mock/document/evidence');
    });
});
