import { Body, Controller, Delete, Dependencies, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ITEM_KINDS } from '@waxmark/core';
import { hashSchema, noteSchema } from '@waxmark/core/inputs';
import { z } from 'zod';

import { CurrentUser } from '../http/session.guard.js';
import { Arguments, IdParam, idSchema } from '../http/validation.js';
import { ItemsService } from '../services/items.service.js';
import { buildItemReply } from './record-replies.js';

const contentSchema = z
    .object({
        text: noteSchema.optional(),
        contentHash: hashSchema.optional(),
        bytes: z.int().nonnegative().optional(),
        mimeType: z
            .string()
            .regex(/^[ -~]{1,100}$/, 'The mimeType is not valid.')
            .optional(),
    })
    .refine(
        (body) => (body.contentHash === undefined) === (body.bytes === undefined),
        'A file needs both contentHash and bytes.',
    );

// zod drops unknown keys, so an `origin` or a time sent by a client is ignored.
const creationSchema = contentSchema
    .safeExtend({
        id: idSchema.optional(),
        recordId: idSchema,
        kind: z.enum(ITEM_KINDS, 'The kind must be photo, video, voice or note.'),
        // Any string is accepted, because an unusable ticket downgrades the item and never refuses it.
        ticketId: z.string().nullish(),
    })
    .refine(
        (body) => (body.kind === 'note') === (body.text !== undefined),
        'A note needs text, and no other item takes any.',
    );

const updateSchema = contentSchema.refine(
    (body) => body.text !== undefined || body.contentHash !== undefined,
    'Send a note’s text or a file’s contentHash.',
);

@Controller('items')
@Dependencies(ItemsService)
export class ItemsController {
    constructor(items) {
        this.items = items;
    }

    @Post()
    @Arguments(CurrentUser(), Body({ schema: creationSchema }))
    async createItem(user, body) {
        return buildItemReply(await this.items.createItem(user, body));
    }

    @Get(':id')
    @Arguments(CurrentUser(), IdParam('item'))
    async getItem(user, id) {
        return buildItemReply(await this.items.getItem(user.id, id));
    }

    @Patch(':id')
    @Arguments(CurrentUser(), IdParam('item'), Body({ schema: updateSchema }))
    async updateItem(user, id, body) {
        return buildItemReply(await this.items.updateItem(user, id, body));
    }

    @Post(':id/retry')
    @HttpCode(200)
    @Arguments(CurrentUser(), IdParam('item'))
    async retryItem(user, id) {
        return buildItemReply(await this.items.retryItem(user.id, id));
    }

    @Delete(':id')
    @HttpCode(204)
    @Arguments(CurrentUser(), IdParam('item'))
    deleteItem(user, id) {
        return this.items.deleteItem(user.id, id);
    }
}
