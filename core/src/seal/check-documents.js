import { hashText } from '../hashing.js';
import { SEAL_FORMAT } from './documents.js';
import { verifyEd25519 } from './signature.js';
import { deriveSlug } from './slug.js';

export const HEX_256_PATTERN = /^[0-9a-f]{64}$/;
const SIGNATURE_PATTERN = /^[0-9a-f]{128}$/;

/**
 * Runs steps 1 to 5 of docs/seal.md on `seal` (`{ manifest, statement, signature }`, as strings). Never throws.
 *
 * Returns `{ problems, sealed }`. `sealed` is null if one of steps 1 to 4 failed. Otherwise it is
 * `{ title, sealHash, sealedAt, publicKey, statementHash, items }`, where each item merges its manifest entry and
 * its statement entry.
 *
 * Only the server has a `storedSealHash`. It also passes a native `verifySignature`, which is faster.
 */
export function checkDocuments({ slug, seal, trustedKeys, storedSealHash, verifySignature = verifyEd25519 }) {
    if (typeof seal?.statement !== 'string' || deriveSlug(seal.statement) !== slug) {
        return buildFailure('link-mismatch');
    }

    const statement = parseDocument(seal.statement);
    if (statement?.format !== SEAL_FORMAT) {
        return buildFailure('unknown-format');
    }

    const { publicKey, sealHash } = statement;
    const isWellFormed =
        matchesPattern(seal.signature, SIGNATURE_PATTERN) && matchesPattern(publicKey, HEX_256_PATTERN);
    if (!isWellFormed || !verifySignature({ statement: seal.statement, signature: seal.signature, publicKey })) {
        return buildFailure('bad-signature');
    }

    const manifest = parseDocument(seal.manifest);
    const isManifestSealed =
        manifest !== null && hashText(seal.manifest) === sealHash && manifest.items.length === statement.items.length;
    if (!isManifestSealed || (storedSealHash !== undefined && storedSealHash !== sealHash)) {
        return buildFailure('seal-mismatch');
    }

    return {
        problems: trustedKeys.includes(publicKey) ? [] : [{ code: 'unknown-key' }],
        sealed: {
            title: manifest.title,
            sealHash,
            sealedAt: statement.sealedAt,
            publicKey,
            statementHash: hashText(seal.statement),
            items: manifest.items.map((item, position) => ({ ...statement.items[position], ...item, position })),
        },
    };
}

function buildFailure(code) {
    return { problems: [{ code }], sealed: null };
}

function matchesPattern(value, pattern) {
    return typeof value === 'string' && pattern.test(value);
}

/** Returns the parsed manifest or statement, or null unless `text` is a JSON object with an `items` array. */
function parseDocument(text) {
    try {
        const document = typeof text === 'string' ? JSON.parse(text) : null;
        return Array.isArray(document?.items) ? document : null;
    } catch {
        return null;
    }
}
