import { Dependencies, Injectable } from '@nestjs/common';
import { splitSearchTerms } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { loadPage } from '../database/pagination.js';
import { Record } from '../database/schemas/record.schema.js';
import { CLOCK } from '../injection-tokens.js';

@Injectable()
@Dependencies(DataSource, CLOCK)
export class RecordListService {
    constructor(dataSource, clock) {
        this.dataSource = dataSource;
        this.clock = clock;
    }

    /** Returns `{ records, nextCursor }`. Each record has a `coverItemId`: its first uploaded photo, if any. */
    async listRecords(ownerId, { q: searchQuery = '', status, cursor }) {
        const queryBuilder = this.dataSource
            .createQueryBuilder(Record, 'record')
            .where(`record.ownerId = :ownerId AND record.status <> 'deleted'`, { ownerId });
        if (status === 'draft') {
            queryBuilder.andWhere(`record.status = 'draft'`);
        }
        if (status === 'expired') {
            queryBuilder.andWhere('record.expiresAt <= :now', { now: this.clock.now() });
        }
        for (const [index, term] of splitSearchTerms(searchQuery).entries()) {
            // strpos, unlike LIKE, gives % and _ no special meaning.
            queryBuilder.andWhere(`strpos(record.searchText, :term${index}) > 0`, { [`term${index}`]: term });
        }
        const { rows, nextCursor } = await loadPage(queryBuilder, { timeColumn: 'createdAt', cursor });
        const coverItemIds = await this.#findCoverItemIds(rows.map((record) => record.id));
        return { records: rows.map((record) => ({ ...record, coverItemId: coverItemIds.get(record.id) })), nextCursor };
    }

    async #findCoverItemIds(recordIds) {
        const rows = await this.dataSource.query(
            `SELECT record.id AS "recordId", cover.id FROM unnest($1::uuid[]) AS record (id), LATERAL (
                SELECT id FROM items
                WHERE "recordId" = record.id AND kind = 'photo' AND "uploadState" = 'done'
                ORDER BY position LIMIT 1
            ) AS cover`,
            [recordIds],
        );
        return new Map(rows.map((row) => [row.recordId, row.id]));
    }
}
