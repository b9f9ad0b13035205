import { canShowRecord } from '@waxmark/core';

/** Returns the part of an open's 200 body that is the same for every caller with the same `isOwner`. */
export function buildOpenReply(result, { isOwner, mediaAccess }) {
    const access = { recordId: result.record.id, isOwner };
    return {
        verdict: result.verdict,
        problems: result.problems,
        seal: result.seal,
        branding: result.record.branding,
        expiresAt: result.record.expiresAt,
        checkedAt: result.checkedAt,
        items: listMatchingItems(result).map((sealedItem) => {
            const row = result.items.find((item) => item.position === sealedItem.position);
            return buildReplyItem(sealedItem, row, (media) => mediaAccess.createMediaUrl(access, media));
        }),
        downloads: result.verdict === 'sealed' ? mediaAccess.createDownloadUrls(access) : null,
    };
}

/** Returns the sealed items without a problem. Each of them has exactly one row. */
function listMatchingItems({ sealed, problems }) {
    if (!canShowRecord({ sealed, problems })) {
        return [];
    }
    return sealed.items.filter((item) => !problems.some(({ position }) => position === item.position));
}

function buildReplyItem({ position, kind, mimeType, preview }, row, createUrl) {
    if (kind === 'note') {
        return { position, text: row.text, url: null, previewUrl: null };
    }
    const createObjectUrl = (key, { version, bytes }, sealedMimeType) =>
        createUrl({ key, version, bytes, position, mimeType: sealedMimeType });
    return {
        position,
        text: null,
        url: createObjectUrl(row.storageKey, row.hashedContent, mimeType),
        previewUrl: preview ? createObjectUrl(row.previewKey, row.hashedPreview, preview.mimeType) : null,
    };
}
