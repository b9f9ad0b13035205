import { describe, expect, it } from 'vitest';

import {
    createEmail,
    createWrongCode,
    dumpDatabase,
    listMails,
    requestReset,
    requestSignUp,
    signUp,
} from '../../support/accounts.js';
import { createFrozenClock } from '../../support/frozen-clock.js';
import { useTestServer } from '../../support/use-test-server.js';

const WRONG_CODE_REPLY = { status: 400, body: { code: 'wrong-code' } };

const server = useTestServer({ clock: createFrozenClock() });

describe.each([
    {
        purpose: 'sign-up',
        confirmPath: '/auth/verify',
        requestCode: (email) => requestSignUp(server, { email }),
    },
    {
        purpose: 'reset',
        confirmPath: '/auth/reset',
        requestCode: async (email) => requestReset(server, email ?? (await signUp(server)).user.email),
    },
])('a $purpose code', ({ confirmPath, requestCode }) => {
    const sendConfirmation = (body) => server.anonymous.request('POST', confirmPath, body);

    function sendWrongCodes(confirmation, attemptCount) {
        const body = { ...confirmation, code: createWrongCode(confirmation.code) };
        return Promise.all(Array.from({ length: attemptCount }, () => sendConfirmation(body)));
    }

    it('is in the HTML part of the mail too', async () => {
        const { email, code } = await requestCode();

        expect(listMails(server, email)[0].html).toContain(`>${code}<`);
    });

    it('works when it is pasted with spaces', async () => {
        const { code, ...account } = await requestCode();

        const reply = await sendConfirmation({ ...account, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });

        expect(reply.status).toBe(200);
    });

    it('works until just before 15 minutes', async () => {
        const confirmation = await requestCode();

        await server.advanceClock(15 * 60 - 1);

        expect((await sendConfirmation(confirmation)).status).toBe(200);
    });

    it('stops working at 15 minutes, before it is swept', async () => {
        const confirmation = await requestCode();

        server.clock.advanceTime(15 * 60_000);

        expect(await sendConfirmation(confirmation)).toMatchObject(WRONG_CODE_REPLY);
    });

    it('works on the fifth try', async () => {
        const confirmation = await requestCode();

        await sendWrongCodes(confirmation, 4);

        expect((await sendConfirmation(confirmation)).status).toBe(200);
    });

    it('stops working after five wrong tries, even parallel ones', async () => {
        const confirmation = await requestCode();

        await sendWrongCodes(confirmation, 5);

        expect(await sendConfirmation(confirmation)).toMatchObject(WRONG_CODE_REPLY);
    });

    it('works only once', async () => {
        const confirmation = await requestCode();

        await sendConfirmation(confirmation);

        expect(await sendConfirmation(confirmation)).toMatchObject(WRONG_CODE_REPLY);
    });

    it('can be requested again after its tries are used', async () => {
        const confirmation = await requestCode();
        await sendWrongCodes(confirmation, 5);

        const reply = await sendConfirmation(await requestCode(confirmation.email));

        expect(reply.status).toBe(200);
    });

    it('cannot be guessed by requesting new codes all day', async () => {
        const { email } = await requestCode();
        for (let codeIndex = 0; codeIndex < 10; codeIndex += 1) {
            server.clock.advanceTime(60 * 60_000);
            await sendWrongCodes(await requestCode(email), 5);
        }

        const [reply] = await sendWrongCodes(await requestCode(email), 1);

        expect(reply.status).toBe(429);
    });

    it('is refused with the same reply for an address that has none', async () => {
        const confirmation = await requestCode();

        const [knownReply] = await sendWrongCodes(confirmation, 1);
        const unknownReply = await sendConfirmation({ ...confirmation, email: createEmail() });

        expect([unknownReply.status, unknownReply.body]).toEqual([knownReply.status, knownReply.body]);
    });

    it('is not stored, and neither is the password', async () => {
        const { code, password } = await requestCode();

        const dump = await dumpDatabase(server);

        expect(dump).not.toContain(`"${code}"`);
        expect(dump).not.toContain(password);
    });
});
