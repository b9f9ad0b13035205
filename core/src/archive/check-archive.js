/* global TextDecoder */
import { bytesToHex } from '@noble/hashes/utils.js';

import { createHasher as createPortableHasher, hashText } from '../hashing.js';
import { checkDocuments } from '../seal/check-documents.js';
import { checkRecord, HASH_MISSING } from '../seal/check-record.js';
import { decideVerdict } from '../seal/verdict.js';
import { indexEntries, readEntry, readSmallEntry } from './check-archive-entries.js';
import { ARCHIVE_DOCUMENTS, getArchivePaths } from './layout.js';

export { CorruptEntryError } from './check-archive-entries.js';

/** Replaces the hash of an entry that is corrupt or has another size than the sealed one. */
const HASH_DIFFERENT = 'different';

/**
 * Runs every step of docs/seal.md on the files of an evidence ZIP. The ZIP's own key is never read.
 *
 * Each of `entries` is `{ name, bytes, read(onChunk) }`, where `read` rejects with a CorruptEntryError if the stored
 * data is invalid. Any other rejection is a failure to read, and is passed on.
 *
 * Returns null if the entries are not an evidence ZIP, else `{ verdict, problems, sealed, items, addedNames }`. Each
 * item has the sealed fields plus `problem` (a code or null), `text`, `entry` and `previewEntry`. An item with a
 * `problem` has no content.
 */
export async function checkArchive({ slug, trustedKeys, entries, onProgress, createHasher = createPortableHasher }) {
    const index = await indexEntries(entries);
    if (!index) {
        return null;
    }

    const seal = await readSeal(index.entriesByPath);
    const { problems: documentProblems, sealed } = checkDocuments({ slug, seal, trustedKeys });
    if (!sealed) {
        return {
            verdict: decideVerdict(documentProblems),
            problems: documentProblems,
            sealed,
            items: [],
            addedNames: [],
        };
    }

    const locatedItems = sealed.items.map((item) => locateItem(item, index.entriesByPath));
    const hashedItems = await hashItems(locatedItems, { createHasher, onProgress });
    const addedNames = listAddedNames(index, locatedItems);
    const addedRows = addedNames.map((name, addedIndex) => ({ position: sealed.items.length + addedIndex }));
    const found = { title: sealed.title, sealHash: sealed.sealHash, items: [...hashedItems, ...addedRows] };
    const { verdict, problems } = checkRecord({ slug, seal, trustedKeys, found });
    return { verdict, problems, sealed, items: hashedItems.map((item) => attachProblem(item, problems)), addedNames };
}

/** Returns `{ item, variant }` for each sealed `original` or `preview` whose hash is `hash`. */
export function findItemsByHash(sealed, hash) {
    return sealed.items
        .filter((item) => item.contentHash === hash || item.preview?.hash === hash)
        .map((item) => ({ item, variant: item.contentHash === hash ? 'original' : 'preview' }));
}

async function readSeal(entriesByPath) {
    const signatureBytes = await readSmallEntry(entriesByPath.get(ARCHIVE_DOCUMENTS.signature));
    return {
        manifest: await readText(entriesByPath.get(ARCHIVE_DOCUMENTS.manifest)),
        statement: await readText(entriesByPath.get(ARCHIVE_DOCUMENTS.statement)),
        signature: signatureBytes && bytesToHex(signatureBytes),
    };
}

/** Returns text whose UTF-8 encoding is exactly the entry's bytes, or null if there is no such text. */
async function readText(entry) {
    const bytes = await readSmallEntry(entry);
    try {
        return bytes && new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
    } catch {
        return null;
    }
}

function locateItem(item, entriesByPath) {
    const { itemPath, previewPath } = getArchivePaths(item);
    return {
        ...item,
        entry: entriesByPath.get(itemPath) ?? null,
        previewEntry: entriesByPath.get(previewPath) ?? null,
    };
}

async function hashItems(items, { createHasher, onProgress }) {
    const totalBytes = items.reduce((sum, item) => sum + (item.entry?.bytes ?? 0) + (item.previewEntry?.bytes ?? 0), 0);
    const hashedItems = [];
    let checkedBytes = 0;

    async function hashEntry(entry, sealedBytes = entry?.bytes) {
        if (!entry) {
            return HASH_MISSING;
        }
        const hasher = createHasher();
        function handleChunk(chunk) {
            hasher.update(chunk);
            checkedBytes += chunk.length;
            onProgress?.({ checkedItems: hashedItems.length, totalItems: items.length, checkedBytes, totalBytes });
        }
        return entry.bytes === sealedBytes && (await readEntry(entry, handleChunk)) ? hasher.getHash() : HASH_DIFFERENT;
    }

    for (const item of items) {
        const content =
            item.kind === 'note' && item.entry
                ? await readNote(item.entry)
                : { text: null, computedHash: await hashEntry(item.entry, item.bytes) };
        hashedItems.push({ ...item, ...content, computedPreviewHash: await hashEntry(item.previewEntry) });
    }
    return hashedItems;
}

async function readNote(entry) {
    const text = await readText(entry);
    return { text, computedHash: text === null ? HASH_DIFFERENT : hashText(text) };
}

function listAddedNames({ files, entriesByPath }, locatedItems) {
    const expectedEntries = new Set([
        ...Object.values(ARCHIVE_DOCUMENTS).map((path) => entriesByPath.get(path)),
        ...locatedItems.flatMap((item) => [item.entry, item.previewEntry]),
    ]);
    return files.filter((entry) => !expectedEntries.has(entry)).map((entry) => entry.name);
}

function attachProblem(item, problems) {
    const problem = problems.find(({ position }) => position === item.position)?.code ?? null;
    return problem ? { ...item, problem, text: null, entry: null, previewEntry: null } : { ...item, problem };
}
