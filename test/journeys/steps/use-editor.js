import { expect, onTestFinished } from 'vitest';

import { useAppBrowser } from '../../support/use-app-browser.js';
import { useTestServer } from '../../support/use-test-server.js';
import { startRecord } from './editor-steps.js';

/** Runs a server and a browser for the enclosing suite. A page closes with its test, and fails it on an uncaught error. */
export function useEditor() {
    const server = useTestServer();
    const app = useAppBrowser();

    function watchPage(page) {
        const uncaughtErrors = [];
        page.on('pageerror', (error) => uncaughtErrors.push(error));
        onTestFinished(async () => {
            await page.context().close();
            expect(uncaughtErrors).toEqual([]);
        });
        return page;
    }

    async function openApp(user) {
        return watchPage(await app.openApp({ server, user, timezoneId: 'UTC' }));
    }

    /** Returns `{ page, user }`, with the Editor open on a new user's new draft. */
    async function openDraft({ tier = 'free', title } = {}) {
        const user = await server.createUser(tier);
        const page = await openApp(user);
        await startRecord(page, title);
        return { page, user };
    }

    /** Opens `url` in a browser context with no account. */
    async function openViewer(url) {
        const page = watchPage(await (await app.browser.newContext()).newPage());
        await page.goto(url);
        return page;
    }

    return { server, openApp, openDraft, openViewer };
}
