import { beforeAll, expect, it } from 'vitest';

import { setTier } from '../../support/accounts.js';
import { useTestServer } from '../../support/use-test-server.js';
import { USER_AGENTS } from '../../support/user-agents.js';
import { FIREFOX_HEADERS, openRecord } from './link-helpers.js';

const server = useTestServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
let owner;

beforeAll(async () => {
    owner = await server.createUser('pro');
});

function publishNote(options) {
    return owner.publishRecord({ items: [{ text: 'Left at the door.' }], ...options });
}

function listReceipts(record, query = {}) {
    return owner.requestOk('GET', `/records/${record.id}/receipts?${new URLSearchParams(query)}`);
}

it('two browsers leave two receipts, newest first', async () => {
    const record = await publishNote();
    await openRecord(server, record, {}, FIREFOX_HEADERS);
    await server.advanceClock(3600);
    await openRecord(server, record, {}, { 'User-Agent': USER_AGENTS.safari });

    const { receipts, ...summary } = await listReceipts(record);

    expect(receipts.map(({ userAgentFamily }) => userAgentFamily)).toEqual(['Safari', 'Firefox']);
    expect(new Date(receipts[0].openedAt) - new Date(receipts[1].openedAt)).toBeGreaterThanOrEqual(3_600_000);
    expect(summary).toEqual({ nextCursor: null, openCount: 2, wrongPasswordCount: 0 });
});

// These addresses are only header values to look up. No request is sent to them.
it.each([
    ['81.2.69.142', 'GB', 'United Kingdom'],
    ['::ffff:81.2.69.142', 'GB', 'United Kingdom'],
    ['2001:200::1', 'JP', 'Japan'],
    ['192.168.1.20', null, null],
    ['not-an-address', null, null],
])('a receipt from %s has country %s, and the address is not stored', async (address, country, countryName) => {
    const record = await publishNote();

    await openRecord(server, record, {}, { ...FIREFOX_HEADERS, 'X-Forwarded-For': address });

    expect((await listReceipts(record)).receipts).toMatchObject([{ country, countryName }]);
    expect(JSON.stringify(await server.runQuery('SELECT * FROM view_receipts'))).not.toContain(address);
});

it.each(['WhatsApp/2.23.20.0', 'facebookexternalhit/1.1', 'Slackbot-LinkExpanding 1.0'])(
    'the link-preview bot %s leaves no receipt',
    async (userAgent) => {
        const record = await publishNote();

        await openRecord(server, record, {}, { 'User-Agent': userAgent });

        expect(await listReceipts(record)).toMatchObject({ receipts: [], openCount: 0 });
    },
);

it('renewals, media requests and the owner’s checks leave no further receipt', async () => {
    const record = await owner.publishRecord();
    const { visit, items } = await openRecord(server, record, {}, FIREFOX_HEADERS);

    await openRecord(server, record, { visit }, FIREFOX_HEADERS);
    await server.anonymous.requestOk('GET', items[0].url, undefined, FIREFOX_HEADERS);
    await owner.requestOk('POST', `/records/${record.id}/check`, undefined, FIREFOX_HEADERS);

    expect((await listReceipts(record)).receipts).toHaveLength(1);
});

it('wrong passwords are listed apart from opens, and the prompt itself is not listed', async () => {
    const record = await publishNote({ password: 'open sesame' });
    for (const password of [undefined, 'wrong', 'wrong again', 'open sesame']) {
        await server.anonymous.openLink(record.slug, { password }, FIREFOX_HEADERS);
    }

    expect(await listReceipts(record, { passwordOk: true })).toMatchObject({
        receipts: [{ passwordOk: true }],
        openCount: 1,
    });
    expect(await listReceipts(record, { passwordOk: false })).toMatchObject({
        receipts: [{ passwordOk: false }, { passwordOk: false }],
        wrongPasswordCount: 2,
    });
});

it.each(['', 'curl/8.5.0', '<b>Call 555-0100</b>/1.0 (X11)'])(
    'a client that knows the password is listed as Other when its User-Agent is %j',
    async (userAgent) => {
        const record = await publishNote({ password: 'open sesame' });

        await openRecord(server, record, { password: 'open sesame' }, { 'User-Agent': userAgent });

        expect((await listReceipts(record)).receipts).toMatchObject([{ userAgentFamily: 'Other' }]);
    },
);

it('seventy parallel opens are each listed once, across pages', async () => {
    const record = await publishNote();
    await Promise.all(Array.from({ length: 70 }, () => openRecord(server, record, {}, FIREFOX_HEADERS)));

    const pages = [await listReceipts(record)];
    while (pages.at(-1).nextCursor) {
        pages.push(await listReceipts(record, { cursor: pages.at(-1).nextCursor }));
    }

    expect(pages.map(({ receipts }) => receipts.length)).toEqual([30, 30, 10]);
    expect(new Set(pages.flatMap(({ receipts }) => receipts.map(({ id }) => id))).size).toBe(70);
    expect(pages[0].openCount).toBe(70);
});

it('receipts are kept on Free, and become readable with Pro', async () => {
    const freeOwner = await server.createUser('free');
    const record = await freeOwner.publishRecord();
    await openRecord(server, record, {}, FIREFOX_HEADERS);
    const requestReceipts = () => freeOwner.request('GET', `/records/${record.id}/receipts`);

    expect(await requestReceipts()).toMatchObject({ status: 403, body: { code: 'pro-required' } });
    await setTier(freeOwner, 'pro');
    expect((await requestReceipts()).body.receipts).toHaveLength(1);
});

it('another user’s receipts are not found', async () => {
    const record = await publishNote();
    const otherUser = await server.createUser('pro');

    expect((await otherUser.request('GET', `/records/${record.id}/receipts`)).status).toBe(404);
});
