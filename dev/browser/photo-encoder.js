import { fetchBlob } from './files.js';

export const browserPhotoEncoder = {
    async openPhoto(uri) {
        const bitmap = await decodePhoto(await fetchBlob(uri));
        return {
            width: bitmap.width,
            height: bitmap.height,
            async encode({ format, quality, width, height }) {
                const canvas = new OffscreenCanvas(width, height);
                const context = canvas.getContext('2d');
                context.imageSmoothingQuality = 'high';
                context.drawImage(bitmap, 0, 0, width, height);
                return URL.createObjectURL(await canvas.convertToBlob({ type: `image/${format}`, quality }));
            },
            close: () => bitmap.close(),
        };
    },
};

/** createImageBitmap applies the EXIF orientation. Chromium has no HEIC decoder, so libheif is loaded for that. */
async function decodePhoto(blob) {
    try {
        return await createImageBitmap(blob);
    } catch {
        const { default: decodeHeic } = await import('heic-decode');
        const { data, width, height } = await decodeHeic({ buffer: new Uint8Array(await blob.arrayBuffer()) });
        return createImageBitmap(new ImageData(data, width, height));
    }
}
