import { randomUUID } from 'node:crypto';

import {
    describeFailure,
    findClaimDowngradeReason,
    findItemCountViolation,
    findItemViolation,
    hashText,
    NOTE_MIME_TYPE,
    TICKET_LIFETIME_MS,
} from '@waxmark/core';
import { noteSchema } from '@waxmark/core/inputs';

import { parseInput, Refusal, refuseViolation } from './refusal.js';
import { buildItemReply } from './replies.js';

function buildContent({ database, user, body: { text, contentHash, bytes, mimeType } }, kind) {
    if (kind === 'note') {
        parseInput(noteSchema, text);
        const description = { contentHash: hashText(text), bytes: Buffer.byteLength(text), mimeType: NOTE_MIME_TYPE };
        return { ...description, text, uploadState: 'done' };
    }
    if (contentHash === undefined) {
        return { uploadState: 'pending' };
    }
    if (bytes === 0) {
        throw new Refusal(400, 'empty-file', describeFailure({ failureReason: 'empty-file' }));
    }
    refuseViolation(findItemViolation({ kind, bytes }, user.tier));
    return { contentHash, bytes, mimeType, hashReceivedAt: database.getTime(), uploadState: 'pending', chunks: [] };
}

function claimTicket({ database, user, body: { ticketId, kind } }, itemId) {
    if (!ticketId) {
        return { origin: 'attached' };
    }
    const ticket = database.tickets.get(ticketId);
    const downgradeReason = findClaimDowngradeReason({ ticket, ownerId: user.id, kind, claimedAt: database.getTime() });
    if (downgradeReason) {
        return { origin: 'attached', downgradeReason };
    }
    ticket.usedByItemId = itemId;
    return { origin: 'live', captureTicketId: ticket.id, serverCapturedAt: ticket.issuedAt };
}

function assertHashUnchanged(item, { contentHash }) {
    if (item.contentHash && contentHash && contentHash !== item.contentHash) {
        throw new Refusal(409, 'hash-fixed', 'This item already has another file. Add the new file as a new item.');
    }
}

export const ITEM_ROUTES = {
    'POST /tickets'({ database, user, body: { kind } }) {
        const issuedAt = database.getTime();
        const ticket = { id: randomUUID(), issuedAt, expiresAt: new Date(issuedAt.getTime() + TICKET_LIFETIME_MS) };
        database.tickets.set(ticket.id, { ...ticket, ownerId: user.id, kind });
        return { status: 201, body: ticket };
    },

    'POST /items'(request) {
        const { database, user, body } = request;
        const { id = randomUUID(), recordId, kind } = body;
        const record = database.getDraft(user, recordId);
        let item = database.findItem(id);
        if (item && item.recordId !== recordId) {
            throw new Refusal(404, 'not-found', 'This item was not found.');
        }
        if (item) {
            assertHashUnchanged(item, body);
        } else {
            refuseViolation(findItemViolation({ kind }, user.tier));
            refuseViolation(findItemCountViolation(record.items.length + 1, user.tier));
            item = { id, recordId, kind, ...buildContent(request, kind), ...claimTicket(request, id) };
            record.items.push(item);
        }
        return { status: 201, body: buildItemReply({ item, record }) };
    },

    'GET /items/:id': ({ database, user, id }) => ({ body: buildItemReply(database.getItem(user, id)) }),

    'PATCH /items/:id'(request) {
        const { item, record } = request.database.getDraftItem(request.user, request.id);
        if (item.kind === 'note' || !item.contentHash) {
            Object.assign(item, buildContent(request, item.kind));
        } else {
            assertHashUnchanged(item, request.body);
        }
        return { body: buildItemReply({ item, record }) };
    },

    'POST /items/:id/retry'({ database, user, id }) {
        const { item, record } = database.getDraftItem(user, id);
        if (item.uploadState === 'failed') {
            Object.assign(item, { uploadState: 'pending', failureReason: null, chunks: [] });
        }
        return { body: buildItemReply({ item, record }) };
    },

    'DELETE /items/:id'({ database, user, id }) {
        const { item, record } = database.getDraftItem(user, id);
        record.items.splice(record.items.indexOf(item), 1);
        return { status: 204 };
    },
};
