// Refuses what a client declares before any of its bytes are sent.
import { describeFailure, findItemViolation, formatBytes, LIMITS } from '@waxmark/core';

import { acquireTransactionLock } from '../database/transaction-lock.js';
import { ApiError } from '../http/api-error.js';

const STATUS_BY_VIOLATION_CODE = { 'pro-required': 403, 'too-large': 413, 'too-long': 409, 'too-many-items': 409 };

/** Throws the refusal for a `{ code, message }` from core's limit rules. Does nothing for null. */
export function assertNoViolation(violation) {
    if (violation) {
        throw new ApiError(STATUS_BY_VIOLATION_CODE[violation.code], violation.code, violation.message);
    }
}

/** Throws unless `user` may add a file of `kind` and `bytes` to a draft. */
export async function assertFileAllowed(manager, user, { kind, bytes }) {
    if (bytes === 0) {
        throw new ApiError(400, 'empty-file', describeFailure({ failureReason: 'empty-file' }));
    }
    assertNoViolation(findItemViolation({ kind, bytes }, user.tier));

    // Parallel additions to different drafts would otherwise each see the total without the others.
    await acquireTransactionLock(manager, `unpublished-bytes:${user.id}`);
    const [{ unpublishedBytes }] = await manager.query(
        `SELECT coalesce(sum(items.bytes), 0)::bigint AS "unpublishedBytes"
         FROM records JOIN items ON items."recordId" = records.id
         WHERE records."ownerId" = $1 AND records.status = 'draft'`,
        [user.id],
    );
    const { maxUnpublishedBytes } = LIMITS[user.tier];
    if (unpublishedBytes + bytes > maxUnpublishedBytes) {
        const message = `Your drafts can hold up to ${formatBytes(maxUnpublishedBytes)}. Publish or discard one to add more.`;
        throw new ApiError(413, 'storage-cap', message);
    }
}
