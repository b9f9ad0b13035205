import { once } from 'node:events';
import http from 'node:http';

import { MEGABYTE } from '@waxmark/core';
import { afterAll, afterEach, expect, it } from 'vitest';

import { describeS3Store } from '../../support/test-stores.js';
import { createPaddedVideo, createPendingItem, getOffset, resumeUpload } from '../../support/uploads.js';
import { useStoreServer } from './use-store-server.js';

const content = createPaddedVideo(3 * MEGABYTE);

const FAULTS = {
    'is full': (response) => response.writeHead(507).end('<Error><Code>StorageFull</Code></Error>'),
    'resets the connection': (response) => response.destroy(),
    'answers with a proxy’s 404': (response) => response.writeHead(404).end('<html>Not Found</html>'),
    'truncates its reply': (response) =>
        response.writeHead(200, { 'Content-Length': 1000 }).write('partial', () => response.destroy()),
};

describeS3Store('a fault between the server and the store', ({ createInstallation }) => {
    let activeFault = null;
    const proxy = http.createServer((request, response) => {
        if (request.method === activeFault?.method && request.url.includes(activeFault.keyPrefix)) {
            FAULTS[activeFault.name](response);
            return;
        }
        const { method, headers } = request;
        const storeRequest = http.request(process.env.TEST_S3_ENDPOINT + request.url, { method, headers });
        storeRequest.on('response', (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)));
        request.pipe(storeRequest).on('error', () => response.destroy());
    });
    const server = useStoreServer(async () => {
        await once(proxy.listen(0, '127.0.0.1'), 'listening');
        const installation = await createInstallation();
        installation.environment.S3_ENDPOINT = `http://127.0.0.1:${proxy.address().port}`;
        return installation;
    });
    afterEach(() => {
        activeFault = null;
    });
    afterAll(() => proxy.close().closeAllConnections());

    it.each([
        ['is full', 'PUT', '/staging/'],
        ['is full', 'PUT', '/originals/'],
        ['resets the connection', 'PUT', '/staging/'],
        ['resets the connection', 'DELETE', '/staging/'],
        ['truncates its reply', 'GET', '/staging/'],
    ])('loses no upload when the store %s on %s %s', async (name, method, keyPrefix) => {
        const { user } = server;
        const item = await createPendingItem(user, content);
        await user.sendChunk(item, content.subarray(0, 1000));

        activeFault = { name, method, keyPrefix };
        expect((await user.sendChunk(item, content.subarray(1000), 1000)).status).toBe(503);
        activeFault = null;

        expect(await getOffset(user, item)).toBeGreaterThanOrEqual(1000);
        expect(await resumeUpload(user, item, content)).toMatchObject({ uploadState: 'done' });
        expect(await server.listRecordKeys(item.recordId)).toHaveLength(1);
    });

    it.each(Object.keys(FAULTS))('gives no false verdict when the store %s', async (name) => {
        const { slug } = await server.user.publishRecord({ items: [{}] });
        activeFault = { name, method: 'GET', keyPrefix: '/originals/' };
        expect((await server.anonymous.openLink(slug)).body.verdict).toBe('unverifiable');
        activeFault = null;
        expect((await server.anonymous.openLink(slug)).body.verdict).toBe('sealed');
    });
});
