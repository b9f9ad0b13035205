import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { COLORS, SHAPE } from '@waxmark/core';
import * as esbuild from 'esbuild';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'dist');

/** Resolves `@import 'design-tokens'` to core's tokens as CSS custom properties. Printing uses the light colours. */
const designTokensPlugin = {
    name: 'design-tokens',
    setup(build) {
        build.onResolve({ filter: /^design-tokens$/ }, () => ({ path: 'design-tokens', namespace: 'tokens' }));
        build.onLoad({ filter: /.*/, namespace: 'tokens' }, () => ({
            loader: 'css',
            contents: `
                :root { ${formatProperties(COLORS.light)} ${formatProperties(SHAPE, 'px')} }
                @media screen and (prefers-color-scheme: dark) { :root { ${formatProperties(COLORS.dark)} } }`,
        }));
    },
};

/**
 * Writes the pages to viewer/dist. Assets have content hashes in their names, are written before the pages that refer
 * to them, and are never deleted, so a running server, an open tab and a concurrent build all see consistent files.
 */
export async function buildViewer() {
    const [assets, verifierFiles, [documentsModule]] = await Promise.all([
        bundleFiles({
            entryPoints: ['src/viewer.jsx', 'src/styles/pages.css'],
            entryNames: '[name]-[hash]',
        }),
        bundleFiles({ entryPoints: ['src/verifier.jsx', 'src/styles/verifier.css'], fontLoader: 'dataurl' }),
        bundleFiles({ entryPoints: ['src/documents.jsx'], format: 'esm', platform: 'node' }),
    ]);
    const { renderDocuments } = await import(
        `data:text/javascript;base64,${documentsModule.content.toString('base64')}`
    );
    const documents = renderDocuments({
        assetPaths: assets.map(({ name }) => `/assets/${name}`),
        verifierScript: verifierFiles.find(({ name }) => name.endsWith('.js')).content.toString(),
        verifierStyles: verifierFiles.find(({ name }) => name.endsWith('.css')).content.toString(),
    });

    await mkdir(path.join(OUTPUT_DIRECTORY, 'assets'), { recursive: true });
    await Promise.all(assets.map(writeAsset));
    await Promise.all(Object.entries(documents).map(([name, html]) => writeAtomically(`${name}.html`, html)));
}

/** Returns the bundle's files as `{ name, content }`. */
async function bundleFiles({ fontLoader = 'file', ...options }) {
    const { outputFiles } = await esbuild.build({
        absWorkingDir: import.meta.dirname,
        outdir: OUTPUT_DIRECTORY,
        write: false,
        bundle: true,
        minify: true,
        target: ['safari15', 'chrome100', 'firefox102'],
        jsx: 'automatic',
        jsxImportSource: 'preact',
        // Every supported browser reads WOFF2.
        loader: { '.woff2': fontLoader, '.woff': 'empty' },
        plugins: [designTokensPlugin],
        ...options,
    });
    return outputFiles.map((file) => ({ name: path.basename(file.path), content: Buffer.from(file.contents) }));
}

async function writeAsset({ name, content }) {
    if (!name.endsWith('.woff2')) {
        await writeAtomically(`assets/${name}.br`, brotliCompressSync(content));
        await writeAtomically(`assets/${name}.gz`, gzipSync(content, { level: 9 }));
    }
    await writeAtomically(`assets/${name}`, content);
}

async function writeAtomically(relativePath, content) {
    const temporaryPath = path.join(OUTPUT_DIRECTORY, `${randomUUID()}.tmp`);
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, path.join(OUTPUT_DIRECTORY, relativePath));
}

/** Example: `{ cardRadius: 16 }` with the unit `px` gives `--card-radius: 16px;`. */
function formatProperties(tokens, unit = '') {
    return Object.entries(tokens)
        .map(([name, value]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${value}${unit};`)
        .join(' ');
}

if (process.argv[1] === import.meta.filename) {
    await buildViewer();
}
