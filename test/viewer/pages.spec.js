import { buildViewer } from '@waxmark/viewer/build';
import { expect, it } from 'vitest';

import { useTestServer } from '../support/use-test-server.js';

const RETIRED_KEY = 'ab'.repeat(32);
const server = useTestServer({ environment: { SEAL_RETIRED_KEYS: RETIRED_KEY } });

/** Returns `{ status, headers, body }` of the viewer's stylesheet and script. */
async function requestAssets(encoding) {
    const html = await server.anonymous.requestOk('GET', '/v/any');
    const assetPaths = html.match(/\/assets\/[\w-]+\.(js|css)/g);
    return Promise.all(
        assetPaths.map((assetPath) =>
            server.anonymous.request('GET', assetPath, undefined, { 'Accept-Encoding': encoding }),
        ),
    );
}

it.each(['br', 'gzip'])('the first view’s script and styles are under 50 KB with %s', async (encoding) => {
    const replies = await requestAssets(encoding);

    expect(replies.map(({ headers }) => headers.get('Content-Encoding'))).toEqual([encoding, encoding]);
    expect(replies.reduce((sum, { headers }) => sum + Number(headers.get('Content-Length')), 0)).toBeLessThan(50_000);
});

it('a client without compression gets the same assets', async () => {
    const [[plainReply], [compressedReply]] = [await requestAssets('identity'), await requestAssets('br')];

    expect(plainReply.headers.has('Content-Encoding')).toBe(false);
    expect(plainReply.body).toBe(compressedReply.body);
});

it('assets are cached for good, per encoding', async () => {
    const [{ headers }] = await requestAssets('br');

    expect(headers.get('Cache-Control')).toContain('immutable');
    expect(headers.get('Vary')).toContain('Accept-Encoding');
});

it.each(['absent.js', '..%2F..%2Fbuild.js', '%00.js'])('/assets/%s is not found', async (name) => {
    expect((await server.anonymous.request('GET', `/assets/${name}`)).status).toBe(404);
});

it('a record’s page is not cached, indexed or passed on as a referrer', async () => {
    const { headers } = await server.anonymous.request('GET', '/v/any');

    expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store, no-transform',
        'x-robots-tag': 'noindex',
        'referrer-policy': 'no-referrer',
    });
});

it('a record’s page runs no inline or foreign script, and cannot be framed', async () => {
    const { headers } = await server.anonymous.request('GET', '/v/any');

    expect(headers.get('Content-Security-Policy').split('; ')).toEqual(
        expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
});

it('crawlers are kept to the home and privacy pages', async () => {
    expect(await server.anonymous.requestOk('GET', '/robots.txt')).toMatch(/Allow: \/privacy\n.*Disallow: \/\n$/s);
    expect((await server.anonymous.request('GET', '/')).headers.has('X-Robots-Tag')).toBe(false);
});

it('the verifier holds the server’s current and retired keys', async () => {
    const { keys } = await server.anonymous.requestOk('GET', '/.well-known/waxmark-keys.json');

    const html = await server.anonymous.requestOk('GET', '/verify');

    expect(/<meta name="trusted-keys" content="(.*?)"/.exec(html)[1]).toBe(`${keys[0]},${RETIRED_KEY}`);
});

it.each([
    ['/', 'href="/verify"'],
    ['/privacy', 'IP Geolocation by DB-IP'],
])('%s holds %s', async (pagePath, expectedHtml) => {
    expect(await server.anonymous.requestOk('GET', pagePath)).toContain(expectedHtml);
});

it('the server keeps serving whole pages while two builds run', async () => {
    let isBuilding = true;
    const builds = Promise.all([buildViewer(), buildViewer()]).finally(() => (isBuilding = false));
    const statuses = new Set();

    while (isBuilding) {
        (await requestAssets('br')).forEach(({ status }) => statuses.add(status));
    }
    await builds;

    expect([...statuses]).toEqual([200]);
});
