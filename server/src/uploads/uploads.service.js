import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { ApiError, NotFoundError } from '../http/api-error.js';
import { STORE } from '../injection-tokens.js';
import { assertDraft, findOwnedItem } from '../services/record-access.js';
import { StoreHealthService } from '../services/store-health.service.js';
import { getUploadKeys } from '../storage/object-keys.js';
import { IngestionService } from './ingestion.service.js';
import { RequestBody } from './request-body.js';
import { throwStorageUnavailable } from './storage-unavailable.js';
import { UploadLimiter } from './upload-limiter.js';
import { UploadLocksService } from './upload-locks.service.js';

/** Receives the bytes of an item's file. Each method takes the upload over from an earlier request that still runs. */
@Injectable()
@Dependencies(DataSource, STORE, StoreHealthService, UploadLocksService, IngestionService)
export class UploadsService {
    #limiter = new UploadLimiter();

    constructor(dataSource, store, storeHealth, locks, ingestion) {
        this.dataSource = dataSource;
        this.store = store;
        this.storeHealth = storeHealth;
        this.locks = locks;
        this.ingestion = ingestion;
    }

    /** Returns `{ offset, length }` in bytes. They are equal for an item that is done or failed. */
    getProgress(ownerId, itemId) {
        return this.#runWithLock(ownerId, itemId, async ({ item }, lock) => {
            if (isFinished(item)) {
                return { offset: item.bytes, length: item.bytes };
            }
            const offset = await this.#getStoredOffset(item);
            await this.ingestion.ingestIfComplete(item, offset, lock);
            return { offset, length: item.bytes };
        });
    }

    /** Appends the body of `request` at `offset`, and returns the new offset once those bytes are durable. */
    appendBytes(ownerId, itemId, { request, offset }) {
        return this.#runWithLock(ownerId, itemId, async ({ item, record }, lock) => {
            assertWritable(item, record);
            if (offset !== (await this.#getStoredOffset(item))) {
                throw new ApiError(409, 'offset-mismatch', 'The upload must continue from where the server has it.');
            }
            if (offset + Number(request.get('Content-Length') ?? 0) > item.bytes) {
                throw new UploadTooLongError();
            }
            await this.ingestion.markUploading(item);
            const newOffset = await this.#storeBody(item, { request, offset }, lock);
            await this.ingestion.ingestIfComplete(item, newOffset, lock);
            return newOffset;
        });
    }

    #runWithLock(ownerId, itemId, action) {
        return this.#limiter.runRequest(ownerId, async () => {
            const { uploadId } = (await this.#findUpload(ownerId, itemId)).item;
            return this.locks.runExclusive(uploadId, async (lock) => {
                // The item may have been finished, retried or deleted before the lock was acquired.
                const upload = await this.#findUpload(ownerId, itemId);
                if (upload.item.uploadId !== uploadId) {
                    throw new ApiError(409, 'offset-mismatch', 'The upload has been restarted.');
                }
                return action(upload, lock);
            });
        });
    }

    async #findUpload(ownerId, itemId) {
        const { item, record } = await findOwnedItem(this.dataSource.manager, ownerId, itemId);
        if (item.uploadId === null || item.contentHash === null) {
            throw new NotFoundError('upload');
        }
        return { item, record };
    }

    async #getStoredOffset(item) {
        await this.storeHealth.assertHealthy();
        return this.store.getUploadOffset(getUploadKeys(item)).catch(throwStorageUnavailable);
    }

    async #storeBody(item, { request, offset }, lock) {
        lock.assertHeld();
        const body = new RequestBody(request, { maxBytes: item.bytes - offset, signal: lock.releaseSignal });
        const newOffset = await this.store
            .appendUpload(getUploadKeys(item), offset, body)
            .catch(throwStorageUnavailable)
            .finally(() => body.destroy());
        if (body.isTooLong) {
            throw new UploadTooLongError();
        }
        return newOffset;
    }
}

class UploadTooLongError extends ApiError {
    constructor() {
        super(413, 'upload-too-long', 'The upload is longer than the file that was added.');
    }
}

function isFinished(item) {
    return item.uploadState === 'done' || item.uploadState === 'failed';
}

function assertWritable(item, record) {
    assertDraft(record);
    if (isFinished(item)) {
        throw new ApiError(409, 'upload-finished', 'This upload has already finished.');
    }
}
