import { Global, Module } from '@nestjs/common';

import { ItemFilesController } from '../controllers/item-files.controller.js';
import { ItemsController } from '../controllers/items.controller.js';
import { RecordsController } from '../controllers/records.controller.js';
import { TicketsController } from '../controllers/tickets.controller.js';
import { ItemFilesService } from '../services/item-files.service.js';
import { ItemsService } from '../services/items.service.js';
import { PublishingService } from '../services/publishing.service.js';
import { RecordListService } from '../services/record-list.service.js';
import { RecordsService } from '../services/records.service.js';
import { TicketsService } from '../services/tickets.service.js';
import { VerifiedObjectsService } from '../services/verified-objects.service.js';

@Global()
@Module({
    controllers: [ItemFilesController, ItemsController, RecordsController, TicketsController],
    providers: [
        ItemFilesService,
        ItemsService,
        PublishingService,
        RecordListService,
        RecordsService,
        TicketsService,
        VerifiedObjectsService,
    ],
    exports: [VerifiedObjectsService],
})
export class RecordsModule {}
