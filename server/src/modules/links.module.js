import { Global, Module } from '@nestjs/common';

import { KeysController } from '../controllers/keys.controller.js';
import { MediaController } from '../controllers/media.controller.js';
import { OpenController } from '../controllers/open.controller.js';
import { ReceiptsController } from '../controllers/receipts.controller.js';
import { AccessTokensService } from '../cryptography/access-tokens.service.js';
import { ObjectHasherService } from '../hashing/object-hasher.service.js';
import { LinkOpenService } from '../services/link-open.service.js';
import { LinkPasswordsService } from '../services/link-passwords.service.js';
import { MediaAccessService } from '../services/media-access.service.js';
import { ReceiptsService } from '../services/receipts.service.js';
import { RecordCheckService } from '../services/record-check.service.js';

@Global()
@Module({
    controllers: [OpenController, MediaController, ReceiptsController, KeysController],
    providers: [
        AccessTokensService,
        ObjectHasherService,
        RecordCheckService,
        MediaAccessService,
        ReceiptsService,
        LinkPasswordsService,
        LinkOpenService,
    ],
    exports: [MediaAccessService, ObjectHasherService, RecordCheckService],
})
export class LinksModule {}
