import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { CLOCK } from '../injection-tokens.js';
import { BillingService } from '../services/billing.service.js';
import { ExpiryRemindersService } from './expiry-reminders.service.js';
import { JobRunnerService } from './job-runner.service.js';

/** How long a row of each table is kept after its `expiresAt`. */
const RETENTION_MS_BY_TABLE = {
    // So that a late claim is downgraded as `ticket-expired`, not as `ticket-unknown`.
    capture_tickets: DAY_MS,
    link_password_failures: 0,
    mail_codes: 0,
    rate_limits: 0,
    sessions: 0,
};

/** Registers the jobs for everything that expires: Pro, links, tickets, lock-outs, codes, rate limits and sessions. */
@Injectable()
@Dependencies(JobRunnerService, BillingService, ExpiryRemindersService, DataSource, CLOCK)
export class ExpiryJobsService {
    constructor(jobRunner, billing, reminders, dataSource, clock) {
        this.jobRunner = jobRunner;
        this.billing = billing;
        this.reminders = reminders;
        this.dataSource = dataSource;
        this.clock = clock;
    }

    onModuleInit() {
        // Tiers come first, because a downgrade gives permanent links an expiry.
        this.jobRunner.registerJob('refresh-tiers', (context) => this.billing.refreshLapsedUsers(context));
        this.jobRunner.registerJob('expire-links', () => this.#expireLinks());
        this.jobRunner.registerJob('send-reminders', (context) => this.reminders.sendDueReminders(context));
        this.jobRunner.registerJob('delete-expired-rows', () => this.#deleteExpiredRows());
    }

    async #expireLinks() {
        // SKIP LOCKED avoids a deadlock with an upgrade or a deletion. The next run finds the skipped rows.
        await this.dataSource.query(
            `UPDATE records SET status = 'expired' WHERE id IN (
                SELECT id FROM records WHERE status = 'published' AND "expiresAt" <= $1 FOR NO KEY UPDATE SKIP LOCKED
             )`,
            [this.clock.now()],
        );
    }

    async #deleteExpiredRows() {
        for (const [table, retentionMs] of Object.entries(RETENTION_MS_BY_TABLE)) {
            const cutoff = new Date(this.clock.now().getTime() - retentionMs);
            await this.dataSource.query(`DELETE FROM ${table} WHERE "expiresAt" <= $1`, [cutoff]);
        }
    }
}
