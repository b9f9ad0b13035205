import { setAvailableDiskSpace } from '@waxmark/test/app/device-mocks.js';
import { ImageManipulator } from 'expo-image-manipulator';

import { StorageFullError } from './device-errors.js';
import { photoEncoder } from './photo-encoder.js';

const FULL_SIZE = { width: 4000, height: 3000 };
const HALF_SIZE = { width: 2000, height: 1500 };
const JPEG = { format: 'jpeg', quality: 0.9 };

const unreleasedObjects = new Set();
const saveImage = jest.fn(async () => ({ uri: 'file:///mock/cache/output.jpg' }));

function createSharedObject(members) {
    const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
    unreleasedObjects.add(sharedObject);
    return sharedObject;
}

beforeEach(() => {
    unreleasedObjects.clear();
    ImageManipulator.manipulate.mockImplementation(() => {
        let size = FULL_SIZE;
        return createSharedObject({
            resize(newSize) {
                size = newSize;
                return this;
            },
            renderAsync: async () => createSharedObject({ ...size, saveAsync: (options) => saveImage(size, options) }),
        });
    });
});

describe('photoEncoder', () => {
    let photo;
    beforeEach(async () => {
        photo = await photoEncoder.openPhoto('file:///mock/document/photo.heic');
    });

    it('encodes in the requested format and quality', async () => {
        expect(await photo.encode({ ...JPEG, ...FULL_SIZE })).toBe('file:///mock/cache/output.jpg');
        expect(saveImage).toHaveBeenCalledWith(FULL_SIZE, { format: 'jpeg', compress: 0.9 });
    });

    it('scales to the requested size', async () => {
        await photo.encode({ ...JPEG, ...HALF_SIZE });
        expect(saveImage).toHaveBeenCalledWith(HALF_SIZE, expect.anything());
    });

    it('frees every bitmap when it is closed', async () => {
        await photo.encode({ ...JPEG, ...HALF_SIZE });
        photo.close();
        expect(unreleasedObjects.size).toBe(0);
    });

    it('reports a full disk instead of writing a truncated photo', async () => {
        setAvailableDiskSpace(0);
        await expect(photo.encode({ ...JPEG, ...FULL_SIZE })).rejects.toThrow(StorageFullError);
    });
});
