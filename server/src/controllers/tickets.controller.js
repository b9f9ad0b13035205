import { Body, Controller, Dependencies, Post } from '@nestjs/common';
import { CAPTURE_KINDS } from '@waxmark/core';
import { z } from 'zod';

import { CurrentUser } from '../http/session.guard.js';
import { Arguments } from '../http/validation.js';
import { TicketsService } from '../services/tickets.service.js';

const ticketRequestSchema = z.object({ kind: z.enum(CAPTURE_KINDS, 'The kind must be photo, video or voice.') });

@Controller('tickets')
@Dependencies(TicketsService)
export class TicketsController {
    constructor(tickets) {
        this.tickets = tickets;
    }

    @Post()
    @Arguments(CurrentUser(), Body({ schema: ticketRequestSchema }))
    async issueTicket(user, { kind }) {
        const { id, issuedAt, expiresAt } = await this.tickets.issueTicket(user.id, kind);
        return { id, kind, issuedAt, expiresAt };
    }
}
