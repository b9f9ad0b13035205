import { sealTestRecord } from '@waxmark/test/support/sealed-record.js';
import { afterEach, expect, it, vi } from 'vitest';

import { LinkSession } from './link-session.js';

const ORIGIN = 'https://records.test';
const { slug, seal, trustedKeys } = sealTestRecord({
    title: 'Move-out',
    items: [
        { kind: 'voice', content: 'first' },
        { kind: 'voice', content: 'second' },
    ],
});

afterEach(() => vi.unstubAllGlobals());

/** Opens a session against a dishonest server, which sends `replies` in order and serves only /second. */
async function openSession(replies) {
    vi.stubGlobal('fetch', async (url) => {
        if (url.endsWith('/open')) {
            return Response.json({ seal, verdict: 'sealed', ...replies.shift() });
        }
        return url === `${ORIGIN}/second` ? new Response(Buffer.from('second')) : new Response(null, { status: 404 });
    });
    const session = new LinkSession({ origin: ORIGIN, slug, trustedKeys });
    await session.openLink();
    return session;
}

function buildItems(...urls) {
    return urls.map((url, position) => ({ position, url }));
}

it('a server cannot get an item past the check by calling it unreadable for a moment', async () => {
    const session = await openSession([
        { items: buildItems('/expired', '/expired') },
        {
            verdict: 'unverifiable',
            problems: [{ code: 'unreadable', position: 0 }],
            items: buildItems(null, '/expired'),
        },
        { items: buildItems('/never-requested', '/second') },
    ]);

    await expect(session.checkFiles({ variants: ['original'], onProgress: () => {} })).rejects.toThrow('position 0');
});

it('a reply cannot send the recipient to another host', async () => {
    const session = await openSession([{ items: buildItems('/first', 'https://other.test/second') }]);

    expect(await session.resolveOriginalUrl(1)).toBe(`${ORIGIN}/second`);
});
