import { randomUUID } from 'node:crypto';

import { matchesSearch } from '@waxmark/core';
import { draftTitleSchema } from '@waxmark/core/inputs';

import { parseInput, Refusal } from './refusal.js';
import { buildPage, buildRecordReply } from './replies.js';

export const RECORD_ROUTES = {
    'POST /records'({ database, user, body: { id = randomUUID(), title = '' } }) {
        if (!database.records.has(id)) {
            database.records.set(id, {
                id,
                ownerId: user.id,
                title: parseInput(draftTitleSchema, title),
                status: 'draft',
                permanent: false,
                branding: true,
                createdAt: database.getTime(),
                items: [],
                receipts: [],
            });
        }
        return { status: 201, body: buildRecordReply(database, database.getRecord(user, id)) };
    },

    'GET /records'({ database, user, query: { q = '', status, cursor } }) {
        const records = database
            .listRecords(user)
            .map((record) => ({ ...buildRecordReply(database, record), items: undefined }))
            .filter((record) => matchesSearch(record.title, q) && (!status || record.status === status));
        const { rows, nextCursor } = buildPage(records, cursor);
        return { body: { records: rows, nextCursor } };
    },

    'GET /records/:id': ({ database, user, id }) => ({
        body: buildRecordReply(database, database.getRecord(user, id)),
    }),

    'PATCH /records/:id'({ database, user, id, body: { title, itemIds } }) {
        const record = database.getDraft(user, id);
        if (itemIds) {
            if (itemIds.length !== record.items.length || !record.items.every((item) => itemIds.includes(item.id))) {
                throw new Refusal(409, 'items-changed', 'The new order must name each item of the draft once.');
            }
            record.items.sort((first, second) => itemIds.indexOf(first.id) - itemIds.indexOf(second.id));
        }
        record.title = parseInput(draftTitleSchema, title ?? record.title);
        return { body: buildRecordReply(database, record) };
    },

    'DELETE /records/:id'({ database, user, id }) {
        database.records.delete(database.getRecord(user, id).id);
        return { status: 204 };
    },

    'GET /records/:id/receipts'({ database, user, id, query: { passwordOk, cursor } }) {
        const { receipts } = database.getRecord(user, id);
        if (user.tier !== 'pro') {
            throw new Refusal(403, 'pro-required', 'View receipts need Pro.');
        }
        const matchingReceipts = receipts.filter((receipt) => !passwordOk || String(receipt.passwordOk) === passwordOk);
        const { rows, nextCursor } = buildPage(matchingReceipts, cursor);
        const openCount = receipts.filter((receipt) => receipt.passwordOk).length;
        return { body: { receipts: rows, nextCursor, openCount, wrongPasswordCount: receipts.length - openCount } };
    },
};
