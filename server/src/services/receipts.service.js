import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { loadPage } from '../database/pagination.js';
import { ViewReceipt } from '../database/schemas/view-receipt.schema.js';
import { ApiError } from '../http/api-error.js';
import { CLOCK } from '../injection-tokens.js';
import { KeyedMutex } from '../links/keyed-mutex.js';
import { findCountry, getBrowserFamily } from '../links/viewer-description.js';
import { findOwnedRecord } from './record-access.js';

@Injectable()
@Dependencies(DataSource, CLOCK)
export class ReceiptsService {
    #insertMutex = new KeyedMutex();
    #openBatchesByRecordId = new Map();

    constructor(dataSource, clock) {
        this.dataSource = dataSource;
        this.clock = clock;
    }

    /**
     * Resolves once the receipt is committed. Inserts for one record contend for its row of counts, so the receipts
     * that arrive during one insert all go into the next.
     */
    addReceipt(recordId, { address, userAgent }, { passwordOk }) {
        const batch = this.#openBatchesByRecordId.get(recordId) ?? this.#openBatch(recordId);
        batch.receipts.push({
            id: randomUUID(),
            recordId,
            openedAt: this.clock.now(),
            country: findCountry(address),
            userAgentFamily: getBrowserFamily(userAgent),
            passwordOk,
        });
        return batch.pendingInsert;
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

    #openBatch(recordId) {
        const receipts = [];
        const pendingInsert = this.#insertMutex.runExclusive(recordId, async () => {
            this.#openBatchesByRecordId.delete(recordId);
            // The locked subquery inserts nothing for a purged record, where the foreign key would raise an error.
            await this.dataSource.query(
                `INSERT INTO view_receipts SELECT * FROM json_populate_recordset(NULL::view_receipts, $2)
                 WHERE EXISTS (SELECT FROM records WHERE id = $1 FOR KEY SHARE)`,
                [recordId, JSON.stringify(receipts)],
            );
        });
        const batch = { receipts, pendingInsert };
        this.#openBatchesByRecordId.set(recordId, batch);
        return batch;
    }
}
