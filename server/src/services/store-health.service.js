import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { ServiceUnavailableError } from '../http/api-error.js';
import { LOGGER, STORE } from '../injection-tokens.js';
import { OperatorError } from '../operator-error.js';
import { MARKER_KEY } from '../storage/object-keys.js';
import { ObjectMissingError } from '../storage/store-errors.js';

/**
 * The store is healthy while its marker equals `installation.storeMarker`. This distinguishes a removed object from a
 * disk that is not mounted or a wrong bucket.
 */
@Injectable()
@Dependencies(DataSource, STORE, LOGGER)
export class StoreHealthService {
    constructor(dataSource, store, logger) {
        this.dataSource = dataSource;
        this.store = store;
        this.logger = logger;
    }

    async onModuleInit() {
        this.expectedMarker = await this.dataSource.transaction(async (manager) => {
            const [{ storeMarker }] = await manager.query('SELECT "storeMarker" FROM installation FOR UPDATE');
            if (storeMarker) {
                return storeMarker;
            }
            const marker = await this.#initializeStore();
            await manager.query('UPDATE installation SET "storeMarker" = $1', [marker]);
            return marker;
        });
        if (!(await this.isHealthy())) {
            this.logger.error(`the store does not hold this database's ${MARKER_KEY}; check MEDIA_DIR or S3_BUCKET`);
        }
    }

    async isHealthy() {
        try {
            return (await this.#readMarker()) === this.expectedMarker;
        } catch (error) {
            this.logger.warn({ err: error }, 'reading the store marker failed');
            return false;
        }
    }

    async assertHealthy() {
        if (!(await this.isHealthy())) {
            throw new ServiceUnavailableError('storage-unavailable');
        }
    }

    /** Returns the store's marker. An existing one is kept, because replacing it would lock out its own database. */
    async #initializeStore() {
        try {
            await this.store.initialize();
            if (!(await this.#readMarker())) {
                await this.store.putObject(MARKER_KEY, Buffer.from(`${randomUUID()}\n`));
            }
            return await this.#readMarker();
        } catch (error) {
            throw new OperatorError(
                `The store can't be written (${error.message || error.code}). Check MEDIA_DIR, or the S3_ settings.`,
            );
        }
    }

    async #readMarker() {
        try {
            const { stream } = await this.store.openObject(MARKER_KEY);
            return (await text(stream)).trim();
        } catch (error) {
            if (error instanceof ObjectMissingError) {
                return null;
            }
            throw error;
        }
    }
}
