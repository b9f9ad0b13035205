import { once } from 'node:events';

import { STORAGE_KEYS } from '@waxmark/dev/browser/storage-keys.js';
import express from 'express';

import { exportAppTemporarily } from '../setup/export-app.js';
import { launchChromium, PHONE_VIEWPORT } from './chromium.js';

const ACTION_TIMEOUT_MS = 60_000;

/** Serves the app's web build and launches Chromium. Without `exportDirectory` it exports the build first. */
export async function startAppBrowser({ exportDirectory, chromiumArgs } = {}) {
    const temporaryExport = exportDirectory ? null : await exportAppTemporarily();
    const staticServer = express()
        .use(express.static(exportDirectory ?? temporaryExport.directory))
        .listen(0, '127.0.0.1');
    await once(staticServer, 'listening');
    const url = `http://127.0.0.1:${staticServer.address().port}`;
    const browser = await launchChromium({ args: chromiumArgs });

    return {
        url,
        browser,
        /**
         * Returns a page with a fresh install of the app, which calls `server` and is signed in as `user` if given.
         * Other options go to Playwright's newContext.
         */
        async openApp({ server, user, billingOutcome, ...contextOptions }) {
            const localStorage = buildStorageEntries({ apiUrl: server.url, token: user?.token, billingOutcome });
            const context = await browser.newContext({
                viewport: PHONE_VIEWPORT,
                storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
                ...contextOptions,
            });
            context.setDefaultTimeout(ACTION_TIMEOUT_MS);
            const page = await context.newPage();
            await page.goto(url);
            return page;
        },
        async close() {
            await browser.close();
            await once(staticServer.close(), 'close');
            await temporaryExport?.remove();
        },
    };
}

/** Sets any of `billingOutcome` (`succeed`, `cancel`, `fail` or `unavailable`) and `isStorageFull`. */
export function setDevControls(page, controls) {
    return page.evaluate((entries) => {
        entries.forEach(({ name, value }) => localStorage.setItem(name, value));
    }, buildStorageEntries(controls));
}

/** Returns what the app has shared, copied and reported, oldest first. */
export function readDevEvents(page) {
    return page.evaluate((key) => JSON.parse(localStorage.getItem(key)) ?? [], STORAGE_KEYS.events);
}

function buildStorageEntries(values) {
    return Object.entries(values).map(([name, value]) => ({
        name: STORAGE_KEYS[name],
        value: JSON.stringify(value ?? null),
    }));
}
