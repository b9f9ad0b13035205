import { startMailInbox } from '@waxmark/dev/server/mail-inbox.js';
import { describe, expect, it, onTestFinished } from 'vitest';

import { ACCOUNT_PASSWORD, createEmail, DAY_SEC, listMails, requestSignUp, signUp } from '../../support/accounts.js';
import { findFreePort } from '../../support/test-server.js';
import { useTestServer } from '../../support/use-test-server.js';

const smtpPort = await findFreePort();
const server = useTestServer({ environment: { SMTP_URL: `smtp://127.0.0.1:${smtpPort}` } });

/** Starts the SMTP server for the rest of the test, and returns `server` with its inbox. */
async function startSmtpServer(options) {
    const inbox = await startMailInbox({ port: smtpPort, ...options });
    onTestFinished(() => inbox.close());
    return { ...server, inbox };
}

function createRecipientFilter(rejectedEmail) {
    return ({ address }, session, callback) =>
        callback(address === rejectedEmail ? new Error(`No mailbox for ${address}`) : null);
}

function sendRegistration(email) {
    return server.anonymous.request('POST', '/auth/register', { email, password: ACCOUNT_PASSWORD });
}

async function createOwnerOfLink() {
    const owner = await server.createUser('free');
    await owner.publishRecord({ items: [{ text: 'A note' }] });
    return owner.user;
}

describe('a mail server that is down', () => {
    it.each(['/auth/register', '/auth/forgot'])('gives %s one clear error for every address', async (path) => {
        const { user } = await server.createUser();

        for (const email of [user.email, createEmail()]) {
            const { status, body } = await server.anonymous.request('POST', path, {
                email,
                password: ACCOUNT_PASSWORD,
            });

            expect(status).toBe(503);
            expect(body).toEqual({
                code: 'mail-unavailable',
                message: 'The e-mail could not be sent. Check the address, and try again in a moment.',
            });
        }
    });

    it('does not count its failures against the mails that an office may request', async () => {
        await sendRegistration(createEmail());

        const counters = await server.runQuery(`SELECT "useCount" FROM rate_limits WHERE name = 'mails-per-network'`);

        expect(counters).toEqual([{ useCount: 0 }]);
    });

    it('lets the person sign up once it is back, however often they tried', async () => {
        const email = createEmail();
        for (let attemptIndex = 0; attemptIndex < 11; attemptIndex += 1) {
            await sendRegistration(email);
        }

        const { user } = await signUp(await startSmtpServer(), { email });

        expect(user.email).toBe(email);
    });

    it('leaves the code that was already delivered valid', async () => {
        const serverWithMail = await startSmtpServer();
        const confirmation = await requestSignUp(serverWithMail);
        await serverWithMail.inbox.close();
        await sendRegistration(confirmation.email);

        const reply = await server.anonymous.request('POST', '/auth/verify', confirmation);

        expect(reply.status).toBe(200);
    });

    it('delays a reminder until it is back', async () => {
        const { email } = await createOwnerOfLink();
        await server.advanceClock(84 * DAY_SEC);

        const serverWithMail = await startSmtpServer();
        await server.advanceClock(60);

        expect(listMails(serverWithMail, email)).toHaveLength(1);
    });
});

describe('a mail server that rejects one recipient', () => {
    it('still gets the other owners’ reminders', async () => {
        const owners = [await createOwnerOfLink(), await createOwnerOfLink(), await createOwnerOfLink()];
        const serverWithMail = await startSmtpServer({ onRcptTo: createRecipientFilter(owners[1].email) });

        await server.advanceClock(84 * DAY_SEC);

        expect(owners.map(({ email }) => listMails(serverWithMail, email).length)).toEqual([1, 0, 1]);
    });

    it('is logged without the address that it quotes', async () => {
        await startSmtpServer({ onRcptTo: createRecipientFilter('mistyped@example.com') });

        await sendRegistration('mistyped@example.com');

        expect(server.logLines.join('')).toMatch(/EENVELOPE.*mail-unavailable/);
        expect(server.logLines.join('')).not.toContain('mistyped');
    });
});
