import { getRecordStatus } from '@waxmark/core';

import { ApiError } from '../http/api-error.js';

/** The same reply for an unknown, a deleted and an expired link, so that a viewer cannot tell them apart. */
export class LinkUnavailableError extends ApiError {
    constructor() {
        super(404, 'unavailable', 'This record is no longer available.');
    }
}

/** Returns the record's current `{ status, expiresAt }`, or null if it is deleted or does not exist. */
export async function loadLinkState(dataSource, recordId) {
    const [linkState] = await dataSource.query(
        `SELECT status, "expiresAt" FROM records WHERE id = $1 AND status <> 'deleted'`,
        [recordId],
    );
    return linkState ?? null;
}

/** Throws unless a record with `linkState` can be read at `now`. Expiry closes it to viewers, but not to its owner. */
export function assertLinkAvailable(linkState, { isOwner, now }) {
    if (!linkState || (!isOwner && getRecordStatus(linkState, now) !== 'published')) {
        throw new LinkUnavailableError();
    }
}
