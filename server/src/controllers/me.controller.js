import { Controller, Delete, Dependencies, Get, HttpCode } from '@nestjs/common';
import { LIMITS } from '@waxmark/core';

import { CurrentUser } from '../http/session.guard.js';
import { Arguments } from '../http/validation.js';
import { AccountDeletionService } from '../services/account-deletion.service.js';
import { buildUserReply } from './user-reply.js';

@Controller('me')
@Dependencies(AccountDeletionService)
export class MeController {
    constructor(accountDeletion) {
        this.accountDeletion = accountDeletion;
    }

    @Get()
    @Arguments(CurrentUser())
    getAccount(user) {
        return { user: buildUserReply(user), limits: LIMITS[user.tier] };
    }

    @Delete()
    @HttpCode(204)
    @Arguments(CurrentUser())
    deleteAccount(user) {
        return this.accountDeletion.deleteAccount(user);
    }
}
