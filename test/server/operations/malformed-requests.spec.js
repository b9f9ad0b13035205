import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { describeFile } from '../../support/api-client.js';
import { useTestServer } from '../../support/use-test-server.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 80, endOnFailure: true };
const FILE_FIELDS = describeFile(Buffer.from('content'));
const CREDENTIALS = { email: 'tenant@example.com', password: 'correct horse', code: '123456', displayName: 'Tenant' };

const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
    fc.constantFrom(
        '',
        'a\0b',
        '\uD800',
        'x'.repeat(20_000),
        'x'.repeat(300_000),
        -1,
        0.5,
        2 ** 53,
        1e308,
        null,
        [],
        {},
    ),
);
const rawBodyArbitrary = fc.record({
    body: fc.oneof(fc.uint8Array(), fc.json(), fc.constant('['.repeat(100_000) + ']'.repeat(100_000))),
    headers: fc.record(
        {
            'Content-Type': fc.constantFrom('application/json', 'application/json; charset=utf-7', 'text/plain', ';'),
            'Content-Encoding': fc.constantFrom('identity', 'gzip', 'unknown'),
        },
        { requiredKeys: ['Content-Type'] },
    ),
});

/** Each entry has a method, a route, and a valid body in which one field at a time is replaced. */
const CALLS = [
    ...['register', 'verify', 'login', 'forgot', 'reset'].map((name) => ['POST', `/auth/${name}`, CREDENTIALS]),
    ['POST', '/auth/google', { idToken: 'token' }],
    ['POST', '/billing/purchases', { proof: 'proof' }],
    ['POST', '/tickets', { kind: 'photo' }],
    ['POST', '/records', { id: undefined, title: 'Title' }],
    ['PATCH', '/records/:recordId', { title: 'Title', itemIds: undefined }],
    ['POST', '/records/:recordId/publish', { password: 'secret', permanent: true, sealHash: undefined }],
    ['POST', '/items', { id: undefined, recordId: ':recordId', kind: 'photo', ticketId: undefined, ...FILE_FIELDS }],
    ['POST', '/items', { recordId: ':recordId', kind: 'note', text: 'Note' }],
    ['PATCH', '/items/:itemId', { text: undefined, ...FILE_FIELDS }],
    ['POST', '/v/:slug/open', { password: 'secret', visit: undefined }],
];

describe('generated malformed requests never give a server error', () => {
    const server = useTestServer();
    let owner;
    let parameters;

    beforeEach(async () => {
        owner = await server.createUser('pro');
        const { id: recordId } = await owner.createDraft();
        const { id: itemId } = await owner.requestOk('POST', '/items', { recordId, kind: 'voice' });
        const { slug } = await owner.publishRecord({ items: [{ text: 'Note' }], password: 'secret' });
        parameters = { ':recordId': recordId, ':itemId': itemId, ':slug': slug };
    });

    function fillParameters(text) {
        return text.replace(/:(recordId|itemId|slug)/g, (name) => parameters[name]);
    }

    async function expectNoServerError(route, options) {
        const response = await owner.fetch(fillParameters(route), options);
        await response.arrayBuffer();
        expect(response.status).toBeLessThan(500);
    }

    it.each(CALLS)('%s %s with a bad field', async (method, route, validBody) => {
        const property = fc.asyncProperty(
            fc.constantFrom(...Object.keys(validBody)),
            valueArbitrary,
            (field, value) => {
                const body = fillParameters(JSON.stringify({ ...validBody, [field]: value }));
                return expectNoServerError(route, { method, body, headers: { 'Content-Type': 'application/json' } });
            },
        );
        await fc.assert(property, PROPERTY_OPTIONS);
    });

    it.each(CALLS)('%s %s with a bad body', async (method, route) => {
        const property = fc.asyncProperty(rawBodyArbitrary, (options) =>
            expectNoServerError(route, { method, ...options }),
        );
        await fc.assert(property, PROPERTY_OPTIONS);
    });

    it.each([
        '/records?q=*',
        '/records?cursor=*',
        '/records/:recordId/receipts?cursor=*&passwordOk=*',
        '/records/*',
        '/items/*/thumbnail',
        '/media/*',
        '/downloads/*/report.pdf',
        '/v/*',
        '/assets/*',
    ])('GET %s', async (route) => {
        const segmentArbitrary = fc.oneof(
            fc.string({ unit: 'binary', minLength: 1 }).map(encodeURIComponent),
            fc.constantFrom(
                '%',
                '%00',
                '%ED%A0%80',
                'a&q=b&cursor=c',
                `${'9'.repeat(14)}_${parameters[':recordId']}`,
                'x'.repeat(5000),
            ),
        );
        await fc.assert(
            fc.asyncProperty(segmentArbitrary, (segment) => expectNoServerError(route.replaceAll('*', segment))),
            PROPERTY_OPTIONS,
        );
    });
});
