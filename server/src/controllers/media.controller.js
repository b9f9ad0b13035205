import { pipeline } from 'node:stream/promises';

import { Controller, Dependencies, Get, Param, Req, Res } from '@nestjs/common';
import { getItemFileName } from '@waxmark/core';

import { ApiError } from '../http/api-error.js';
import { parseByteRange, UNSATISFIABLE_RANGE } from '../http/byte-range.js';
import { Public } from '../http/session.guard.js';
import { Arguments } from '../http/validation.js';
import { MediaAccessService } from '../services/media-access.service.js';

@Controller()
@Dependencies(MediaAccessService)
export class MediaController {
    constructor(mediaAccess) {
        this.mediaAccess = mediaAccess;
    }

    @Public()
    @Get('media/:token')
    @Arguments(Param('token'), Req(), Res())
    async sendMedia(token, request, response) {
        const media = await this.mediaAccess.resolveMedia(token);
        const range = parseByteRange(request.get('Range'), media.bytes);
        if (range === UNSATISFIABLE_RANGE) {
            response.set('Content-Range', `bytes */${media.bytes}`);
            throw new ApiError(416, 'range-not-satisfiable', 'That part of the file does not exist.');
        }
        const stream = await this.mediaAccess.openMedia(media, range);

        const disposition = request.query.download === '1' ? 'attachment' : 'inline';
        response.set({
            'Accept-Ranges': 'bytes',
            'Content-Type': media.mimeType,
            'Content-Length': range ? range.end - range.start + 1 : media.bytes,
            'Content-Disposition': `${disposition}; filename="${getItemFileName(media)}"`,
        });
        if (range) {
            response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${media.bytes}`);
        }
        if (request.method === 'HEAD') {
            stream.destroy();
            response.end();
            return;
        }
        await pipeline(stream, response);
    }
}
