import { Module } from '@nestjs/common';

import { DownloadsController } from '../controllers/downloads.controller.js';
import { ArchiveService } from '../services/archive.service.js';
import { ReportService } from '../services/report.service.js';

@Module({ controllers: [DownloadsController], providers: [ArchiveService, ReportService] })
export class ExportsModule {}
