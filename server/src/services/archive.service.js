import { Dependencies, Injectable } from '@nestjs/common';
import { buildLink, checkRecord, hashText } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { KeyringService } from '../cryptography/keyring.service.js';
import { verifySignature } from '../cryptography/signing-key.js';
import { listArchiveEntries } from '../exports/archive/entries.js';
import { createZipStream } from '../exports/archive/zip-stream.js';
import { SETTINGS } from '../injection-tokens.js';
import { LinkUnavailableError } from '../links/link-state.js';
import { loadRecordSnapshot } from '../links/record-snapshot.js';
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
     * Returns `{ stream, sealHash }` for a record's evidence ZIP. The documents, rows and notes are checked first.
     * The files are checked as they stream, so that the download starts at once.
     */
    async createArchive(recordId) {
        const snapshot = await loadRecordSnapshot(this.dataSource, recordId);
        if (!snapshot) {
            throw new LinkUnavailableError();
        }
        const { record, seal, items } = snapshot;
        const { verdict, sealed } = checkRecord({
            slug: record.slug,
            seal,
            trustedKeys: this.keyring.trustedKeys,
            verifySignature,
            found: { title: record.title, sealHash: record.sealHash, items: items.map(assumeFilesIntact) },
        });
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
        const stream = createZipStream(entries, {
            modifiedAt: new Date(sealed.sealedAt),
            streamObject: (entry) => this.verifiedObjects.streamObject(entry.key, entry.hash),
        });
        return { stream, sealHash: sealed.sealHash };
    }
}

function assumeFilesIntact(item) {
    const computedHash = item.kind === 'note' ? hashText(item.text ?? '') : item.contentHash;
    return { ...item, computedHash, computedPreviewHash: item.previewHash };
}
