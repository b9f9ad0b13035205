import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS, EXPIRY_REMINDER_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { User } from '../database/schemas/user.schema.js';
import { CLOCK, LOGGER } from '../injection-tokens.js';
import { MailerService } from '../mail/mailer.service.js';
import { createExpiryReminderMessage } from '../mail/messages.js';

const MAX_LISTED_RECORDS = 50;

/** A failure of one of these concerns the recipient or the content, not the SMTP server. */
const PER_MESSAGE_SMTP_COMMANDS = ['RCPT TO', 'DATA'];

// Links that expire after $1 and no later than $2. A link whose expiry has moved since its reminder is due again.
const IS_REMINDER_DUE = `status = 'published' AND "expiresAt" > $1 AND "expiresAt" <= $2
    AND "remindedExpiresAt" IS DISTINCT FROM "expiresAt"`;

/** Mails each owner about the links that expire within seven days, in at most one message a day. */
@Injectable()
@Dependencies(DataSource, MailerService, CLOCK, LOGGER)
export class ExpiryRemindersService {
    constructor(dataSource, mailer, clock, logger) {
        this.dataSource = dataSource;
        this.mailer = mailer;
        this.clock = clock;
        this.logger = logger;
    }

    /** Rejects if the SMTP server fails, which leaves the remaining reminders due. */
    async sendDueReminders({ signal }) {
        const now = this.clock.now();
        const period = [now, new Date(now.getTime() + EXPIRY_REMINDER_MS)];
        const owners = await this.dataSource.query(
            `SELECT id, email, tier FROM users
             WHERE id IN (SELECT "ownerId" FROM records WHERE ${IS_REMINDER_DUE})
                AND ("remindedAt" IS NULL OR "remindedAt" <= $3)`,
            [...period, new Date(now.getTime() - DAY_MS)],
        );
        for (const owner of owners) {
            if (signal.aborted) {
                return;
            }
            const records = await this.dataSource.query(
                `SELECT id, title, "expiresAt", branding FROM records
                 WHERE ${IS_REMINDER_DUE} AND "ownerId" = $3 ORDER BY "expiresAt", id`,
                [...period, owner.id],
            );
            if (records.length > 0) {
                await this.#remindOwner(owner, records);
            }
        }
    }

    async #remindOwner(owner, records) {
        const message = createExpiryReminderMessage({
            records: records.slice(0, MAX_LISTED_RECORDS),
            totalCount: records.length,
            canExtend: owner.tier === 'free' && records.some((record) => record.branding),
        });
        try {
            await this.mailer.sendMail(owner.email, message);
            await this.#recordReminder(owner, records);
        } catch (error) {
            if (!PER_MESSAGE_SMTP_COMMANDS.includes(error.command)) {
                throw error;
            }
            // One rejected message must not block the other owners. Its records stay due, for another try in a day.
            this.logger.warn({ err: error, userId: owner.id }, 'reminder rejected');
            await this.#recordReminder(owner, []);
        }
    }

    async #recordReminder(owner, records) {
        await this.dataSource.transaction(async (manager) => {
            await manager.update(User, owner.id, { remindedAt: this.clock.now() });
            await manager.query(
                `UPDATE records SET "remindedExpiresAt" = reminded."expiresAt"
                 FROM unnest($1::uuid[], $2::timestamptz[]) AS reminded (id, "expiresAt")
                 WHERE records.id = reminded.id`,
                [records.map((record) => record.id), records.map((record) => record.expiresAt)],
            );
        });
    }
}
