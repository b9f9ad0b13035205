import { createLocalProof } from '@waxmark/test/support/accounts.js';
import { createTestInstallation, findFreePort, startTestServer } from '@waxmark/test/support/test-server.js';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let installation;
let servers;

beforeAll(async () => {
    installation = await createTestInstallation();
    servers = await Promise.all([startTestServer({ installation }), startTestServer({ installation })]);
});

afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await installation.remove();
});

describe('two development servers started together, with no database or key yet', () => {
    it('share one signing key', async () => {
        const [firstKeys, secondKeys] = await Promise.all(
            servers.map(({ anonymous }) => anonymous.requestOk('GET', '/.well-known/waxmark-keys.json')),
        );

        expect(secondKeys).toEqual(firstKeys);
    });

    it('accept each other’s Google tokens', async () => {
        const [firstToken, secondToken] = await Promise.all(
            servers.map(({ anonymous }) =>
                anonymous.requestOk('POST', '/dev/google/id-tokens', { email: 'a@example.com' }),
            ),
        );

        expect((await servers[1].anonymous.request('POST', '/auth/google', firstToken)).status).toBe(200);
        expect((await servers[0].anonymous.request('POST', '/auth/google', secondToken)).status).toBe(200);
    });

    it('let one purchase serve one account', async () => {
        const proof = createLocalProof();
        await (await servers[0].createUser()).requestOk('POST', '/billing/purchases', { proof });

        const reply = await (await servers[1].createUser()).request('POST', '/billing/purchases', { proof });

        expect(reply.body.code).toBe('purchase-in-use');
    });
});

describe('a development server that cannot start', () => {
    it('says that its port is in use, and what to set', async () => {
        const environment = { PORT: String(servers[0].settings.port) };

        await expect(startTestServer({ installation, environment })).rejects.toThrow(/is in use.*set PORT/);
    });

    it('says that PostgreSQL is down, and what to set', async () => {
        const environment = { DATABASE_URL: `postgres://postgres@127.0.0.1:${await findFreePort()}/waxmark` };

        await expect(startTestServer({ installation, environment })).rejects.toThrow(/can't be reached.*DATABASE_URL/);
    });
});
