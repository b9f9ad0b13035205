// Vitest's global setup for the journeys.
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { runExpo } from '../support/run-expo.js';

const DEV_DIRECTORY = path.join(import.meta.dirname, '..', '..', 'dev');

/** Exports the web build of dev/ into `outputDirectory`. */
async function exportApp(outputDirectory) {
    await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
        projectDirectory: DEV_DIRECTORY,
    });
}

/** Exports the web build into a temporary directory, and returns `{ directory, remove }`. */
export async function exportAppTemporarily() {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'waxmark-web-'));
    const remove = () => rm(directory, { recursive: true, force: true });
    try {
        await exportApp(directory);
    } catch (error) {
        await remove();
        throw error;
    }
    return { directory, remove };
}

export async function setup(project) {
    const { directory, remove } = await exportAppTemporarily();
    project.provide('appExportDirectory', directory);
    return remove;
}
