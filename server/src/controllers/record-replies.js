// Maps rows to replies field by field, so that a new column is never exposed by accident.
import { buildLink, getRecordStatus } from '@waxmark/core';

import { hasDraftOriginal, hasThumbnail } from '../services/item-files.service.js';

function buildThumbnailUrl(itemId) {
    return `/items/${itemId}/thumbnail`;
}

export function buildItemReply({ item, record }) {
    return {
        id: item.id,
        recordId: item.recordId,
        position: item.position,
        kind: item.kind,
        origin: item.origin,
        text: item.text,
        mimeType: item.mimeType,
        bytes: item.bytes,
        durationSec: item.durationSec,
        width: item.width,
        height: item.height,
        contentHash: item.contentHash,
        captureTicketId: item.captureTicketId,
        serverCapturedAt: item.serverCapturedAt,
        hashReceivedAt: item.origin === 'live' ? item.hashReceivedAt : null,
        uploadState: item.uploadState,
        uploadUrl: item.uploadId === null ? null : `/uploads/${item.id}`,
        downgradeReason: item.downgradeReason,
        failureReason: item.failureReason,
        thumbnailUrl: hasThumbnail(item) ? buildThumbnailUrl(item.id) : null,
        originalUrl: hasDraftOriginal({ item, record }) ? `/items/${item.id}/original` : null,
    };
}

/** `record` has either its `items` or a `coverItemId`. */
export function buildRecordReply(record, { publicUrl, now }) {
    const coverItemId = record.coverItemId ?? record.items?.find(hasThumbnail)?.id;
    return {
        id: record.id,
        title: record.title,
        status: getRecordStatus(record, now),
        slug: record.slug,
        url: record.slug && buildLink(publicUrl, record.slug),
        hasPassword: record.passwordHash !== null,
        permanent: record.permanent,
        expiresAt: record.expiresAt,
        sealHash: record.sealHash,
        sealedAt: record.sealedAt,
        branding: record.branding,
        itemCount: record.itemCount,
        createdAt: record.createdAt,
        thumbnailUrl: coverItemId ? buildThumbnailUrl(coverItemId) : null,
        items: record.items?.map((item) => buildItemReply({ item, record })),
    };
}
