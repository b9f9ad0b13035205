import zlib from 'node:zlib';

import { Dependencies, Injectable } from '@nestjs/common';
import { buildLink, hashText } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { KeyringService } from '../cryptography/keyring.service.js';
import { listArchiveEntries } from '../exports/archive/entries.js';
import { SETTINGS } from '../injection-tokens.js';
import { LinkUnavailableError } from '../links/link-state.js';
import { checkSnapshot, loadRecordSnapshot } from '../links/record-snapshot.js';
import { StoreHealthService } from './store-health.service.js';
import { SealMismatchError, VerifiedObjectsService } from './verified-objects.service.js';

@Injectable()
@Dependencies(DataSource, SETTINGS, KeyringService, StoreHealthService, VerifiedObjectsService)
export class ArchiveService {
    constructor(dataSource, settings, keyring, storeHealth, verifiedObjects) {
        this.dataSource = dataSource;
        this.settings = settings;
        this.keyring = keyring;
        this.storeHealth = storeHealth;
        this.verifiedObjects = verifiedObjects;
    }

    /**
     * Returns `{ files, modifiedAt, sealHash }` for writeZip. The documents, rows, notes and previews are checked
     * first. Each original is checked when it is opened and again as it streams, so that the download starts at once.
     */
    async createArchive(recordId) {
        const snapshot = await loadRecordSnapshot(this.dataSource, recordId);
        if (!snapshot) {
            throw new LinkUnavailableError();
        }
        const { record, seal, items } = snapshot;
        const { verdict, sealed } = checkSnapshot(
            { record, seal, items: items.map(assumeFilesIntact) },
            this.keyring.trustedKeys,
        );
        if (verdict !== 'sealed') {
            throw new SealMismatchError();
        }
        await this.storeHealth.assertHealthy();

        const entries = listArchiveEntries({
            link: buildLink(this.settings.publicUrl, record.slug),
            seal,
            sealed,
            items,
        });
        const previewEntries = entries.filter((entry) => entry.bytes === undefined);
        const previews = await this.verifiedObjects.checkObjects(previewEntries);
        const files = entries.map((entry) => ({
            path: entry.path,
            bytes: entry.bytes ?? previews[previewEntries.indexOf(entry)].bytes,
            open: () => this.#openEntry(entry),
        }));
        return { files, modifiedAt: new Date(sealed.sealedAt), sealHash: sealed.sealHash };
    }

    async #openEntry(entry) {
        if (entry.content) {
            return { crc32: zlib.crc32(entry.content), chunks: [entry.content] };
        }
        const [{ crc32, version }] = await this.verifiedObjects.checkObjects([entry]);
        return { crc32, chunks: this.verifiedObjects.streamObject(entry.key, entry.hash, version) };
    }
}

function assumeFilesIntact(item) {
    const computedHash = item.kind === 'note' ? hashText(item.text ?? '') : item.contentHash;
    return { ...item, computedHash, computedPreviewHash: item.previewHash };
}
