import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { Dependencies, Injectable } from '@nestjs/common';
import { buildManifest, buildStatement, computeLinkExpiry, deriveSlug, HASH_UNREADABLE, hashText } from '@waxmark/core';
import { DataSource, In } from 'typeorm';

import { KeyringService } from '../cryptography/keyring.service.js';
import { hashPassword } from '../cryptography/passwords.js';
import { Item } from '../database/schemas/item.schema.js';
import { Record } from '../database/schemas/record.schema.js';
import { User } from '../database/schemas/user.schema.js';
import { ObjectHasherService } from '../hashing/object-hasher.service.js';
import { listStoredObjects } from '../hashing/stored-objects.js';
import { ApiError, ServiceUnavailableError } from '../http/api-error.js';
import { CLOCK } from '../injection-tokens.js';
import { assertPublishable, assertRepeatedPublish, DraftChangedError } from './publish-rules.js';
import { listItems, lockOwnedRecord } from './record-access.js';
import { RecordsService } from './records.service.js';

const PREVIEW_MIME_TYPE = 'image/jpeg';

@Injectable()
@Dependencies(DataSource, CLOCK, RecordsService, ObjectHasherService, KeyringService)
export class PublishingService {
    constructor(dataSource, clock, records, objectHasher, keyring) {
        this.dataSource = dataSource;
        this.clock = clock;
        this.records = records;
        this.objectHasher = objectHasher;
        this.keyring = keyring;
    }

    /** Seals a draft and returns the published record. A repeated call with the same `options` returns the same. */
    async publishRecord(user, id, options) {
        const snapshot = await this.records.getRecord(user.id, id);
        if (snapshot.status !== 'draft') {
            await assertRepeatedPublish(snapshot, options);
            return snapshot;
        }
        assertPublishable(snapshot, user.tier, options);

        // The slow work runs without a lock. The transaction then requires the draft to equal `snapshot`.
        const damagedItemIds = await this.#findDamagedItemIds(snapshot.items);
        const passwordHash = options.password ? await hashPassword(options.password) : null;

        const record = await this.dataSource.transaction(async (manager) => {
            // The shared lock makes a concurrent upgrade or downgrade apply entirely before or after this record.
            const owner = await manager.findOne(User, { where: { id: user.id }, lock: { mode: 'pessimistic_read' } });
            const lockedRecord = await lockOwnedRecord(manager, user.id, id);
            if (lockedRecord.status !== 'draft') {
                await assertRepeatedPublish(lockedRecord, options);
                return lockedRecord;
            }
            if (
                lockedRecord.title !== snapshot.title ||
                !isDeepStrictEqual(await listItems(manager, id), snapshot.items)
            ) {
                throw new DraftChangedError();
            }
            if (damagedItemIds.length > 0) {
                await manager.update(
                    Item,
                    { id: In(damagedItemIds) },
                    { uploadState: 'failed', failureReason: 'storage-damaged' },
                );
                return lockedRecord;
            }
            assertPublishable(snapshot, owner.tier, options);
            return this.#sealDraft(manager, snapshot, { tier: owner.tier, permanent: options.permanent, passwordHash });
        });
        if (record.status === 'draft') {
            throw new ApiError(
                409,
                'item-damaged',
                'A file was damaged on the server. Retry its upload, then publish.',
            );
        }
        return record;
    }

    async #findDamagedItemIds(items) {
        const objects = items.flatMap(listStoredObjects);
        const results = await this.objectHasher.hashObjects(objects);
        if (results.some((result) => result.hash === HASH_UNREADABLE)) {
            throw new ServiceUnavailableError('storage-unavailable');
        }
        return objects
            .filter((object, index) => results[index].hash !== object.expectedHash)
            .map((object) => object.itemId);
    }

    async #sealDraft(manager, draft, { tier, permanent, passwordHash }) {
        const sealedAt = this.clock.now();
        const manifest = buildManifest(draft);
        const sealHash = hashText(manifest);
        const statement = buildStatement({
            sealHash,
            sealedAt,
            items: draft.items.map((item) => ({ ...item, preview: describePreview(item) })),
            publicKey: this.keyring.publicKey,
            salt: randomBytes(16).toString('hex'),
        });
        const columns = {
            status: 'published',
            slug: deriveSlug(statement),
            manifest,
            statement,
            signature: await this.keyring.signStatement(manager, statement),
            sealHash,
            sealedAt,
            passwordHash,
            permanent,
            expiresAt: computeLinkExpiry({ tier, permanent, startsAt: sealedAt }),
            branding: tier === 'free',
        };
        await manager.update(Record, draft.id, columns);
        return { ...draft, ...columns };
    }
}

function describePreview(item) {
    if (item.previewKey === null) {
        return null;
    }
    return {
        hash: item.previewHash,
        mimeType: PREVIEW_MIME_TYPE,
        width: item.previewWidth,
        height: item.previewHeight,
    };
}
