import { hash } from 'node:crypto';

import { findHashDowngradeReason, findItemViolation } from '@waxmark/core';

import { Refusal } from './refusal.js';

export function hashStoredBytes(item) {
    return hash('sha256', item.kind === 'note' ? item.text : Buffer.concat(item.chunks));
}

/** Returns `{ kind, durationSec }` for a JPEG or a non-fragmented MP4, or null. */
function identifyContent(content) {
    if (content.toString('hex', 0, 3) === 'ffd8ff') {
        return { kind: 'photo', durationSec: null };
    }
    // ISO 14496-12, 8.2.2: the timescale and the duration start 16 bytes after the type of a version 0 `mvhd` box.
    const headerIndex = content.indexOf('mvhd');
    if (headerIndex < 0) {
        return null;
    }
    const durationSec = Math.round(content.readUInt32BE(headerIndex + 20) / content.readUInt32BE(headerIndex + 16));
    return { kind: content.includes('\0\0\0\0vide') ? 'video' : 'voice', durationSec };
}

function findFailureReason(item, media, tier) {
    if (hashStoredBytes(item) !== item.contentHash) {
        return 'hash-mismatch';
    }
    if (media?.kind !== item.kind) {
        return media ? 'wrong-kind' : 'unsupported-type';
    }
    return findItemViolation({ ...item, ...media }, tier)?.code;
}

function finishUpload(item, tier) {
    const media = identifyContent(Buffer.concat(item.chunks));
    const failureReason = findFailureReason(item, media, tier);
    if (failureReason) {
        Object.assign(item, { uploadState: 'failed', failureReason });
        return;
    }
    Object.assign(item, { uploadState: 'done', durationSec: media.durationSec });
    const downgradeReason = item.origin === 'live' && findHashDowngradeReason(item);
    if (downgradeReason) {
        Object.assign(item, { origin: 'attached', serverCapturedAt: null, captureTicketId: null, downgradeReason });
    }
}

function isFinished(item) {
    return ['done', 'failed'].includes(item.uploadState);
}

function getOffset(item) {
    return isFinished(item) ? item.bytes : item.chunks.reduce((total, chunk) => total + chunk.length, 0);
}

function assertUploadExists(item, headers) {
    if (headers['tus-resumable'] !== '1.0.0') {
        throw new Refusal(412, 'unsupported-tus-version', 'An upload needs the header Tus-Resumable: 1.0.0.');
    }
    if (!item.chunks) {
        throw new Refusal(404, 'not-found', 'This upload was not found.');
    }
}

export const UPLOAD_ROUTES = {
    'HEAD /uploads/:id'({ database, user, id, headers }) {
        const { item } = database.getItem(user, id);
        assertUploadExists(item, headers);
        return { headers: { 'upload-offset': String(getOffset(item)), 'upload-length': String(item.bytes) } };
    },

    'PATCH /uploads/:id'({ database, user, id, headers, body }) {
        const { item } = database.getDraftItem(user, id);
        assertUploadExists(item, headers);
        if (isFinished(item)) {
            throw new Refusal(409, 'upload-finished', 'This upload has already finished.');
        }
        if (Number(headers['upload-offset']) !== getOffset(item)) {
            throw new Refusal(409, 'offset-mismatch', 'The upload is at another offset.');
        }
        if (getOffset(item) + body.length > item.bytes) {
            throw new Refusal(413, 'upload-too-long', 'The upload is longer than its item.');
        }
        item.chunks.push(Buffer.from(body));
        item.uploadState = 'uploading';
        if (getOffset(item) === item.bytes) {
            finishUpload(item, user.tier);
        }
        return { status: 204, headers: { 'upload-offset': String(getOffset(item)) } };
    },
};
