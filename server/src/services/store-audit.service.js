import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { STORE } from '../injection-tokens.js';
import { MARKER_KEY, parseUploadId } from '../storage/object-keys.js';
import { StoreHealthService } from './store-health.service.js';

const BATCH_SIZE = 1000;

@Injectable()
@Dependencies(DataSource, STORE, StoreHealthService)
export class StoreAuditService {
    constructor(dataSource, store, storeHealth) {
        this.dataSource = dataSource;
        this.store = store;
        this.storeHealth = storeHealth;
    }

    /** Returns the keys that no row accounts for. Nothing deletes them, because the database may be an older backup. */
    async findUnknownObjects() {
        await this.storeHealth.assertHealthy();
        const unknownKeys = [];
        const batch = [];
        for await (const key of this.store.listObjects()) {
            batch.push(key);
            if (batch.length === BATCH_SIZE) {
                unknownKeys.push(...(await this.#filterUnknownKeys(batch.splice(0))));
            }
        }
        return [...unknownKeys, ...(await this.#filterUnknownKeys(batch))].sort();
    }

    async #filterUnknownKeys(keys) {
        const rows = await this.dataSource.query(
            `SELECT "uploadId" FROM items WHERE "uploadId" = ANY($1)
             UNION SELECT "uploadId" FROM discarded_uploads WHERE "uploadId" = ANY($1)`,
            [keys.map(parseUploadId)],
        );
        const knownUploadIds = new Set(rows.map((row) => row.uploadId));
        return keys.filter((key) => key !== MARKER_KEY && !knownUploadIds.has(parseUploadId(key)));
    }
}
