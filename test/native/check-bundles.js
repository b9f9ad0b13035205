import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from '../support/run-expo.js';
import { findHermesProblems } from './check-hermes.js';
import { APP_DIRECTORY, BUILD_ENVIRONMENT, PLATFORMS } from './phone-build.js';

const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|bench|server|viewer)\/|^(app|core)\/.*\.spec\.jsx?$/;
const PRODUCT_SOURCE_PATTERN = /^(app\/index\.js|(app|core)\/src\/.*\.jsx?)$/;

/** If one of these is not found, the source map's paths are not what the patterns above assume. */
const REQUIRED_SOURCES = ['app/index.js', 'app/src/device/create-device.js', 'core/src/index.js'];

/** Hermes' compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Exports both bundles from the phone's entry point into `outputDirectory`, and returns their problems. */
export async function checkBundles(outputDirectory) {
    const args = ['export', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];
    args.push('--source-maps', '--output-dir', outputDirectory, ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']));
    await runExpo(args, { projectDirectory: APP_DIRECTORY, environment: BUILD_ENVIRONMENT });

    const problems = [];
    const productSources = new Set();
    for (const platform of PLATFORMS) {
        const sources = await listBundledSources(outputDirectory, platform);
        const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
        const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
        problems.push(...missingSources.map((source) => `The ${platform} bundle lacks ${source}.`));
        problems.push(...forbiddenSources.map((source) => `The ${platform} bundle contains ${source}.`));
        sources.filter((source) => PRODUCT_SOURCE_PATTERN.test(source)).forEach((source) => productSources.add(source));
    }
    return [...problems, ...(await findHermesProblems([...productSources]))];
}

/** Returns the paths in a platform's source map, relative to the repository. */
async function listBundledSources(outputDirectory, platform) {
    const bundleDirectory = path.join(outputDirectory, '_expo', 'static', 'js', platform);
    const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
    const { sources } = JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName), 'utf8'));
    return sources.map((source) => source.replace(/^\//, ''));
}
