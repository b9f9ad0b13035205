import { hash } from 'node:crypto';

import { ARCHIVE_DOCUMENTS, getArchivePaths } from '@waxmark/core';

import { importPublicKey } from '../../cryptography/signing-key.js';
import { buildReadme } from './readme.js';

/**
 * Returns the entries of a record's ZIP as `{ path, hash }`, each with either its `content` or the `key` of a stored
 * object. `items` are the record's rows, in sealed order.
 */
export function listArchiveEntries({ link, seal, sealed, items }) {
    const publicKeyPem = importPublicKey(sealed.publicKey).export({ type: 'spki', format: 'pem' });
    const sealedEntries = [
        buildContentEntry(ARCHIVE_DOCUMENTS.manifest, seal.manifest),
        buildContentEntry(ARCHIVE_DOCUMENTS.statement, seal.statement),
        buildContentEntry(ARCHIVE_DOCUMENTS.signature, Buffer.from(seal.signature, 'hex')),
        buildContentEntry(ARCHIVE_DOCUMENTS.publicKey, publicKeyPem),
        ...sealed.items.flatMap((sealedItem) => listItemEntries(sealedItem, items[sealedItem.position])),
    ];
    const checksums = sealedEntries.map((entry) => `${entry.hash}  ${entry.path}\n`).join('');
    return [
        buildContentEntry(ARCHIVE_DOCUMENTS.readme, buildReadme({ link, sealed })),
        buildContentEntry(ARCHIVE_DOCUMENTS.checksums, checksums),
        ...sealedEntries,
    ];
}

function listItemEntries(sealedItem, row) {
    const { itemPath, previewPath } = getArchivePaths(sealedItem);
    if (sealedItem.kind === 'note') {
        return [buildContentEntry(itemPath, row.text)];
    }
    const entries = [{ path: itemPath, hash: sealedItem.contentHash, key: row.storageKey }];
    if (previewPath) {
        entries.push({ path: previewPath, hash: sealedItem.preview.hash, key: row.previewKey });
    }
    return entries;
}

function buildContentEntry(path, content) {
    return { path, hash: hash('sha256', content), content: Buffer.from(content) };
}
