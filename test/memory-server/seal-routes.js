import { randomBytes, sign, verify } from 'node:crypto';

import {
    buildManifest,
    buildStatement,
    checkRecord,
    computeLinkExpiry,
    computeSealHash,
    deriveSlug,
    findDraftViolation,
} from '@waxmark/core';

import { Refusal, refuseViolation } from './refusal.js';
import { buildRecordReply } from './replies.js';
import { hashStoredBytes } from './upload-routes.js';

function getPublicKey({ keyPair }) {
    return Buffer.from(keyPair.publicKey.export({ format: 'jwk' }).x, 'base64url').toString('hex');
}

function assertPublishable(draft, tier, { password, permanent, sealHash }) {
    if (tier !== 'pro' && (password || permanent)) {
        throw new Refusal(403, 'pro-required', 'Passwords and permanent links need Pro.');
    }
    refuseViolation(findDraftViolation(draft.items, tier));
    const conflicts = [
        ['title-required', draft.title === ''],
        ['no-items', draft.items.length === 0],
        ['uploads-incomplete', draft.items.some((item) => item.uploadState !== 'done')],
        ['draft-changed', sealHash && sealHash !== computeSealHash(draft)],
    ];
    const [code] = conflicts.find(([, isPresent]) => isPresent) ?? [];
    if (code) {
        throw new Refusal(409, code, 'The draft is not ready. Look it over and publish again.');
    }
}

function failDamagedItems(draft) {
    const damagedItems = draft.items.filter((item) => hashStoredBytes(item) !== item.contentHash);
    for (const item of damagedItems) {
        Object.assign(item, { uploadState: 'failed', failureReason: 'storage-damaged' });
    }
    if (damagedItems.length > 0) {
        throw new Refusal(409, 'item-damaged', 'A file was damaged on the server. Retry its upload, then publish.');
    }
}

function sealDraft(database, draft, { tier, password, permanent }) {
    const sealedAt = database.getTime();
    const sealHash = computeSealHash(draft);
    // A photo serves as its own preview.
    const items = draft.items.map((item) => ({
        ...item,
        preview: item.kind === 'photo' && { hash: item.contentHash, mimeType: item.mimeType, width: 4, height: 3 },
    }));
    const salt = randomBytes(16).toString('hex');
    const statement = buildStatement({ sealHash, sealedAt, items, salt, publicKey: getPublicKey(database) });
    const signature = sign(null, Buffer.from(statement), database.keyPair.privateKey).toString('hex');
    Object.assign(draft, {
        status: 'published',
        seal: { manifest: buildManifest(draft), statement, signature },
        slug: deriveSlug(statement),
        expiresAt: computeLinkExpiry({ tier, permanent, startsAt: sealedAt }),
        branding: tier === 'free',
        sealHash,
        sealedAt,
        password,
        permanent,
    });
}

function checkStoredRecord(database, record) {
    const items = record.items.map((item, position) => {
        const computedHash = hashStoredBytes(item);
        return { ...item, position, computedHash, computedPreviewHash: computedHash };
    });
    return checkRecord({
        slug: record.slug,
        seal: record.seal,
        trustedKeys: [getPublicKey(database)],
        found: { title: record.title, sealHash: record.sealHash, items },
        verifySignature: ({ statement, signature }) =>
            verify(null, Buffer.from(statement), database.keyPair.publicKey, Buffer.from(signature, 'hex')),
    });
}

export const PUBLIC_SEAL_ROUTES = {
    'GET /.well-known/waxmark-keys.json': ({ database }) => ({ body: { keys: [getPublicKey(database)] } }),
};

export const SEAL_ROUTES = {
    'POST /records/:id/publish'({ database, user, id, body }) {
        const record = database.getRecord(user, id);
        const { password, permanent = false, sealHash = record.sealHash } = body;
        if (record.status === 'draft') {
            assertPublishable(record, user.tier, body);
            failDamagedItems(record);
            sealDraft(database, record, { tier: user.tier, password, permanent });
        } else if (password !== record.password || permanent !== record.permanent || sealHash !== record.sealHash) {
            throw new Refusal(409, 'already-published', 'This record was already published, with other settings.');
        }
        const { slug, url, sealedAt, expiresAt } = buildRecordReply(database, record);
        return { body: { slug, url, sealHash: record.sealHash, sealedAt, expiresAt } };
    },

    'POST /records/:id/check'({ database, user, id }) {
        const record = database.getRecord(user, id);
        if (record.status === 'draft') {
            throw new Refusal(409, 'not-published', 'This record is still a draft.');
        }
        const { verdict, problems, sealed } = checkStoredRecord(database, record);
        const items = record.items
            .map((item, position) => ({
                position,
                text: item.text ?? null,
                url: item.kind === 'note' ? null : `/media/${item.id}`,
                previewUrl: item.kind === 'photo' ? `/media/${item.id}/preview` : null,
            }))
            .filter(({ position }) => sealed && !problems.some((problem) => problem.position === position));
        const downloads = { zip: `/downloads/${id}/evidence.zip`, pdf: `/downloads/${id}/report.pdf` };
        return {
            body: {
                verdict,
                problems,
                items,
                seal: record.seal,
                branding: record.branding,
                expiresAt: record.expiresAt,
                checkedAt: database.getTime(),
                downloads: verdict === 'sealed' ? downloads : null,
            },
        };
    },
};
