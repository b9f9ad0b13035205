import { defineConfig } from 'vitest/config';

import { compileDecorators } from './server/compile-decorators.js';

const decoratorsPlugin = {
    name: 'server-decorators',
    enforce: 'pre',
    async transform(source, filename) {
        const code = await compileDecorators(source, filename);
        return code === null ? null : { code, map: null };
    },
};

function defineTestProject(name, include, globalSetup = []) {
    return { extends: true, test: { name, include, globalSetup } };
}

export default defineConfig({
    plugins: [decoratorsPlugin],
    test: {
        testTimeout: 180_000,
        hookTimeout: 180_000,
        expect: { poll: { timeout: 30_000 }, requireAssertions: true },
        // Each worker runs a server with its own connection pool, and PostgreSQL allows 100 connections by default.
        maxWorkers: 3,
        projects: [
            defineTestProject('core', ['core/**/*.spec.js']),
            defineTestProject(
                'server',
                ['{server/src,dev/server,test/server,test/contract}/**/*.spec.js'],
                ['test/setup/build-viewer.js', 'test/setup/report-skipped-stores.js'],
            ),
            defineTestProject('viewer', ['{viewer,test/viewer}/**/*.spec.js'], ['test/setup/build-viewer.js']),
            defineTestProject(
                'journeys',
                ['test/journeys/**/*.spec.js'],
                ['test/setup/build-viewer.js', 'test/setup/export-app.js'],
            ),
        ],
    },
});
