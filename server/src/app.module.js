import { Dependencies, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { DataSource } from 'typeorm';

import { KeyringService } from './cryptography/keyring.service.js';
import { SessionGuard } from './http/session.guard.js';
import { CLOCK, GOOGLE_KEYS, LOGGER, PURCHASE_CHECKER, SETTINGS } from './injection-tokens.js';
import { AccountsModule } from './modules/accounts.module.js';
import { ExportsModule } from './modules/exports.module.js';
import { LinksModule } from './modules/links.module.js';
import { PagesModule } from './modules/pages.module.js';
import { RecordsModule } from './modules/records.module.js';
import { StorageModule } from './modules/storage.module.js';

@Module({
    imports: [AccountsModule, StorageModule, RecordsModule, LinksModule, ExportsModule, PagesModule],
    providers: [{ provide: APP_GUARD, useClass: SessionGuard }],
})
@Dependencies(DataSource)
export class AppModule {
    static register({ settings, dataSource, logger, clock, googleKeys, purchaseChecker }) {
        const providers = [
            { provide: SETTINGS, useValue: settings },
            { provide: DataSource, useValue: dataSource },
            { provide: LOGGER, useValue: logger },
            { provide: CLOCK, useValue: clock },
            { provide: GOOGLE_KEYS, useValue: googleKeys },
            { provide: PURCHASE_CHECKER, useValue: purchaseChecker },
            KeyringService,
        ];
        return { module: AppModule, global: true, providers, exports: providers };
    }

    constructor(dataSource) {
        this.dataSource = dataSource;
    }

    async onApplicationShutdown() {
        await this.dataSource.destroy();
    }
}
