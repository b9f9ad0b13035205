// Usage: npm run screenshots [-- GROUP...]. Writes every screen and state to screenshots/, in light and dark.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { buildViewer } from '@waxmark/viewer/build';

import { startAppBrowser } from '../support/app-browser.js';
import { launchChromium, PHONE_VIEWPORT } from '../support/chromium.js';
import { startTestServer } from '../support/test-server.js';
import { captureAccountScenes } from './account-scenes.js';
import { captureEditorScenes } from './editor-scenes.js';
import { captureWebScenes } from './web-scenes.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '..', '..', 'screenshots');
const COLOR_SCHEMES = ['dark', 'light'];
const PHONE_VIEWPORTS = [{ width: 320, height: 568 }, PHONE_VIEWPORT];
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

// React Native measures its layout again a few frames after a resize.
const LAYOUT_DELAY_MS = 150;

const GROUPS = {
    account: (server) => captureAppGroup(server, captureAccountScenes),
    editor: (server) => captureAppGroup(server, captureEditorScenes),
    web: captureWebGroup,
};

function createScreenshotSaver({ viewports, fullPage }) {
    return async function saveScreenshots(page, name, options) {
        const originalViewport = page.viewportSize();
        for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            for (const viewport of viewports) {
                await page.setViewportSize(viewport);
                await page.waitForTimeout(LAYOUT_DELAY_MS);
                const file = path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${viewport.width}.png`);
                await page.screenshot({ path: file, fullPage, ...options });
            }
        }
        await page.setViewportSize(originalViewport);
        console.log(name);
    };
}

async function captureAppGroup(server, captureScenes) {
    const appBrowser = await startAppBrowser();
    const saveScreenshots = createScreenshotSaver({ viewports: PHONE_VIEWPORTS, fullPage: false });
    try {
        await captureScenes({ server, appBrowser, saveScreenshots });
    } finally {
        await appBrowser.close();
    }
}

async function captureWebGroup(server) {
    await buildViewer();
    const browser = await launchChromium();
    const saveScreenshots = createScreenshotSaver({
        viewports: [...PHONE_VIEWPORTS, DESKTOP_VIEWPORT],
        fullPage: true,
    });
    try {
        await captureWebScenes({ server, browser, saveScreenshots });
    } finally {
        await browser.close();
    }
}

const requestedGroups = process.argv.slice(2);
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const groupName of requestedGroups.length > 0 ? requestedGroups : Object.keys(GROUPS)) {
    if (!(groupName in GROUPS)) {
        throw new Error(`Unknown group "${groupName}". Available: ${Object.keys(GROUPS).join(', ')}`);
    }
    const server = await startTestServer();
    try {
        await GROUPS[groupName](server);
    } finally {
        await server.close();
    }
}
