import { describe, expect, it } from 'vitest';

import { matchesSearch } from './search.js';

describe('matchesSearch', () => {
    it.each([
        ['Move-out, Flat 4B', ' flat  move out '],
        ['Café hand-off', 'cafe'],
        ['Tenant’s keys', "tenant's"],
        ['Hauptstraße 5', 'hauptstrasse'],
        ['ΟΔΟΣ Ερμού', 'οδός'],
    ])('finds %j by %j', (title, query) => {
        expect(matchesSearch(title, query)).toBe(true);
    });

    it('requires every word', () => {
        expect(matchesSearch('Move-out, Flat 4B', 'flat 5')).toBe(false);
    });
});
