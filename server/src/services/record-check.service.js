import { hash } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { HASH_MISSING } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { KeyringService } from '../cryptography/keyring.service.js';
import { ObjectHasherService } from '../hashing/object-hasher.service.js';
import { SharedPasses } from '../hashing/shared-passes.js';
import { listStoredObjects } from '../hashing/stored-objects.js';
import { CLOCK } from '../injection-tokens.js';
import { loadLinkState } from '../links/link-state.js';
import { checkSnapshot, loadRecordSnapshot } from '../links/record-snapshot.js';

@Injectable()
@Dependencies(DataSource, ObjectHasherService, KeyringService, CLOCK)
export class RecordCheckService {
    constructor(dataSource, objectHasher, keyring, clock) {
        this.dataSource = dataSource;
        this.objectHasher = objectHasher;
        this.keyring = keyring;
        this.clock = clock;
        this.sharedPasses = new SharedPasses((recordId, options) => this.#runPass(recordId, options));
    }

    /**
     * Checks a record against its seal, in a pass over its rows and every stored byte that begins after this call.
     *
     * Returns `{ verdict, problems, sealed, seal, record, items, checkedAt }`, or null if the record is a draft or was
     * deleted by the end of the pass. `items` are the rows, each with the results of hashObjects as `hashedContent` and
     * `hashedPreview`. Concurrent callers receive the same object, and must not modify it.
     */
    checkStoredRecord(recordId, { signal, onProgress } = {}) {
        const onWait = (progress) => onProgress?.({ ...progress, checkedItems: 0, checkedBytes: 0 });
        return this.sharedPasses.joinNextPass(recordId, { signal, onProgress, onWait });
    }

    async #runPass(recordId, options) {
        const snapshot = await loadRecordSnapshot(this.dataSource, recordId);
        if (!snapshot) {
            return null;
        }
        const items = await this.#hashItems(snapshot.items, options);

        // A purge starts only after the deletion has committed, so objects that it removed never count as missing.
        const linkState = await loadLinkState(this.dataSource, recordId);
        if (!linkState) {
            return null;
        }
        const { record, seal } = snapshot;
        const result = checkSnapshot({ record, seal, items: items.map(describeFoundItem) }, this.keyring.trustedKeys);
        return { ...result, seal, record: { ...record, ...linkState }, items, checkedAt: this.clock.now() };
    }

    async #hashItems(items, { signal, onProgress }) {
        const objects = items.flatMap(listStoredObjects);
        const results = await this.objectHasher.hashObjects(objects, {
            signal,
            onProgress: (objectProgress) => onProgress(summarizeProgress(items, objects, objectProgress)),
        });
        const resultsByKey = new Map(objects.map(({ key }, index) => [key, results[index]]));
        const getResult = (key) => resultsByKey.get(key) ?? { hash: HASH_MISSING };
        return items.map((item) => ({
            ...item,
            hashedContent: item.kind === 'note' ? hashNote(item.text) : getResult(item.storageKey),
            hashedPreview: getResult(item.previewKey),
        }));
    }
}

function hashNote(text) {
    return { hash: text === null ? HASH_MISSING : hash('sha256', text) };
}

function describeFoundItem(item) {
    return { ...item, computedHash: item.hashedContent.hash, computedPreviewHash: item.hashedPreview.hash };
}

function summarizeProgress(items, objects, objectProgress) {
    const pendingItemIds = new Set();
    let checkedBytes = 0;
    let totalBytes = 0;
    for (const [index, { itemId, bytes }] of objects.entries()) {
        const { hashedBytes, isDone } = objectProgress[index];
        totalBytes += bytes;
        checkedBytes += isDone ? bytes : Math.min(hashedBytes, bytes);
        if (!isDone) {
            pendingItemIds.add(itemId);
        }
    }
    return { checkedItems: items.length - pendingItemIds.size, totalItems: items.length, checkedBytes, totalBytes };
}
