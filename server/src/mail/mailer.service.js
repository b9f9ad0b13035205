import { Dependencies, Injectable } from '@nestjs/common';
import { SECOND_MS } from '@waxmark/core';
import nodemailer from 'nodemailer';

import { SETTINGS } from '../injection-tokens.js';
import { renderHtml, renderText } from './render-mail.js';

// Nodemailer's defaults are minutes long, and a person is waiting for the reply to a sign-up.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

@Injectable()
@Dependencies(SETTINGS)
export class MailerService {
    constructor(settings) {
        this.from = settings.mailFrom;
        this.transport = nodemailer.createTransport({
            url: settings.smtpUrl,
            dnsTimeout: SMTP_TIMEOUT_MS,
            connectionTimeout: SMTP_TIMEOUT_MS,
            greetingTimeout: SMTP_TIMEOUT_MS,
            socketTimeout: SMTP_TIMEOUT_MS,
        });
    }

    /** Resolves once the SMTP server has accepted `message` (see messages.js) for `email`. */
    async sendMail(email, message) {
        await this.transport.sendMail({
            from: this.from,
            to: { address: email },
            subject: message.subject,
            text: renderText(message),
            html: renderHtml(message),
            // RFC 3834: keeps out-of-office responders from replying.
            headers: { 'Auto-Submitted': 'auto-generated' },
        });
    }

    onApplicationShutdown() {
        this.transport.close();
    }
}
