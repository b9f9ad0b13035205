import { describe, expect, it } from 'vitest';

import { matchesSearch } from './search.js';

describe('matchesSearch', () => {
    it.each([
        ['Move-out, Flat 4B', ' flat  move out '],
        ['Café hand-off', 'cafe'],
        ['Tenant’s keys', "tenant's"],
        ['Hauptstraße 5', 'hauptstrasse'],
        ['ΟΔΟΣ Ερμού', 'οδός'],
        ['Søren in Łódź', 'soren lodz'],
        ['Flat 4B High Street', '"flat 4b", high st.'],
    ])('finds %j by %j', (title, query) => {
        expect(matchesSearch(title, query)).toBe(true);
    });

    it('requires every word', () => {
        expect(matchesSearch('Move-out, Flat 4B', 'flat 5')).toBe(false);
    });
});
