import { Controller, Dependencies, Get, Param, Req, Res } from '@nestjs/common';

import { computeZipBytes, writeZip } from '../exports/archive/zip-writer.js';
import { createDisconnectSignal } from '../http/disconnect-signal.js';
import { Public } from '../http/session.guard.js';
import { Arguments } from '../http/validation.js';
import { ArchiveService } from '../services/archive.service.js';
import { MediaAccessService } from '../services/media-access.service.js';
import { ReportService } from '../services/report.service.js';

/** The token comes from an open, so a download follows the same password, expiry and deletion rules as media. */
@Public()
@Controller('downloads/:token')
@Dependencies(MediaAccessService, ArchiveService, ReportService)
export class DownloadsController {
    constructor(mediaAccess, archives, reports) {
        this.mediaAccess = mediaAccess;
        this.archives = archives;
        this.reports = reports;
    }

    @Get('evidence.zip')
    @Arguments(Param('token'), Req(), Res())
    async sendArchive(token, request, response) {
        const archive = await this.archives.createArchive(await this.mediaAccess.resolveDownload(token));
        response.set('Content-Length', await computeZipBytes(archive));
        response.attachment(buildFileName(archive.sealHash, 'zip')).flushHeaders();
        if (request.method === 'HEAD') {
            response.end();
            return;
        }
        await writeZip(archive, response, createDisconnectSignal(response));
    }

    @Get('report.pdf')
    @Arguments(Param('token'), Res())
    async sendReport(token, response) {
        const signal = createDisconnectSignal(response);
        const { pdf, sealHash } = await this.reports.createReport(
            await this.mediaAccess.resolveDownload(token),
            signal,
        );
        response.attachment(buildFileName(sealHash, 'pdf')).send(pdf);
    }
}

function buildFileName(sealHash, extension) {
    return `record-${sealHash.slice(0, 12)}.${extension}`;
}
