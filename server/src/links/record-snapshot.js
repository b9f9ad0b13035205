import { checkRecord } from '@waxmark/core';

import { verifySignature } from '../cryptography/signing-key.js';

/**
 * Returns `{ record, seal, items }` for a published or expired record, or null. One SQL statement reads all of it, so
 * the rows come from one snapshot even while a purge removes them.
 */
export async function loadRecordSnapshot(dataSource, recordId) {
    const [row] = await dataSource.query(
        `SELECT records.*,
                (SELECT json_agg(items ORDER BY position) FROM items WHERE "recordId" = records.id) AS items
         FROM records WHERE id = $1 AND status IN ('published', 'expired')`,
        [recordId],
    );
    if (!row) {
        return null;
    }
    const { manifest, statement, signature, items, ...record } = row;
    return {
        record,
        seal: { manifest, statement, signature },
        items: (items ?? []).map((item) => ({ ...item, serverCapturedAt: normalizeTime(item.serverCapturedAt) })),
    };
}

/** Runs core's checkRecord on a snapshot whose `items` each have a `computedHash` and a `computedPreviewHash`. */
export function checkSnapshot({ record, seal, items }, trustedKeys) {
    const found = { title: record.title, sealHash: record.sealHash, items };
    return checkRecord({ slug: record.slug, seal, trustedKeys, verifySignature, found });
}

/** PostgreSQL holds times that a Date cannot, such as `infinity`. Those stay as they are and match no sealed time. */
function normalizeTime(text) {
    return text === null ? null : (new Date(text).toJSON() ?? text);
}
