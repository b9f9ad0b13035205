import { Controller, Dependencies, Head, Header, HttpCode, Patch, Req, Res } from '@nestjs/common';

import { ApiError } from '../http/api-error.js';
import { CurrentUser } from '../http/session.guard.js';
import { Arguments, IdParam } from '../http/validation.js';
import { UploadsService } from '../uploads/uploads.service.js';

const TUS_VERSION = '1.0.0';

/** The core protocol of tus 1.0 (https://tus.io/protocols/resumable-upload), without extensions. */
@Controller('uploads')
@Dependencies(UploadsService)
export class UploadsController {
    constructor(uploads) {
        this.uploads = uploads;
    }

    @Head(':id')
    @Header('Cache-Control', 'no-store')
    @Arguments(CurrentUser(), IdParam('item'), Req(), Res({ passthrough: true }))
    async getProgress(user, itemId, request, response) {
        negotiateVersion(request, response);
        const { offset, length } = await this.uploads.getProgress(user.id, itemId);
        response.set({ 'Upload-Offset': offset, 'Upload-Length': length });
    }

    @Patch(':id')
    @HttpCode(204)
    @Arguments(CurrentUser(), IdParam('item'), Req(), Res({ passthrough: true }))
    async appendBytes(user, itemId, request, response) {
        negotiateVersion(request, response);
        const offset = parseOffset(request);
        response.set('Upload-Offset', await this.uploads.appendBytes(user.id, itemId, { request, offset }));
    }
}

function negotiateVersion(request, response) {
    response.set({ 'Tus-Resumable': TUS_VERSION, 'Tus-Version': TUS_VERSION });
    if (request.get('Tus-Resumable') !== TUS_VERSION) {
        throw new ApiError(412, 'unsupported-tus-version', `The Tus-Resumable header must be ${TUS_VERSION}.`);
    }
}

function parseOffset(request) {
    const headerValue = request.get('Upload-Offset') ?? '';
    if (!/^\d{1,15}$/.test(headerValue)) {
        throw new ApiError(400, 'invalid-input', 'The Upload-Offset header must be a number of bytes.');
    }
    return Number(headerValue);
}
