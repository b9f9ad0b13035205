import { afterAll, afterEach, beforeAll, inject } from 'vitest';

import { startAppBrowser } from './app-browser.js';

/**
 * Runs one browser with the exported app for the enclosing suite. The returned object is populated before the first
 * test, and every page closes after each test.
 */
export function useAppBrowser(options) {
    const app = {};
    beforeAll(async () => {
        Object.assign(app, await startAppBrowser({ exportDirectory: inject('appExportDirectory'), ...options }));
    });
    afterEach(() => Promise.all(app.browser.contexts().map((context) => context.close())));
    afterAll(() => app.close?.());
    return app;
}
