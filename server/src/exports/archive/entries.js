import { hash } from 'node:crypto';

import { ARCHIVE_DOCUMENTS, getArchivePaths } from '@waxmark/core';

import { importPublicKey } from '../../cryptography/signing-key.js';
import { buildReadme } from './readme.js';

/**
 * Returns the entries of a record's ZIP as `{ path, hash, bytes }`, each with either its `content` or the `key` of a
 * stored object. A preview has no `bytes`, as its size is not sealed. `items` are the record's rows, in sealed order.
 */
export function listArchiveEntries({ link, seal, sealed, items }) {
    const publicKeyPem = importPublicKey(sealed.publicKey).export({ type: 'spki', format: 'pem' });
    const sealedEntries = [
        buildContentEntry(ARCHIVE_DOCUMENTS.manifest, seal.manifest),
        buildContentEntry(ARCHIVE_DOCUMENTS.statement, seal.statement),
        buildContentEntry(ARCHIVE_DOCUMENTS.signature, Buffer.from(seal.signature, 'hex')),
        buildContentEntry(ARCHIVE_DOCUMENTS.publicKey, publicKeyPem),
        ...sealed.items.map((item) => buildItemEntry(item, items[item.position])),
        ...sealed.items.filter((item) => item.preview).map((item) => buildPreviewEntry(item, items[item.position])),
    ];
    const checksums = sealedEntries.map((entry) => `${entry.hash}  ${entry.path}\n`).join('');
    return [
        buildContentEntry(ARCHIVE_DOCUMENTS.readme, buildReadme({ link, sealed })),
        buildContentEntry(ARCHIVE_DOCUMENTS.checksums, checksums),
        ...sealedEntries,
    ];
}

function buildItemEntry(sealedItem, row) {
    const { itemPath } = getArchivePaths(sealedItem);
    if (sealedItem.kind === 'note') {
        return buildContentEntry(itemPath, row.text);
    }
    return { path: itemPath, hash: sealedItem.contentHash, bytes: sealedItem.bytes, key: row.storageKey };
}

function buildPreviewEntry(sealedItem, row) {
    return { path: getArchivePaths(sealedItem).previewPath, hash: sealedItem.preview.hash, key: row.previewKey };
}

function buildContentEntry(path, content) {
    return { path, hash: hash('sha256', content), bytes: Buffer.byteLength(content), content: Buffer.from(content) };
}
