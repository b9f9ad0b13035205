import { Dependencies, Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';

import { NotFoundError } from '../http/api-error.js';
import { ItemsService } from './items.service.js';
import { MediaAccessService } from './media-access.service.js';
import { VerifiedObjectsService } from './verified-objects.service.js';

// Enough for an 80-point thumbnail on a 3x screen.
const THUMBNAIL_SIZE = 240;

// Half of libuv's thread pool, which also serves file reads.
const MAX_CONCURRENT_THUMBNAILS = 2;

export function hasThumbnail(item) {
    return item.kind === 'photo' && item.uploadState === 'done';
}

/** A published record's originals are served only through a check. */
export function hasDraftOriginal({ item, record }) {
    return record.status === 'draft' && item.kind !== 'note' && item.uploadState === 'done';
}

/** Gives an owner the files that their phone does not hold. */
@Injectable()
@Dependencies(ItemsService, VerifiedObjectsService, MediaAccessService)
export class ItemFilesService {
    #thumbnailSemaphore = new Semaphore(MAX_CONCURRENT_THUMBNAILS);

    constructor(items, verifiedObjects, mediaAccess) {
        this.items = items;
        this.verifiedObjects = verifiedObjects;
        this.mediaAccess = mediaAccess;
    }

    async createThumbnail(ownerId, itemId) {
        const { item } = await this.items.getItem(ownerId, itemId);
        if (!hasThumbnail(item)) {
            throw new NotFoundError('picture');
        }
        return this.#thumbnailSemaphore.runExclusive(async () => {
            const preview = await this.verifiedObjects.readObject(item.previewKey, item.previewHash);
            return sharp(preview).resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE).jpeg().toBuffer();
        });
    }

    async createOriginalUrl(ownerId, itemId) {
        const { item, record } = await this.items.getItem(ownerId, itemId);
        if (!hasDraftOriginal({ item, record })) {
            throw new NotFoundError('file');
        }
        const { storageKey: key, bytes, position, mimeType } = item;
        return this.mediaAccess.createMediaUrl(
            { recordId: record.id, isOwner: true },
            { key, bytes, position, mimeType },
        );
    }
}
