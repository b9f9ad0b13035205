import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { foldSearchText } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { Record } from '../database/schemas/record.schema.js';
import { ApiError, NotFoundError } from '../http/api-error.js';
import { CLOCK } from '../injection-tokens.js';
import { DeletionService } from './deletion.service.js';
import { findOwnedRecord, listItems, lockDraft } from './record-access.js';

/** Creates, reads, edits and deletes one record. A record is returned with its ordered `items`. */
@Injectable()
@Dependencies(DataSource, CLOCK, DeletionService)
export class RecordsService {
    constructor(dataSource, clock, deletion) {
        this.dataSource = dataSource;
        this.clock = clock;
        this.deletion = deletion;
    }

    /** A repeated call with the same `id` changes nothing. */
    async createDraft(ownerId, { id = randomUUID(), title = '' }) {
        const draft = { id, ownerId, ...buildTitleColumns(title), status: 'draft', createdAt: this.clock.now() };
        await this.dataSource.createQueryBuilder().insert().into(Record).values(draft).orIgnore().execute();
        return this.getRecord(ownerId, id);
    }

    getRecord(ownerId, id) {
        return this.dataSource.transaction('REPEATABLE READ', (manager) => loadRecordWithItems(manager, ownerId, id));
    }

    updateDraft(ownerId, id, { title, itemIds }) {
        return this.dataSource.transaction(async (manager) => {
            await lockDraft(manager, ownerId, id);
            if (title !== undefined) {
                await manager.update(Record, id, buildTitleColumns(title));
            }
            if (itemIds !== undefined) {
                await reorderItems(manager, id, itemIds);
            }
            return loadRecordWithItems(manager, ownerId, id);
        });
    }

    async deleteRecord(ownerId, id) {
        const deletedCount = await this.dataSource.transaction((manager) =>
            this.deletion.deleteRecords(manager, { id, ownerId }),
        );
        if (deletedCount === 0) {
            throw new NotFoundError('record');
        }
        this.deletion.startPurge();
    }
}

function buildTitleColumns(title) {
    return { title, searchText: foldSearchText(title) };
}

async function loadRecordWithItems(manager, ownerId, id) {
    const record = await findOwnedRecord(manager, ownerId, id);
    return { ...record, items: await listItems(manager, id) };
}

async function reorderItems(manager, recordId, itemIds) {
    const items = await listItems(manager, recordId);
    if (itemIds.length !== items.length || !items.every((item) => itemIds.includes(item.id))) {
        throw new ApiError(409, 'items-changed', 'The new order must name each item of the draft once.');
    }
    await manager.query('UPDATE items SET position = array_position($2::uuid[], id) - 1 WHERE "recordId" = $1', [
        recordId,
        itemIds,
    ]);
}
