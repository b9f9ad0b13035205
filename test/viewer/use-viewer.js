import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { launchChromium, PHONE_VIEWPORT } from '../support/chromium.js';
import { useTestServer } from '../support/use-test-server.js';
import { OPEN_URL_PATTERN } from './viewer-steps.js';

/** Resolves to the loopback address, but is not a secure context. */
export const PLAIN_HTTP_HOST = 'records.test';

/** Runs a server and a Chromium for the enclosing suite. Returns `{ server, openPage, publishRecord }`. */
export function useViewer() {
    const server = useTestServer();
    let browser;
    beforeAll(async () => {
        browser = await launchChromium({
            args: ['--no-proxy-server', `--host-resolver-rules=MAP ${PLAIN_HTTP_HOST} 127.0.0.1`],
        });
    });
    afterAll(() => browser?.close());

    /** Opens `url`, if given, in a new phone-sized window. An uncaught error in the page fails the test. */
    async function openPage(url, contextOptions) {
        const page = await browser.newPage({ viewport: PHONE_VIEWPORT, ...contextOptions });
        const pageErrors = [];
        page.setDefaultTimeout(60_000);
        page.on('pageerror', (error) => pageErrors.push(error));
        onTestFinished(async () => {
            await page.unrouteAll({ behavior: 'ignoreErrors' });
            await page.close();
            if (pageErrors.length > 0) {
                throw pageErrors[0];
            }
        });
        if (url) {
            await page.goto(url);
        }
        return page;
    }

    /** Publishes as a new user, who is the returned record's `owner`. */
    async function publishRecord({ tier = 'free', ...options } = {}) {
        const owner = await server.createUser(tier);
        return { ...(await owner.publishRecord(options)), owner };
    }

    return { server, openPage, publishRecord };
}

/** Answers the page's opens with `reply`, as something between the server and the page could. */
export function substituteReply(page, reply) {
    return page.route(OPEN_URL_PATTERN, (route) => route.fulfill({ json: reply }));
}

/** Deletes the APIs that Safari 15.0 lacks and that a dependency could plausibly call. */
export function removeNewerApis(page) {
    return page.addInitScript(() => {
        const missingApis = [
            [
                window,
                ['structuredClone', 'CompressionStream', 'DecompressionStream', 'requestIdleCallback', 'Iterator'],
            ],
            [Object, ['hasOwn', 'groupBy']],
            [Array.prototype, ['at', 'findLast', 'findLastIndex', 'toSorted', 'toReversed', 'with']],
            [Object.getPrototypeOf(Uint8Array.prototype), ['at', 'findLast', 'toReversed', 'with']],
            [Uint8Array, ['fromHex', 'fromBase64']],
            [Uint8Array.prototype, ['toHex', 'toBase64']],
            [String.prototype, ['at', 'isWellFormed', 'toWellFormed']],
            [Promise, ['withResolvers', 'try']],
            [AbortSignal, ['timeout', 'any']],
            [AbortSignal.prototype, ['throwIfAborted', 'reason']],
            [ReadableStream.prototype, [Symbol.asyncIterator, 'values']],
            [URL, ['canParse', 'parse']],
        ];
        missingApis.forEach(([owner, names]) => names.forEach((name) => delete owner[name]));
    });
}
