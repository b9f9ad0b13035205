import canonicalize from 'canonicalize';

import { hashText } from '../hashing.js';

export const SEAL_FORMAT = 'waxmark-seal/1';
export const NOTE_MIME_TYPE = 'text/plain';

/** Serializes a Date as UTC with milliseconds. A string is returned unchanged, and an absent value as null. */
export function serializeTime(time) {
    return time instanceof Date ? time.toISOString() : (time ?? null);
}

/** Returns the manifest as RFC 8785 canonical JSON. Each item's position is its index in `items`. */
export function buildManifest({ title, items }) {
    return canonicalize({
        title,
        items: items.map((item, position) => ({
            position,
            kind: item.kind,
            origin: item.origin,
            contentHash: item.contentHash,
            serverCapturedAt: item.origin === 'live' ? serializeTime(item.serverCapturedAt) : null,
        })),
    });
}

/** Returns the fingerprint of a record with this `title` and these ordered `items`. */
export function computeSealHash({ title, items }) {
    return hashText(buildManifest({ title, items }));
}

/** Returns the statement as RFC 8785 canonical JSON. `items` has the same order as in the manifest. */
export function buildStatement({ sealHash, items, publicKey, salt, sealedAt }) {
    return canonicalize({
        format: SEAL_FORMAT,
        sealHash,
        publicKey,
        salt,
        sealedAt: serializeTime(sealedAt),
        items: items.map(buildStatementItem),
    });
}

function buildStatementItem(item) {
    const { preview } = item;
    return {
        bytes: item.bytes,
        mimeType: item.mimeType,
        durationSec: item.durationSec ?? null,
        width: item.width ?? null,
        height: item.height ?? null,
        hashReceivedAt: item.origin === 'live' ? serializeTime(item.hashReceivedAt) : null,
        preview: preview
            ? { hash: preview.hash, mimeType: preview.mimeType, width: preview.width, height: preview.height }
            : null,
    };
}
