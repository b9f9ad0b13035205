// Renders the images in app/assets/ from the mark in core. Run it after changing the mark: node dev/render-icons.js
import path from 'node:path';

import { buildMarkSvg, COLORS } from '@waxmark/core';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '..', 'app', 'assets');

const LIGHT_MARK = { discColor: COLORS.light.brand, letterColor: COLORS.light.onBrand };
const DARK_MARK = { discColor: COLORS.dark.brand, letterColor: COLORS.dark.onBrand };

/** Android's launcher masks can hide everything outside a centred circle of 66/108 of the image. */
const ADAPTIVE_MARK_SCALE = 0.54;

/** Returns a sharp pipeline with the mark centred on a transparent square of `size` pixels. */
async function renderMark(colors, { size = 1024, markScale = 1 } = {}) {
    const margin = Math.round((size * (1 - markScale)) / 2);
    const image = await sharp(Buffer.from(buildMarkSvg(colors)))
        .resize(size - 2 * margin)
        .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
        .toBuffer();
    return sharp(image);
}

/** Android tints a themed icon by its alpha channel alone, so the letter has to be transparent. */
async function renderMonochromeMark() {
    const mark = await renderMark({ discColor: 'white', letterColor: 'black' }, { markScale: ADAPTIVE_MARK_SCALE });
    const { data, info } = await mark.flatten().extractChannel('red').toBuffer({ resolveWithObject: true });
    const create = { width: info.width, height: info.height, channels: 3, background: 'black' };
    return sharp({ create }).joinChannel(data);
}

const images = {
    // The App Store refuses an icon with an alpha channel.
    'icon.png': (await renderMark(LIGHT_MARK, { markScale: 0.76 })).flatten({ background: COLORS.light.page }),
    'adaptive-icon.png': await renderMark(LIGHT_MARK, { markScale: ADAPTIVE_MARK_SCALE }),
    'monochrome-icon.png': await renderMonochromeMark(),
    'splash.png': await renderMark(LIGHT_MARK, { size: 512 }),
    'splash-dark.png': await renderMark(DARK_MARK, { size: 512 }),
    'favicon.png': await renderMark(LIGHT_MARK, { size: 96 }),
};

for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
