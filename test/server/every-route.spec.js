import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { createLocalProof, fetchUser } from '../support/accounts.js';
import { ApiClient, describeFile } from '../support/api-client.js';
import { createPhoto } from '../support/photos.js';
import { useTestServer } from '../support/use-test-server.js';

/** Every other route of the server must require a token. */
const PUBLIC_ROUTES = [
    'GET /',
    'GET /.well-known/waxmark-keys.json',
    'GET /assets/:name',
    'GET /downloads/:token/evidence.zip',
    'GET /downloads/:token/report.pdf',
    'GET /health',
    'GET /media/:token',
    'GET /openapi.json',
    'GET /privacy',
    'GET /robots.txt',
    'GET /v/:slug',
    'GET /v/:slug/:suffix',
    'GET /verify',
    'POST /auth/forgot',
    'POST /auth/google',
    'POST /auth/login',
    'POST /auth/register',
    'POST /auth/reset',
    'POST /auth/verify',
    'POST /v/:slug/open',
];

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

describe('every route of the server', () => {
    const server = useTestServer();
    let owner;
    let targets;
    let photo;

    beforeAll(async () => {
        owner = await server.createUser('pro');
        photo = await createPhoto();
        const publishedRecord = await owner.publishRecord({ title: 'Private title' });
        const { id: draftId } = await owner.createDraft('Private title');
        const items = [
            await owner.addNote(draftId, 'Private note'),
            await owner.addFile(draftId),
            await owner.requestOk('POST', '/items', { recordId: draftId, kind: 'photo', ...describeFile(photo) }),
            publishedRecord.items[0],
        ];
        targets = items.map((item) => ({ itemId: item.id, recordId: item.recordId }));
    });

    /** Reads the routes from Express, so that a new one is covered without being listed here. */
    function listRoutes() {
        const layers = server.app
            .getHttpAdapter()
            .getInstance()
            .router.stack.filter((layer) => layer.route);
        return layers.flatMap(({ route }) =>
            Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
        );
    }

    function listPrivateRoutes() {
        return listRoutes().filter((route) => !PUBLIC_ROUTES.includes(route));
    }

    /** Sends a valid request to `route` that names the given record or item wherever the route takes one. */
    async function callRoute(client, route, { recordId, itemId }) {
        const [method, pattern] = route.split(' ');
        const url = pattern.replace(':id', pattern.startsWith('/records') ? recordId : itemId);
        if (route === 'PATCH /uploads/:id') {
            const response = await client.sendChunk({ uploadUrl: url }, photo);
            return { route, status: response.status, body: await response.text() };
        }
        const bodiesByRoute = {
            'POST /billing/purchases': { proof: createLocalProof() },
            'POST /tickets': { kind: 'photo' },
            'POST /records': { id: recordId, title: 'Changed' },
            'PATCH /records/:id': { title: 'Changed' },
            'POST /records/:id/publish': {},
            'POST /items': { recordId, kind: 'note', text: 'Changed' },
            'PATCH /items/:id': { text: 'Changed' },
        };
        const { status, body } = await client.request(method, url, bodiesByRoute[route], TUS_HEADERS);
        return { route, status, body };
    }

    async function fetchOwnerData() {
        const records = await Promise.all(
            targets.map(({ recordId }) => owner.requestOk('GET', `/records/${recordId}`)),
        );
        return { records, user: await fetchUser(owner) };
    }

    it('that is listed as public exists', () => {
        expect(listRoutes()).toEqual(expect.arrayContaining(PUBLIC_ROUTES));
    });

    it.each([
        ['no token', undefined],
        ['an unknown token', 'unknown-token'],
    ])('that is not public refuses a request with %s', async (description, token) => {
        const client = new ApiClient(server.url, { token });

        for (const route of listPrivateRoutes()) {
            expect(await callRoute(client, route, targets[0])).toMatchObject({ route, status: 401 });
        }
    });

    it('that takes an id treats another user’s like one that does not exist', async () => {
        const otherUser = await server.createUser('pro');

        for (const route of listPrivateRoutes().filter((privateRoute) => privateRoute.includes(':'))) {
            const unknownIdReply = await callRoute(otherUser, route, { recordId: randomUUID(), itemId: randomUUID() });
            for (const target of targets) {
                expect(await callRoute(otherUser, route, target)).toEqual({ ...unknownIdReply, status: 404 });
            }
        }
    });

    it('neither shows nor changes another user’s data', async () => {
        const expectedData = await fetchOwnerData();

        for (const route of listPrivateRoutes()) {
            // A new user for each route, because some routes sign their caller out or delete it.
            const otherUser = await server.createUser('pro');
            for (const target of targets) {
                const reply = await callRoute(otherUser, route, target);

                const privateValues = ['Private', owner.user.id, owner.user.email, target.recordId, target.itemId];
                expect(JSON.stringify(reply)).not.toMatch(new RegExp(privateValues.join('|')));
                expect(reply, 'callRoute must send a valid body').not.toMatchObject({ status: 400 });
            }
        }

        expect(await fetchOwnerData()).toEqual(expectedData);
    });

    it('that creates an item does not return another user’s item with the same id', async () => {
        const otherUser = await server.createUser('pro');
        const { id: recordId } = await otherUser.createDraft();

        const reply = await otherUser.request('POST', '/items', {
            id: targets[0].itemId,
            recordId,
            kind: 'note',
            text: 'Mine',
        });

        expect(reply.body).toEqual({ code: expect.any(String), message: expect.any(String) });
        expect(reply.status).toBeLessThan(500);
    });
});
