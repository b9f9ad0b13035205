import { afterAll, beforeAll, inject } from 'vitest';

import { startAppBrowser } from './app-browser.js';

/** Runs one browser with the exported app for the enclosing suite. The object is populated before the first test. */
export function useAppBrowser(options) {
    const app = {};
    beforeAll(async () => {
        Object.assign(app, await startAppBrowser({ exportDirectory: inject('appExportDirectory'), ...options }));
    });
    afterAll(() => app.close?.());
    return app;
}
