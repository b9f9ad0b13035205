import { ImageManipulator } from 'expo-image-manipulator';

import { StorageFullError } from './device-errors.js';
import { detectFullStorage, getUsableBytes } from './storage-space.js';

export const photoEncoder = {
    /**
     * Decodes the photo at `uri` upright, and returns `{ width, height, encode, close }`.
     * `encode({ format, quality, width, height })` writes a cache file and returns its URI.
     */
    async openPhoto(uri) {
        let image = await renderImage(ImageManipulator.manipulate(uri));
        return {
            width: image.width,
            height: image.height,
            async encode({ format, quality, width, height }) {
                // On a full disk, Android's encoder leaves a truncated file and reports no error.
                if (getUsableBytes() === 0) {
                    throw new StorageFullError();
                }
                if (width !== image.width) {
                    const resized = await renderImage(ImageManipulator.manipulate(image).resize({ width, height }));
                    image.release();
                    image = resized;
                }
                const result = await detectFullStorage(() => image.saveAsync({ format, compress: quality }));
                return result.uri;
            },
            // A bitmap can take hundreds of megabytes, so it must not wait for the garbage collector.
            close: () => image.release(),
        };
    },
};

async function renderImage(context) {
    try {
        return await context.renderAsync();
    } finally {
        context.release();
    }
}
