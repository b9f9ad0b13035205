import { Global, Module } from '@nestjs/common';

import { SessionsService } from '../services/sessions.service.js';

const providers = [SessionsService];

@Global()
@Module({ controllers: [], providers, exports: providers })
export class AccountsModule {}
