import { Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { createTextSchema } from '@waxmark/core/inputs';
import { z } from 'zod';

import { CurrentUser } from '../http/session.guard.js';
import { Arguments } from '../http/validation.js';
import { BillingService } from '../services/billing.service.js';
import { buildUserReply } from './user-reply.js';

const purchaseSchema = z.object({ proof: createTextSchema('The proof of purchase') });

@Controller('billing')
@Dependencies(BillingService)
export class BillingController {
    constructor(billing) {
        this.billing = billing;
    }

    @Post('purchases')
    @HttpCode(200)
    @Arguments(CurrentUser(), Body({ schema: purchaseSchema }))
    async redeemPurchase(user, { proof }) {
        return { user: buildUserReply(await this.billing.redeemPurchase(user.id, proof)) };
    }
}
