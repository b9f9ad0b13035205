import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { findClaimDowngradeReason, TICKET_LIFETIME_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { CaptureTicket } from '../database/schemas/capture-ticket.schema.js';
import { idSchema } from '../http/validation.js';
import { CLOCK } from '../injection-tokens.js';

const ATTACHED_LABEL = { origin: 'attached', captureTicketId: null, serverCapturedAt: null, downgradeReason: null };

@Injectable()
@Dependencies(DataSource, CLOCK)
export class TicketsService {
    constructor(dataSource, clock) {
        this.dataSource = dataSource;
        this.clock = clock;
    }

    async issueTicket(ownerId, kind) {
        const issuedAt = this.clock.now();
        const expiresAt = new Date(issuedAt.getTime() + TICKET_LIFETIME_MS);
        const ticket = { id: randomUUID(), ownerId, kind, issuedAt, expiresAt };
        await this.dataSource.manager.insert(CaptureTicket, ticket);
        return ticket;
    }

    /**
     * Claims `ticketId`, if there is one, in the transaction that creates the item, and returns the item's label
     * columns. A ticket that cannot be claimed gives an attached label with a `downgradeReason`.
     */
    async claimTicket(manager, { ticketId, ownerId, itemId, kind, claimedAt }) {
        if (!ticketId) {
            return ATTACHED_LABEL;
        }
        const ticket = idSchema.safeParse(ticketId).success
            ? await manager.findOne(CaptureTicket, { where: { id: ticketId }, lock: { mode: 'pessimistic_write' } })
            : null;
        const downgradeReason = findClaimDowngradeReason({ ticket, ownerId, kind, claimedAt });
        if (downgradeReason) {
            return { ...ATTACHED_LABEL, downgradeReason };
        }
        await manager.update(CaptureTicket, ticket.id, { usedByItemId: itemId });
        return { origin: 'live', captureTicketId: ticket.id, serverCapturedAt: ticket.issuedAt, downgradeReason: null };
    }
}
