import { describe, expect, it } from 'vitest';

import { getClientNetwork } from './client-address.js';

describe('a client’s network', () => {
    it.each([
        ['203.0.113.9', '203.0.113.9'],
        ['::ffff:203.0.113.9', '203.0.113.9'],
        ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::/64'],
        ['2001:0DB8:1:2::1', '2001:db8:1:2::/64'],
        ['not an address', 'unknown'],
        [undefined, 'unknown'],
    ])('of %s is %s', (ip, expectedNetwork) => {
        expect(getClientNetwork({ ip })).toBe(expectedNetwork);
    });
});
