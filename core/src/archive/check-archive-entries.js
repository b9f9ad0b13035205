// Finds a record's files among the entries of a ZIP that may have been unpacked and zipped again.
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import { MEGABYTE } from '../units.js';
import { ARCHIVE_DOCUMENTS } from './layout.js';

/** Far above the largest manifest, statement or note. It bounds the memory that a forged ZIP can claim. */
const MAX_SMALL_ENTRY_BYTES = MEGABYTE;

const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
const PARENT_SEGMENT_PATTERN = /(^|\/)\.\.(\/|$)/;

// On a FAT or network volume, Finder writes what it would put in __MACOSX/ beside each file (RFC 1740, appendix B).
const APPLE_DOUBLE_PATTERN = /(^|\/)\._[^/]*$/;
const APPLE_DOUBLE_MAGIC = '00051607';

const { manifest, statement, signature, publicKey } = ARCHIVE_DOCUMENTS;
const SEAL_DOCUMENTS = [manifest, statement, signature, publicKey];

/** An entry's stored data is invalid, for example because it does not decompress. */
export class CorruptEntryError extends Error {}

/**
 * Returns `{ files, entriesByPath }`, or null if no directory holds a seal. `files` are the entries that are neither
 * directories nor system files. `entriesByPath` maps each path below the seal's directory to the first file with it.
 */
export async function indexEntries(entries) {
    const files = [];
    for (const entry of entries) {
        if (!(await isIgnoredEntry(entry))) {
            files.push(entry);
        }
    }
    const rootPrefix = findRootPrefix(files.map(getEntryPath));
    if (rootPrefix === undefined) {
        return null;
    }
    const pairs = files
        .filter((entry) => getEntryPath(entry).startsWith(rootPrefix))
        .map((entry) => [getEntryPath(entry).slice(rootPrefix.length), entry]);
    return { files, entriesByPath: new Map(pairs.reverse()) };
}

/** Passes the entry's data to `onChunk`. Returns false if the entry is corrupt. */
export async function readEntry(entry, onChunk) {
    try {
        await entry.read(onChunk);
        return true;
    } catch (error) {
        if (error instanceof CorruptEntryError) {
            return false;
        }
        throw error;
    }
}

/** Returns the entry's bytes, or null if it is absent, corrupt or larger than MAX_SMALL_ENTRY_BYTES. */
export async function readSmallEntry(entry) {
    if (!entry || entry.bytes > MAX_SMALL_ENTRY_BYTES) {
        return null;
    }
    const chunks = [];
    return (await readEntry(entry, (chunk) => chunks.push(chunk))) ? concatBytes(...chunks) : null;
}

/** Windows PowerShell writes backslashes, and `tar -a` writes a leading `./`. */
function getEntryPath(entry) {
    return entry.name.replace(/\\/g, '/').replace(/^\.\//, '');
}

async function isIgnoredEntry(entry) {
    const path = getEntryPath(entry);
    // `__MACOSX/../items/005.jpg` would unpack among the items.
    if (PARENT_SEGMENT_PATTERN.test(path)) {
        return false;
    }
    if (path === '' || path.endsWith('/') || SYSTEM_FILE_PATTERN.test(path)) {
        return true;
    }
    const bytes = APPLE_DOUBLE_PATTERN.test(path) ? await readSmallEntry(entry) : null;
    return bytes !== null && bytesToHex(bytes.subarray(0, 4)) === APPLE_DOUBLE_MAGIC;
}

/**
 * Returns the shortest directory prefix with at least two of the seal's documents. One is too few, as unrelated ZIPs
 * have a manifest.json. Requiring all would report a ZIP with one removed as unrelated, and not as tampered.
 */
function findRootPrefix(paths) {
    const pathSet = new Set(paths);
    const prefixes = new Set(paths.map((path) => path.slice(0, path.lastIndexOf('/') + 1)));
    return [...prefixes]
        .sort((first, second) => first.length - second.length)
        .find((prefix) => SEAL_DOCUMENTS.filter((name) => pathSet.has(prefix + name)).length >= 2);
}
