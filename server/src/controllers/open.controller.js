import { Body, Controller, Dependencies, HttpCode, Param, Post, Req, Res } from '@nestjs/common';
import { z } from 'zod';

import { getClientNetwork } from '../http/client-address.js';
import { CurrentUser, Public } from '../http/session.guard.js';
import { Arguments, IdParam } from '../http/validation.js';
import { sendOpenResponse } from '../links/open-response.js';
import { LinkOpenService } from '../services/link-open.service.js';

const openSchema = z
    .object({
        password: z.string('The password must be text.').nullish(),
        visit: z.string('The visit must be text.').nullish(),
    })
    .default({});

@Controller()
@Dependencies(LinkOpenService)
export class OpenController {
    constructor(linkOpen) {
        this.linkOpen = linkOpen;
    }

    @Public()
    @Post('v/:slug/open')
    @HttpCode(200)
    @Arguments(Param('slug'), Body({ schema: openSchema }), Req(), Res())
    openLink(slug, { password, visit }, request, response) {
        const viewer = {
            address: request.ip,
            network: getClientNetwork(request),
            userAgent: request.get('User-Agent') ?? '',
        };
        return sendOpenResponse(request, response, (options) =>
            this.linkOpen.openLink({ slug, password, visit, viewer }, options),
        );
    }

    @Post('records/:id/check')
    @HttpCode(200)
    @Arguments(CurrentUser(), IdParam('record'), Req(), Res())
    checkRecord(user, id, request, response) {
        return sendOpenResponse(request, response, (options) => this.linkOpen.openOwnRecord(user, id, options));
    }
}
