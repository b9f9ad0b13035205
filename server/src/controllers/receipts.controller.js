import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import { z } from 'zod';

import { cursorSchema } from '../database/pagination.js';
import { CurrentUser } from '../http/session.guard.js';
import { Arguments, IdParam } from '../http/validation.js';
import { ReceiptsService } from '../services/receipts.service.js';

// The server names the country, because Hermes has no Intl.DisplayNames.
const countryNames = new Intl.DisplayNames(['en'], { type: 'region' });

const listQuerySchema = z.object({
    cursor: cursorSchema,
    passwordOk: z
        .enum(['true', 'false', ''], 'passwordOk must be true or false.')
        .transform((text) => (text === '' ? undefined : text === 'true'))
        .optional(),
});

@Controller()
@Dependencies(ReceiptsService)
export class ReceiptsController {
    constructor(receipts) {
        this.receipts = receipts;
    }

    @Get('records/:id/receipts')
    @Arguments(CurrentUser(), IdParam('record'), Query({ schema: listQuerySchema }))
    async listReceipts(user, id, query) {
        const { rows, nextCursor, openCount, wrongPasswordCount } = await this.receipts.listReceipts(user, id, query);
        return { receipts: rows.map(buildReceiptReply), nextCursor, openCount, wrongPasswordCount };
    }
}

function buildReceiptReply({ id, recordId, openedAt, country, userAgentFamily, passwordOk }) {
    const countryName = country && countryNames.of(country);
    return { id, recordId, openedAt, country, countryName, userAgentFamily, passwordOk };
}
