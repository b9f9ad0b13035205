import { truncate } from 'node:fs/promises';

import { MAX_LARGE_PASS_COUNT } from '@waxmark/server/src/hashing/object-hasher.service.js';
import {
    LinkOpenService,
    MAX_ACTIVE_OPEN_COUNT,
    OPEN_RATE_LIMIT,
} from '@waxmark/server/src/services/link-open.service.js';
import { RecordCheckService } from '@waxmark/server/src/services/record-check.service.js';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { runAfterNextPass } from '../../support/hashing-passes.js';
import { useTestServer } from '../../support/use-test-server.js';
import { waitUntil } from '../../support/wait-until.js';
import { FIREFOX_HEADERS, flipBit, openRecord, openWithProgress } from './link-helpers.js';

// A sparse file of this size takes no disk space, and takes longer to hash than any test's timeout.
const SPARSE_FILE_BYTES = 2 ** 40;

const server = useTestServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
let owner;

beforeAll(async () => {
    owner = await server.createUser('pro');
});

async function resizeFirstItem({ items: [item] }, bytes) {
    await truncate((await server.getStoredPaths(item.id)).original, bytes);
    await server.runQuery('UPDATE items SET bytes = $2 WHERE id = $1', [item.id, bytes]);
}

async function publishHugeRecord() {
    const record = await owner.publishRecord({ items: [{}] });
    await resizeFirstItem(record, SPARSE_FILE_BYTES);
    return record;
}

it('opens that arrive during a pass share the next one, and so see a change that the first pass missed', async () => {
    const record = await owner.publishRecord();
    const checkSpy = vi.spyOn(server.app.get(RecordCheckService), 'checkStoredRecord');
    onTestFinished(() => checkSpy.mockRestore());
    let laterOpens;
    const passSpy = runAfterNextPass(server, async () => {
        await flipBit((await server.getStoredPaths(record.items[0].id)).original);
        laterOpens = Array.from({ length: 20 }, () => openRecord(server, record));
        await waitUntil(() => checkSpy.mock.calls.length === 21);
    });

    const firstReply = await openRecord(server, record);
    const laterReplies = await Promise.all(laterOpens);

    expect(firstReply.verdict).toBe('sealed');
    expect(laterReplies.map(({ verdict }) => verdict)).toEqual(Array(20).fill('tampered'));
    expect(passSpy).toHaveBeenCalledTimes(2);
});

it('a viewer who leaves stops their pass', async () => {
    const record = await publishHugeRecord();
    const controller = new AbortController();
    const response = await openWithProgress(server, record, { signal: controller.signal });
    const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
    await waitUntil(async () => /"checkedBytes":[1-9]/.test((await reader.read()).value));

    controller.abort();

    // The record's next pass, which now has no file to read, can begin only when the first has stopped.
    await server.runQuery('DELETE FROM items WHERE "recordId" = $1', [record.id]);
    expect((await server.anonymous.openLink(record.slug)).status).toBe(200);
});

it('a server with too many opens in progress refuses the next one, and recovers when they end', async () => {
    const [hugeRecord, smallRecord] = await Promise.all([publishHugeRecord(), owner.publishRecord()]);
    const controllers = Array.from({ length: MAX_ACTIVE_OPEN_COUNT }, () => new AbortController());
    // Started through the service, because this many sockets can exceed the limit on open files.
    const outcomes = Promise.allSettled(
        controllers.map(({ signal }, index) => {
            const openRequest = {
                slug: hugeRecord.slug,
                viewer: { network: `198.51.100.${index % 4}`, userAgent: 'curl/8.5.0' },
            };
            return server.app.get(LinkOpenService).openLink(openRequest, { signal });
        }),
    );

    const refusal = await server.anonymous.openLink(smallRecord.slug);
    controllers.forEach((controller) => controller.abort());
    await outcomes;

    expect(refusal).toMatchObject({ status: 503, body: { code: 'overloaded' } });
    expect((await openRecord(server, smallRecord)).verdict).toBe('sealed');
});

describe('while the most large records that a server admits are being checked', () => {
    const responses = [];

    beforeAll(async () => {
        const records = await Promise.all(Array.from({ length: MAX_LARGE_PASS_COUNT }, publishHugeRecord));
        responses.push(...(await Promise.all(records.map((record) => openWithProgress(server, record)))));
    });
    afterAll(() => Promise.all(responses.map((response) => response.body.cancel())));

    it('a small record does not wait for them', async () => {
        expect((await openRecord(server, await owner.publishRecord())).verdict).toBe('sealed');
    });

    it('one more large record gets a 503 with Retry-After, and leaves no receipt', async () => {
        const record = await publishHugeRecord();

        const { status, body, headers } = await server.anonymous.openLink(record.slug, {}, FIREFOX_HEADERS);

        expect([status, body.code, headers.get('Retry-After')]).toEqual([503, 'overloaded', '5']);
        expect((await owner.requestOk('GET', `/records/${record.id}/receipts`)).openCount).toBe(0);
    });
});

describe('the rate limit', () => {
    const openFrom = (address, { slug }) => server.anonymous.openLink(slug, {}, { 'X-Forwarded-For': address });

    async function exhaustRateLimit(address, record) {
        await openFrom(address, record);
        const { name, maxCount } = OPEN_RATE_LIMIT;
        await server.runQuery('UPDATE rate_limits SET "useCount" = $2 WHERE name = $1', [name, maxCount]);
    }

    it('an office behind one address can open a link 600 times in a minute', async () => {
        const record = await owner.publishRecord();
        const replies = [];

        while (replies.length < 600) {
            replies.push(...(await Promise.all(Array.from({ length: 50 }, () => openFrom('203.0.113.1', record)))));
        }

        expect(replies.filter(({ status }) => status === 200)).toHaveLength(600);
    });

    it('an address over the limit is refused until its Retry-After has passed', async () => {
        const record = await owner.publishRecord();
        await exhaustRateLimit('203.0.113.2', record);

        const refusal = await openFrom('203.0.113.2', record);
        expect(refusal).toMatchObject({ status: 429, body: { code: 'rate-limited' } });
        await server.advanceClock(Number(refusal.headers.get('Retry-After')));
        expect((await openFrom('203.0.113.2', record)).status).toBe(200);
    });

    it('an address over the limit leaves others alone', async () => {
        const record = await owner.publishRecord();
        await exhaustRateLimit('203.0.113.3', record);

        expect((await openFrom('203.0.113.4', record)).status).toBe(200);
    });
});
