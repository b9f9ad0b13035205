import { Global, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';

import { AuthController } from '../controllers/auth.controller.js';
import { BillingController } from '../controllers/billing.controller.js';
import { MeController } from '../controllers/me.controller.js';
import { ExpiryJobsService } from '../jobs/expiry-jobs.service.js';
import { ExpiryRemindersService } from '../jobs/expiry-reminders.service.js';
import { JobRunnerService } from '../jobs/job-runner.service.js';
import { MailerService } from '../mail/mailer.service.js';
import { AccountDeletionService } from '../services/account-deletion.service.js';
import { BillingService } from '../services/billing.service.js';
import { EmailAuthService } from '../services/email-auth.service.js';
import { GoogleAuthService } from '../services/google-auth.service.js';
import { MailCodesService } from '../services/mail-codes.service.js';
import { RateLimitsService } from '../services/rate-limits.service.js';
import { SessionsService } from '../services/sessions.service.js';
import { TiersService } from '../services/tiers.service.js';

@Global()
@Module({
    imports: [ScheduleModule.forRoot()],
    controllers: [AuthController, BillingController, MeController],
    providers: [
        AccountDeletionService,
        BillingService,
        EmailAuthService,
        ExpiryJobsService,
        ExpiryRemindersService,
        GoogleAuthService,
        JobRunnerService,
        MailCodesService,
        MailerService,
        RateLimitsService,
        SessionsService,
        TiersService,
    ],
    exports: [BillingService, JobRunnerService, RateLimitsService, SessionsService],
})
export class AccountsModule {}
