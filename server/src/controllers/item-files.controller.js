import { Controller, Dependencies, Get, Redirect, StreamableFile } from '@nestjs/common';

import { CurrentUser } from '../http/session.guard.js';
import { Arguments, IdParam } from '../http/validation.js';
import { ItemFilesService } from '../services/item-files.service.js';

@Controller('items/:id')
@Dependencies(ItemFilesService)
export class ItemFilesController {
    constructor(itemFiles) {
        this.itemFiles = itemFiles;
    }

    @Get('thumbnail')
    @Arguments(CurrentUser(), IdParam('item'))
    async getThumbnail(user, id) {
        return new StreamableFile(await this.itemFiles.createThumbnail(user.id, id), { type: 'image/jpeg' });
    }

    @Get('original')
    @Redirect()
    @Arguments(CurrentUser(), IdParam('item'))
    async redirectToOriginal(user, id) {
        return { url: await this.itemFiles.createOriginalUrl(user.id, id) };
    }
}
