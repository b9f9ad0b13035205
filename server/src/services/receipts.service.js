import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { KeyedBatcher } from '../database/keyed-batcher.js';
import { loadPage } from '../database/pagination.js';
import { ViewReceipt } from '../database/schemas/view-receipt.schema.js';
import { ApiError } from '../http/api-error.js';
import { CLOCK } from '../injection-tokens.js';
import { findCountry, getBrowserFamily } from '../links/viewer-description.js';
import { findOwnedRecord } from './record-access.js';

@Injectable()
@Dependencies(DataSource, CLOCK)
export class ReceiptsService {
    // Inserts for one record would otherwise queue on the lock of its row in receipt_counts.
    #insertBatcher = new KeyedBatcher((receipts) => this.#insertReceipts(receipts));

    constructor(dataSource, clock) {
        this.dataSource = dataSource;
        this.clock = clock;
    }

    /** Resolves once the receipt is committed. */
    async addReceipt(recordId, { address, userAgent }, { passwordOk }) {
        await this.#insertBatcher.submitValue(recordId, {
            id: randomUUID(),
            recordId,
            openedAt: this.clock.now(),
            country: findCountry(address),
            userAgentFamily: getBrowserFamily(userAgent),
            passwordOk,
        });
    }

    /** Returns `{ rows, nextCursor, openCount, wrongPasswordCount }`. `passwordOk` filters the rows if it is given. */
    async listReceipts(user, recordId, { cursor, passwordOk }) {
        await findOwnedRecord(this.dataSource.manager, user.id, recordId);
        if (user.tier !== 'pro') {
            throw new ApiError(403, 'pro-required', 'View receipts need Pro.');
        }
        const queryBuilder = this.dataSource.createQueryBuilder(ViewReceipt, 'receipt').where({ recordId });
        if (passwordOk !== undefined) {
            queryBuilder.andWhere({ passwordOk });
        }
        const page = await loadPage(queryBuilder, { timeColumn: 'openedAt', cursor });
        const [counts = { openCount: 0, wrongPasswordCount: 0 }] = await this.dataSource.query(
            'SELECT "openCount", "wrongPasswordCount" FROM receipt_counts WHERE "recordId" = $1',
            [recordId],
        );
        return { ...page, ...counts };
    }

    /** The locked subquery skips the receipts of a purged record, for which the foreign key would raise an error. */
    async #insertReceipts(receipts) {
        await this.dataSource.query(
            `INSERT INTO view_receipts SELECT * FROM json_populate_recordset(NULL::view_receipts, $2)
             WHERE EXISTS (SELECT FROM records WHERE id = $1 FOR KEY SHARE)`,
            [receipts[0].recordId, JSON.stringify(receipts)],
        );
    }
}
