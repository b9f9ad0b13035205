import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { beforeAll, describe, expect, it } from 'vitest';

describe('the OpenAPI document', () => {
    const server = useTestServer();
    let document;
    beforeAll(async () => {
        document = await server.anonymous.requestOk('GET', '/openapi.json');
    });

    it('describes a request body by its validation schema', () => {
        const { schema } = document.paths['/auth/verify'].post.requestBody.content['application/json'];

        expect(schema).toMatchObject({
            required: ['email', 'code', 'password'],
            properties: { code: { pattern: '^\\d{6}$' } },
        });
    });

    it('says which calls need a token', () => {
        expect(document.security).toEqual([{ bearer: [] }]);
        expect(document.paths['/me'].get.security).toBeUndefined();
        expect(document.paths['/auth/login'].post.security).toEqual([{}]);
    });

    it('declares path parameters', () => {
        expect(document.paths['/v/{slug}/open'].parameters).toMatchObject([{ name: 'slug', in: 'path' }]);
    });
});
