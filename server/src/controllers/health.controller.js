import { Controller, Dependencies, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { Public } from '../http/session.guard.js';
import { StoreHealthService } from '../services/store-health.service.js';

@Controller('health')
@Dependencies(DataSource, StoreHealthService)
export class HealthController {
    constructor(dataSource, storeHealth) {
        this.dataSource = dataSource;
        this.storeHealth = storeHealth;
    }

    @Get()
    @Public()
    async getHealth() {
        await Promise.all([this.dataSource.query('SELECT 1'), this.storeHealth.assertHealthy()]);
        return { status: 'ok' };
    }
}
