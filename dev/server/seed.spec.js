import { parseLink } from '@waxmark/core';
import { DAY_SEC, requestLogin } from '@waxmark/test/support/accounts.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { FREE_LOGIN, PRO_LOGIN, seedDatabase, TEST_PASSWORD } from './seed.js';

describe('seeding', () => {
    const server = useTestServer();
    let links;
    beforeEach(async () => {
        links = await seedDatabase(server.app);
    });
    const openLink = async (url) => (await server.anonymous.openLink(parseLink(url).slug)).body;

    it.each([FREE_LOGIN, PRO_LOGIN])('makes a $tier login', async ({ email, tier }) => {
        expect((await requestLogin(server, email, TEST_PASSWORD)).body.user.tier).toBe(tier);
    });

    it('makes a sample that opens as SEALED', async () => {
        expect((await openLink(links.intactUrl)).verdict).toBe('sealed');
    });

    it('makes a sample whose second photo was really replaced', async () => {
        expect(await openLink(links.tamperedUrl)).toMatchObject({
            verdict: 'tampered',
            problems: [{ code: 'item-changed', position: 1 }],
        });
    });

    it('gives the same links at the next start', async () => {
        expect(await seedDatabase(server.app)).toEqual(links);
    });

    it('replaces samples that have expired', async () => {
        await server.advanceClock(90 * DAY_SEC);

        const { intactUrl } = await seedDatabase(server.app);

        expect((await openLink(intactUrl)).verdict).toBe('sealed');
    });
});
