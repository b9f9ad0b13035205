import { Module } from '@nestjs/common';

import { PagesController } from '../controllers/pages.controller.js';

@Module({ controllers: [PagesController] })
export class PagesModule {}
