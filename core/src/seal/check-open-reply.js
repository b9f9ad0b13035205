import { hashText } from '../hashing.js';
import { checkDocuments } from './check-documents.js';
import { checkItemHashes, HASH_MISSING } from './check-record.js';
import { decideVerdict, isVerdict, pickWorseVerdict } from './verdict.js';

/**
 * Checks the server's `reply` to an open against `slug`, for the viewer, the app and the terminal verifier.
 *
 * Returns `{ verdict, problems, sealed, items }`, with the worse of the server's verdict and the local one. `items`
 * has one entry per sealed position: the sealed fields plus `problem` (a code or null), `text`, `url` and
 * `previewUrl`. An item with a `problem` has no content. Pass the result to applyItemHashes as files are hashed.
 *
 * `sealed` is null and `items` is empty unless the documents pass steps 1 to 5.
 */
export function checkOpenReply({ slug, reply, trustedKeys }) {
    // A body without a verdict, such as a gateway's own message, is not the server's, so it is never `tampered`.
    if (!isVerdict(reply?.verdict)) {
        return { verdict: 'unverifiable', problems: [], sealed: null, items: [] };
    }
    const { problems, sealed } = checkDocuments({ slug, seal: reply.seal, trustedKeys });
    const verdict = pickWorseVerdict(reply.verdict, decideVerdict(problems));
    // This includes `unknown-key`: anybody can sign labels and times with a key of their own.
    if (problems.length > 0) {
        return { verdict, problems, sealed: null, items: [] };
    }
    const items = sealed.items.map((sealedItem) => attachContent(sealedItem, reply.items ?? []));
    const localProblems = items.map((item) => checkContent(item, reply.verdict)).filter(Boolean);
    return [...(reply.problems ?? []), ...localProblems].reduce(addProblem, { verdict, problems, sealed, items });
}

/** Returns `result` updated with the `hashes` (see checkItemHashes) computed locally for the item at `position`. */
export function applyItemHashes(result, position, hashes) {
    const problem = checkItemHashes(result.sealed.items[position], hashes);
    return problem ? addProblem(result, problem) : result;
}

function attachContent(sealedItem, replyItems) {
    const replyItem = replyItems.find((item) => item.position === sealedItem.position) ?? {};
    const isNote = sealedItem.kind === 'note';
    return {
        ...sealedItem,
        problem: null,
        text: isNote && typeof replyItem.text === 'string' ? replyItem.text : null,
        url: isNote ? null : (replyItem.url ?? null),
        previewUrl: sealedItem.preview ? (replyItem.previewUrl ?? null) : null,
    };
}

function checkContent(item, serverVerdict) {
    if (item.text !== null) {
        return checkItemHashes(item, { computedHash: hashText(item.text) });
    }
    // Under any other verdict the server withholds content on purpose, and its problems give the reason.
    if (serverVerdict !== 'sealed') {
        return null;
    }
    if (item.url === null) {
        return checkItemHashes(item, { computedHash: HASH_MISSING });
    }
    return item.previewUrl === null ? checkItemHashes(item, { computedPreviewHash: HASH_MISSING }) : null;
}

function addProblem(result, { code, position }) {
    if (result.problems.some((problem) => problem.code === code && problem.position === position)) {
        return result;
    }
    const problems = [...result.problems, position === undefined ? { code } : { code, position }];
    return {
        ...result,
        problems,
        verdict: pickWorseVerdict(result.verdict, decideVerdict(problems)),
        items: result.items.map((item) =>
            item.position === position ? { ...item, problem: code, text: null, url: null, previewUrl: null } : item,
        ),
    };
}
