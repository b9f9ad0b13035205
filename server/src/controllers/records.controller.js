import { Body, Controller, Delete, Dependencies, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { createTextSchema, draftTitleSchema, hashSchema, linkPasswordSchema } from '@waxmark/core/inputs';
import { z } from 'zod';

import { cursorSchema } from '../database/pagination.js';
import { CurrentUser } from '../http/session.guard.js';
import { Arguments, IdParam, idSchema } from '../http/validation.js';
import { CLOCK, SETTINGS } from '../injection-tokens.js';
import { PublishingService } from '../services/publishing.service.js';
import { RecordListService } from '../services/record-list.service.js';
import { RecordsService } from '../services/records.service.js';
import { buildRecordReply } from './record-replies.js';

const creationSchema = z.object({ id: idSchema.optional(), title: draftTitleSchema.optional() }).prefault({});
const updateSchema = z.object({ title: draftTitleSchema.optional(), itemIds: z.array(idSchema).optional() });
const listQuerySchema = z.object({
    q: createTextSchema('The search').max(400, 'The search is longer than any title.').optional(),
    status: z.enum(['draft', 'expired']).optional(),
    cursor: cursorSchema,
});
const publishSchema = z
    .object({
        password: linkPasswordSchema.nullish(),
        permanent: z.boolean().default(false),
        sealHash: hashSchema.optional(),
    })
    .prefault({});

@Controller('records')
@Dependencies(RecordsService, RecordListService, PublishingService, SETTINGS, CLOCK)
export class RecordsController {
    constructor(records, recordList, publishing, settings, clock) {
        this.records = records;
        this.recordList = recordList;
        this.publishing = publishing;
        this.settings = settings;
        this.clock = clock;
    }

    @Post()
    @Arguments(CurrentUser(), Body({ schema: creationSchema }))
    async createDraft(user, body) {
        return this.#buildReply(await this.records.createDraft(user.id, body));
    }

    @Get()
    @Arguments(CurrentUser(), Query({ schema: listQuerySchema }))
    async listRecords(user, query) {
        const { records, nextCursor } = await this.recordList.listRecords(user.id, query);
        return { records: records.map((record) => this.#buildReply(record)), nextCursor };
    }

    @Get(':id')
    @Arguments(CurrentUser(), IdParam('record'))
    async getRecord(user, id) {
        return this.#buildReply(await this.records.getRecord(user.id, id));
    }

    @Patch(':id')
    @Arguments(CurrentUser(), IdParam('record'), Body({ schema: updateSchema }))
    async updateDraft(user, id, body) {
        return this.#buildReply(await this.records.updateDraft(user.id, id, body));
    }

    @Delete(':id')
    @HttpCode(204)
    @Arguments(CurrentUser(), IdParam('record'))
    deleteRecord(user, id) {
        return this.records.deleteRecord(user.id, id);
    }

    @Post(':id/publish')
    @HttpCode(200)
    @Arguments(CurrentUser(), IdParam('record'), Body({ schema: publishSchema }))
    async publishRecord(user, id, options) {
        const record = await this.publishing.publishRecord(user, id, options);
        const { slug, url, sealHash, sealedAt, expiresAt } = this.#buildReply(record);
        return { slug, url, sealHash, sealedAt, expiresAt };
    }

    #buildReply(record) {
        return buildRecordReply(record, { publicUrl: this.settings.publicUrl, now: this.clock.now() });
    }
}
