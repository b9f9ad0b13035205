import { renderScene } from '@waxmark/dev/server/seed.js';
import sharp from 'sharp';

export async function createSampleFile(name) {
    return {
        name: `${name}.jpg`,
        mimeType: 'image/jpeg',
        buffer: await sharp(await renderScene(name))
            .resize(900, 1200)
            .jpeg()
            .toBuffer(),
    };
}

/** Replaces the picture of Chromium's synthetic camera, a green test pattern, with the sample drawing `name`. */
export async function mockCameraStream(page, name) {
    const { buffer } = await createSampleFile(name);
    await page.evaluate(async (bytes) => {
        const bitmap = await createImageBitmap(new Blob([bytes]));
        const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
        const canvas = Object.assign(document.createElement('canvas'), {
            width: bitmap.width,
            height: bitmap.height,
        });
        setInterval(() => canvas.getContext('2d').drawImage(bitmap, 0, 0), 200);
        navigator.mediaDevices.getUserMedia = async ({ audio, video }) => {
            const audioTracks = audio ? (await getUserMedia({ audio })).getTracks() : [];
            return new MediaStream([...audioTracks, ...(video ? canvas.captureStream().getTracks() : [])]);
        };
    }, new Uint8Array(buffer));
}
