import { Dependencies, Global, Module } from '@nestjs/common';

import { HealthController } from '../controllers/health.controller.js';
import { UploadsController } from '../controllers/uploads.controller.js';
import { SETTINGS, STORE } from '../injection-tokens.js';
import { MediaInspectorService } from '../media/media-inspector.service.js';
import { DeletionService } from '../services/deletion.service.js';
import { PurgeService } from '../services/purge.service.js';
import { StoreAuditService } from '../services/store-audit.service.js';
import { StoreHealthService } from '../services/store-health.service.js';
import { createStore } from '../storage/create-store.js';
import { IngestionService } from '../uploads/ingestion.service.js';
import { UploadLocksService } from '../uploads/upload-locks.service.js';
import { UploadsService } from '../uploads/uploads.service.js';

@Global()
@Module({
    controllers: [HealthController, UploadsController],
    providers: [
        { provide: STORE, inject: [SETTINGS], useFactory: (settings) => createStore(settings.store) },
        StoreHealthService,
        StoreAuditService,
        UploadLocksService,
        UploadsService,
        IngestionService,
        MediaInspectorService,
        DeletionService,
        PurgeService,
    ],
    exports: [STORE, DeletionService, StoreHealthService],
})
@Dependencies(STORE)
export class StorageModule {
    constructor(store) {
        this.store = store;
    }

    onApplicationShutdown() {
        this.store.close();
    }
}
