// Loads a user's own rows. Another user's row, and a deleted record, are reported as not found.
import { Not } from 'typeorm';

import { Item } from '../database/schemas/item.schema.js';
import { Record } from '../database/schemas/record.schema.js';
import { ApiError, NotFoundError } from '../http/api-error.js';

export async function findOwnedRecord(manager, ownerId, id, { lock } = {}) {
    const record = await manager.findOne(Record, { where: { id, ownerId, status: Not('deleted') }, lock });
    if (!record) {
        throw new NotFoundError('record');
    }
    return record;
}

/** Locks the record's row until the transaction ends. Every change to a record or its items takes this lock first. */
export function lockOwnedRecord(manager, ownerId, id) {
    return findOwnedRecord(manager, ownerId, id, { lock: { mode: 'pessimistic_write' } });
}

export async function lockDraft(manager, ownerId, id) {
    const record = await lockOwnedRecord(manager, ownerId, id);
    assertDraft(record);
    return record;
}

export function assertDraft(record) {
    if (record.status !== 'draft') {
        throw new ApiError(409, 'record-published', 'This record is sealed, so it can’t be changed.');
    }
}

/** Returns `{ item, record }`. */
export async function findOwnedItem(manager, ownerId, id) {
    const item = await manager.findOneBy(Item, { id });
    const record = item && (await manager.findOneBy(Record, { id: item.recordId, ownerId, status: Not('deleted') }));
    if (!record) {
        throw new NotFoundError('item');
    }
    return { item, record };
}

/** Locks the item's draft, and returns `{ item, record }` as they are under that lock. */
export async function lockDraftItem(manager, ownerId, id) {
    const { record } = await findOwnedItem(manager, ownerId, id);
    const draft = await lockDraft(manager, ownerId, record.id);
    const item = await manager.findOneBy(Item, { id, recordId: draft.id });
    if (!item) {
        throw new NotFoundError('item');
    }
    return { item, record: draft };
}

export function listItems(manager, recordId) {
    return manager.find(Item, { where: { recordId }, order: { position: 'ASC' } });
}
