import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { findItemCountViolation, findItemViolation, hashText, NOTE_MIME_TYPE } from '@waxmark/core';
import { DataSource, MoreThan } from 'typeorm';

import { Item } from '../database/schemas/item.schema.js';
import { Record } from '../database/schemas/record.schema.js';
import { ApiError, NotFoundError } from '../http/api-error.js';
import { CLOCK } from '../injection-tokens.js';
import { DeletionService } from './deletion.service.js';
import { assertFileAllowed, assertNoViolation } from './item-limits.js';
import { findOwnedItem, lockDraft, lockDraftItem } from './record-access.js';
import { TicketsService } from './tickets.service.js';

/** Adds, edits and removes a draft's items. Every write is idempotent. An item is returned as `{ item, record }`. */
@Injectable()
@Dependencies(DataSource, CLOCK, TicketsService, DeletionService)
export class ItemsService {
    constructor(dataSource, clock, tickets, deletion) {
        this.dataSource = dataSource;
        this.clock = clock;
        this.tickets = tickets;
        this.deletion = deletion;
    }

    getItem(ownerId, id) {
        return findOwnedItem(this.dataSource.manager, ownerId, id);
    }

    createItem(user, { id = randomUUID(), recordId, kind, ticketId, ...content }) {
        // Read before waiting for a lock, so that contention cannot make a claim late.
        const receivedAt = this.clock.now();
        return this.dataSource.transaction(async (manager) => {
            const record = await lockDraft(manager, user.id, recordId);
            const existingItem = await manager.findOneBy(Item, { id, recordId, kind });
            if (existingItem) {
                assertHashUnchanged(existingItem, content.contentHash);
                return { item: existingItem, record };
            }

            assertNoViolation(findItemViolation({ kind }, user.tier));
            assertNoViolation(findItemCountViolation(record.itemCount + 1, user.tier));
            const contentColumns = await buildContentColumns(manager, user, { kind, receivedAt, ...content });
            const claim = { ticketId, ownerId: user.id, itemId: id, kind, claimedAt: receivedAt };
            const labelColumns = await this.tickets.claimTicket(manager, claim);
            const item = await insertItem(manager, {
                id,
                recordId,
                kind,
                position: record.itemCount,
                ...contentColumns,
                ...labelColumns,
            });
            await manager.increment(Record, { id: recordId }, 'itemCount', 1);
            return { item, record };
        });
    }

    /** Replaces a note's text, or sets a recording's hash, which can be done once. */
    updateItem(user, id, content) {
        const receivedAt = this.clock.now();
        return this.dataSource.transaction(async (manager) => {
            const { item, record } = await lockDraftItem(manager, user.id, id);
            if ((item.kind === 'note') !== (content.text !== undefined)) {
                throw new ApiError(400, 'invalid-input', 'A note takes text, and any other item takes a file’s hash.');
            }
            if (item.kind !== 'note' && item.contentHash !== null) {
                assertHashUnchanged(item, content.contentHash);
                return { item, record };
            }
            const columns = await buildContentColumns(manager, user, { kind: item.kind, receivedAt, ...content });
            await manager.update(Item, id, columns);
            return { item: { ...item, ...columns }, record };
        });
    }

    /** Makes a failed item ready for its bytes again. Its hash and label stay. */
    async retryItem(ownerId, id) {
        const result = await this.dataSource.transaction(async (manager) => {
            const { item, record } = await lockDraftItem(manager, ownerId, id);
            if (item.uploadState !== 'failed') {
                return { item, record };
            }
            await this.deletion.discardUpload(manager, item);
            const columns = {
                uploadId: randomUUID(),
                uploadState: 'pending',
                failureReason: null,
                storageKey: null,
                previewKey: null,
            };
            await manager.update(Item, id, columns);
            return { item: { ...item, ...columns }, record };
        });
        this.deletion.startPurge();
        return result;
    }

    async deleteItem(ownerId, id) {
        await this.dataSource.transaction(async (manager) => {
            const { item, record } = await lockDraftItem(manager, ownerId, id);
            if (item.uploadId !== null) {
                await this.deletion.discardUpload(manager, item);
            }
            await manager.delete(Item, id);
            await manager.decrement(Item, { recordId: record.id, position: MoreThan(item.position) }, 'position', 1);
            await manager.decrement(Record, { id: record.id }, 'itemCount', 1);
        });
        this.deletion.startPurge();
    }
}

function assertHashUnchanged(item, contentHash) {
    if (item.contentHash !== null && contentHash !== undefined && contentHash !== item.contentHash) {
        throw new ApiError(409, 'hash-fixed', 'This item already has another file. Add the new file as a new item.');
    }
}

async function buildContentColumns(manager, user, { kind, receivedAt, text, contentHash, bytes, mimeType }) {
    if (kind === 'note') {
        return {
            text,
            contentHash: hashText(text),
            bytes: Buffer.byteLength(text),
            mimeType: NOTE_MIME_TYPE,
            uploadState: 'done',
        };
    }
    if (contentHash === undefined) {
        return { uploadState: 'pending' };
    }
    await assertFileAllowed(manager, user, { kind, bytes });
    return { contentHash, bytes, mimeType, hashReceivedAt: receivedAt, uploadId: randomUUID(), uploadState: 'pending' };
}

async function insertItem(manager, columns) {
    try {
        await manager.insert(Item, columns);
    } catch (error) {
        // A duplicate id belongs to an item of another kind or in another record, possibly another user's.
        throw error.constraint === 'items_pkey' ? new NotFoundError('item') : error;
    }
    return manager.findOneBy(Item, { id: columns.id });
}
