import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { MailCode } from '../database/schemas/mail-code.schema.js';
import { User } from '../database/schemas/user.schema.js';
import { DeletionService } from './deletion.service.js';
import { RateLimitsService } from './rate-limits.service.js';
import { lockEmail, lockUser } from './users.js';

@Injectable()
@Dependencies(DataSource, DeletionService, RateLimitsService)
export class AccountDeletionService {
    constructor(dataSource, deletion, rateLimits) {
        this.dataSource = dataSource;
        this.deletion = deletion;
        this.rateLimits = rateLimits;
    }

    /** Deletes the user at once, with its sessions, tickets and purchases by cascade. Its records await the purge. */
    async deleteAccount({ id, email }) {
        await this.dataSource.transaction(async (manager) => {
            await lockEmail(manager, email);
            // The row lock also blocks the insertion of a record, which would miss the deletion below.
            await lockUser(manager, id);
            await this.deletion.deleteRecords(manager, { ownerId: id });
            await this.rateLimits.deleteCounters(manager, [id, email]);
            await manager.delete(MailCode, { email });
            await manager.delete(User, id);
        });
        this.deletion.startPurge();
    }
}
