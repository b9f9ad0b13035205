import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on loopback that keeps what it receives, and returns `{ url, mails, close }`. `mails` holds
 * `{ to, subject, text, html }`, newest first. `port` defaults to a free one, and `onRcptTo` is smtp-server's hook.
 */
export async function startMailInbox({ port = 0, onMail, onRcptTo } = {}) {
    const mails = [];

    async function storeMail(stream, { envelope }) {
        const { subject, text, html } = await simpleParser(stream);
        const mail = { to: envelope.rcptTo[0].address, subject, text, html };
        mails.unshift(mail);
        onMail?.(mail);
    }

    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo,
        onData: (stream, session, callback) => storeMail(stream, session).then(() => callback(), callback),
    });
    // A client that drops its connection raises this event, which would end the process if it had no listener.
    smtpServer.on('error', (error) => console.error(`Local mail inbox: ${error.message}`));
    const listener = smtpServer.listen(port, '127.0.0.1');
    await once(listener, 'listening');

    return {
        url: `smtp://127.0.0.1:${listener.address().port}`,
        mails,
        close: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}
