import { computeSealHash, findDraftViolation } from '@waxmark/core';

import { verifyPassword } from '../cryptography/passwords.js';
import { ApiError } from '../http/api-error.js';
import { assertNoViolation } from './item-limits.js';

export class DraftChangedError extends ApiError {
    constructor() {
        super(409, 'draft-changed', 'The draft has changed. Look it over and publish again.');
    }
}

/** Throws unless a user of `tier` may publish `draft` (`{ title, items }`) with `options`. */
export function assertPublishable(draft, tier, { password, permanent, sealHash }) {
    if (tier !== 'pro' && (password || permanent)) {
        throw new ApiError(403, 'pro-required', 'Passwords and permanent links need Pro.');
    }
    if (draft.title === '') {
        throw new ApiError(409, 'title-required', 'Give the record a title before publishing.');
    }
    if (draft.items.length === 0) {
        throw new ApiError(409, 'no-items', 'Add at least one item before publishing.');
    }
    assertNoViolation(findDraftViolation(draft.items, tier));
    if (draft.items.some((item) => item.uploadState !== 'done')) {
        throw new ApiError(409, 'uploads-incomplete', 'Every upload must finish before publishing.');
    }
    if (sealHash && sealHash !== computeSealHash(draft)) {
        throw new DraftChangedError();
    }
}

/** Throws unless `options` are those with which `record` was published. */
export async function assertRepeatedPublish(record, { password, permanent, sealHash }) {
    const isSamePassword =
        password && record.passwordHash
            ? await verifyPassword(record.passwordHash, password)
            : !password && !record.passwordHash;
    if (!isSamePassword || permanent !== record.permanent || (sealHash && sealHash !== record.sealHash)) {
        throw new ApiError(409, 'already-published', 'This record was already published, with other settings.');
    }
}
