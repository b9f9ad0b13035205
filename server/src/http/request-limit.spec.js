import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { beforeEach, describe, expect, it } from 'vitest';

import { createRequestLimit } from './request-limit.js';

describe('a limit of four requests, of which one network runs three', () => {
    let middleware;
    let responses;

    beforeEach(() => {
        middleware = createRequestLimit(4);
        responses = Array.from({ length: 3 }, () => new PassThrough());
        responses.forEach((response) => startRequest('192.0.2.1', response));
    });

    /** Returns `admitted`, or the refusal's code. */
    function startRequest(ip, response = new PassThrough()) {
        try {
            middleware({ ip }, response, () => {});
            return 'admitted';
        } catch (error) {
            return error.code;
        }
    }

    it('refuses that network a fourth', () => {
        expect(startRequest('192.0.2.1')).toBe('overloaded');
    });

    it('admits only one more from other networks', () => {
        expect([startRequest('192.0.2.2'), startRequest('192.0.2.3')]).toEqual(['admitted', 'overloaded']);
    });

    it('frees the slot of a client that disconnects', async () => {
        responses[0].destroy();
        await setImmediate();

        expect(startRequest('192.0.2.1')).toBe('admitted');
    });
});
