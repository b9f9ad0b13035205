import { generateKeyPairSync, sign } from 'node:crypto';

import { buildManifest, buildStatement, deriveSlug, hashText } from '@waxmark/core';
import { exportPublicKey } from '@waxmark/server/src/cryptography/signing-key.js';

const MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4', voice: 'audio/mp4', note: 'text/plain' };
const { privateKey } = generateKeyPairSync('ed25519');

/** Seals a record without a server. Each of `items` is `{ kind, content, capturedAt }`, where `content` is text. */
export function sealTestRecord({ title, items: itemInputs }) {
    const items = itemInputs.map(({ kind, content, capturedAt = null }, position) => ({
        position,
        kind,
        content,
        origin: capturedAt ? 'live' : 'attached',
        serverCapturedAt: capturedAt,
        hashReceivedAt: capturedAt,
        contentHash: hashText(content),
        bytes: Buffer.byteLength(content),
        mimeType: MIME_TYPES[kind],
        preview:
            kind === 'photo'
                ? { hash: hashText(`preview ${content}`), mimeType: 'image/jpeg', width: 4, height: 3 }
                : null,
    }));
    const publicKey = exportPublicKey(privateKey);
    const manifest = buildManifest({ title, items });
    const sealHash = hashText(manifest);
    const statement = buildStatement({ sealHash, items, publicKey, salt: '00'.repeat(16), sealedAt: new Date(0) });
    const signature = sign(null, Buffer.from(statement), privateKey).toString('hex');
    return {
        items,
        sealHash,
        slug: deriveSlug(statement),
        seal: { manifest, statement, signature },
        trustedKeys: [publicKey],
    };
}

/** Returns the rows that a server would find for the untouched `items` of sealTestRecord. */
export function buildFoundItems(items) {
    return items.map(({ position, kind, origin, serverCapturedAt, contentHash, preview }) => ({
        position,
        kind,
        origin,
        serverCapturedAt,
        contentHash,
        computedHash: contentHash,
        computedPreviewHash: preview?.hash ?? null,
    }));
}
