import { checkDocuments } from './check-documents.js';
import { serializeTime } from './documents.js';
import { decideVerdict } from './verdict.js';

/** Replaces a computed hash when healthy storage reports that the object does not exist. */
export const HASH_MISSING = 'missing';

/** Replaces a computed hash when reading the object failed. */
export const HASH_UNREADABLE = 'unreadable';

/**
 * Runs every step of docs/seal.md and returns `{ verdict, problems, sealed }`; see checkDocuments for `sealed`.
 *
 * `found` is `{ title, sealHash, items }`, and each of its items is
 * `{ position, kind, origin, serverCapturedAt, contentHash, computedHash, computedPreviewHash }`.
 */
export function checkRecord({ slug, seal, trustedKeys, found, verifySignature }) {
    const { problems, sealed } = checkDocuments({
        slug,
        seal,
        trustedKeys,
        verifySignature,
        storedSealHash: found.sealHash,
    });
    if (sealed) {
        if (found.title !== sealed.title) {
            problems.push({ code: 'title-changed' });
        }
        problems.push(...checkItems(sealed.items, found.items));
    }
    return { verdict: decideVerdict(problems), problems, sealed };
}

/**
 * Runs step 7 for a caller that has files but no rows. `hashes` is `{ computedHash, computedPreviewHash }`; a key
 * that is left out is not checked. Returns `{ code, position }`, or null if the hashes match `sealedItem`.
 */
export function checkItemHashes(sealedItem, hashes) {
    return checkItem(sealedItem, {
        ...sealedItem,
        computedHash: sealedItem.contentHash,
        computedPreviewHash: sealedItem.preview?.hash,
        ...hashes,
    });
}

/** Steps 7 and 8. */
function checkItems(sealedItems, foundItems) {
    const problems = [];
    const unmatchedItems = new Set(foundItems);
    for (const sealedItem of sealedItems) {
        const candidates = foundItems.filter((item) => item.position === sealedItem.position);
        // Preferring the matching row makes the result independent of the order in which duplicate rows were read.
        const foundItem = candidates.find((item) => checkItem(sealedItem, item) === null) ?? candidates[0];
        unmatchedItems.delete(foundItem);
        const problem = checkItem(sealedItem, foundItem);
        if (problem) {
            problems.push(problem);
        }
    }
    const addedPositions = [...unmatchedItems].map((item) => item.position).sort((first, second) => first - second);
    return [...problems, ...addedPositions.map((position) => ({ code: 'item-added', position }))];
}

function checkItem(sealedItem, foundItem) {
    const code = findProblemCode(sealedItem, foundItem);
    return code ? { code, position: sealedItem.position } : null;
}

function findProblemCode(sealedItem, foundItem) {
    if (!foundItem || foundItem.computedHash === HASH_MISSING) {
        return 'item-missing';
    }
    const { computedHash, computedPreviewHash } = foundItem;
    if (foundItem.contentHash !== sealedItem.contentHash || isMismatch(computedHash, sealedItem.contentHash)) {
        return 'item-changed';
    }
    if (
        foundItem.kind !== sealedItem.kind ||
        foundItem.origin !== sealedItem.origin ||
        serializeTime(foundItem.serverCapturedAt) !== sealedItem.serverCapturedAt
    ) {
        return 'label-changed';
    }
    if (sealedItem.preview && isMismatch(computedPreviewHash, sealedItem.preview.hash)) {
        return 'preview-changed';
    }
    if (computedHash === HASH_UNREADABLE || (sealedItem.preview && computedPreviewHash === HASH_UNREADABLE)) {
        return 'unreadable';
    }
    return null;
}

function isMismatch(computedHash, sealedHash) {
    return computedHash !== HASH_UNREADABLE && computedHash !== sealedHash;
}
