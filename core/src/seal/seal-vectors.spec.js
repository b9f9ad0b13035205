import { getPublicKey, sign } from '@noble/ed25519';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { describe, expect, it } from 'vitest';

import { buildManifest, buildStatement, checkRecord, computeSealHash, deriveSlug, hashText } from '../index.js';
import vectors from './seal-vectors.json';

describe('sealing vectors', () => {
    it.each(vectors.sealing)('$name', ({ input, expect: expected }) => {
        const keySeed = hexToBytes(input.keySeed);
        const items = input.items.map((item) => ({
            ...item,
            contentHash: hashText(item.content),
            bytes: utf8ToBytes(item.content).length,
            preview: item.preview && { ...item.preview, hash: hashText(item.preview.content) },
        }));

        const manifest = buildManifest({ title: input.title, items });
        const sealHash = computeSealHash({ title: input.title, items });
        const statement = buildStatement({ ...input, items, sealHash, publicKey: bytesToHex(getPublicKey(keySeed)) });
        const signature = bytesToHex(sign(utf8ToBytes(statement), keySeed));

        expect({ manifest, sealHash, statement, signature, slug: deriveSlug(statement) }).toEqual(expected);
    });
});

describe('checking vectors', () => {
    it.each(vectors.checking)(
        '$name',
        ({ slug, manifest, statement, signature, trustedKeys, found, expect: expected }) => {
            const { verdict, problems } = checkRecord({
                slug,
                seal: { manifest, statement, signature },
                trustedKeys,
                found,
            });

            expect({ verdict, problems }).toEqual(expected);
        },
    );
});
